import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { newManager, uniqueEmail } from '@/dev/scenarios/account';
import {
  BANK_ACCOUNTS,
  CARDS,
  openCheckout,
  payableLease,
  payOnline,
  setUpPayouts,
  submitHostedPage,
} from '@/dev/scenarios/payments';
import { addProperty } from '@/dev/scenarios/properties';
import { activeLease } from '@/dev/scenarios/rent';
import { joinedTenant } from '@/dev/scenarios/tenants';
import { attemptsOnLease } from '@/domain/payments/queries';
import { setOnlinePayments } from '@/domain/rent/operations';
import { figuresOf, runJobOn } from '../support/onlineRent';
import { expectRefusal, useWorld } from '../support/world';

const world = useWorld();
beforeEach(() => world.clock.set('2027-03-01T18:00:00Z'));

const payWith = (number, { url }) => submitHostedPage(url, { number });
const PAID_ONCE = { balance: 0, income: 1000_00, payments: ['succeeded'] };

test('a decline leaves the balance, and a success on the same page clears it and sends a receipt', async () => {
  const { manager, lease, tenant } = await payableLease(world);
  const checkout = await openCheckout(tenant, lease.id);
  expect(await figuresOf(world, lease)).toMatchObject({ balance: 1000_00, payments: [] });
  await payWith(CARDS.declined, checkout);
  expect(await figuresOf(world, lease)).toMatchObject({ balance: 1000_00, income: 0, payments: ['failed'] });
  await payWith(CARDS.good, checkout);
  expect(await figuresOf(world, lease)).toMatchObject({ ...PAID_ONCE, payments: ['failed', 'succeeded'] });

  expect(await world.mailbox.all(tenant.email, /^Receipt/)).toMatchObject([
    { text: expect.stringContaining('Visa ending 4242') },
  ]);
  expect(await world.mailbox.all(manager.email, /paid \$1,000.00/)).toHaveLength(1);
});

test('part and early payments follow the lease’s setting', async () => {
  const { manager, lease, tenant } = await payableLease(world);
  const allow = (mode) => manager.call(setOnlinePayments, { leaseId: lease.id, mode });
  await payOnline(world, tenant, lease.id, CARDS.good, { part: 400_00 });
  await allow('full');
  await expectRefusal(openCheckout(tenant, lease.id, { part: 100_00 }), 'full_payment_only');
  expect((await payOnline(world, tenant, lease.id, CARDS.good, { toward: 'next' })).amount).toBe(1600_00);
  await expectRefusal(openCheckout(tenant, lease.id, { toward: 'next' }), 'nothing_to_pay');
  await allow('off');
  await expectRefusal(openCheckout(tenant, lease.id), 'online_payment_off');
});

test('a double tap, or a second tab, collects once', async () => {
  const { lease, tenant } = await payableLease(world);
  const tap = { requestId: randomUUID() };
  const [first, repeat] = await Promise.all([
    openCheckout(tenant, lease.id, tap),
    openCheckout(tenant, lease.id, tap),
  ]);
  expect(repeat).toEqual(first);
  const secondTab = await openCheckout(tenant, lease.id);
  for (const checkout of [first, secondTab, secondTab]) await payWith(CARDS.good, checkout);
  expect(await figuresOf(world, lease)).toMatchObject(PAID_ONCE);
});

test('two roommates at once collect once, and an abandoned checkout frees the balance', async () => {
  const tenants = ['Ada', 'Bo'].map((name) => ({ name, email: uniqueEmail('mate'), phone: '' }));
  const { manager, lease, tenant } = await payableLease(world, { tenants });
  const mates = [tenant, await joinedTenant(world, manager, lease.id, 1)];
  const tries = await Promise.allSettled(mates.map((mate) => openCheckout(mate, lease.id)));
  const loser = tries.findIndex(({ reason }) => reason);
  expect(tries[loser].reason.message).toMatch(`${tenants[1 - loser].name} is paying $1,000.00 right now`);

  world.clock.advance(40 * 60_000);
  await payOnline(world, mates[loser], lease.id);
  await payWith(CARDS.good, tries[1 - loser].value);
  expect(await figuresOf(world, lease)).toMatchObject(PAID_ONCE);
});

test('a pending debit holds off the late fee, and its failure brings back the balance with the fee', async () => {
  const { manager, lease, tenant, service } = await payableLease(world, { terms: { lateFeeValue: 50_00 } });
  await payOnline(world, tenant, lease.id, BANK_ACCOUNTS.noFunds);
  await runJobOn(world, '2027-03-08');
  expect(await figuresOf(world, lease)).toMatchObject({
    balance: 0,
    processing: 1000_00,
    income: 0,
    payments: ['pending'],
  });

  await service.onLastCharge('settle');
  expect(await figuresOf(world, lease)).toMatchObject({
    balance: 1050_00,
    processing: 0,
    payments: ['failed'],
  });
  expect(await world.mailbox.all(tenant.email, /^Receipt/)).toEqual([]);
  for (const { email } of [tenant, manager]) {
    expect(await world.mailbox.all(email, /failed/)).toMatchObject([
      { text: expect.stringContaining('enough funds') },
    ]);
  }
});

test('an outage, a lost reply or an amount out of limits leaves no stray payment', async () => {
  const { lease, tenant, service } = await payableLease(world, { terms: { rentAmount: 1_000_000_00 } });
  await expect(openCheckout(tenant, lease.id, { part: 49 })).rejects.toThrow(
    'smallest online payment is $0.50',
  );
  await expect(openCheckout(tenant, lease.id, { rail: 'ach' })).rejects.toThrow('at most $999,999.99');
  await expectRefusal(openCheckout(tenant, lease.id), 'amount_outside_limits');
  for (const mode of ['down', 'lose_replies']) {
    await service.control('api', mode);
    await expectRefusal(openCheckout(tenant, lease.id, { part: 500_00 }), 'payments_unavailable');
  }
  expect(await world.store.list(attemptsOnLease({ leaseId: lease.id, status: 'open' }))).toEqual([]);
  expect(await figuresOf(world, lease)).toMatchObject({ balance: 1_000_000_00, payments: [] });
});

test('a German owner is paid by SEPA debit in euros', async () => {
  const manager = await newManager(world, { country: 'DE' });
  const { unit } = await addProperty(world, manager, {
    jurisdiction: 'DE',
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
  });
  const lease = await activeLease(world, manager, {
    unitId: unit.id,
    terms: { currency: 'EUR', rentAmount: 850_50 },
  });
  const service = await setUpPayouts(world, manager);
  await payOnline(
    world,
    await joinedTenant(world, manager, lease.id),
    lease.id,
    'DE89 3704 0044 0532 0130 00',
    { rail: 'sepa' },
  );
  await service.onLastCharge('settle');
  expect(await service.control('charges')).toMatchObject([{ amount: 850_50, currency: 'eur' }]);
  expect(await figuresOf(world, lease)).toMatchObject({ balance: 0, income: 850_50 });
});
