import { AppError } from '../errors/AppError';
import { ratesOf, rearrange, type Book } from '../rent/book';
import { catchUp } from '../rent/catchUp';
import { refuse, requireWithin, type DateRange } from '../rent/refusals';
import { periodsOf } from '../rent/periods';
import { rentOn } from '../rent/schedule';
import { addDays, addMonths, later, type CalendarDate } from '../values/dates';
import { amountProblem, type Minor } from '../values/money';

const MAX_CHANGES = 100;

export interface RentChange {
  from: CalendarDate;
  amount: Minor;
}

export const rentBefore = ({ lease, arrangement }: Book, from: CalendarDate) =>
  rentOn(ratesOf(lease, arrangement), addDays(from, -1));

/** The first rent period to begin on or after `date`, so that no period is split between two rents. */
export function periodStartFrom({ lease, arrangement }: Book, date: CalendarDate): CalendarDate {
  for (const { from } of periodsOf(lease, arrangement.lastDay)) if (from >= date) return from;
  return date;
}

/** A change never reaches back: rent for days gone by stays as it was agreed. */
export function changeDates({ lease, arrangement, today }: Book): DateRange {
  const min = later(today, addDays(lease.startDate, 1));
  return { min, max: arrangement.lastDay ?? addMonths(min, 60) };
}

const changesApartFrom = (book: Book, from: CalendarDate) =>
  book.arrangement.rentChanges.filter((change) => change.from !== from);

/** Sets the rent from a date on, replacing any change already made for that date. */
export function scheduleRentChange(book: Book, { from, amount }: RentChange, reason: string): Book {
  const { lastDay } = book.arrangement;
  if (lastDay && lastDay < book.today) throw new AppError('lease_over');
  requireWithin(book, from, changeDates(book));
  refuse(amountProblem(amount, book.lease.currency));
  if (amount === rentBefore(book, from)) refuse('That is already the rent.');
  const rentChanges = [...changesApartFrom(book, from), { from, amount, reason, madeOn: book.today }];
  if (rentChanges.length > MAX_CHANGES) refuse(`A lease holds at most ${MAX_CHANGES} rent changes.`);
  return catchUp(rearrange(book, { rentChanges }));
}

export function withdrawRentChange(book: Book, from: CalendarDate): Book {
  if (from < book.today) refuse('That change has already taken effect. Schedule another instead.');
  return catchUp(rearrange(book, { rentChanges: changesApartFrom(book, from) }));
}
