import * as operations from '@/domain/properties/operations';
import { lessors, properties, units } from '@/domain/properties/records';
import { propertyFields, unitFields } from '@/domain/properties/storedFields';
import { derivedId } from '../core/hashes';
import { handle } from '../core/job';
import { requirePropertyRoom } from '../plan/gates';
import { requireMarketRent, requireUnitsAllowed } from './unitChecks';

export const createProperty = handle(operations.createProperty, (input, context) =>
  context.store.transact(async (tx) => {
    const { uid: ownerId, now } = context;
    const { requestId, units: newUnits, ...details } = input;
    const propertyId = derivedId('property', ownerId, requestId);
    if (await tx.get(properties, propertyId)) return { propertyId };
    await tx.owned(lessors, details.lessorId, ownerId);
    requireUnitsAllowed(details.assetType, newUnits.length);
    newUnits.forEach((unit) => requireMarketRent(unit, details.currency));
    await requirePropertyRoom(tx, context, ownerId);

    tx.create(properties, {
      ...propertyFields(details),
      id: propertyId,
      ownerId,
      unitCount: newUnits.length,
      createdAt: now,
    });
    newUnits.forEach((unit, position) =>
      tx.create(units, {
        ...unitFields(unit),
        id: derivedId('unit', propertyId, position),
        ownerId,
        propertyId,
      }),
    );
    return { propertyId };
  }),
);
