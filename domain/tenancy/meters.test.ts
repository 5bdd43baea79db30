import { expect, test } from 'vitest';
import { broughtIn, signed, type Tenancy } from '@/test/support/tenancy';
import type { MeteredCharge } from '../leases/terms';
import { addReading, removeReading } from './meters';

const metering = (meter: MeteredCharge, terms = {}) =>
  signed({ startDate: '2027-01-01', metered: [meter], ...terms });

const read = (tenancy: Tenancy, date: string, value: number) =>
  tenancy
    .on(date)
    .change((book) =>
      addReading(book, `${date}_${value}`, { kind: book.lease.metered[0]!.kind, date, value }),
    )
    .ledger.readings.at(-1)!;

const MILEAGE = {
  kind: 'mileage',
  unit: 'mi',
  startReading: 5000,
  allowancePerYear: 12_000,
  rate: 25,
} as const;

test('miles past the allowance are charged once, with the working', () => {
  const car = metering(MILEAGE);
  expect(read(car, '2027-06-01', 14_000).amount).toBe(0);
  expect(read(car, '2027-11-01', 18_000).amount).toBe(250_00);
  expect(read(car, '2028-01-02', 18_500)).toMatchObject({
    amount: 125_00,
    working: [
      '18,500 − 5,000 at the start = 13,500 mi driven',
      '12,000 mi allowed through Dec 31, 2027',
      '1,500 mi over × $0.25 = $375.00',
      'Less $250.00 already charged',
    ].join('\n'),
  });
  expect(() => read(car, '2028-01-03', 18_499)).toThrow('already read 18,500');
});

test('half a year allows half the miles, and a mistyped reading can be taken back', () => {
  const car = metering(MILEAGE, { endDate: '2027-06-30' }).pay(6000_00);
  const { requestId } = read(car, '2027-06-30', 120_000);
  car.change((book) => removeReading(book, requestId));
  expect(read(car, '2027-06-30', 12_000).amount).toBe(250_00);
  expect(car.billing.balance).toBe(250_00);
});

test('hours are billed by the month, with its minimum charged once and its included hours left out', () => {
  const hours = { kind: 'hours', label: 'Hourly rent', startReading: 100.1, rate: 150_00 } as const;
  const aircraft = metering({ ...hours, includedPerMonth: 0, minimumPerMonth: 10 });
  expect(read(aircraft, '2027-01-10', 104).amount).toBe(1500_00);
  expect(read(aircraft, '2027-02-01', 112.4).amount).toBe(345_00);
  expect(read(aircraft, '2027-03-31', 120).amount).toBe(3000_00);
  const digger = metering({ ...hours, includedPerMonth: 160, minimumPerMonth: 0 });
  expect(read(digger, '2027-01-31', 262.6).amount).toBe(375_00);
});

test('a lease added mid-term owes no minimum hours for the months before it was added', () => {
  const meter = {
    kind: 'hours',
    label: 'Hourly rent',
    startReading: 100,
    includedPerMonth: 0,
    minimumPerMonth: 10,
    rate: 150_00,
  } as const;
  const aircraft = broughtIn({ startDate: '2027-01-01', metered: [meter] }, '2027-06-01', {
    billFrom: '2027-07-01',
  });
  expect(read(aircraft, '2027-06-30', 104).amount).toBe(1500_00);
});

test('one hour meter drives every hourly charge', () => {
  const hours = { kind: 'hours', startReading: 50, includedPerMonth: 0, minimumPerMonth: 0 } as const;
  const metered = [
    { ...hours, label: 'Hourly rent', rate: 150_00 },
    { ...hours, label: 'Engine reserve', rate: 20_00 },
  ];
  const aircraft = signed({ startDate: '2027-01-01', metered });
  read(aircraft, '2027-01-31', 60);
  expect(aircraft.charges('other').map(({ label, amount }) => [label, amount])).toEqual([
    ['Hourly rent', 1500_00],
    ['Engine reserve', 200_00],
  ]);
});

test('percentage rent starts at the natural breakpoint and restarts each lease year', () => {
  const shop = metering(
    { kind: 'sales', percent: 6, breakpoint: null },
    { rentAmount: 5000_00, endDate: null },
  );
  expect(read(shop, '2027-06-30', 600_000_00).amount).toBe(0);
  expect(read(shop, '2027-12-31', 650_000_00).amount).toBe(15_000_00);
  expect(read(shop, '2028-06-30', 900_000_00).amount).toBe(0);
});

const addMidTermLease = (meter: MeteredCharge) =>
  broughtIn({ startDate: '2027-01-01', endDate: null, metered: [meter] }, '2027-10-01', {
    billFrom: '2027-11-01',
  });

test('excess mileage billed before the lease was added is not charged again', () => {
  const car = addMidTermLease({ ...MILEAGE, previouslyBilled: 100_00 });
  expect(read(car, '2027-11-01', 18_000).amount).toBe(150_00);
});

test('percentage rent billed before the lease was added is deducted in that lease year only', () => {
  const shop = addMidTermLease({
    kind: 'sales',
    percent: 5,
    breakpoint: 100_000_00,
    previouslyBilled: 400_00,
  });
  expect(read(shop, '2027-12-31', 120_000_00).amount).toBe(600_00);
  expect(read(shop, '2028-12-31', 120_000_00).amount).toBe(1000_00);
});
