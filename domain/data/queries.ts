import { defineQuery } from './query';
import { attemptCounts, outgoing } from './records';

export const outgoingByNextAttempt = defineQuery(outgoing, { where: {}, orderBy: ['nextAttemptAt', 'asc'] });

export const attemptCountsByExpiry = defineQuery(attemptCounts, { where: {}, orderBy: ['expiresAt', 'asc'] });
