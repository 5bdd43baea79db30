import * as operations from '@/domain/properties/operations';
import { lessors, properties, units } from '@/domain/properties/records';
import { searchTermsFor } from '@/domain/values/search';
import { derivedId } from '../core/hashes';
import { handle } from '../core/job';

export const createProperty = handle(operations.createProperty, (input, { store, uid, now }) =>
  store.transact(async (tx) => {
    const { requestId, units: newUnits, ...details } = input;
    const propertyId = derivedId('property', uid, requestId);
    if (await tx.get(properties, propertyId)) return { propertyId };
    await tx.owned(lessors, details.lessorId, uid);

    tx.create(properties, {
      ...details,
      id: propertyId,
      ownerId: uid,
      unitCount: newUnits.length,
      sortName: details.name.toLowerCase(),
      searchTerms: searchTermsFor(details.name, details.address, details.identifier),
      createdAt: now,
    });
    newUnits.forEach((unit, position) =>
      tx.create(units, { ...unit, id: derivedId('unit', propertyId, position), ownerId: uid, propertyId }),
    );
    return { propertyId };
  }),
);
