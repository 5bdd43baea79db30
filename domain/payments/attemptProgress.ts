import { entryId } from '../rent/book';
import { addMs, DAY_MS, HOUR_MS, type Instant } from '../values/dates';
import type { AttemptFacts, ChargeFacts } from './facts';
import type { Attempt } from './records';

/** The service's shortest life for a page is 30 minutes; the rest allows for the two clocks differing. */
export const pageExpiry = (openedAt: Instant) => addMs(openedAt, 33 * 60_000);

const WATCHED_FOR_MS = 180 * DAY_MS;

/** Asks daily at first, then ever more rarely, since a refund or dispute grows less likely with age. */
export function nextLook(since: Instant, now: Instant): Instant | null {
  const age = Date.parse(now) - Date.parse(since);
  return age > WATCHED_FOR_MS ? null : addMs(now, Math.max(DAY_MS, age / 2));
}

const wasReturned = ({ clawbacks }: ChargeFacts) => clawbacks.some(({ kind }) => kind === 'returned');

function statusOf({ charges, live, failure }: AttemptFacts): Attempt['status'] {
  const standing = charges.find(({ status }) => status !== 'failed');
  if (standing) return wasReturned(standing) ? 'failed' : standing.status;
  if (live) return 'open';
  return charges.length > 0 || failure ? 'failed' : 'abandoned';
}

const STAGES: Attempt['status'][] = ['open', 'abandoned', 'pending', 'succeeded', 'failed'];

function checkTime({ createdAt }: Attempt, status: Attempt['status'], now: Instant): Instant | null {
  if (status === 'open') return pageExpiry(createdAt) > now ? pageExpiry(createdAt) : addMs(now, HOUR_MS);
  if (status === 'pending') return addMs(now, DAY_MS);
  return status === 'succeeded' ? nextLook(createdAt, now) : null;
}

/** An attempt brought up to what the service says. Null if the facts are older than what is stored. */
export function advanceAttempt(attempt: Attempt, facts: AttemptFacts, now: Instant): Attempt | null {
  const status = statusOf(facts);
  if (STAGES.indexOf(status) < STAGES.indexOf(attempt.status)) return null;
  const latest = facts.charges.at(-1);
  return {
    ...attempt,
    status,
    failure: latest ? latest.failure : facts.failure,
    paymentId: latest ? entryId({ id: attempt.leaseId }, latest.ref) : null,
    paymentRef: facts.paymentRef ?? attempt.paymentRef,
    checkAt: checkTime(attempt, status, now),
  };
}

/** The facts of an attempt that never reached the service, or that it turned away. */
export const nothingCharged = ({ amount, currency }: Attempt, failure: Attempt['failure']): AttemptFacts => ({
  amount,
  currency,
  paymentRef: null,
  live: false,
  failure,
  charges: [],
});
