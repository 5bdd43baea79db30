import { defineQuery } from '../data/query';
import { leases } from '../leases/records';
import { INCOME_FIELDS, incomeTotals, monthlyIncome, payments } from './records';

const portfolio = { managerId: '==', currency: '==', propertyId: '==?', lessorId: '==?' } as const;

/** The range that leaves out leases with nothing owed, overdue or held. */
export const ABOVE_ZERO = { above: 0 };

export const leasesByBalance = defineQuery(leases, {
  where: portfolio,
  orderBy: ['billing.balance', 'desc'],
  sum: ['billing.balance'],
});

export const balancesByStatus = defineQuery(leases, {
  where: { managerId: '==', currency: '==', status: '==' },
  orderBy: ['billing.balance', 'desc'],
  sum: ['billing.balance'],
});

export const leasesByOverdue = defineQuery(leases, {
  where: portfolio,
  orderBy: ['billing.overdue', 'desc'],
  sum: ['billing.overdue'],
});

export const arrearsByAge = defineQuery(leases, {
  where: portfolio,
  orderBy: ['billing.overdue', 'desc'],
  sum: ['billing.overdue1To30', 'billing.overdue31To60', 'billing.overdue61To90', 'billing.overdueOver90'],
});

export const leasesByDeposit = defineQuery(leases, {
  where: portfolio,
  orderBy: ['billing.depositHeld', 'desc'],
  sum: ['billing.depositHeld'],
});

/** Every lease that has a ledger, those owing most first. */
export const billedLeases = defineQuery(leases, {
  where: { managerId: '==', searchTerms: 'array-contains?' },
  orderBy: ['billing.balance', 'desc'],
});

export const leasesByEnd = defineQuery(leases, {
  where: { managerId: '==' },
  orderBy: ['billing.endsOn', 'asc'],
});

export const leasesToAttend = defineQuery(leases, { where: {}, orderBy: ['billing.attendAt', 'asc'] });

export const incomeReceived = defineQuery(incomeTotals, {
  where: portfolio,
  orderBy: ['date', 'desc'],
  sum: INCOME_FIELDS,
});

export const monthlyIncomeReceived = defineQuery(monthlyIncome, {
  where: { managerId: '==', currency: '==', lessorId: '==?' },
  orderBy: ['date', 'desc'],
  sum: INCOME_FIELDS,
});

export const paymentsReceived = defineQuery(payments, {
  where: portfolio,
  orderBy: ['date', 'desc'],
});

export const billedLeasesOfProperty = defineQuery(leases, {
  where: { managerId: '==', propertyId: '==' },
  orderBy: ['billing.balance', 'desc'],
});

export const leasesByCurrency = defineQuery(leases, {
  where: { managerId: '==' },
  orderBy: ['currency', 'asc'],
});
