import { expect, test } from 'vitest';
import { signed } from '@/test/support/tenancy';

const MAY = { startDate: '2027-05-01', endDate: '2027-05-31' };

test('first rent and the deposit are payable at signing, and the lease waits for its start', () => {
  const tenancy = signed(
    { ...MAY, deposit: 500_00, signingCharges: [{ label: 'Keys', amount: 20_00 }] },
    '2027-04-10',
  );
  expect(tenancy.lease.status).toBe('signed');
  expect(tenancy.billing).toMatchObject({ balance: 1520_00, overdue: 0, dueDate: '2027-05-01' });
  expect(tenancy.on('2027-05-01').lease.status).toBe('active');
});

test('debt outlives the lease, and no more rent is charged', () => {
  const tenancy = signed(MAY).pay(600_00).on('2027-06-01');
  expect(tenancy.lease.status).toBe('ended');
  expect(tenancy.billing).toMatchObject({ balance: 400_00, overdue: 400_00, next: null, monthlyRent: 0 });
  expect(tenancy.on('2027-09-01').billing.overdueOver90).toBe(400_00);
  expect(tenancy.pay(400_00).billing).toMatchObject({ balance: 0, attendAt: null });
});

test('the terms or the law can continue a lease month to month', () => {
  for (const tenancy of [
    signed({ ...MAY, afterEnd: 'month_to_month' }),
    signed(MAY, MAY.startDate, { continuesByLaw: true }),
  ]) {
    expect(tenancy.on('2027-07-01').lease.status).toBe('active');
    expect(tenancy.billing).toMatchObject({ balance: 3000_00, endsOn: null });
  }
});

test('reminders come before rent is due, once it is overdue, with the fee, and 60 days from the end', () => {
  const tenancy = signed({ startDate: '2027-05-01', endDate: '2027-08-15', lateFeeValue: 50_00 }).pay(
    1100_00,
  );
  expect(tenancy.dailyTo('2027-06-20').reminders).toMatchObject([
    { kind: 'due', sendOn: '2027-05-29', amount: 900_00 },
    { kind: 'overdue', sendOn: '2027-06-02', amount: 900_00 },
    { kind: 'late_fee', sendOn: '2027-06-07', amount: 950_00 },
    { kind: 'ending', sendOn: '2027-06-16' },
  ]);
});

test('an outage ends in one reminder, and rent paid ahead in none', () => {
  const terms = { startDate: '2027-05-01', lateFeeValue: 50_00 };
  expect(signed(terms).pay(1000_00).on('2027-06-09').reminders).toMatchObject([{ kind: 'late_fee' }]);
  expect(signed(terms).pay(2000_00).dailyTo('2027-06-20').reminders).toEqual([]);
});

test('work falls due at the property’s own morning and midnight', () => {
  const tenancy = signed({ startDate: '2027-05-01', timeZone: 'Pacific/Auckland' }).pay(1000_00);
  expect(tenancy.billing.attendAt).toBe('2027-05-28T21:00:00.000Z');
  expect(tenancy.on('2027-05-29').billing.attendAt).toBe('2027-05-31T12:00:00.000Z');
});
