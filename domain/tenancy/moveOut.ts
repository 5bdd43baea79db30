import { AppError } from '../errors/AppError';
import { adjustmentTo, append, ratesOf, rearrange, type Book } from '../rent/book';
import { catchUp } from '../rent/catchUp';
import { periodsOf } from '../rent/periods';
import { chargesFor, postRent } from '../rent/postRent';
import { refuse, requireWithin, type DateRange } from '../rent/refusals';
import { standingOf } from '../rent/standing';
import { addDays, addMonths, later, type CalendarDate } from '../values/dates';

/** A fixed term cannot be stayed past; an open one takes notice up to two years ahead. */
export function lastDays({ lease, arrangement, today }: Book): DateRange {
  const fixedEnd = arrangement.continues ? null : lease.endDate;
  return { min: lease.startDate, max: fixedEnd ?? addMonths(later(lease.endDate ?? today, today), 24) };
}

/** Why the tenancy's last day can no longer change, or null. */
export function moveOutObstacle({ lease, settlement }: Book): AppError | null {
  if (lease.renewedByLeaseId) return new AppError('lease_renewed');
  return settlement && new AppError('deposit_settled');
}

function requireOpenTenancy(book: Book) {
  const obstacle = moveOutObstacle(book);
  if (obstacle) throw obstacle;
}

/** Sets the tenancy's last day, crediting whatever was billed past it. Null calls a move-out off. */
export function moveOut(book: Book, lastDay: CalendarDate | null): Book {
  requireOpenTenancy(book);
  if (lastDay) requireWithin(book, lastDay, lastDays(book));
  const agreedEnd = book.arrangement.continues ? null : book.lease.endDate;
  return catchUp(rearrange(book, { lastDay: lastDay ?? agreedEnd, movingOut: lastDay !== null }));
}

/** Where the ledger would stand on a last day, with the rent still to come and nothing more paid. */
export function previewMoveOut(book: Book, lastDay: CalendarDate) {
  const leaving = moveOut(book, lastDay);
  const { balance, depositHeld } = standingOf(
    postRent({ ...leaving, today: later(book.today, lastDay) }).entries,
  );
  const lastPeriod = [...periodsOf(book.lease, lastDay)].at(-1);
  const lastRent = lastPeriod && chargesFor(book, ratesOf(book.lease, book.arrangement), lastPeriod)[0];
  const credited = standingOf(book.entries).balance - standingOf(leaving.entries).balance;
  return { lastRent, credited, balance, depositHeld };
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
