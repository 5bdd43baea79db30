import fc from 'fast-check';
import { expect, test } from 'vitest';
import inspectSchedule from '@/dev/inspect/schedule';
import { rentTerms } from '@/dev/scenarios/rentTerms';
import { RENT_FREQUENCIES } from '../leases/terms';
import { addDays } from '../values/dates';
import { proratedRent, rentSchedule } from './schedule';

const charges = (given: Parameters<typeof rentTerms>[0], lastDay: string) =>
  rentSchedule(rentTerms({ endDate: lastDay, rentAmount: 1200_00, ...given }), lastDay).map(
    ({ dueDate, amount, prorated }) => [dueDate, amount, prorated],
  );

test.each([
  [1200_00, '2027-04-16', '2027-04-30', 600_00],
  [1000_00, '2027-01-17', '2027-01-31', 483_87],
  [1000_29, '2027-06-16', '2027-06-30', 500_15],
  [1200_00, '2027-10-01', '2027-10-10', 387_10],
  [1450_00, '2028-02-29', '2028-02-29', 50_00],
])(
  '%i from %s to %s is %i, in the calculator and the ledger alike',
  (rentAmount, startDate, to, expected) => {
    expect(proratedRent(rentAmount, startDate, to)).toBe(expected);
    expect(charges({ startDate, rentAmount }, to)).toEqual([[startDate, expected, true]]);
  },
);

test('months that run from the due day are not prorated', () => {
  expect(charges({ startDate: '2027-03-09', dueDay: 9, monthsRunFromDueDay: true }, '2027-05-08')).toEqual([
    ['2027-03-09', 1200_00, false],
    ['2027-04-09', 1200_00, false],
  ]);
});

test('a last part month is due on the due day or the last day, whichever is first', () => {
  expect(charges({ startDate: '2027-04-01', dueDay: 15 }, '2027-06-10')).toEqual([
    ['2027-04-01', 1200_00, false],
    ['2027-05-15', 1200_00, false],
    ['2027-06-10', 400_00, true],
  ]);
});

test('weeks and quarters run from the start date, and a short last one is prorated by days', () => {
  expect(charges({ startDate: '2027-03-10', frequency: 'weekly', rentAmount: 700_00 }, '2027-03-19')).toEqual(
    [
      ['2027-03-10', 700_00, false],
      ['2027-03-17', 300_00, true],
    ],
  );
  expect(charges({ startDate: '2027-08-31', frequency: 'quarterly' }, '2028-07-15')).toEqual([
    ['2027-08-31', 1200_00, false],
    ['2027-11-30', 1200_00, false],
    ['2028-02-29', 1200_00, false],
    ['2028-05-31', 600_00, true],
  ]);
});

test.each(['yearly', 'once'] as const)('%s rent that carries on does so by the month', (frequency) => {
  expect(charges({ startDate: '2027-01-01', endDate: '2027-12-31', frequency }, '2028-01-31')).toEqual([
    ['2027-01-01', 1200_00, false],
    ['2028-01-01', 100_00, false],
  ]);
});

test('a step inside a month prices each day at its own rent', () => {
  const rentSteps = [{ from: '2027-04-16', amount: 1260_00 }];
  expect(charges({ startDate: '2027-03-01', rentSteps }, '2027-05-31').map(([, amount]) => amount)).toEqual([
    1200_00, 1230_00, 1260_00,
  ]);
});

test('periods cover every day of a tenancy exactly once', () => {
  const tenancy = fc.record({
    start: fc.nat(800),
    length: fc.nat(800),
    stay: fc.nat(1000),
    frequency: fc.constantFrom(...RENT_FREQUENCIES),
    dueDay: fc.integer({ min: 1, max: 28 }),
    monthsRunFromDueDay: fc.boolean(),
  });
  fc.assert(
    fc.property(tenancy, ({ start, length, stay, ...given }) => {
      const startDate = addDays('2027-01-01', start);
      const terms = rentTerms({ ...given, startDate, endDate: addDays(startDate, length) });
      let next = startDate;
      for (const { from, to, dueDate } of rentSchedule(terms, addDays(startDate, stay))) {
        expect(from).toBe(next);
        expect(from <= dueDate && dueDate <= to).toBe(true);
        next = addDays(to, 1);
      }
      expect(next).toBe(addDays(startDate, stay + 1));
    }),
  );
});

test('the schedule command prints the charges, and names an option it cannot read', () => {
  const args = '--rent 1200 --currency USD --start 2027-04-16 --end 2028-04-15 --due-day 1'.split(' ');
  const printed = JSON.parse(inspectSchedule(args));
  expect(printed).toHaveLength(13);
  expect(printed[0]).toEqual({ dueDate: '2027-04-16', amount: 600_00, prorated: true });
  expect(printed[12]).toEqual({ dueDate: '2028-04-01', amount: 600_00, prorated: true });
  expect(() => inspectSchedule([...args, '--due-day', '31'])).toThrow(
    '--due-day: Enter a whole number from 1 to 28.',
  );
  expect(() => inspectSchedule([...args, '--start', '2027-02-30'])).toThrow('--start');
});
