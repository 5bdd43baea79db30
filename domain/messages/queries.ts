import { defineQuery } from '../data/query';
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
