import type { Lease } from '@/domain/leases/records';
import { formatsOf } from '@/domain/rent/leaseFormats';
import { todayIn } from '@/domain/values/dates';
import { useFormat } from '@/hooks/useFormat';
import { useUser } from '@/hooks/useUser';
import { now } from '@/lib/services';

/** How this reader sees a lease: its figures in their locale, its own today, and whether they manage it. */
export const useLeaseView = (lease: Lease) => ({
  ...formatsOf(lease, useFormat().locale),
  today: todayIn(lease.timeZone, now()),
  manages: useUser().id === lease.managerId,
});
