import { AppError } from '../errors/AppError';
import { adjustmentTo, append, rearrange, type Book } from '../rent/book';
import { catchUp } from '../rent/catchUp';
import { formatsOf } from '../rent/leaseFormats';
import { refuse } from '../rent/manualEntries';
import { standingOf } from '../rent/standing';
import { addDays, addMonths, type CalendarDate } from '../values/dates';

/** A fixed term cannot be stayed past; an open one takes notice up to two years ahead. */
export function latestLastDay({ lease, arrangement, today }: Book): CalendarDate {
  if (lease.endDate && !arrangement.continues) return lease.endDate;
  return addMonths(lease.endDate && lease.endDate > today ? lease.endDate : today, 24);
}

export function lastDayProblem(book: Book, lastDay: CalendarDate): string | null {
  const { date } = formatsOf(book.lease);
  if (lastDay < book.lease.startDate)
    return `The lease starts on ${date(book.lease.startDate)}. Choose that day or later.`;
  return lastDay > latestLastDay(book) ? `Choose a day no later than ${date(latestLastDay(book))}.` : null;
}

function requireOpenTenancy({ lease, settlement }: Book) {
  if (lease.renewedByLeaseId) throw new AppError('lease_renewed');
  if (settlement) throw new AppError('deposit_settled');
}

/** Sets the tenancy's last day, crediting whatever was billed past it. Null calls a move-out off. */
export function moveOut(book: Book, lastDay: CalendarDate | null): Book {
  requireOpenTenancy(book);
  if (lastDay) refuse(lastDayProblem(book, lastDay));
  const agreedEnd = book.arrangement.continues ? null : book.lease.endDate;
  return catchUp(rearrange(book, { lastDay: lastDay ?? agreedEnd, movingOut: lastDay !== null }));
}

/** Calls off a signed lease before it begins. What was paid stays as credit or deposit, to be settled. */
export function abandon(book: Book): Book {
  requireOpenTenancy(book);
  if (book.today >= book.lease.startDate) refuse('This lease has begun. Record a move-out instead.');
  const reason = 'The lease was called off before it began';
  const reversals = standingOf(book.entries)
    .debts.filter(({ entry }) => entry.kind === 'charge' && !entry.period)
    .map(({ entry, type, amount, unpaid }) =>
      adjustmentTo(book, entry, { type: 'reversal', amount: type === 'deposit' ? unpaid : amount, reason }),
    );
  const lastDay = addDays(book.lease.startDate, -1);
  return catchUp(rearrange(append(book, reversals), { lastDay, movingOut: true, takesOverFrom: null }));
}
