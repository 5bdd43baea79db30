import * as operations from '@/domain/properties/operations';
import { properties, units } from '@/domain/properties/records';
import { unitFields } from '@/domain/properties/storedFields';
import { derivedId } from '../core/hashes';
import { handle } from '../core/job';
import { requireUnitFits } from './unitChecks';

export const addUnit = handle(operations.addUnit, ({ requestId, propertyId, ...details }, { store, uid }) =>
  store.transact(async (tx) => {
    const property = await tx.owned(properties, propertyId, uid);
    const unitId = derivedId('unit', propertyId, requestId);
    if (await tx.get(units, unitId)) return { unitId };

    const unit = { ...unitFields(details), id: unitId, ownerId: uid, propertyId };
    const unitCount = property.unitCount + 1;
    await requireUnitFits(tx, { ...property, unitCount }, unit);
    tx.create(units, unit);
    tx.update(properties, propertyId, { unitCount });
    return { unitId };
  }),
);
