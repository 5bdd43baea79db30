import { AppError } from '../errors/AppError';
import type { Lease } from '../leases/records';
import type { CalendarDate } from '../values/dates';
import type { Arrangement } from './billing';
import { adjustmentsOf } from './cancellations';
import { newAdjustment, type AdjustmentEntry, type Entry } from './entries';
import type { Ledger } from './records';
import type { Rates } from './schedule';

/** What fits in the one document that gathers them: some 80 years of monthly rent, or 19 of weekly. */
const MAX_ENTRIES = 2000;

/** A lease and its ledger on one day. Every change to a ledger is a function from one book to the next. */
export interface Book extends Pick<Ledger, 'entries' | 'readings' | 'settlement'> {
  /** As it is stored. Its status and billing are worked out afresh when the book is saved. */
  lease: Lease;
  arrangement: Arrangement;
  today: CalendarDate;
  /** The entries as they are stored, which tells a save what is new. */
  stored: readonly Entry[];
}

/** Ids derive from what an entry is for, so that a repeat adds nothing. */
export const entryId = (lease: Pick<Lease, 'id'>, purpose: string) => `${lease.id}_${purpose}`;

export const findEntry = (book: Pick<Book, 'entries'>, id: string | null) =>
  book.entries.find((entry) => entry.id === id);

/** Appends those of `entries` that amount to something and are not there already. */
export function append(book: Book, entries: readonly Entry[]): Book {
  const known = new Set(book.entries.map((entry) => entry.id));
  const added = entries.filter((entry) => entry.amount > 0 && !known.has(entry.id));
  if (added.length === 0) return book;
  if (known.size + added.length > MAX_ENTRIES) throw new AppError('ledger_full', { limit: MAX_ENTRIES });
  return { ...book, entries: [...book.entries, ...added] };
}

export const rearrange = (book: Book, changes: Partial<Arrangement>): Book => ({
  ...book,
  arrangement: { ...book.arrangement, ...changes },
});

/**
 * Disables rent, late fees, reminders, the renewal transfer and online payment. Idempotent.
 * `lastDay` is kept: shortening it would credit unused days and end a tenancy that is still in force.
 */
export const stopBilling = (book: Book) =>
  rearrange(book, {
    stoppedOn: book.arrangement.stoppedOn ?? book.today,
    takesOverFrom: null,
    onlinePayments: 'off',
  });

/** The next adjustment of `target`, dated today. */
export const adjustmentTo = (
  book: Book,
  target: Entry,
  given: Pick<AdjustmentEntry, 'type' | 'amount' | 'reason'>,
) =>
  newAdjustment({
    id: `${target.id}_a${adjustmentsOf(target, book.entries).length + 1}`,
    targetId: target.id,
    date: book.today,
    ...given,
  });

/** The signed rent steps and the later changes as one timeline. On the same day, a change wins. */
export const ratesOf = (lease: Rates, { rentChanges }: Pick<Arrangement, 'rentChanges'>): Rates => ({
  rentAmount: lease.rentAmount,
  rentSteps: [...lease.rentSteps, ...rentChanges].sort((a, b) => a.from.localeCompare(b.from)),
});
