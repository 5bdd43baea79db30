import { addDays, later } from '../values/dates';
import { sumOf, type Minor } from '../values/money';
import { allocate, type Debt } from './allocation';
import { adjustmentTo, append, findEntry, type Book } from './book';
import { adjustmentsOf, standingAmounts } from './cancellations';
import { newCharge, type Entry } from './entries';
import { firstLateDay, getMaxLateFee, lateFeeOn } from './lateFee';
import { formatsOf } from './leaseFormats';

interface LateRent {
  rent: Debt;
  /** The part of the rent that was unpaid when the grace period ended. */
  lateAmount: Minor;
}

const LIMIT_REASON = 'The fee is limited to a share of the unpaid rent';

const getFeeId = (rent: Pick<Entry, 'id'>) => `${rent.id}_fee`;

export const isScheduledRent = (entry: Entry) =>
  entry.kind === 'charge' && entry.type === 'rent' && entry.period !== null;

/** Returns the rent charges that were not paid in full on time, keyed by fee id. */
function findLateRents({ entries, lease, today }: Book) {
  const lateRents = new Map<string, LateRent>();
  for (const rent of allocate(entries).debts.filter(({ entry }) => isScheduledRent(entry))) {
    const lateDay = firstLateDay(rent.dueDate, lease.graceDays);
    const onTimeShares = rent.shares.filter((share) => share.funds.entry.date < lateDay);
    const lateAmount = rent.amount - sumOf(onTimeShares, (share) => share.amount + share.refunded);
    if (lateDay <= today && lateAmount > 0) lateRents.set(getFeeId(rent.entry), { rent, lateAmount });
  }
  return lateRents;
}

/** For each posted fee, how much more must be withdrawn. A negative `excess` must be reinstated. */
function auditPostedFees({ entries, lease }: Book, lateRents: Map<string, LateRent>) {
  const feeIds = new Set(entries.filter(isScheduledRent).map(getFeeId));
  const getNetAmount = standingAmounts(entries);
  return entries
    .filter(({ id }) => feeIds.has(id))
    .map((fee) => {
      const lateRent = lateRents.get(fee.id);
      const allowedAmount = lateRent ? Math.min(fee.amount, getMaxLateFee(lateRent.lateAmount, lease)) : 0;
      const withdrawals = adjustmentsOf(fee, entries).filter(({ type }) => type === 'withdrawal');
      const withdrawnAmount = sumOf(withdrawals, getNetAmount);
      const isCanceledByManager = getNetAmount(fee) + withdrawnAmount < fee.amount;
      return { fee, withdrawals, excess: isCanceledByManager ? 0 : getNetAmount(fee) - allowedAmount };
    });
}

function createWithdrawals(book: Book): Entry[] {
  const lateRents = findLateRents(book);
  return auditPostedFees(book, lateRents)
    .filter(({ excess }) => excess > 0)
    .map(({ fee, excess }) => {
      const reason = lateRents.has(fee.id) ? LIMIT_REASON : 'The rent was not late after all';
      return adjustmentTo(book, fee, { type: 'withdrawal', amount: excess, reason });
    });
}

/** The part above `getMaxLateFee` is withdrawn at once, so that a bounced payment can reinstate it. */
function createFee(book: Book, { rent, lateAmount }: LateRent): Entry[] {
  const { lease, arrangement } = book;
  const lateDay = firstLateDay(rent.dueDate, lease.graceDays);
  // After `lastDay` the debt belongs to the renewal, regardless of which lease the job processes first.
  if (lease.renewedByLeaseId && arrangement.lastDay && lateDay > arrangement.lastDay) return [];
  const maxAmount = getMaxLateFee(lateAmount, lease);
  if (maxAmount === 0 || findEntry(book, getFeeId(rent.entry))) return [];

  const { date } = formatsOf(lease);
  const fee = newCharge({
    id: getFeeId(rent.entry),
    type: 'late_fee',
    label: 'Late fee',
    amount: lateFeeOn(rent.amount, lease),
    date: later(lateDay, arrangement.postedThrough),
    working: `Rent due ${date(rent.dueDate)} was not paid in full by ${date(addDays(lateDay, -1))}`,
  });
  if (fee.amount <= maxAmount) return [fee];
  const withdrawal = adjustmentTo(book, fee, {
    type: 'withdrawal',
    amount: fee.amount - maxAmount,
    reason: LIMIT_REASON,
  });
  return [fee, { ...withdrawal, date: fee.date }];
}

function createFeesAndReinstatements(book: Book): Entry[] {
  const lateRents = findLateRents(book);
  const getNetAmount = standingAmounts(book.entries);
  const reason = 'The payment that was on time did not stand';
  const reinstatements = auditPostedFees(book, lateRents).flatMap(({ withdrawals, excess }) => {
    const withdrawal = withdrawals.find((entry) => getNetAmount(entry) > 0);
    if (!withdrawal || excess >= 0) return [];
    const amount = Math.min(-excess, getNetAmount(withdrawal));
    return [adjustmentTo(book, withdrawal, { type: 'reversal', amount, reason })];
  });
  return [...[...lateRents.values()].flatMap((lateRent) => createFee(book, lateRent)), ...reinstatements];
}

// A fee can consume credit that covered a later rent, so `createEntries` runs until it adds nothing.
function appendUntilStable(book: Book, createEntries: (book: Book) => Entry[]): Book {
  const updated = append(book, createEntries(book));
  return updated === book ? book : appendUntilStable(updated, createEntries);
}

/** Leaves exactly one fee on each rent charge that was late, and none on the others. A waiver is final. */
export function postLateFees(book: Book): Book {
  if (book.lease.lateFeeValue === 0) return book;
  const hasFees = book.entries.some((entry) => entry.kind === 'charge' && entry.type === 'late_fee');
  return appendUntilStable(
    hasFees ? appendUntilStable(book, createWithdrawals) : book,
    createFeesAndReinstatements,
  );
}
