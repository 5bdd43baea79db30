import { defineQuery } from '../data/query';
import { leases } from '../leases/records';
import { auditEvents, signatureRequests, signers, signingLinks } from './records';

export const requestsOfLease = defineQuery(signatureRequests, {
  where: { managerId: '==', leaseId: '==' },
  orderBy: ['sentAt', 'desc'],
});

export const requestsByExpiry = defineQuery(signatureRequests, {
  where: { status: '==' },
  orderBy: ['expiresAt', 'asc'],
});

export const requestsWithCode = defineQuery(signatureRequests, { where: { code: '==' } });

export const signersOfRequest = defineQuery(signers, {
  where: { managerId: '==', requestId: '==' },
  orderBy: ['order', 'asc'],
});

export const signaturesOfAddress = defineQuery(signers, {
  where: { email: '==', status: '==' },
  orderBy: ['signedAt', 'desc'],
});

export const eventsOfRequest = defineQuery(auditEvents, {
  where: { managerId: '==', requestId: '==' },
  orderBy: ['sequence', 'asc'],
});

export const linksByExpiry = defineQuery(signingLinks, { where: {}, orderBy: ['expiresAt', 'asc'] });

export const leasesHoldingUnit = defineQuery(leases, {
  where: { unitId: '==', status: 'in' },
  orderBy: ['startDate', 'desc'],
});
