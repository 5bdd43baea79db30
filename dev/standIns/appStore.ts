import { randomUUID } from 'node:crypto';
import express from 'express';
import { PRODUCTS, type ProductId } from '@/domain/plan/catalogue';
import { addMonths, type Instant } from '@/domain/values/dates';
import type { CheckedReceipt } from '@/functions/src/services/receipts';
import { html, postButton } from '../desk/html';
import { done, type MakeStandIn } from '../desk/standIn';
import { jsonFile } from '../stack/jsonFile';
import { movableClock } from '../stack/movableClock';

/** Its `transactionId` doubles as its receipt. */
export type Sale = CheckedReceipt & { finished: boolean };

const OUTCOMES = {
  pay: 'Is paid',
  cancel: 'Is cancelled',
  hold: 'Awaits approval',
  crash: 'App closes after paying',
};
export type Outcome = keyof typeof OUTCOMES;

function periodAfter(start: Instant, productId: ProductId) {
  const product = PRODUCTS[productId];
  if (product.kind === 'pack') return null;
  return addMonths(start.slice(0, 10), product.period === 'year' ? 12 : 1) + start.slice(10);
}

const CHANGES = {
  approve: () => ({ state: 'paid' }),
  finish: () => ({ finished: true }),
  refund: () => ({ state: 'revoked', renews: false }),
  renew: (sale, now) => ({ renews: true, expiresAt: periodAfter(sale.expiresAt ?? now, sale.productId) }),
  cancel: () => ({ renews: false }),
  lapse: (_, now) => ({ renews: false, expiresAt: now }),
} satisfies Record<string, (sale: Sale, now: Instant) => Partial<Sale>>;
export type SaleChange = keyof typeof CHANGES;

function saleRow({ transactionId: receipt, productId, state, expiresAt, renews }: Sale) {
  const whenPaid: SaleChange[] = expiresAt ? ['renew', 'cancel', 'lapse', 'refund'] : ['refund'];
  const changes = { pending: ['approve'], paid: whenPaid, revoked: [] }[state];
  const term = expiresAt && `, ${renews ? 'renews' : 'ends'} ${expiresAt.slice(0, 10)}`;
  return html`<tr>
    <td>${PRODUCTS[productId].title}<small>${state}${term}</small></td>
    <td>${changes.map((change) => postButton(change, '/store/change', { receipt, change }))}</td>
  </tr>`;
}

/** An app store that takes no money. A subscription renews itself as the clock passes its end. */
export const appStore: MakeStandIn = (stack) => {
  const clock = movableClock(stack);
  const file = jsonFile<Sale[]>(stack, 'appStore', []);
  const sales = file.read();
  let nextOutcome: Outcome = 'pay';

  function saleFor(receipt: string) {
    const sale = sales.find(({ transactionId }) => transactionId === receipt);
    const now = clock.now();
    while (sale?.renews && sale.expiresAt && sale.expiresAt <= now)
      Object.assign(sale, CHANGES.renew(sale, now));
    return sale ?? null;
  }

  function sell(accountId: string, productId: ProductId, state: Sale['state']) {
    const purchasedAt = clock.now();
    const expiresAt = periodAfter(purchasedAt, productId);
    const sale = {
      transactionId: `local-store-${randomUUID()}`,
      accountId,
      productId,
      state,
      purchasedAt,
      expiresAt,
    };
    sales.push({ ...sale, renews: expiresAt !== null, finished: false });
    file.write(sales);
    return sale.transactionId;
  }

  const routes = express
    .Router()
    .use('/store', express.json(), express.urlencoded())
    .get('/store/sales', (request, response) =>
      response.json(sales.filter(({ accountId }) => accountId === request.query.accountId)),
    )
    .post('/store/check', (request, response) =>
      response.json(saleFor((request.body as { receipt: string }).receipt)),
    )
    .post('/store/buy', (request, response) => {
      const order = request.body as { accountId: string; productId: ProductId; outcome?: Outcome };
      const outcome = order.outcome ?? nextOutcome;
      nextOutcome = 'pay';
      const state = outcome === 'hold' ? 'pending' : 'paid';
      response.json({
        outcome,
        receipt: outcome === 'cancel' ? '' : sell(order.accountId, order.productId, state),
      });
    })
    .post('/store/next', (request, response) => {
      nextOutcome = (request.body as { outcome: Outcome }).outcome;
      done(request, response);
    })
    .post('/store/change', (request, response) => {
      const { receipt, change } = request.body as { receipt: string; change: SaleChange };
      const sale = saleFor(receipt);
      if (sale) Object.assign(sale, CHANGES[change](sale, clock.now()));
      file.write(sales);
      done(request, response);
    });

  const render = () =>
    html`<p>The next purchase: <b>${OUTCOMES[nextOutcome]}</b></p>
      ${Object.entries(OUTCOMES).map(([outcome, label]) => postButton(label, '/store/next', { outcome }))}
      <table>
        ${sales.slice(-10).reverse().map(saleRow)}
      </table>
      <small>The server learns of a change within a day, or at once on Restore purchases.</small>`;

  return { routes, panel: { title: 'App store', render } };
};
