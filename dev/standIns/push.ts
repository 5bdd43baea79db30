import { randomUUID } from 'node:crypto';
import express from 'express';
import type { Push } from '@/functions/src/services/push';
import { html } from '../desk/html';
import type { MakeStandIn } from '../desk/standIn';

const MOST_KEPT = 500;

/** Records pushes instead of delivering them. `GET /push` lists them, newest first. */
export const pushRecorder: MakeStandIn = ({ appUrl }) => {
  let pushes: (Push & { ticketId: string })[] = [];
  const uninstalled = new Set<string>();

  const row = ({ token, title, body, path }: Push) =>
    html`<tr>
      <td><a href="${appUrl + path}" target="_blank">${title}</a><small>${body} · ${token}</small></td>
    </tr>`;

  return {
    routes: express
      .Router()
      .use('/push', express.json())
      .get('/push', (_, response) => response.json(pushes))
      .post('/push', (request, response) => {
        const push = { ...(request.body as Push), ticketId: randomUUID() };
        if (uninstalled.has(push.token)) return response.json({ status: 'device_gone' });
        pushes = [push, ...pushes].slice(0, MOST_KEPT);
        return response.json({ status: 'accepted', ticketId: push.ticketId });
      })
      .post('/push/receipts', (request, response) => {
        const gone = pushes.filter(({ token }) => uninstalled.has(token)).map(({ ticketId }) => ticketId);
        response.json((request.body as string[]).filter((ticketId) => gone.includes(ticketId)));
      })
      .post('/push/uninstall', (request, response) => {
        uninstalled.add((request.body as Pick<Push, 'token'>).token);
        response.json(null);
      }),
    panel: {
      title: 'Pushes',
      render: () =>
        html`<table>
          ${pushes.slice(0, 10).map(row)}
        </table>`,
    },
  };
};
