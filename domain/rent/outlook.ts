import { sumOf } from '../values/money';
import type { Billing } from './billing';
import { ratesOf, type Book } from './book';
import { periodsOf } from './periods';
import { chargesFor } from './postRent';

export type Outlook = Pick<Billing, 'next' | 'endsOn'>;

function getNextRent(book: Book): Outlook['next'] {
  const { lease, arrangement, today } = book;
  if (arrangement.stoppedOn) return null;
  const postedPeriodStarts = new Set(
    book.entries.map((entry) => entry.kind === 'charge' && entry.period?.from),
  );
  for (const period of periodsOf(lease, arrangement.lastDay)) {
    const { dueDate } = period;
    if (dueDate <= today || dueDate < arrangement.billFrom || postedPeriodStarts.has(period.from)) continue;
    const charges = chargesFor(book, ratesOf(lease, arrangement), period);
    return { dueDate, amount: sumOf(charges, (charge) => charge.amount) };
  }
  return null;
}

/** What a lease has coming: its next rent and its end. */
export function outlookOf(book: Book): Outlook {
  const end = book.arrangement.lastDay ?? book.lease.endDate;
  const isAhead = end !== null && end >= book.today && !book.lease.renewedByLeaseId;
  return { next: getNextRent(book), endsOn: isAhead ? end : null };
}
