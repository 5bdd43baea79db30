import { expect, test } from 'vitest';
import { buildIncomeSumQuery } from './monthlyIncome';

test.each([
  { from: '2027-01-01', to: '2027-02-28', filter: {}, expected: 'monthlyIncome' },
  { from: '2027-01-01', to: '2027-02-28', filter: { lessorId: 'lessor' }, expected: 'monthlyIncome' },
  { from: '2027-01-01', to: '2027-02-28', filter: { propertyId: 'property' }, expected: 'incomeTotals' },
  { from: '2027-01-02', to: '2027-02-28', filter: {}, expected: 'incomeTotals' },
  { from: '2028-01-01', to: '2028-02-28', filter: {}, expected: 'incomeTotals' },
])('$from to $to with $filter is summed from $expected', ({ from, to, filter, expected }) => {
  const query = buildIncomeSumQuery({ managerId: 'manager', currency: 'USD', ...filter }, { from, to });
  expect(query.collection.name).toBe(expected);
});
