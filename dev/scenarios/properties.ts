import { randomUUID } from 'node:crypto';
import type { InputOf } from '@/domain/data/operation';
import { createProperty } from '@/domain/properties/operations';
import { unitsOfProperty } from '@/domain/properties/queries';
import { properties } from '@/domain/properties/records';
import type { Actor, World } from '../world/world';

export async function addProperty(
  world: World,
  manager: Actor,
  details: Partial<InputOf<typeof createProperty>> = {},
) {
  const { propertyId } = await manager.call(createProperty, {
    requestId: randomUUID(),
    name: 'Maple Duplex',
    assetType: 'apartment',
    address: '412 Maple Street, Austin, TX 78702',
    identifier: '',
    jurisdiction: 'US-TX',
    timeZone: 'America/Chicago',
    currency: 'USD',
    purchasePrice: null,
    lessorId: manager.uid,
    units: [{ label: 'Unit A', marketRent: 120_000 }],
    ...details,
  });
  const units = await world.store.list(unitsOfProperty({ ownerId: manager.uid, propertyId }));
  const [unit] = units;
  if (!unit) throw new Error('A property always has a unit.');
  return { property: await world.store.require(properties, propertyId), unit, units };
}
