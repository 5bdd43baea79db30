import { AppError } from '../errors/AppError';
import type { Lease } from '../leases/records';
import { tenantNames } from '../leases/tenantNames';
import { lastDayOf } from '../rent/lastDay';
import { formatDate } from '../values/dates';

export type Tenure = Pick<
  Lease,
  'id' | 'startDate' | 'endDate' | 'afterEnd' | 'billing' | 'renewsLeaseId' | 'parties'
>;

const startsBeforeEndOf = (lease: Tenure, other: Tenure) =>
  lease.startDate <= (lastDayOf(other) ?? lease.startDate);

// Signing a renewal ends its predecessor the day before.
const renews = (lease: Tenure, other: Tenure) =>
  lease.renewsLeaseId === other.id && lease.startDate > other.startDate;

function datesOf(lease: Tenure) {
  const lastDay = lastDayOf(lease);
  const until = lastDay ? `to ${formatDate(lastDay)}` : 'until you record a move-out';
  return `from ${formatDate(lease.startDate)} ${until}`;
}

/** Refuses a lease that shares a day with any of the others that hold its unit. */
export function requireNoOverlap(lease: Tenure, others: readonly Tenure[]) {
  const clash = others.find(
    (other) =>
      other.id !== lease.id &&
      !renews(lease, other) &&
      startsBeforeEndOf(lease, other) &&
      startsBeforeEndOf(other, lease),
  );
  if (!clash) return;
  throw new AppError('unit_taken', { tenants: tenantNames(clash), dates: datesOf(clash) });
}
