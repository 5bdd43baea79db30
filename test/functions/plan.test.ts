import { describe, expect, test } from 'vitest';
import { newManager } from '@/dev/scenarios/account';
import { spoilNextAiReply } from '@/dev/scenarios/ai';
import { allowAi, draftLease } from '@/dev/scenarios/leases';
import { buy, changeSale, receiptFor } from '@/dev/scenarios/plan';
import { addProperty } from '@/dev/scenarios/properties';
import { mailSettings } from '@/dev/stack/devServices';
import { users } from '@/domain/account/records';
import { entitlementOf } from '@/domain/plan/entitlement';
import { redeemReceipt } from '@/domain/plan/operations';
import { propertiesHeld } from '@/domain/plan/queries';
import { plans } from '@/domain/plan/records';
import { runOperation } from '@/functions/src/core/runOperation';
import { handlers } from '@/functions/src/jobs';
import { servicesFromSettings } from '@/functions/src/services/services';
import { expectRefusal, useWorld } from '../support/world';

const world = useWorld();

const entitlement = async ({ uid }) => entitlementOf(await world.store.get(plans, uid), world.clock.now());

async function tenAtOnce(request) {
  const results = await Promise.allSettled(Array.from({ length: 10 }, request));
  return results.map((result) => result.reason?.details?.gate ?? result.reason ?? 'done').sort();
}

async function drafter() {
  const manager = await newManager(world);
  const [{ unit }] = await Promise.all([addProperty(world, manager), allowAi(world, manager)]);
  return {
    manager,
    draft: (details) =>
      draftLease(world, manager, { unitId: unit.id, useAi: true, ready: false, ...details }),
  };
}

async function daysLater(days) {
  world.clock.advanceDays(days);
  await world.runJob();
}

describe('the free plan', () => {
  test('ten requests at once make exactly 2 properties', async () => {
    const manager = await newManager(world);
    expect(await tenAtOnce(() => addProperty(world, manager))).toEqual([
      'done',
      'done',
      ...Array(8).fill('properties'),
    ]);
    expect(await world.store.totals(propertiesHeld({ ownerId: manager.uid }))).toEqual({ count: 2 });
  });

  test('ten requests at once make exactly 3 generations, and a pack lets the next through', async () => {
    const { manager, draft } = await drafter();
    expect(await tenAtOnce(() => draft())).toEqual([
      ...Array(3).fill('done'),
      ...Array(7).fill('generations'),
    ]);
    await buy(world, manager, 'generations_pack');
    await draft();
    expect((await entitlement(manager)).generations).toEqual({ used: 3, monthLeft: 0, packLeft: 9, left: 9 });
  });

  test('a failed AI call and a draft without AI cost nothing', async () => {
    const { manager, draft } = await drafter();
    await spoilNextAiReply(world, 'gateway_timeout', '');
    await expectRefusal(draft(), 'timeout');
    await draft({ useAi: false });
    expect((await entitlement(manager)).generations.left).toBe(3);
  });
});

describe('a receipt', () => {
  test('counts once, for one account', async () => {
    const [buyer, other] = await Promise.all([newManager(world), newManager(world)]);
    const receipt = await receiptFor(world, buyer, 'reviews_pack');
    await expectRefusal(other.call(redeemReceipt, { receipt }), 'receipt_taken');
    await Promise.all([buyer.call(redeemReceipt, { receipt }), buyer.call(redeemReceipt, { receipt })]);
    await expectRefusal(other.call(redeemReceipt, { receipt }), 'receipt_taken');
    await expectRefusal(other.call(redeemReceipt, { receipt: 'made-up' }), 'receipt_refused');
    expect((await entitlement(buyer)).reviews.packLeft).toBe(10);
    expect((await entitlement(other)).reviews.packLeft).toBe(0);
  });

  test('from the local store is refused by the production services', async () => {
    const manager = await newManager(world);
    const receipt = await receiptFor(world, manager, 'pro_yearly');
    const production = {
      ...world.backend.newContext(),
      services: servicesFromSettings(mailSettings(world.stack)),
    };
    const caller = { uid: manager.uid, ip: null, device: '' };
    await expectRefusal(
      runOperation(handlers.get(redeemReceipt.name), { receipt }, caller, production),
      'receipt_refused',
    );
    expect((await entitlement(manager)).plan).toBe('free');
  });

  test('that is pending gives nothing until it is approved', async () => {
    const manager = await newManager(world);
    const receipt = await receiptFor(world, manager, 'pro_monthly', 'hold');
    expect(await manager.call(redeemReceipt, { receipt })).toMatchObject({ standing: 'pending' });
    expect((await entitlement(manager)).plan).toBe('free');
    await changeSale(world, receipt, 'approve');
    await daysLater(0.1);
    expect((await entitlement(manager)).plan).toBe('pro');
  });
});

test('Pro renews, runs out its period once cancelled, and then lapses', async () => {
  world.clock.set('2027-03-10T12:00:00Z');
  const manager = await newManager(world);
  const receipt = await buy(world, manager, 'pro_monthly');
  await daysLater(35);
  expect((await entitlement(manager)).subscription.expiresAt).toMatch('2027-05-10');

  await changeSale(world, receipt, 'cancel');
  await daysLater(2);
  expect(await entitlement(manager)).toMatchObject({ plan: 'pro', subscription: { renews: false } });
  expect((await world.store.get(users, manager.uid)).plan).toBe('pro');

  await daysLater(30);
  expect((await world.store.get(users, manager.uid)).plan).toBe('free');
  expect(await world.mailbox.all(manager.email, /Pro plan has ended/)).toHaveLength(1);
  expect(await manager.call(redeemReceipt, { receipt })).toMatchObject({ standing: 'over' });
  expect((await entitlement(manager)).plan).toBe('free');
});

test('a refund takes back Pro and a pack', async () => {
  const manager = await newManager(world);
  for (const product of ['pro_yearly', 'generations_pack']) {
    await changeSale(world, await buy(world, manager, product), 'refund');
  }
  await daysLater(1.1);
  expect(await entitlement(manager)).toMatchObject({ plan: 'free', generations: { packLeft: 0, left: 3 } });
});
