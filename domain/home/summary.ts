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

/** In whole percent, rounded down, so that it never reads 100% beside a debt. */
export function collectedShare({ collected, due }: Pick<RentFigures, 'collected' | 'due'>) {
  return collected > 0 ? Math.floor((100 * collected) / (collected + due)) / 100 : 0;
}
