import { AppError } from '../errors/AppError';
import { addMonths, earlier } from '../values/dates';
import { amountProblem, type Minor } from '../values/money';
import { append, entryId, findEntry, type Book } from './book';
import { newAdjustment, newCharge, type ChargeEntry } from './entries';
import { formatsOf } from './leaseFormats';
import { receivePayment, type NewPayment } from './payments';
import { refuse, requireWithin, type DateRange } from './refusals';
import { standingOf } from './standing';

/** A payment dated long before its lease is a slip of the year. */
export const paymentDates = ({
  lease,
  arrangement,
  today,
}: Pick<Book, 'lease' | 'arrangement' | 'today'>): DateRange => ({
  min: addMonths(earlier(lease.startDate, arrangement.openedOn), -6),
  max: today,
});

/** Records cash, a check or a transfer that the manager received. */
export function logPayment(book: Book, payment: Omit<NewPayment, 'providerRef'>): Book {
  refuse(amountProblem(payment.amount, book.lease.currency));
  requireWithin(book, payment.date, paymentDates(book));
  if (payment.chargeId && findEntry(book, payment.chargeId)?.kind !== 'charge')
    throw new AppError('not_found');
  return receivePayment(book, { ...payment, providerRef: null });
}

type ChargeRequest = Pick<ChargeEntry, 'type' | 'label' | 'amount' | 'dueDate'> & { requestId: string };

export function postCharge(book: Book, { requestId, type, label, amount, dueDate }: ChargeRequest): Book {
  refuse(amountProblem(amount, book.lease.currency));
  if (type === 'deposit' && book.settlement) throw new AppError('deposit_settled');
  const id = entryId(book.lease, requestId);
  return append(book, [newCharge({ id, type, label, amount, dueDate, date: book.today })]);
}

export const BALANCE_ADJUSTMENTS = ['credit', 'write_off', 'refund'] as const;
export type BalanceAdjustment = (typeof BALANCE_ADJUSTMENTS)[number];

/** Why an amount cannot be credited, written off or paid back on this ledger, or null. */
function validateAdjustment(book: Book, type: BalanceAdjustment, amount: Minor): string | null {
  const { balance, processing } = standingOf(book.entries);
  const { money } = formatsOf(book.lease);
  const owed = Math.max(balance, 0);
  const clearedCredit = Math.max(-balance - processing, 0);
  if (type === 'write_off' && amount > owed) return `Only ${money(owed)} is owed.`;
  if (type === 'refund' && amount > clearedCredit)
    return `Only ${money(clearedCredit)} of credit can be paid back.`;
  return amountProblem(amount, book.lease.currency);
}

interface AdjustmentRequest {
  requestId: string;
  type: BalanceAdjustment;
  amount: Minor;
  reason: string;
}

export function postAdjustment(book: Book, { requestId, type, amount, reason }: AdjustmentRequest): Book {
  const id = entryId(book.lease, requestId);
  if (findEntry(book, id)) return book;
  refuse(validateAdjustment(book, type, amount));
  return append(book, [newAdjustment({ id, type, amount, reason, date: book.today })]);
}
