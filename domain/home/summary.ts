import type { Lease } from '../leases/records';
import type { MaintenanceRequest } from '../maintenance/records';
import type { Minor } from '../values/money';

/** A portfolio's rent in one currency. */
export interface RentFigures {
  currency: string;
  /** Everything owed, the overdue part included. */
  due: Minor;
  leasesDue: number;
  overdue: Minor;
  leasesOverdue: number;
  collected: Minor;
  /** `due` without the balances of leases that have not started. */
  outstanding: Minor;
}

/** What Manager Home shows. Its size does not depend on the portfolio's. */
export interface HomeSummary {
  propertyCount: number;
  unitCount: number;
  leasedCount: number;
  awaitingSignature: number;
  rent: RentFigures[];
  /** The first few. */
  endingSoon: Lease[];
  latestDraft: Lease | null;
  mostUrgentRequest: MaintenanceRequest | null;
}

export const ENDING_SOON_DAYS = 60;

/** Returns a ratio from 0 to 1, floored to a whole percent so that it is below 1 while `outstanding` > 0. */
export function getCollectedRatio({
  collected,
  outstanding,
}: Pick<RentFigures, 'collected' | 'outstanding'>) {
  return collected > 0 ? Math.floor((100 * collected) / (collected + outstanding)) / 100 : 0;
}
