import { randomUUID } from 'node:crypto';
import express from 'express';
import type { Push } from '@/functions/src/services/push';

const MOST_KEPT = 500;

export type RecordedPush = Push & { ticketId: string };

/** Records pushes instead of delivering them. `GET /` lists them, newest first. */
export function pushRouter() {
  let pushes: RecordedPush[] = [];
  const uninstalled = new Set<string>();

  return express
    .Router()
    .use(express.json())
    .get('/', (_, response) => response.json(pushes))
    .post('/', (request, response) => {
      const push = { ...(request.body as Push), ticketId: randomUUID() };
      if (uninstalled.has(push.token)) return response.json({ status: 'device_gone' });
      pushes = [push, ...pushes].slice(0, MOST_KEPT);
      return response.json({ status: 'accepted', ticketId: push.ticketId });
    })
    .post('/receipts', (request, response) => {
      const gone = pushes.filter(({ token }) => uninstalled.has(token)).map(({ ticketId }) => ticketId);
      response.json((request.body as string[]).filter((ticketId) => gone.includes(ticketId)));
    })
    .post('/uninstall', (request, response) => {
      uninstalled.add((request.body as Pick<Push, 'token'>).token);
      response.sendStatus(204);
    });
}
