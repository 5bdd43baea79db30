import { hasCode } from '@/domain/errors/AppError';
import type { Lease } from '@/domain/leases/records';
import { nextLook, nothingCharged, pageExpiry } from '@/domain/payments/attemptProgress';
import { attemptsOnLease } from '@/domain/payments/queries';
import { paymentAttempts, type Attempt } from '@/domain/payments/records';
import type { Instant } from '@/domain/values/dates';
import type { Context } from '../../core/job';
import type { Reader } from '../../core/reader';
import type { StartedAttempt } from '../../services/payments';
import { paymentService } from '../service';
import { recordFacts } from './recordFacts';

type Terms = Pick<
  Attempt,
  'id' | 'payerId' | 'payerName' | 'kind' | 'dueDate' | 'rail' | 'amount' | 'accountRef'
>;

export const newAttempt = (lease: Lease, now: Instant, terms: Terms): Attempt => ({
  ...terms,
  managerId: lease.managerId,
  leaseId: lease.id,
  currency: lease.currency,
  status: 'open',
  failure: null,
  paymentId: null,
  ref: null,
  paymentRef: null,
  createdAt: now,
  checkAt: pageExpiry(now),
});

export const openAttempts = (reader: Reader, leaseId: string) =>
  reader.list(attemptsOnLease({ leaseId, status: 'open' }));

/** Null if the attempt was closed while the service was being asked, in which case it must go no further. */
export const markStarted = ({ store }: Context, id: string, ref: string) =>
  store.transact(async (tx): Promise<StartedAttempt | null> => {
    const attempt = await tx.get(paymentAttempts, id);
    if (attempt?.status !== 'open') return null;
    tx.update(paymentAttempts, id, { ref });
    return { ...attempt, ref };
  });

export const isStarted = (attempt: Attempt): attempt is StartedAttempt => attempt.ref !== null;

export const syncAttempt = async (context: Context, attempt: StartedAttempt) =>
  recordFacts(context, attempt, await paymentService(context).factsOf(attempt));

/** Stops an attempt if it has not been paid, and records how it stands either way. */
export async function settleAttempt(context: Context, attempt: Attempt) {
  const abandon = () => recordFacts(context, attempt, nothingCharged(attempt, null));
  if (!isStarted(attempt)) return abandon();
  try {
    if (attempt.status === 'open') await paymentService(context).cancel(attempt);
    await syncAttempt(context, attempt);
  } catch (error) {
    // An owner who has disconnected their account has put its payments out of our sight.
    if (!hasCode(error, 'payouts_not_ready')) throw error;
    if (attempt.status === 'open') await abandon();
    const checkAt = nextLook(attempt.createdAt, context.now);
    await context.store.transact((tx) => tx.update(paymentAttempts, attempt.id, { checkAt }));
  }
}
