import type * as v from 'valibot';
import { AppError } from '@/domain/errors/AppError';
import { pageExpiry } from '@/domain/payments/attemptProgress';
import * as operations from '@/domain/payments/operations';
import { amountToCollect } from '@/domain/payments/payable';
import { paymentAttempts } from '@/domain/payments/records';
import { derivedId } from '../../core/hashes';
import { handle, type CallContext } from '../../core/job';
import { paymentService, returnUrl } from '../service';
import { markStarted, newAttempt, openAttempts, settleAttempt } from './attempts';
import { billedToday, rentedLease, requireAccountTaking } from './payer';

type Input = v.InferOutput<typeof operations.startPayment.input>;
type Payer = CallContext<'member'>;

/** Frees what the payer's own earlier checkouts, and anyone's expired ones, still hold. */
async function closeLeftovers(context: Payer, leaseId: string, keptId: string) {
  for (const attempt of await openAttempts(context.store, leaseId)) {
    const isOwn = attempt.kind === 'checkout' && attempt.payerId === context.uid && attempt.id !== keptId;
    if (isOwn || pageExpiry(attempt.createdAt) <= context.now) await settleAttempt(context, attempt);
  }
}

const holdAmount = ({ store, user, now }: Payer, input: Input, id: string, accountRef: string) =>
  store.transact(async (tx) => {
    const lease = await billedToday(tx, input.leaseId, now);
    const repeated = await tx.get(paymentAttempts, id);
    if (repeated) return repeated;
    const amount = amountToCollect(lease.billing, lease.currency, input, await openAttempts(tx, lease.id));
    const payer = { payerId: user.id, payerName: user.name, rail: input.rail };
    const attempt = newAttempt(lease, now, {
      ...payer,
      id,
      kind: 'checkout',
      dueDate: null,
      amount,
      accountRef,
    });
    tx.create(paymentAttempts, attempt);
    return attempt;
  });

const discardUnstarted = ({ store }: Payer, id: string) =>
  store.transact(async (tx) => {
    if ((await tx.get(paymentAttempts, id))?.ref === null) tx.delete(paymentAttempts, id);
  });

export const startPayment = handle(operations.startPayment, async (input, context) => {
  const { leaseId, requestId, rail, returnTo } = input;
  const lease = await rentedLease(context.store, leaseId, context.uid);
  const accountRef = await requireAccountTaking(context, lease, rail);
  const attemptId = derivedId('attempt', context.uid, leaseId, requestId);
  const resultUrl = returnUrl(context, returnTo, `/leases/${leaseId}/pay?attempt=${attemptId}`);

  await closeLeftovers(context, leaseId, attemptId);
  const attempt = await holdAmount(context, input, attemptId, accountRef);
  if (attempt.status !== 'open') return { attemptId, url: resultUrl };

  try {
    const { ref, url } = await paymentService(context).openCheckout(attempt, {
      email: context.user.email,
      description: `Payment for ${lease.title}`,
      expiresAt: pageExpiry(attempt.createdAt),
      returnUrl: resultUrl,
    });
    if (!(await markStarted(context, attemptId, ref))) throw new AppError('payment_replaced');
    return { attemptId, url };
  } catch (error) {
    // Nobody has the address of a page that may have been made, so nothing can be paid on it.
    await discardUnstarted(context, attemptId);
    throw error;
  }
});
