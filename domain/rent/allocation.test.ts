import { expect, test } from 'vitest';
import { broughtIn, signed } from '@/test/support/tenancy';
import { allocate } from './allocation';
import { postAdjustment, postCharge } from './manualEntries';
import { destinationsOf } from './statement';

const WITH_DEPOSIT = { startDate: '2027-12-01', rentAmount: 800_00, deposit: 800_00 };

test('a deposit is held: it is neither income nor next month’s rent', () => {
  const tenancy = signed(WITH_DEPOSIT).pay(1600_00).on('2028-01-01');
  expect(tenancy.billing).toMatchObject({ balance: 800_00, depositHeld: 800_00 });
  expect(tenancy.income('2027-12')).toBe(800_00);
});

test('a deposit handed over before signing is not income either', () => {
  expect(signed(WITH_DEPOSIT).pay(1600_00, { date: '2027-11-28' }).income('2027-11')).toBe(800_00);
});

test('a bounced rent check does not turn the deposit into rent', () => {
  const tenancy = signed(WITH_DEPOSIT).pay(800_00).pay(800_00).on('2027-12-04').correct('payment1', 'bounce');
  expect(tenancy.billing).toMatchObject({ balance: 800_00, depositHeld: 800_00 });
  expect(tenancy.totals.size).toBe(0);
});

test('a credit never becomes a held deposit', () => {
  const credit = { requestId: 'gift', type: 'credit', amount: 900_00, reason: 'Welcome' } as const;
  const tenancy = signed(WITH_DEPOSIT).change((book) => postAdjustment(book, credit));
  expect(tenancy.on('2027-12-02').billing).toMatchObject({
    balance: 700_00,
    overdue: 700_00,
    depositHeld: 0,
  });
});

test('a payment goes to oldest rent, deposit, other, late fees, then credit', () => {
  const extras = [{ label: 'Parking', amount: 40_00 }];
  const tenancy = signed({ ...WITH_DEPOSIT, extras, lateFeeValue: 50_00 })
    .on('2028-01-02')
    .pay(2540_00);
  const parts = destinationsOf(allocate(tenancy.ledger.entries), 'payment1');
  expect(parts.map(({ entry, amount }) => [entry?.id, amount])).toEqual([
    ['lease_rent_2027-12-01', 800_00],
    ['lease_rent_2028-01-01', 800_00],
    ['lease_deposit', 800_00],
    ['lease_extra1_2027-12-01', 40_00],
    ['lease_extra1_2028-01-01', 40_00],
    ['lease_rent_2027-12-01_fee', 50_00],
    [undefined, 10_00],
  ]);
  expect([...tenancy.totals.values()]).toMatchObject([
    { income: 1740_00, rentIncome: 1610_00, otherIncome: 80_00, feeIncome: 50_00 },
  ]);
});

test('a payment goes first to the charge it names', () => {
  const tenancy = signed(WITH_DEPOSIT).pay(900_00, { chargeId: 'lease_deposit' });
  expect(tenancy.billing.depositHeld).toBe(800_00);
  expect(tenancy.income()).toBe(100_00);
});

test('a write-off or refund cannot exceed what is owed or in credit', () => {
  const tenancy = signed({ startDate: '2027-05-01' });
  const adjust = (type: 'write_off' | 'refund', amount: number) =>
    tenancy.change((book) => postAdjustment(book, { requestId: type, type, amount, reason: 'Agreed' }));
  expect(() => adjust('write_off', 1000_01)).toThrow('Only $1,000.00 is owed.');
  tenancy.pay(1200_00);
  expect(() => adjust('refund', 200_01)).toThrow('Only $200.00 of credit');
  expect(adjust('refund', 200_00).billing.balance).toBe(0);
  expect(tenancy.income()).toBe(1000_00);
});

test('amounts past the limit and payments dated in the future are refused', () => {
  const tenancy = signed({ startDate: '2027-05-01' });
  const charge = {
    requestId: 'big',
    type: 'other',
    label: 'Roof',
    amount: 1_000_000_01,
    dueDate: '2027-05-01',
  } as const;
  expect(() => postCharge(tenancy.book, charge)).toThrow('at most 1,000,000');
  expect(() => tenancy.pay(1_00, { date: '2027-05-02' })).toThrow('May 1, 2027 or earlier');
  expect(() => tenancy.pay(1_00, { date: '2026-05-01' })).toThrow('Nov 1, 2026 or later');
});

test('a lease brought in makes no back charges and earns nothing from its opening figures', () => {
  const opening = { billFrom: '2027-02-01', openingBalance: 300_00, depositHeld: 1000_00 };
  const terms = { startDate: '2024-06-01', endDate: null, deposit: 1000_00, lateFeeValue: 50_00 };
  const tenancy = broughtIn(terms, '2027-01-07', opening).on('2027-01-31');
  expect(tenancy.billing).toMatchObject({ balance: 300_00, overdue: 300_00, depositHeld: 1000_00 });
  expect(tenancy.on('2027-02-01').billing.balance).toBe(1300_00);
  expect(tenancy.income()).toBe(0);
});
