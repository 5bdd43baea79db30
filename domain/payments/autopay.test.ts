import fc from 'fast-check';
import { expect, test } from 'vitest';
import { autopayStep, nextSchedule } from './autopay';

const timeZone = 'America/Chicago';
const march = { dueDate: '2027-03-01', amount: 100_000 };
const april = { dueDate: '2027-04-01', amount: 100_000 };
const situation = (now, owing, held = 0) => ({
  timeZone,
  now,
  held,
  owing: { onlinePayments: 'any', ...owing },
});
const beforeRentDay = (owing) => situation('2027-02-26T15:00:00.000Z', { balance: 0, next: march, ...owing });
const onRentDay = (owing, held) =>
  situation('2027-03-01T15:00:00.000Z', { balance: 100_000, next: april, ...owing }, held);
const cycle = (announced) => ({ dueDate: '2027-03-01', announced });

test('announces three days ahead, by the property’s clock', () => {
  expect(nextSchedule(beforeRentDay())).toEqual({ next: cycle(null), attendAt: '2027-02-26T15:00:00.000Z' });
  expect(autopayStep(cycle(null), 150_000, beforeRentDay({ balance: 5_000 }))).toEqual({
    next: cycle(105_000),
    attendAt: '2027-03-01T15:00:00.000Z',
    action: { kind: 'announce', dueDate: '2027-03-01', amount: 105_000, owed: 105_000 },
  });
});

test('a notice that is late still comes before the debit', () => {
  const step = autopayStep(cycle(null), 150_000, onRentDay());
  expect(step.action).toMatchObject({ kind: 'announce', amount: 100_000 });
  expect(step.attendAt).toBe('2027-03-01T15:00:01.000Z');
});

test('takes what is still owed, then turns to the next month', () => {
  const step = autopayStep(cycle(100_000), 150_000, onRentDay({ balance: 30_000 }));
  expect(step.action).toEqual({ kind: 'debit', dueDate: '2027-03-01', amount: 30_000 });
  expect(step.next).toEqual({ dueDate: '2027-04-01', announced: null });
  expect(autopayStep(cycle(100_000), 150_000, onRentDay({ balance: 0 })).action.kind).toBe('wait');
});

test('waits while someone is at checkout for the same balance', () => {
  expect(autopayStep(cycle(100_000), 150_000, onRentDay({}, 1))).toMatchObject({
    next: cycle(100_000),
    action: { kind: 'wait' },
  });
});

test.each([
  ['bars parts and the balance has passed the limit', { onlinePayments: 'full', balance: 160_000 }],
  ['has had online payment turned off', { onlinePayments: 'off' }],
])('says that it will take nothing when the lease %s', (_, owing) => {
  expect(autopayStep(cycle(100_000), 150_000, onRentDay(owing)).action).toMatchObject({
    kind: 'announce',
    amount: 0,
  });
});

test('follows a move-out, and finishes when no rent is left', () => {
  const movedOut = beforeRentDay({ next: null });
  expect(autopayStep(cycle(null), 150_000, movedOut)).toMatchObject({ next: null, action: { kind: 'wait' } });
  expect(autopayStep(null, 150_000, movedOut).action.kind).toBe('finish');
});

test('never takes more than the notice, the limit or the unclaimed balance', () => {
  const money = fc.integer({ min: 1, max: 300_000 });
  const mode = fc.constantFrom('any', 'full', 'off');
  fc.assert(
    fc.property(
      money,
      money,
      money,
      fc.nat(50_000),
      mode,
      (announced, limit, balance, held, onlinePayments) => {
        const { action } = autopayStep(cycle(announced), limit, onRentDay({ balance, onlinePayments }, held));
        fc.pre(action.kind === 'debit');
        expect(action.amount).toBeLessThanOrEqual(Math.min(announced, limit, balance - held));
        expect(onlinePayments === 'any' || (onlinePayments === 'full' && action.amount === balance)).toBe(
          true,
        );
      },
    ),
  );
});
