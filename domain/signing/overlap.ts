import { AppError } from '../errors/AppError';
import type { Lease, LeaseStatus } from '../leases/records';
import { formatPartyNames } from '../leases/partyNames';
import { lastDayOf } from '../rent/lastDay';
import { formatDate } from '../values/dates';

export const OCCUPYING_STATUSES: LeaseStatus[] = ['out_for_signature', 'signed', 'active', 'ended'];

export type Tenure = Pick<
  Lease,
  'id' | 'startDate' | 'endDate' | 'afterEnd' | 'billing' | 'renewsLeaseId' | 'parties'
>;

const startsBeforeEndOf = (lease: Tenure, other: Tenure) =>
  lease.startDate <= (lastDayOf(other) ?? lease.startDate);

// Signing a renewal ends its predecessor the day before.
const renews = (lease: Tenure, other: Tenure) =>
  lease.renewsLeaseId === other.id && lease.startDate > other.startDate;

/** The parameters of the `unit_taken` error for the overlapping `lease`. */
export function describeOverlap(lease: Tenure) {
  const lastDay = lastDayOf(lease);
  const until = lastDay ? `to ${formatDate(lastDay)}` : 'until you record a move-out';
  return {
    tenants: formatPartyNames(lease, 'tenant'),
    dates: `from ${formatDate(lease.startDate)} ${until}`,
  };
}

/** The first of `others` that shares a day with `lease`. */
export const findOverlap = (lease: Tenure, others: readonly Tenure[]) =>
  others.find(
    (other) =>
      other.id !== lease.id &&
      !renews(lease, other) &&
      startsBeforeEndOf(lease, other) &&
      startsBeforeEndOf(other, lease),
  );

export function requireNoOverlap(lease: Tenure, others: readonly Tenure[]) {
  const overlapping = findOverlap(lease, others);
  if (overlapping) throw new AppError('unit_taken', describeOverlap(overlapping));
}
