import { AppError } from '../errors/AppError';
import { earlier, todayIn } from '../values/dates';
import { sumOf, type Minor } from '../values/money';
import { adjustmentTo, append, findEntry, type Book } from './book';
import { adjustmentsOf, standingAmounts, wasDeclined } from './cancellations';
import { newAdjustment, type Entry, type PaymentEntry } from './entries';

export type NewPayment = Omit<PaymentEntry, 'kind' | 'status' | 'receiptNumber'>;

/** Money taken back out of a payment. `stands` is false once a dispute is won or a refund has failed. */
interface TakeBack {
  id: string;
  type: 'refund' | 'return';
  amount: Minor;
  reason: string;
  stands: boolean;
}

/** A card or bank payment as the payment service now sees it. */
export interface OnlinePayment extends Pick<
  NewPayment,
  'id' | 'amount' | 'providerRef' | 'payerName' | 'memo' | 'receivedAt'
> {
  method: 'card' | 'bank';
  /** A declined attempt never touches the balance; a failed debit was submitted, and then came back. */
  state: 'declined' | 'pending' | 'succeeded' | 'failed';
  failureReason?: string;
  takeBacks: TakeBack[];
}

export function findPayment(book: Pick<Book, 'entries'>, id: string): PaymentEntry {
  const entry = findEntry(book, id);
  if (entry?.kind !== 'payment') throw new AppError('not_found');
  return entry;
}

/** Receipts count up within a lease, so that no two leases contend for a counter. */
function nextReceiptNumber({ lease, entries }: Book) {
  const issued = entries.filter(hasReceipt).length;
  const series = lease.id.replace(/[\W_]/g, '').slice(-6).toUpperCase();
  return `${series}-${String(issued + 1).padStart(4, '0')}`;
}

const hasReceipt = (entry?: Entry): entry is PaymentEntry =>
  entry?.kind === 'payment' && entry.receiptNumber !== null;

/** The payments that have succeeded since the book was read. */
export const newlyReceipted = ({ entries, stored }: Book) =>
  entries
    .filter((_, index) => !hasReceipt(stored[index]))
    .filter(hasReceipt)
    .filter(({ status }) => status === 'succeeded');

function withStatus(book: Book, id: string, status: PaymentEntry['status']): Book {
  const payment = findPayment(book, id);
  if (payment.status === status) return book;
  const receiptNumber = payment.receiptNumber ?? (status === 'succeeded' ? nextReceiptNumber(book) : null);
  const updated = { ...payment, status, receiptNumber };
  return { ...book, entries: book.entries.map((entry) => (entry === payment ? updated : entry)) };
}

/** Brings a payment's status into line with what has been taken back out of it. */
export function restatePayment(book: Book, id: string): Book {
  const payment = findPayment(book, id);
  const adjustments = adjustmentsOf(payment, book.entries);
  if (adjustments.length === 0) return book;
  const standing = standingAmounts(book.entries);
  if (sumOf(adjustments, standing) < payment.amount) {
    return withStatus(book, id, payment.receiptNumber ? 'succeeded' : 'pending');
  }
  const onlyRefunds = adjustments.every((entry) => entry.type === 'refund' || standing(entry) === 0);
  return withStatus(book, id, onlyRefunds ? 'refunded' : 'failed');
}

const appendPayment = (book: Book, payment: NewPayment, status: PaymentEntry['status']) =>
  append(book, [{ kind: 'payment', ...payment, status, receiptNumber: null }]);

/** Records money in hand. */
export function receivePayment(book: Book, payment: NewPayment): Book {
  if (findEntry(book, payment.id)) return book;
  return withStatus(appendPayment(book, payment, 'pending'), payment.id, 'succeeded');
}

function syncTakeBack(book: Book, paymentId: string, { stands, ...takeBack }: TakeBack): Book {
  const entry = newAdjustment({ ...takeBack, targetId: paymentId, date: book.today });
  const taken = append(book, [entry]);
  if (stands) return taken;
  const reason = entry.type === 'refund' ? 'The refund did not go through' : 'The payment was upheld';
  const amount = standingAmounts(taken.entries)(entry);
  return append(taken, [adjustmentTo(taken, entry, { type: 'reversal', amount, reason })]);
}

/** Makes the ledger agree with the payment service. Repeated or stale news changes nothing. */
export function syncOnlinePayment(book: Book, online: OnlinePayment): Book {
  const { id, amount, method, providerRef, payerName, memo, receivedAt, state } = online;
  const date = earlier(todayIn(book.lease.timeZone, receivedAt), book.today);
  const details = { id, amount, method, providerRef, payerName, memo, receivedAt, date };
  let next = appendPayment(book, { ...details, chargeId: null, photoKey: null }, 'failed');
  if (state === 'declined') return next;

  if (wasDeclined(findPayment(next, id), next.entries)) next = withStatus(next, id, 'pending');
  if (state === 'succeeded' && findPayment(next, id).status === 'pending')
    next = withStatus(next, id, 'succeeded');
  const reason = online.failureReason ?? 'The bank did not honor the debit';
  const failure: TakeBack = { id: `${id}_failed`, type: 'return', amount, reason, stands: true };
  for (const takeBack of state === 'failed' ? [failure] : online.takeBacks)
    next = syncTakeBack(next, id, takeBack);
  return restatePayment(next, id);
}
