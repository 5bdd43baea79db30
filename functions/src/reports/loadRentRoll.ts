import { MAX_IN_VALUES } from '@/domain/data/query';
import type { Property } from '@/domain/properties/records';
import { ABOVE_ZERO } from '@/domain/rent/queries';
import {
  leasesByLastDay,
  leasesHoldingDeposits,
  leasesInArrears,
  leasesOfProperties,
  unitsOfProperties,
} from '@/domain/reports/queries';
import { buildRentRollTable } from '@/domain/reports/rentRoll';
import type { Scope } from './scope';

export async function loadRentRoll({ store, where, range, now }: Scope, properties: Property[]) {
  if (properties.length === 0) return buildRentRollTable({ properties, units: [], leases: [] }, range, now);

  const propertyId = properties.length <= MAX_IN_VALUES ? properties.map(({ id }) => id) : undefined;
  const theirs = { ...where, propertyId };
  const ended = { ...theirs, status: 'ended' } as const;
  const [units, ...found] = await Promise.all([
    store.list(unitsOfProperties(theirs)),
    store.list(leasesOfProperties({ ...theirs, status: 'active' })),
    store.list(leasesOfProperties({ ...theirs, status: 'signed' })),
    store.list(leasesByLastDay(ended, { from: range.from })),
    // Debts and deposits outlive a lease, and the rows must add up to the totals above them.
    store.list(leasesInArrears(ended, ABOVE_ZERO)),
    store.list(leasesHoldingDeposits(ended, ABOVE_ZERO)),
  ]);
  const leases = [...new Map(found.flat().map((lease) => [lease.id, lease])).values()].filter(
    ({ currency }) => currency === where.currency,
  );
  return buildRentRollTable({ properties, units, leases }, range, now);
}
