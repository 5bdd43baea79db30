import { entryId, findEntry, type Book } from '../rent/book';
import { adjustmentsOf } from '../rent/cancellations';
import { syncOnlinePayment, type OnlinePayment } from '../rent/payments';
import type { ChargeFacts, Clawback } from './facts';
import { FAILURE_WORDS } from './failures';
import { methodOf } from './rails';
import type { Attempt } from './records';

/** A decline changes no figure, and endless tries must not be able to fill a ledger. */
const MOST_DECLINES = 100;

const REASONS: Record<Clawback['kind'], string> = {
  refund: 'Refunded by the owner',
  dispute: 'Disputed by the payer',
  returned: 'Returned by the bank',
};

const asPayment = ({ lease }: Book, attempt: Attempt, charge: ChargeFacts): OnlinePayment => ({
  id: entryId(lease, charge.ref),
  amount: attempt.amount,
  method: methodOf(attempt.rail),
  providerRef: charge.ref,
  payerName: attempt.payerName,
  memo: attempt.kind === 'autopay' ? `${charge.source} (autopay)` : charge.source,
  receivedAt: charge.at,
  state: charge.status === 'failed' && attempt.rail === 'card' ? 'declined' : charge.status,
  failureReason: FAILURE_WORDS[charge.failure ?? 'declined'],
  takeBacks: charge.clawbacks.map(({ ref, kind, amount, undone }) => ({
    id: entryId(lease, ref),
    type: kind === 'refund' ? 'refund' : 'return',
    // A change in the exchange rate can make a dispute larger than its payment.
    amount: Math.min(amount, attempt.amount),
    reason: REASONS[kind],
    stands: !undone,
  })),
});

/** Makes the ledger agree with an attempt's charges. Repeated or stale facts change nothing. */
export function postCharges(book: Book, attempt: Attempt, charges: ChargeFacts[]) {
  const failed = book.entries.filter((entry) => entry.kind === 'payment' && entry.status === 'failed');
  return charges
    .map((charge) => asPayment(book, attempt, charge))
    .filter(({ state }) => state !== 'declined' || failed.length < MOST_DECLINES)
    .reduce(syncOnlinePayment, book);
}

/** The refunds and disputes that the ledger has not heard of, or has not heard were undone. */
export const unpostedClawbacks = (book: Book, charges: ChargeFacts[]) =>
  charges
    .flatMap((charge) => charge.clawbacks)
    .filter(({ ref, undone }) => {
      const entry = findEntry(book, entryId(book.lease, ref));
      return entry ? undone && adjustmentsOf(entry, book.entries).length === 0 : !undone;
    });
