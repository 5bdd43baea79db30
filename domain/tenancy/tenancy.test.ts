import { expect, test } from 'vitest';
import { broughtIn, signed } from '@/test/support/tenancy';
import { residentialRules } from '../places/residentialRules';
import { increaseLimits } from './increaseLimits';
import { abandon, moveOut } from './moveOut';
import { depositToCarry, endForRenewal, takeOver } from './renewal';
import { scheduleRentChange, withdrawRentChange } from './rentChange';
import { settle } from './settlement';

const OCTOBER = { startDate: '2027-10-01', rentAmount: 1200_00 };
const deducting = (...amounts: number[]) => ({
  interest: 0,
  deductions: amounts.map((amount) => ({ label: 'Repairs', amount })),
});

test('a raise leaves the past alone', () => {
  const tenancy = signed({ startDate: '2027-06-01', rentAmount: 1200_00 }).on('2027-06-05');
  expect(() => scheduleRentChange(tenancy.book, { from: '2027-06-04', amount: 1260_00 }, '')).toThrow(
    'or later',
  );
  tenancy.change((book) => scheduleRentChange(book, { from: '2027-07-01', amount: 1260_00 }, ''));
  expect(tenancy.billing).toMatchObject({ rent: 1200_00, next: { amount: 1260_00 } });
  expect(
    tenancy
      .on('2027-07-01')
      .charges('rent')
      .map(({ amount }) => amount),
  ).toEqual([1200_00, 1260_00]);
});

test('a change inside a month already billed adds only the difference, and can be withdrawn', () => {
  const tenancy = signed({ startDate: '2027-06-01', rentAmount: 1200_00 });
  tenancy.change((book) => scheduleRentChange(book, { from: '2027-06-16', amount: 1260_00 }, ''));
  expect(tenancy.billing.balance).toBe(1230_00);
  expect(tenancy.change((book) => withdrawRentChange(book, '2027-06-16')).billing.balance).toBe(1200_00);
});

test('California’s notice lengthens past 10%, and its cap binds a year’s increases together', () => {
  const tenancy = signed({ startDate: '2027-01-01', endDate: null });
  const limits = (amount: number, from: string) =>
    increaseLimits(tenancy.book, { from, amount }, residentialRules('US-CA'));
  expect(limits(1050_00, '2027-02-01')).toMatchObject({
    notice: { days: 30, broken: false },
    cap: { broken: false },
  });
  expect(limits(1150_00, '2027-02-01')).toMatchObject({
    notice: { days: 90, broken: true },
    cap: { broken: true },
  });
  tenancy.change((book) => scheduleRentChange(book, { from: '2027-02-01', amount: 1070_00 }, ''));
  expect(limits(1140_00, '2027-08-01').cap?.broken).toBe(true);
  expect(limits(1140_00, '2028-02-01').cap?.broken).toBe(false);
});

test('rent of 1,200 with a last day of 10 October owes 387.10, whenever that is recorded', () => {
  for (const recordedOn of ['2027-09-20', '2027-10-10', '2027-11-20']) {
    const tenancy = signed({ ...OCTOBER, startDate: '2027-09-01' })
      .pay(1200_00)
      .on(recordedOn);
    tenancy.change((book) => moveOut(book, '2027-10-10')).on('2027-12-01');
    expect([tenancy.lease.status, tenancy.billing.balance]).toEqual(['ended', 387_10]);
  }
});

test('unused days are credited even when that month was paid elsewhere', () => {
  const tenancy = broughtIn({ ...OCTOBER, startDate: '2027-01-01' }, '2027-10-05', {
    billFrom: '2027-11-01',
  });
  expect(tenancy.change((book) => moveOut(book, '2027-10-10')).billing.balance).toBe(-812_90);
  expect(tenancy.change((book) => moveOut(book, null)).billing.balance).toBe(0);
});

test('holding 1,200 and deducting 200 and 150 returns 850, once', () => {
  const tenancy = signed({ ...OCTOBER, endDate: '2027-10-31', deposit: 1200_00 }).pay(2400_00);
  expect(() => settle(tenancy.book, deducting())).toThrow('Record the move-out first');
  tenancy.on('2027-11-05').change((book) => settle(settle(book, deducting(200_00, 150_00)), deducting(9_00)));
  expect(tenancy.ledger.settlement).toMatchObject({ held: 1200_00, returned: 850_00, stillOwed: 0 });
  expect(tenancy.billing).toMatchObject({ balance: 0, depositHeld: 0 });
  expect(tenancy.income('2027-11')).toBe(350_00);
});

test('a settlement returns credit with the deposit, or leaves the shortfall owed', () => {
  const leave = (deduction: number) =>
    signed({ ...OCTOBER, deposit: 1200_00 })
      .pay(2400_00)
      .on('2027-10-10')
      .change((book) => settle(moveOut(book, '2027-10-10'), deducting(deduction)));
  expect(leave(350_00).ledger.settlement?.returned).toBe(1662_90);
  expect([leave(350_00).billing.balance, leave(350_00).income()]).toEqual([0, 737_10]);
  expect(leave(2500_00).billing).toMatchObject({ balance: 487_10, depositHeld: 0 });
});

test('a lease called off before it begins owes nothing and gives everything back', () => {
  const tenancy = signed({ ...OCTOBER, deposit: 1200_00 }, '2027-09-01')
    .pay(1500_00)
    .change(abandon);
  expect(tenancy.lease.status).toBe('voided');
  expect(tenancy.change((book) => settle(book, deducting())).ledger.settlement?.returned).toBe(1500_00);
  expect([tenancy.on('2027-12-01').billing.balance, tenancy.income()]).toEqual([0, 0]);
});

test('a renewal ends its predecessor and takes over balance and deposit once', () => {
  const old = signed({ ...OCTOBER, endDate: null, deposit: 1200_00 })
    .pay(2400_00)
    .on('2027-11-02')
    .pay(800_00);
  const terms = {
    id: 'renewal',
    renewsLeaseId: 'lease',
    startDate: '2027-12-01',
    rentAmount: 1260_00,
    deposit: 1260_00,
  };
  const renewal = signed(terms, old.today, { depositCarried: depositToCarry(old.book) });
  old.change((book) => endForRenewal(book, terms));
  expect(renewal.billing.balance).toBe(1320_00);

  for (const day of ['2027-11-30', '2027-12-01', '2027-12-01']) {
    const books = takeOver(old.on(day).book, renewal.on(day).book);
    old.save(books.predecessor);
    renewal.save(books.renewal);
  }
  expect(old.lease).toMatchObject({ status: 'ended', billing: { balance: 0, depositHeld: 0 } });
  expect(renewal.billing).toMatchObject({ balance: 1720_00, overdue: 400_00, depositHeld: 1200_00 });
  expect([old.income(), renewal.income()]).toEqual([2000_00, 0]);
});
