import { randomUUID } from 'node:crypto';
import express from 'express';
import type { Report } from '@/domain/applications/report';
import type { ScreeningUpdate } from '@/domain/applications/screening';
import type { ScreeningOrder } from '@/functions/src/services/screening';
import { html, postButton } from '../desk/html';
import { done, type MakeStandIn } from '../desk/standIn';
import { jsonFile } from '../stack/jsonFile';
import { movableClock } from '../stack/movableClock';
import { AGENCY, SIGNATURE_HEADER, signatureOf } from './screeningClient';

const ANSWER_AFTER_MS = 1500;

const CLEAN = {
  score: 742,
  scoreFactors: 'Short credit history',
  evictions: 0,
  summary: 'Identity confirmed. No late payments in 24 months.',
};
const WEAK = {
  score: 548,
  scoreFactors: 'Accounts in collection\nBalances near their limits\nRecent late payments',
  evictions: 1,
  summary: 'Identity confirmed. Two accounts in collection, and an eviction judgment.',
};

function reportOn({ applicant, checks }: ScreeningOrder, date: string): Report {
  const findings = applicant.email.includes('weak') ? WEAK : CLEAN;
  return {
    agency: AGENCY,
    date,
    scoreRange: '300 to 850',
    criminalRecords: checks.includes('criminal') ? 0 : null,
    ...findings,
  };
}

function setbackFor({ applicant: { email } }: ScreeningOrder) {
  if (email.includes('slow')) return { state: 'delayed', note: 'A county court has yet to answer.' } as const;
  if (email.includes('fail')) return { state: 'failed', note: 'The credit file is frozen.' } as const;
}

/** A reporting agency that answers each order a moment later, through a signed callback. */
export const screeningAgency: MakeStandIn = (stack) => {
  const orders = jsonFile<Record<string, { name: string; update: ScreeningUpdate }>>(stack, 'screening', {});

  async function callBack(orderId: string) {
    const body = JSON.stringify(orders.read()[orderId]?.update);
    const headers = { 'content-type': 'application/json', [SIGNATURE_HEADER]: signatureOf(body) };
    await fetch(`${stack.functionsUrl}/hooks/screening`, { method: 'POST', headers, body });
  }

  function take(order: ScreeningOrder) {
    const { orderId, applicant } = order;
    const earlier = orders.read()[orderId];
    const reference = earlier?.update.reference ?? `HTR-${randomUUID().slice(0, 8).toUpperCase()}`;
    const report = reportOn(order, movableClock(stack).now().slice(0, 10));
    const news = (!earlier && setbackFor(order)) || ({ state: 'complete', report } as const);
    const update = { eventId: randomUUID(), orderId, reference, ...news };
    orders.write({ ...orders.read(), [orderId]: { name: applicant.name, update } });
    // A callback that finds nobody listening is lost, as a real one can be.
    setTimeout(() => callBack(orderId).catch(() => null), ANSWER_AFTER_MS).unref();
    return { reference };
  }

  const rows = () =>
    Object.entries(orders.read())
      .slice(-8)
      .map(
        ([orderId, { name, update }]) =>
          html`<tr>
            <td>${name}<small>${update.reference} · ${update.state}</small></td>
            <td>${postButton('Repeat callback', '/screening/callback', { orderId })}</td>
          </tr>`,
      );

  return {
    routes: express
      .Router()
      .get('/screening/orders', (_, response) => response.json(orders.read()))
      .post('/screening/orders', express.json(), ({ body }, response) =>
        response.json(take(body as ScreeningOrder)),
      )
      .post('/screening/callback', express.json(), express.urlencoded(), async (request, response) => {
        await callBack((request.body as { orderId: string }).orderId);
        done(request, response);
      }),
    panel: {
      title: 'Screening agency',
      render: () =>
        html`<p>
            <small
              >An applicant whose address holds “weak” gets a poor report. With “slow” or “fail”, the order
              needs a retry.</small
            >
          </p>
          <table>
            ${rows()}
          </table>`,
    },
  };
};
