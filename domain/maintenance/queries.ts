import { defineQuery } from '../data/query';
import { maintenanceRequests } from './records';

export const UNRESOLVED = ['open', 'in_progress'] as const;

/** Emergencies first, then the newest. */
export const managedRequests = defineQuery(maintenanceRequests, {
  where: { managerId: '==', status: 'in?' },
  orderBy: ['rank', 'desc'],
});

export const requestsOnLease = defineQuery(maintenanceRequests, {
  where: { leaseId: '==', status: 'in?' },
  orderBy: ['rank', 'desc'],
});
