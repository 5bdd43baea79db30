import { expect, test } from 'vitest';
import { signed, type Tenancy } from '@/test/support/tenancy';
import { getUpcomingLateFee } from './upcomingLateFee';

const TERMS = { startDate: '2027-05-01', graceDays: 5, lateFeeValue: 50_00 };
const getFee = ({ lease, ledger, today }: Tenancy) => getUpcomingLateFee(lease, ledger.entries, today);

test('names the fee and the last on-time day during the grace period', () => {
  expect(getFee(signed(TERMS).on('2027-05-06'))).toEqual({ amount: 50_00, payBy: '2027-05-06' });
});

test.each([
  ['the fee is posted', () => signed(TERMS).on('2027-05-07')],
  ['the rent is paid', () => signed({ ...TERMS, deposit: 500_00 }).pay(1000_00)],
  ['the lease has no late fee', () => signed({ ...TERMS, lateFeeValue: 0 })],
])('is null when %s', (_, createTenancy) => {
  expect(getFee(createTenancy())).toBeNull();
});
