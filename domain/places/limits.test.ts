import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { timeZoneSchema } from '../values/dates';
import { depositCap, lateFeeCap, rentIncreaseCap, returnedPaymentFeeCap } from './moneyLimits';
import { COUNTRIES, fullPlaceName, placeOf, regionsOf } from './place';
import { CHECKED_PLACES, residentialRules, rulesFor } from './residentialRules';
import type { Tenancy } from './tenancy';
import {
  continuesByLaw,
  depositReturnDeadline,
  minimumEntryNotice,
  minimumGrace,
  noticeOfIncrease,
  noticeToEnd,
} from './timeLimits';

const rules = (code: string) => residentialRules(code) ?? expect.unreachable(code);
const tenancy = (code: string, rent: number, rest: Partial<Tenancy> = {}): Tenancy => ({
  rentAmount: Math.round(rent * 100),
  currency: placeOf(code).currency,
  startDate: '2027-05-01',
  endDate: '2028-04-30',
  graceDays: 5,
  ...rest,
});
type Case = [string, number, Partial<Tenancy>, number | undefined];

test.each<Case>([
  ['US-NY', 2000, {}, 2000_00],
  ['US-NY', 6000, { frequency: 'quarterly' }, 2000_00],
  ['US-NY', 24_000, { frequency: 'once' }, 2000_00],
  ['US-TX', 2000, {}, undefined],
  ['US-AK', 2000, { pets: true }, 6000_00],
  ['US-AK', 2000.01, {}, undefined],
  ['US-KS', 1000, { pets: true, furnished: true }, 2000_00],
  ['US-NC', 1000, { endDate: null }, 1500_00],
  ['US-NC', 250, { endDate: null, frequency: 'weekly' }, 500_00],
  ['US-NM', 1000, {}, undefined],
  ['US-NM', 1000, { endDate: '2028-04-29' }, 1000_00],
  ['GB-ENG', 1200, {}, 1384_61],
  ['GB-ENG', 5200, {}, 7200_00],
  ['AU-VIC', 900, { frequency: 'weekly' }, 3900_00],
  ['CA-QC', 1000, {}, 0],
])('deposit cap in %s at rent %d with %o', (code, rent, rest, max) => {
  expect(depositCap(rules(code), tenancy(code, rent, rest))?.max).toBe(max);
});

test.each<Case>([
  ['US-NY', 2000, {}, 50_00],
  ['US-NY', 999.99, {}, 49_99],
  ['US-TX', 1000, { units: 4 }, 120_00],
  ['US-TX', 1000, { units: 5 }, 100_00],
  ['US-IA', 700, { graceDays: 1 }, 24_00],
  ['US-MD', 300, { frequency: 'weekly' }, 3_00],
  ['US-AL', 1000, {}, undefined],
  ['CA-ON', 1000, {}, 0],
])('late-fee cap in %s at rent %d with %o', (code, rent, rest, max) => {
  expect(lateFeeCap(rules(code), tenancy(code, rent, rest))?.max).toBe(max);
});

test('a limit carries its rule in words and its citation', () => {
  expect(lateFeeCap(rules('US-NY'), tenancy('US-NY', 2000))).toMatchObject({
    rule: 'the lesser of $50.00 and 5% of the rent',
    cite: expect.stringContaining('238-a'),
  });
  expect(rentIncreaseCap(rules('US-DC'), tenancy('US-DC', 1000))?.max).toBe(1041_00);
});

test('notice grows with the tenancy and the size of an increase', () => {
  expect([0, 12, 24].map((months) => noticeToEnd(rules('US-NY'), months)?.days)).toEqual([30, 60, 90]);
  expect(noticeOfIncrease(rules('US-CA'), { increasePercent: 10 })?.days).toBe(30);
  expect(noticeOfIncrease(rules('US-CA'), { increasePercent: 10.1 })?.days).toBe(90);
  expect(noticeOfIncrease(rules('US-AK'), {})?.cite).toBe('AS 34.03.290(b)');
  expect(minimumGrace(rules('US-MA'))?.days).toBe(30);
  expect(minimumEntryNotice(rules('US-AZ'))?.hours).toBe(48);
});

test('a deposit deadline in business days skips weekends', () => {
  expect(depositReturnDeadline(rules('US-AZ'), '2027-04-30')?.date).toBe('2027-05-20');
  expect(depositReturnDeadline(rules('US-TX'), '2027-04-30')?.date).toBe('2027-05-30');
  expect(depositReturnDeadline(rules('US-KY'), '2027-04-30')).toBeNull();
});

test('only dwellings in checked places have rules', () => {
  expect(CHECKED_PLACES).toHaveLength(60);
  expect(regionsOf('US')).toHaveLength(51);
  expect(rulesFor({ assetType: 'office', jurisdiction: 'US-NY' })).toBeNull();
  expect(rulesFor({ assetType: 'home', jurisdiction: 'DE' })).toBeNull();
  expect(['CA-ON', 'US-NJ', 'US-TX'].map(rules).map(continuesByLaw)).toEqual([true, true, false]);
});

test('currency, paper and time zone follow the place', () => {
  expect(placeOf('CA-ON')).toMatchObject({ currency: 'CAD', paper: 'LETTER', timeZone: 'America/Toronto' });
  expect(placeOf('DE')).toMatchObject({ currency: 'EUR', paper: 'A4', timeZone: 'Europe/Berlin' });
  expect(['US-TX', 'GB-SCT'].map(fullPlaceName)).toEqual(['Texas, United States', 'United Kingdom']);
  const zones = [...COUNTRIES, ...CHECKED_PLACES.map(placeOf)].flatMap((place) => place.timeZones);
  expect(zones.filter((zone) => !v.is(timeZoneSchema, zone))).toEqual([]);
});

test('every limit is a whole, non-negative amount with words and a citation', () => {
  const frequencies = fc.constantFrom('monthly', 'weekly', 'quarterly', 'yearly', 'once');
  fc.assert(
    fc.property(
      fc.constantFrom(...CHECKED_PLACES),
      fc.integer({ min: 1, max: 1e8 }),
      frequencies,
      (code, rentAmount, frequency) => {
        for (const cap of [depositCap, lateFeeCap, returnedPaymentFeeCap]) {
          const limit = cap(rules(code), tenancy(code, 0, { rentAmount, frequency }));
          if (!limit) continue;
          expect(Number.isSafeInteger(limit.max) && limit.max >= 0).toBe(true);
          expect(`${limit.rule} ${limit.cite}`).not.toMatch(/undefined|null|NaN/);
        }
      },
    ),
  );
});
