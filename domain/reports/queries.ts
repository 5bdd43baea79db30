import { defineQuery } from '../data/query';
import { leases } from '../leases/records';
import { properties, units } from '../properties/records';
import { expenses } from './records';

export const expensesByDate = defineQuery(expenses, {
  where: { ownerId: '==', propertyId: '==?' },
  orderBy: ['date', 'desc'],
});

export const expensesPaid = defineQuery(expenses, {
  where: { ownerId: '==', currency: '==', propertyId: '==?', lessorId: '==?', category: '==?' },
  orderBy: ['date', 'desc'],
  sum: ['amount'],
});

export const propertiesInScope = defineQuery(properties, {
  where: { ownerId: '==', currency: '==', id: '==?', lessorId: '==?' },
  orderBy: ['sortName', 'asc'],
  sum: ['unitCount'],
});

export const propertiesByCurrency = defineQuery(properties, {
  where: { ownerId: '==' },
  orderBy: ['currency', 'asc'],
});

export const rentUnderLease = defineQuery(leases, {
  where: { managerId: '==', currency: '==', status: '==', propertyId: '==?', lessorId: '==?' },
  sum: ['billing.monthlyRent'],
});

export const unitsOfProperties = defineQuery(units, { where: { ownerId: '==', propertyId: 'in?' } });

const ofProperties = { managerId: '==', status: '==', propertyId: 'in?' } as const;

export const leasesOfProperties = defineQuery(leases, { where: ofProperties });
export const leasesByLastDay = defineQuery(leases, {
  where: ofProperties,
  orderBy: ['billing.lastDay', 'asc'],
});
export const leasesInArrears = defineQuery(leases, {
  where: ofProperties,
  orderBy: ['billing.overdue', 'desc'],
});
export const leasesHoldingDeposits = defineQuery(leases, {
  where: ofProperties,
  orderBy: ['billing.depositHeld', 'desc'],
});
