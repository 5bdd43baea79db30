import { addDays, type CalendarDate } from '../values/dates';
import type { BilledLease } from './closing';
import type { Entry } from './entries';
import { firstLateDay, getMaxLateFee, lateFeeOn } from './lateFee';
import { isScheduledRent } from './postLateFees';
import { standingOf } from './standing';

/** Returns the fee on the oldest unpaid rent that is still within its grace period, and its last on-time day. */
export function getUpcomingLateFee(lease: BilledLease, entries: readonly Entry[], today: CalendarDate) {
  if (lease.lateFeeValue === 0 || lease.billing.stoppedOn) return null;
  const rent = standingOf(entries).open.find(
    ({ entry, dueDate }) => isScheduledRent(entry) && firstLateDay(dueDate, lease.graceDays) > today,
  );
  if (!rent) return null;
  const amount = Math.min(lateFeeOn(rent.amount, lease), getMaxLateFee(rent.unpaid, lease));
  return amount > 0 ? { amount, payBy: addDays(rent.dueDate, lease.graceDays) } : null;
}
