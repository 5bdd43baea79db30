import * as operations from '@/domain/properties/operations';
import { leasesWith } from '@/domain/properties/queries';
import { properties, units } from '@/domain/properties/records';
import { unitFields } from '@/domain/properties/storedFields';
import { handle } from '../core/job';
import { retitleLeases } from './retitleLeases';
import { requireUnitFits } from './unitChecks';

export const updateUnit = handle(operations.updateUnit, ({ unitId, ...details }, { store, uid }) =>
  store.transact(async (tx) => {
    const unit = { ...(await tx.owned(units, unitId, uid)), ...unitFields(details) };
    const property = await tx.require(properties, unit.propertyId);
    await requireUnitFits(tx, property, unit);
    tx.set(units, unit);
    await retitleLeases(tx, property, await tx.list(leasesWith({ managerId: uid, unitId: [unitId] })));
  }),
);
