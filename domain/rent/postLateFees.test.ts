import { describe, expect, test } from 'vitest';
import { signed, type Tenancy } from '@/test/support/tenancy';
import { syncOnlinePayment, type OnlinePayment } from './payments';

const TERMS = { startDate: '2027-05-01', lateFeeValue: 50_00 };
const FEE = 'lease_rent_2027-05-01_fee';

const debit = (tenancy: Tenancy, state: OnlinePayment['state'], takeBacks: OnlinePayment['takeBacks'] = []) =>
  tenancy.change((book) =>
    syncOnlinePayment(book, {
      id: 'debit',
      amount: 1000_00,
      method: 'bank',
      providerRef: 'py_1',
      payerName: 'Ada',
      memo: '',
      receivedAt: '2027-05-01T18:00:00.000Z',
      state,
      takeBacks,
    }),
  );

test('the 6th is on time, and the one fee comes on the 7th', () => {
  const tenancy = signed(TERMS);
  expect(tenancy.dailyTo('2027-05-06').charges('late_fee')).toEqual([]);
  expect(tenancy.dailyTo('2027-05-31').charges('late_fee')).toMatchObject([
    { amount: 50_00, date: '2027-05-07' },
  ]);
});

test('a percentage is of that rent charge, up to the cap', () => {
  const terms = {
    startDate: '2027-04-16',
    lateFeeType: 'percent',
    lateFeeValue: 7.5,
    lateFeeCap: 60_00,
  } as const;
  const fees = signed({ ...terms, deposit: 500_00 })
    .on('2027-05-20')
    .charges('late_fee');
  expect(fees.map((fee) => fee.amount)).toEqual([37_50, 60_00]);
});

test('a lease signed after it began catches up, with grace from signing', () => {
  const tenancy = signed(TERMS, '2027-06-20');
  expect(tenancy.lease.status).toBe('active');
  expect(tenancy.billing).toMatchObject({ balance: 2000_00, overdue: 0 });
  expect(tenancy.on('2027-06-25').charges('late_fee')).toHaveLength(0);
  expect(tenancy.on('2027-06-26').charges('late_fee')).toHaveLength(2);
});

test('a fee withdraws itself when an on-time check is logged late, and returns if that check bounces', () => {
  const tenancy = signed({ ...TERMS, returnedPaymentFee: 25_00 }).dailyTo('2027-05-08');
  expect(tenancy.pay(1000_00, { date: '2027-05-03' }).billing.balance).toBe(0);
  expect(tenancy.on('2027-05-12').correct('payment1', 'bounce').billing.balance).toBe(1075_00);
  expect(tenancy.charges('late_fee')).toHaveLength(1);
});

test('a waived fee stays waived', () => {
  const tenancy = signed(TERMS).on('2027-05-07').correct(FEE, 'waive').correct(FEE, 'waive');
  tenancy.pay(1000_00, { date: '2027-05-03' }).correct('payment1', 'bounce').dailyTo('2027-05-31');
  expect(tenancy.billing.balance).toBe(1000_00);
});

test('a check that bounces weeks later makes only its own month late', () => {
  const tenancy = signed(TERMS).pay(1000_00).on('2027-05-28').pay(1000_00).on('2027-06-10');
  expect(tenancy.correct('payment1', 'bounce').charges('late_fee')).toMatchObject([{ id: FEE }]);
  expect(tenancy.billing).toMatchObject({ balance: 1050_00, overdue31To60: 1000_00, dueDate: '2027-05-01' });
});

test('reversing a duplicate makes nothing late', () => {
  const tenancy = signed(TERMS).pay(1000_00).pay(1000_00).on('2027-06-02').pay(1000_00).on('2027-06-10');
  expect(tenancy.correct('payment1', 'reverse').billing.balance).toBe(0);
  expect(tenancy.income('2027-05')).toBe(1000_00);
});

