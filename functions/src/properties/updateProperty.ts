import { AppError } from '@/domain/errors/AppError';
import * as operations from '@/domain/properties/operations';
import { leasesWith, unitsOfProperty } from '@/domain/properties/queries';
import { lessors, properties, units } from '@/domain/properties/records';
import { propertyFields } from '@/domain/properties/storedFields';
import { handle } from '../core/job';
import { retitleLeases } from './retitleLeases';
import { requireUnitsAllowed } from './unitChecks';

export const updateProperty = handle(
  operations.updateProperty,
  ({ propertyId, ...details }, { store, uid }) =>
    store.transact(async (tx) => {
      const before = await tx.owned(properties, propertyId, uid);
      await tx.owned(lessors, details.lessorId, uid);
      requireUnitsAllowed(details.assetType, before.unitCount);

      const itsLeases = leasesWith({ managerId: uid, propertyId });
      const changesCurrency = details.currency !== before.currency;
      if (changesCurrency || details.assetType !== before.assetType) {
        const [lease] = await tx.list(itsLeases, { limit: 1 });
        if (lease) throw new AppError('fixed_by_leases');
      }
      if (changesCurrency) {
        // An amount in the old currency means nothing in the new one.
        const priced = await tx.list(unitsOfProperty({ ownerId: uid, propertyId }));
        priced.forEach(({ id }) => tx.update(units, id, { marketRent: null }));
      }
      if (details.name !== before.name) await retitleLeases(tx, details, await tx.list(itsLeases));
      tx.update(properties, propertyId, propertyFields(details));
    }),
);
