import { AppError } from '../errors/AppError';
import { adjustmentTo, append, findEntry, type Book } from './book';
import { adjustmentsOf, standingAmounts } from './cancellations';
import { newCharge, type Entry } from './entries';
import { findPayment, restatePayment } from './payments';

export const CORRECTIONS = ['waive', 'reverse', 'bounce'] as const;
export type Correction = (typeof CORRECTIONS)[number];

const ADJUSTMENT_TYPES = { waive: 'waiver', reverse: 'reversal', bounce: 'return' } as const;

/** What a manager may do about an entry. Online payments follow the payment service instead. */
export function correctionsFor(entry: Entry, entries: readonly Entry[]): Correction[] {
  if (standingAmounts(entries)(entry) === 0) return [];
  if (entry.kind === 'charge') return ['waive', 'reverse'];
  if (entry.kind === 'adjustment') {
    return entry.targetId === null && ['credit', 'write_off', 'refund'].includes(entry.type)
      ? ['reverse']
      : [];
  }
  if (entry.providerRef !== null || entry.status !== 'succeeded') return [];
  return entry.method === 'cash' ? ['reverse'] : ['bounce', 'reverse'];
}

const returnFeeId = (payment: Entry) => `${payment.id}_fee`;

/** The lease's returned-payment fee can be charged once on each check or debit that the bank sent back. */
export const mayChargeReturnFee = (book: Pick<Book, 'lease' | 'entries'>, entry: Entry) =>
  book.lease.returnedPaymentFee > 0 &&
  entry.kind === 'payment' &&
  entry.status === 'failed' &&
  entry.method !== 'card' &&
  adjustmentsOf(entry, book.entries).some(({ type }) => type === 'return') &&
  !findEntry(book, returnFeeId(entry));

export function addReturnFee(book: Book, paymentId: string): Book {
  const payment = findPayment(book, paymentId);
  if (!mayChargeReturnFee(book, payment)) return book;
  const fee = { label: 'Returned payment fee', amount: book.lease.returnedPaymentFee, date: book.today };
  return append(book, [newCharge({ id: returnFeeId(payment), type: 'other', ...fee })]);
}

interface CorrectionRequest {
  entryId: string;
  correction: Correction;
  reason: string;
  /** Whether a bounced payment brings the lease's returned-payment fee. */
  chargeFee: boolean;
}

export function applyCorrection(
  book: Book,
  { entryId, correction, reason, chargeFee }: CorrectionRequest,
): Book {
  const entry = findEntry(book, entryId);
  if (!entry) throw new AppError('not_found');
  const amount = standingAmounts(book.entries)(entry);
  const alreadyDone = amount === 0 || (entry.kind === 'payment' && entry.status === 'failed');
  if (alreadyDone) return book;
  if (!correctionsFor(entry, book.entries).includes(correction)) throw new AppError('entry_not_correctable');

  const adjustment = adjustmentTo(book, entry, { type: ADJUSTMENT_TYPES[correction], amount, reason });
  if (entry.kind !== 'payment') return append(book, [adjustment]);
  const corrected = restatePayment(append(book, [adjustment]), entry.id);
  return correction === 'bounce' && chargeFee ? addReturnFee(corrected, entry.id) : corrected;
}
