import type { Lease } from '@/domain/leases/records';
import { OCCUPYING_STATUSES, requireNoOverlap } from '@/domain/signing/overlap';
import { leasesHoldingUnit } from '@/domain/signing/queries';
import { lastDayOf } from '@/domain/rent/lastDay';
import type { Transaction } from '../core/transaction';

/** A unit's leases follow one another, so a clash is among the last few to start before this one ends. */
const NEIGHBORS = 10;

export async function requireUnitFree(tx: Transaction, lease: Lease) {
  const earlier = leasesHoldingUnit(
    { unitId: lease.unitId, status: OCCUPYING_STATUSES },
    { to: lastDayOf(lease) ?? undefined },
  );
  requireNoOverlap(lease, await tx.list(earlier, { limit: NEIGHBORS }));
}
