import { AppError } from '@/domain/errors/AppError';
import { leases } from '@/domain/leases/records';
import { advanceAttempt } from '@/domain/payments/attemptProgress';
import type { AttemptFacts } from '@/domain/payments/facts';
import { attemptNews, clawbackNews, type News } from '@/domain/payments/notices';
import { postCharges, unpostedClawbacks } from '@/domain/payments/postCharges';
import { paymentAttempts, type Attempt } from '@/domain/payments/records';
import type { Context } from '../../core/job';
import type { Transaction } from '../../core/transaction';
import { notify } from '../../notifications/notify';
import { openBook, saveBook } from '../../rent/books';
import { followDebit } from '../autopay/followDebit';

function tell(tx: Transaction, { leaseId, payerId, managerId }: Attempt, { payer, manager }: News) {
  const about = { topic: 'payments', path: `/leases/${leaseId}/ledger` } as const;
  if (payer) notify(tx, { ...about, ...payer, to: { userId: payerId }, essential: true });
  if (manager) notify(tx, { ...about, ...manager, to: { userId: managerId } });
}

/** The one way that news from the payment service reaches a ledger. */
export async function recordFacts({ store, now }: Context, asked: Attempt, facts: AttemptFacts) {
  if (facts.amount !== asked.amount || facts.currency !== asked.currency) {
    throw new AppError('invalid', {
      problem: 'The payment service reports another amount than was asked for.',
    });
  }
  await store.transact(async (tx) => {
    const lease = await tx.get(leases, asked.leaseId);
    const before = await tx.get(paymentAttempts, asked.id);
    // An attempt that reached the service since it was read is not the one that these facts describe.
    const attempt = before?.ref === asked.ref && advanceAttempt(before, facts, now);
    if (!attempt) return;
    tx.set(paymentAttempts, attempt);
    if (!lease) return;

    const book = await openBook(tx, lease, now);
    const clawbacks = unpostedClawbacks(book, facts.charges);
    saveBook(tx, postCharges(book, attempt, facts.charges));

    tell(tx, attempt, attemptNews(lease, before, attempt));
    for (const clawback of clawbacks) tell(tx, attempt, clawbackNews(lease, attempt, clawback));
    const disputed = clawbacks.some(({ kind, undone }) => kind === 'dispute' && !undone);
    if (attempt.kind === 'autopay' && (attempt.status !== before.status || disputed)) {
      await followDebit(tx, attempt, disputed, now);
    }
  });
}
