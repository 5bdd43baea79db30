import { addDays, later } from '../values/dates';
import { sumOf } from '../values/money';
import { allocate, type Debt } from './allocation';
import { adjustmentTo, append, type Book } from './book';
import { adjustmentsOf, standingAmounts } from './cancellations';
import { newCharge, type Entry } from './entries';
import { firstLateDay, lateFeeOn } from './lateFee';
import { formatsOf } from './leaseFormats';

const feeIdOf = (rent: Pick<Entry, 'id'>) => `${rent.id}_fee`;

export const isScheduledRent = (entry: Entry) =>
  entry.kind === 'charge' && entry.type === 'rent' && entry.period !== null;

function lateRents({ entries, lease, today }: Book): Debt[] {
  return allocate(entries).debts.filter((debt) => {
    if (!isScheduledRent(debt.entry)) return false;
    const lateDay = firstLateDay(debt.dueDate, lease.graceDays);
    const onTime = debt.shares.filter((share) => share.funds.entry.date < lateDay);
    return lateDay <= today && sumOf(onTime, (share) => share.amount + share.refunded) < debt.amount;
  });
}

function withdrawals(book: Book): Entry[] {
  const automatic = new Set(book.entries.filter(isScheduledRent).map(feeIdOf));
  const fees = book.entries.filter((entry) => automatic.has(entry.id));
  if (fees.length === 0) return [];
  const deserved = new Set(lateRents(book).map((rent) => feeIdOf(rent.entry)));
  const standing = standingAmounts(book.entries);
  const reason = 'The rent was not late after all';
  return fees
    .filter((fee) => !deserved.has(fee.id))
    .map((fee) => adjustmentTo(book, fee, { type: 'withdrawal', amount: standing(fee), reason }));
}

function newFee({ lease, arrangement }: Book, rent: Debt): Entry[] {
  const lateDay = firstLateDay(rent.dueDate, lease.graceDays);
  // By then a renewal has taken the debt over, whichever of the two leases the job reaches first.
  if (lease.renewedByLeaseId && arrangement.lastDay && lateDay > arrangement.lastDay) return [];
  const { date } = formatsOf(lease);
  return [
    newCharge({
      id: feeIdOf(rent.entry),
      type: 'late_fee',
      label: 'Late fee',
      amount: lateFeeOn(rent.amount, lease),
      date: later(lateDay, arrangement.postedThrough),
      working: `Rent due ${date(rent.dueDate)} was not paid in full by ${date(addDays(lateDay, -1))}`,
    }),
  ];
}

function feesOwed(book: Book): Entry[] {
  const standing = standingAmounts(book.entries);
  const reason = 'The payment that was on time did not stand';
  return lateRents(book).flatMap((rent) => [
    ...newFee(book, rent),
    ...adjustmentsOf({ id: feeIdOf(rent.entry) }, book.entries)
      .filter((adjustment) => adjustment.type === 'withdrawal')
      .map((withdrawal) =>
        adjustmentTo(book, withdrawal, { type: 'reversal', amount: standing(withdrawal), reason }),
      ),
  ]);
}

// A fee can use up credit meant for the next rent, so each answer may change the next one.
function untilSettled(book: Book, step: (book: Book) => Entry[]): Book {
  const next = append(book, step(book));
  return next === book ? book : untilSettled(next, step);
}

/** Leaves exactly one fee on each rent charge that was late, and none on the others. A waiver is final. */
export const postLateFees = (book: Book): Book =>
  book.lease.lateFeeValue > 0 ? untilSettled(untilSettled(book, withdrawals), feesOwed) : book;
