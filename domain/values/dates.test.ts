import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import {
  addDays,
  addMonths,
  addMs,
  daysBetween,
  formatDate,
  isCalendarDate,
  startOfDayIn,
  todayIn,
} from './dates';

const ZONES = [
  'Pacific/Honolulu',
  'America/Chicago',
  'America/Santiago',
  'America/Havana',
  'Asia/Beirut',
  'Asia/Kathmandu',
  'Pacific/Auckland',
];
const dates = fc.nat(3650).map((days) => addDays('2024-01-01', days));

afterEach(() => vi.unstubAllEnvs());

test.each(ZONES)('a date is the same day on a device in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  expect(formatDate('2027-05-01')).toBe('May 1, 2027');
  fc.assert(
    fc.property(dates, fc.integer({ min: -800, max: 800 }), (date, days) => {
      expect(Date.parse(addDays(date, days)) - Date.parse(date)).toBe(days * 86_400_000);
      expect(daysBetween(date, addDays(date, days))).toBe(days);
    }),
  );
});

test.each(ZONES)('each day of a year begins at its first moment in %s', (zone) => {
  for (let date = '2027-01-01'; date < '2028-01-01'; date = addDays(date, 1)) {
    const start = startOfDayIn(zone, date);
    expect([todayIn(zone, addMs(start, -1)), todayIn(zone, start)]).toEqual([addDays(date, -1), date]);
  }
});

test('months have their real lengths', () => {
  expect([addMonths('2027-01-31', 1), addMonths('2028-01-31', 1)]).toEqual(['2027-02-28', '2028-02-29']);
  expect(['2028-02-29', '2027-02-29', '2027-04-31', '2027-4-1'].map(isCalendarDate)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});
