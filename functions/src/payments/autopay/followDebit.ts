import { FAILURE_WORDS, isLasting } from '@/domain/payments/failures';
import { autopayIdOf, autopays, type Attempt } from '@/domain/payments/records';
import type { Instant } from '@/domain/values/dates';
import type { Transaction } from '../../core/transaction';
import { endAutopay } from './ending';

/** What a debit's outcome means for its autopay. */
export async function followDebit(tx: Transaction, attempt: Attempt, disputed: boolean, now: Instant) {
  const { status, failure, dueDate, amount } = attempt;
  const autopay = await tx.get(autopays, autopayIdOf(attempt.leaseId, attempt.payerId));
  // A method that has never been debited was saved since, and is not to blame.
  if (!autopay?.saved || !autopay.lastDebitAt) return;

  if (disputed) await endAutopay(tx, autopay.id, 'You disputed an autopay payment.', now);
  else if (failure && isLasting(failure)) await endAutopay(tx, autopay.id, FAILURE_WORDS[failure], now);
  else if (status === 'abandoned' && dueDate) {
    // An outage kept it from the bank, so its rent day is gone through again.
    tx.update(autopays, autopay.id, { next: { dueDate, announced: amount }, attendAt: now });
  }
}
