import type { Lease } from '../leases/records';
import type { CalendarDate } from '../values/dates';

/** The last day a lease holds its unit, after any move-out or renewal. Null while it runs until ended. */
export function lastDayOf(lease: Pick<Lease, 'billing' | 'afterEnd' | 'endDate'>): CalendarDate | null {
  if (lease.billing) return lease.billing.lastDay;
  return lease.afterEnd === 'ends' ? lease.endDate : null;
}
