import { AppError } from '../errors/AppError';
import type { Lease } from '../leases/records';
import { later, type CalendarDate } from '../values/dates';
import { rearrange, type Book } from './book';
import { postLateFees } from './postLateFees';
import { postRent } from './postRent';
import type { Ledger } from './records';

/** Posts the rent and late fees due by `book.today`, unless billing has stopped. Idempotent. */
export function catchUp(book: Book): Book {
  const posted = book.arrangement.stoppedOn ? book : postLateFees(postRent(book));
  return rearrange(posted, { postedThrough: book.today });
}

/** A stored ledger as it stands on `date`, so that no change depends on when the job last ran. */
export function bookOn(
  lease: Lease,
  { entries, readings, settlement }: Pick<Ledger, 'entries' | 'readings' | 'settlement'>,
  date: CalendarDate,
): Book {
  const arrangement = lease.billing;
  if (!arrangement) throw new AppError('lease_not_billed');
  const today = later(date, arrangement.postedThrough);
  return catchUp({ lease, arrangement, today, entries, readings, settlement, stored: entries });
}
