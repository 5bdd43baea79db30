import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { release, reserve, spend } from './allowance';
import { allows, entitlementOf, planAt } from './entitlement';
import { applyPurchase, nextCheck } from './grant';

const now = '2027-01-31T23:50:00.000Z';
const free = planAt(null, 'ada', now);
const pack = {
  id: 'p',
  productId: 'generations_pack',
  state: 'paid',
  purchasedAt: now,
  expiresAt: null,
  renews: false,
};
const monthly = { ...pack, id: 's', productId: 'pro_monthly', expiresAt: '2027-02-28T00:00:00.000Z' };
const spendTimes = (plan, times) =>
  Array.from({ length: times }).reduce((p) => spend(p, 'generations', now), plan);
const generations = (plan, at = now) => entitlementOf(plan, at).generations;

describe('the free plan', () => {
  test('holds two properties and no Pro features', () => {
    const entitlement = entitlementOf(null, now);
    expect([2, 3].map((count) => allows(entitlement, 'properties', count))).toEqual([true, false]);
    expect(['screening', 'export', 'reviews'].map((gate) => allows(entitlement, gate))).toEqual([
      false,
      false,
      true,
    ]);
  });

  test('starts again at midnight UTC on the first', () => {
    const spent = spendTimes(free, 3);
    expect(() => reserve(spent, 'generations', 'a', now)).toThrow('3 free lease generations');
    expect(entitlementOf(spent, now)).toMatchObject({ resetsOn: '2027-02-01', reviews: { left: 3 } });
    expect(generations(spent, '2027-02-01T00:00:00.000Z').left).toBe(3);
  });

  test('gets a reservation back when it is released, or when its server never reports', () => {
    const reserved = reserve(free, 'generations', 'a', now);
    expect(generations(reserved).left).toBe(2);
    expect(generations(release(reserved, 'a')).left).toBe(3);
    expect(generations(reserved, '2027-01-31T23:55:00.000Z').left).toBe(3);
  });
});

describe('packs', () => {
  const packed = applyPurchase(free, null, pack);

  test('are spent after the month’s allowance, and never expire', () => {
    expect(generations(spendTimes(packed, 3))).toMatchObject({ monthLeft: 0, packLeft: 10 });
    expect(generations(spendTimes(packed, 4), '2030-01-01T00:00:00.000Z')).toMatchObject({
      packLeft: 9,
      left: 12,
    });
  });

  test('are not spent on Pro', () => {
    expect(generations(spendTimes(applyPurchase(packed, null, monthly), 20)).packLeft).toBe(10);
  });

  test('when refunded after use, come out of the next pack and not the free allowance', () => {
    const refunded = applyPurchase(spendTimes(packed, 7), pack, { ...pack, state: 'revoked' });
    expect(generations(refunded, '2027-02-01T00:00:00.000Z').left).toBe(3);
    expect(generations(applyPurchase(refunded, null, { ...pack, id: 'q' })).packLeft).toBe(6);
  });

  test('give what the store last said, however often it is asked', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom('pending', 'paid', 'revoked'), { minLength: 1 }), (states) => {
        const reports = states.map((state) => ({ ...pack, state }));
        const plan = reports.reduce(
          (p, report, at) => applyPurchase(p, reports[at - 1] ?? null, report),
          free,
        );
        expect(generations(plan).packLeft).toBe(states.at(-1) === 'paid' ? 10 : 0);
      }),
    );
  });
});

describe('Pro', () => {
  const planOn = (purchase, at) => entitlementOf(applyPurchase(free, null, purchase), at).plan;

  test('ends on time when cancelled, and waits a day for a renewal otherwise', () => {
    expect(planOn(monthly, '2027-02-27T23:59:59.000Z')).toBe('pro');
    expect(planOn(monthly, monthly.expiresAt)).toBe('free');
    expect(planOn({ ...monthly, renews: true }, '2027-02-28T23:00:00.000Z')).toBe('pro');
    expect(planOn({ ...monthly, renews: true }, '2027-03-01T00:00:00.000Z')).toBe('free');
  });

  test('is not given by a pending or refunded purchase', () => {
    expect(['pending', 'revoked'].map((state) => planOn({ ...monthly, state }, now))).toEqual([
      'free',
      'free',
    ]);
  });

  test('is checked daily and as it expires, until nothing more can happen', () => {
    expect(nextCheck(monthly, now)).toBe('2027-02-01T23:50:00.000Z');
    expect(nextCheck(monthly, '2027-02-27T12:00:00.000Z')).toBe(monthly.expiresAt);
    expect(nextCheck(monthly, '2027-07-01T00:00:00.000Z')).toBeNull();
    expect(nextCheck({ ...monthly, state: 'revoked' }, now)).toBeNull();
  });
});
