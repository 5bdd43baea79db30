import { buildLeaseSearchTerms } from '@/domain/leases/newLease';
import { leases, type Lease } from '@/domain/leases/records';
import { units, unitTitle, type Property } from '@/domain/properties/records';
import type { Transaction } from '../core/transaction';

/** A lease is listed under its property's and unit's names. Its text keeps the ones it was written with. */
export async function retitleLeases(tx: Transaction, property: Pick<Property, 'name'>, affected: Lease[]) {
  const leasedUnits = await tx.getMany(
    units,
    affected.map(({ unitId }) => unitId),
  );
  affected.forEach((lease, position) => {
    const title = unitTitle(property, leasedUnits[position] ?? { label: '' });
    if (title === lease.title) return;
    tx.update(leases, lease.id, { title, searchTerms: buildLeaseSearchTerms(title, lease.parties) });
  });
}