test('a pending debit lowers the balance and holds off the fee until it fails', () => {
  const tenancy = debit(signed(TERMS), 'pending').on('2027-05-09');
  expect(tenancy.billing).toMatchObject({ balance: 0, processing: 1000_00 });
  expect(tenancy.income()).toBe(0);
  debit(debit(tenancy, 'failed'), 'pending');
  expect(tenancy.billing).toMatchObject({ balance: 1050_00, processing: 0, dueDate: '2027-05-01' });
  expect(tenancy.documents.get('debit')).toMatchObject({ status: 'failed', receiptNumber: null });
});

test('a decline changes nothing and may still succeed; stale news does not undo that', () => {
  const tenancy = debit(signed(TERMS), 'declined');
  expect(tenancy.billing.balance).toBe(1000_00);
  for (const state of ['succeeded', 'succeeded', 'pending', 'declined'] as const) debit(tenancy, state);
  expect(tenancy.documents.get('debit')).toMatchObject({ status: 'succeeded', receiptNumber: 'LEASE-0001' });
  expect([tenancy.billing.balance, tenancy.income()]).toEqual([0, 1000_00]);
});

test('a dispute makes the rent late until it is won', () => {
  const dispute = { id: 'dispute', type: 'return', amount: 1000_00, reason: 'Disputed' } as const;
  const tenancy = debit(signed(TERMS), 'succeeded').on('2027-05-20');
  expect(debit(tenancy, 'succeeded', [{ ...dispute, stands: true }]).billing.balance).toBe(1050_00);
  expect(debit(tenancy, 'succeeded', [{ ...dispute, stands: false }]).billing.balance).toBe(0);
  expect(tenancy.documents.get('debit')).toMatchObject({ status: 'succeeded' });
});

test('a refund comes out of the month it was made, and brings no fee', () => {
  const refund = { id: 'refund', type: 'refund', amount: 300_00, reason: 'Repairs', stands: true } as const;
  const tenancy = debit(debit(signed(TERMS), 'succeeded').on('2027-06-02'), 'succeeded', [refund]);
  expect([tenancy.income('2027-05'), tenancy.income('2027-06')]).toEqual([1000_00, -300_00]);
  expect(tenancy.billing.balance).toBe(1300_00);
});

describe('with lateFeeUnpaidLimit', () => {
  const createTenancy = (floor = 0) => signed({ ...TERMS, lateFeeUnpaidLimit: { percent: 5, floor } });
  const recordPartPaymentLate = () => createTenancy().on('2027-05-08').pay(900_00, { date: '2027-05-03' });

  test.each([
    { paid: 900_00, floor: 0, expectedFee: 5_00 },
    { paid: 900_00, floor: 20_00, expectedFee: 20_00 },
    { paid: 900_00, floor: 80_00, expectedFee: 50_00 },
    { paid: 999_90, floor: 0, expectedFee: 0 },
  ])('$paid paid on time with floor $floor adds $expectedFee', ({ paid, floor, expectedFee }) => {
    const { balance } = createTenancy(floor).pay(paid).on('2027-05-07').billing;
    expect(balance).toBe(1000_00 - paid + expectedFee);
  });

  test('a fee limited by a part payment rises to the full fee if that payment bounces', () => {
    const tenancy = createTenancy().pay(900_00).on('2027-05-07');
    expect(tenancy.correct('payment1', 'bounce').billing.balance).toBe(1050_00);
  });

  test('an on-time part payment recorded after the fee withdraws the excess', () => {
    expect(recordPartPaymentLate().billing.balance).toBe(105_00);
  });

  test('the excess is reinstated if that payment bounces', () => {
    expect(recordPartPaymentLate().correct('payment1', 'bounce').billing.balance).toBe(1050_00);
  });

  test('a reduced fee that was then waived is not reinstated', () => {
    const tenancy = recordPartPaymentLate().correct(FEE, 'waive').correct('payment1', 'bounce');
    expect(tenancy.billing.balance).toBe(1000_00);
  });
});
