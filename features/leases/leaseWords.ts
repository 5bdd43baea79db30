import type { Lease } from '@/domain/leases/records';
import type { RentFrequency } from '@/domain/leases/terms';

export const PER_PERIOD: Record<RentFrequency, string> = {
  monthly: 'a month',
  weekly: 'a week',
  quarterly: 'a quarter',
  yearly: 'a year',
  once: 'for the term',
};

/** After any rent change. */
export const currentRent = (lease: Lease) => lease.billing?.rent ?? lease.rentAmount;

/** After any move-out. Null once a lease runs on with no end in view. */
export const currentEnd = ({ billing, endDate }: Lease) =>
  billing ? (billing.lastDay ?? billing.endsOn) : endDate;
