import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { newManager } from '@/dev/scenarios/account';
import {
  BANK_ACCOUNTS,
  CARDS,
  openCheckout,
  payableLease,
  payOnline,
  setUpPayouts,
  submitHostedPage,
} from '@/dev/scenarios/payments';
import { webhookUrlOf } from '@/dev/standIns/stripe/settings';
import { postWebhook } from '@/dev/standIns/stripe/webhooks';
import { paymentAttempts } from '@/domain/payments/records';
import { figuresOf, runJobOn } from '../support/onlineRent';
import { useWorld } from '../support/world';

const world = useWorld();
beforeEach(() => world.clock.set('2027-03-01T18:00:00Z'));

const send = async (event, secret) => (await postWebhook(webhookUrlOf(world.stack), event, secret)).status;

/** A payment made at the service, of which we have heard nothing. */
async function unheardPayment(number) {
  const scene = await payableLease(world);
  await scene.service.control('webhooks', 'drop');
  const { url, attemptId } = await openCheckout(scene.tenant, scene.lease.id, {
    rail: number === CARDS.good ? 'card' : 'ach',
  });
  await submitHostedPage(url, { number });
  const eventOf = async (type) =>
    (await scene.service.control('events')).find((event) => event.type === type);
  return { ...scene, attemptId, eventOf };
}

test('succeeded twice and then processing is one succeeded payment', async () => {
  const { lease, tenant, service, eventOf } = await unheardPayment(BANK_ACCOUNTS.good);
  await service.onLastCharge('settle');
  for (const type of ['succeeded', 'succeeded', 'processing'])
    expect(await send(await eventOf(`payment_intent.${type}`))).toBe(200);
  expect(await figuresOf(world, lease)).toMatchObject({
    balance: 0,
    income: 1000_00,
    payments: ['succeeded'],
  });
  expect(await world.mailbox.all(tenant.email, /^Receipt/)).toHaveLength(1);
});

test('with no webhook at all, reconciliation finds a debit, its success and its return', async () => {
  const { lease, tenant, service } = await unheardPayment(BANK_ACCOUNTS.good);
  await runJobOn(world, '2027-03-02');
  expect(await figuresOf(world, lease)).toMatchObject({ balance: 0, payments: ['pending'] });
  await service.onLastCharge('settle');
  await runJobOn(world, '2027-03-05');
  expect(await figuresOf(world, lease)).toMatchObject({ income: 1000_00, payments: ['succeeded'] });
  expect((await world.mailbox.latest(tenant.email, /^Receipt/)).text).toContain('March 1, 2027');
  await service.onLastCharge('return');
  await runJobOn(world, '2027-03-09');
  expect(await figuresOf(world, lease)).toMatchObject({ balance: 1000_00, income: 0, payments: ['failed'] });
  expect(await world.mailbox.all(tenant.email, /was returned/)).toHaveLength(1);
});

test('a forged event, another owner’s, a live one, or one for another amount changes nothing', async () => {
  const { lease, attemptId, eventOf } = await unheardPayment(CARDS.good);
  const other = await setUpPayouts(world, await newManager(world));
  const event = await eventOf('payment_intent.succeeded');
  const expectAsked = (asked) => world.store.transact((tx) => tx.update(paymentAttempts, attemptId, asked));

  expect(await send(event, 'whsec_wrong')).toBe(400);
  await send({ ...event, account: other.accountRef });
  await send({ ...event, livemode: true });
  for (const asked of [{ amount: 2000_00 }, { amount: 1000_00, currency: 'EUR' }]) {
    await expectAsked(asked);
    expect(await send(event)).toBe(400);
  }
  expect(await figuresOf(world, lease)).toMatchObject({ balance: 1000_00, payments: [] });

  await expectAsked({ currency: 'USD' });
  await send(event);
  expect(await figuresOf(world, lease)).toMatchObject({ balance: 0, payments: ['succeeded'] });
});

test('refunds in part and whole, and one that fails, each move the balance once', async () => {
  const { lease, tenant, service } = await payableLease(world);
  await payOnline(world, tenant, lease.id);
  await service.control('webhooks', 'repeat');
  await service.onLastCharge('refund', 300_00);
  expect(await figuresOf(world, lease)).toMatchObject({
    balance: 300_00,
    income: 700_00,
    payments: ['succeeded'],
  });
  const rest = await service.onLastCharge('refund');
  expect(await figuresOf(world, lease)).toMatchObject({
    balance: 1000_00,
    income: 0,
    payments: ['refunded'],
  });
  await service.control('failRefund', rest.id);
  expect(await figuresOf(world, lease)).toMatchObject({
    balance: 300_00,
    income: 700_00,
    payments: ['succeeded'],
  });
  expect(await world.mailbox.all(tenant.email, /refund/)).toHaveLength(3);
});

test.each([
  ['win', { balance: 0, income: 1000_00, payments: ['succeeded'] }],
  ['lose', { balance: 1000_00, income: 0, payments: ['failed'] }],
])('a dispute takes the payment back until the owner is seen to %s it', async (outcome, figures) => {
  const { manager, lease, tenant, service } = await payableLease(world);
  await payOnline(world, tenant, lease.id);
  const dispute = await service.onLastCharge('dispute');
  expect(await figuresOf(world, lease)).toMatchObject({ balance: 1000_00, income: 0 });
  await service.control(outcome, dispute.id);
  expect(await figuresOf(world, lease)).toMatchObject(figures);
  expect(await world.mailbox.all(manager.email, /is disputed/)).toHaveLength(1);
});

test('signed events, delivered in any order and any number of times, end in the same figures', async () => {
  const picks = fc.array(fc.nat(), { maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(picks, picks, picks, async (whilePending, onceSettled, onceRefunded) => {
      const { lease, service } = await unheardPayment(BANK_ACCOUNTS.good);
      async function deliver(positions) {
        const events = await service.control('events');
        for (const position of positions) await send(events.at(position % events.length));
      }
      await deliver(whilePending);
      await service.onLastCharge('settle');
      await deliver(onceSettled);
      await service.onLastCharge('refund', 250_00);
      await deliver([-1, ...onceRefunded]);
      expect(await figuresOf(world, lease)).toMatchObject({
        balance: 250_00,
        income: 750_00,
        payments: ['succeeded'],
      });
    }),
    { numRuns: 4 },
  );
});
