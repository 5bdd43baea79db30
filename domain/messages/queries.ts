import { defineQuery } from '../data/query';
import { leases } from '../leases/records';
import { messages, threads } from './records';

export const latestMessages = defineQuery(messages, {
  where: { leaseId: '==' },
  orderBy: ['sentAt', 'desc'],
});

export const messagesByReadTime = defineQuery(messages, {
  where: { leaseId: '==', readAt: '==' },
  orderBy: ['sentAt', 'desc'],
});

export const threadsOf = defineQuery(threads, {
  where: { participantIds: 'array-contains' },
  orderBy: ['lastSentAt', 'desc'],
});

export const unreadThreads = defineQuery(threads, { where: { unreadBy: 'array-contains' } });

export const managedLeases = defineQuery(leases, {
  where: { managerId: '==', status: 'in?', searchTerms: 'array-contains?' },
  orderBy: ['updatedAt', 'desc'],
});

export const heldLeases = defineQuery(leases, {
  where: { memberIds: 'array-contains' },
  orderBy: ['startDate', 'desc'],
});
