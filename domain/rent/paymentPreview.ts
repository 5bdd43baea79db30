import type { Book } from './book';
import { catchUp } from './catchUp';
import { receivePayment, type NewPayment } from './payments';
import { standingOf } from './standing';
import { destinationsOf } from './statement';

const UNSAVED = {
  id: 'unsaved',
  method: 'cash',
  providerRef: null,
  receivedAt: '',
  payerName: '',
  memo: '',
  photoKey: null,
} as const;

/** What recording a payment would do: where it goes, which late fees it withdraws, and the balance after. */
export function previewPayment(book: Book, payment: Pick<NewPayment, 'amount' | 'date' | 'chargeId'>) {
  const after = standingOf(catchUp(receivePayment(book, { ...UNSAVED, ...payment })).entries);
  return {
    parts: destinationsOf(after, UNSAVED.id),
    withdrawn: standingOf(book.entries).balance - payment.amount - after.balance,
    balance: after.balance,
  };
}
