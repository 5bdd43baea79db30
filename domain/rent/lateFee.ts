import type { LeaseTerms } from '../leases/terms';
import { addDays, type CalendarDate } from '../values/dates';
import { percentOf, type Minor } from '../values/money';

type FeeTerms = Pick<LeaseTerms, 'lateFeeType' | 'lateFeeValue' | 'lateFeeCap'>;

export function lateFeeOn(rent: Minor, { lateFeeType, lateFeeValue, lateFeeCap }: FeeTerms): Minor {
  const fee = lateFeeType === 'flat' ? Math.round(lateFeeValue) : percentOf(rent, lateFeeValue);
  return Math.min(fee, lateFeeCap ?? fee);
}

/** Due on the 1st with 5 days' grace, the 6th is on time and the fee comes on the 7th. */
export const firstLateDay = (dueDate: CalendarDate, graceDays: number) => addDays(dueDate, graceDays + 1);

/** Returns the statutory ceiling on a fee for `unpaidRent`, rounded down. Infinity if the lease has none. */
export function getMaxLateFee(
  unpaidRent: Minor,
  { lateFeeUnpaidLimit }: Pick<LeaseTerms, 'lateFeeUnpaidLimit'>,
): Minor {
  if (!lateFeeUnpaidLimit) return Infinity;
  return Math.max(lateFeeUnpaidLimit.floor, Math.floor((unpaidRent * lateFeeUnpaidLimit.percent) / 100));
}
