import { AppError } from '../errors/AppError';
import { ratesOf, rearrange, type Book } from '../rent/book';
import { catchUp } from '../rent/catchUp';
import { formatsOf } from '../rent/leaseFormats';
import { refuse } from '../rent/manualEntries';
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

export function changeDateProblem({ lease, arrangement, today }: Book, from: CalendarDate): string | null {
  const { date } = formatsOf(lease);
  const earliest = later(today, addDays(lease.startDate, 1));
  const latest = arrangement.lastDay ?? addMonths(earliest, 60);
  if (from < earliest) return `Choose ${date(earliest)} or later. Earlier rent stays as it was agreed.`;
  return from > latest ? `Choose a day no later than ${date(latest)}, or renew the lease.` : null;
}

const changesApartFrom = (book: Book, from: CalendarDate) =>
  book.arrangement.rentChanges.filter((change) => change.from !== from);

function requireChangeable(book: Book, from: CalendarDate) {
  const { lastDay } = book.arrangement;
  if (lastDay && lastDay < book.today) throw new AppError('lease_over');
  refuse(changeDateProblem(book, from));
}

/** Sets the rent from a date on, replacing any change already made for that date. */
export function scheduleRentChange(book: Book, { from, amount }: RentChange, reason: string): Book {
  requireChangeable(book, from);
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
