import type { Lease } from '@/domain/leases/records';
import { requireNoOverlap } from '@/domain/signing/overlap';
import { leasesHoldingUnit } from '@/domain/signing/queries';
import { lastDayOf } from '@/domain/rent/lastDay';
import type { Transaction } from '../core/transaction';

/** A unit's leases follow one another, so a clash is among the last few to start before this one ends. */
const NEIGHBORS = 10;

export async function requireUnitFree(tx: Transaction, lease: Lease) {
  const status = ['out_for_signature', 'signed', 'active', 'ended'] as const;
  const earlier = leasesHoldingUnit({ unitId: lease.unitId, status }, { to: lastDayOf(lease) ?? undefined });
  requireNoOverlap(lease, await tx.list(earlier, { limit: NEIGHBORS }));
}
