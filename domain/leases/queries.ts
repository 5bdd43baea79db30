import { defineQuery } from '../data/query';
import { leases, leaseVersions, reminders } from './records';

export const leasesByActivity = defineQuery(leases, {
  where: { managerId: '==', status: 'in?', searchTerms: 'array-contains?' },
  orderBy: ['updatedAt', 'desc'],
});

export const renewalsOf = defineQuery(leases, {
  where: { managerId: '==', renewsLeaseId: '==', status: 'in' },
});

export const draftedForUnit = defineQuery(leases, {
  where: { managerId: '==', unitId: '==', lessorId: '==', signedElsewhere: '==' },
  orderBy: ['createdAt', 'desc'],
});

export const versionsOf = defineQuery(leaseVersions, {
  where: { managerId: '==', leaseId: '==' },
  orderBy: ['number', 'desc'],
});

export const frozenVersionsOf = defineQuery(leaseVersions, { where: { leaseId: '==', frozen: '==' } });

export const remindersByDate = defineQuery(reminders, {
  where: { managerId: '==', leaseId: '==?', done: '==?' },
  orderBy: ['dueDate', 'asc'],
});

export const remindersToSend = defineQuery(reminders, { where: {}, orderBy: ['notifyAt', 'asc'] });
