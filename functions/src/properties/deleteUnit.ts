import { linksOfUnit } from '@/domain/applications/queries';
import { AppError } from '@/domain/errors/AppError';
import * as operations from '@/domain/properties/operations';
import { leasesWith } from '@/domain/properties/queries';
import { properties, units, unitTitle } from '@/domain/properties/records';
import { handle } from '../core/job';
import { requireUnused } from './requireUnused';

export const deleteUnit = handle(operations.deleteUnit, ({ unitId }, { store, uid }) =>
  store.transact(async (tx) => {
    const unit = await tx.owned(units, unitId, uid);
    const property = await tx.require(properties, unit.propertyId);
    if (property.unitCount === 1) throw new AppError('last_unit');
    await requireUnused(tx, unitTitle(property, unit), {
      leases: leasesWith({ managerId: uid, unitId: [unitId] }),
      'an open application link': linksOfUnit({ unitId, open: true }),
      'past applications': linksOfUnit({ unitId, open: false }),
    });
    tx.delete(units, unitId);
    tx.update(properties, property.id, { unitCount: property.unitCount - 1 });
  }),
);
