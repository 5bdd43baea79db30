import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { newManager } from '@/dev/scenarios/account';
import { makePro } from '@/dev/scenarios/plan';
import { addProperty } from '@/dev/scenarios/properties';
import { activeLease } from '@/dev/scenarios/rent';
import { leases } from '@/domain/leases/records';
import * as operations from '@/domain/properties/operations';
import { unitsOfProperty } from '@/domain/properties/queries';
import { lessors, properties } from '@/domain/properties/records';
import { expectRefusal, useWorld } from '../support/world';

const world = useWorld();
let manager;
beforeAll(async () => {
  manager = await newManager(world);
  await makePro(world, manager);
});

const named = (...labels) => labels.map((label) => ({ label, marketRent: 90_000 }));
const unitsOf = ({ id }) => world.store.list(unitsOfProperty({ ownerId: manager.uid, propertyId: id }));
const update = (property, changes) =>
  manager.call(operations.updateProperty, { ...property, propertyId: property.id, ...changes });

test('a vehicle keeps a tidied VIN, no address and a single unit', async () => {
  const van = { assetType: 'vehicle', identifier: ' 1m8gdm9a-xkp 042788' } as const;
  const { property } = await addProperty(world, manager, { ...van, units: named('') });
  expect(property).toMatchObject({ identifier: '1M8GDM9AXKP042788', address: '' });
  await expectRefusal(addProperty(world, manager, { ...van, units: named('A', 'B') }), 'leased_only_whole');
});

test('units are counted once, listed in natural order and never share a name', async () => {
  const { property } = await addProperty(world, manager, { units: named('Unit 10', 'Unit 1') });
  const add = (label, requestId = randomUUID(), marketRent = null) =>
    manager.call(operations.addUnit, { requestId, propertyId: property.id, label, marketRent });
  const requestId = randomUUID();
  await add('Unit 2', requestId);
  await add('Unit 2', requestId);
  await expectRefusal(add(' unit  2 '), 'unit_label_taken');
  await expectRefusal(add(''), 'unit_label_needed');
  await expectRefusal(add('Unit 3', randomUUID(), 100_000_001), 'invalid');

  expect((await unitsOf(property)).map(({ label }) => label)).toEqual(['Unit 1', 'Unit 2', 'Unit 10']);
  expect(await world.store.get(properties, property.id)).toMatchObject({ unitCount: 3 });
});

test('renaming a property or unit renames its leases, and search follows', async () => {
  const { property, unit } = await addProperty(world, manager);
  const lease = await activeLease(world, manager, { unitId: unit.id });
  await update(property, { name: 'Birch Court' });
  await manager.call(operations.updateUnit, { unitId: unit.id, label: 'Upstairs', marketRent: null });

  const { title, searchTerms, billing } = await world.store.require(leases, lease.id);
  expect(title).toBe('Birch Court · Upstairs');
  expect(searchTerms).toEqual(expect.arrayContaining(['birch', 'upstairs', 'ada']));
  expect(searchTerms).not.toContain('maple');
  expect(billing).toEqual(lease.billing);
});

test('what a lease depends on can be neither deleted nor changed under it', async () => {
  const { property, units } = await addProperty(world, manager, { units: named('A', 'B') });
  await activeLease(world, manager, { unitId: units[0].id });
  await expect(manager.call(operations.deleteProperty, { propertyId: property.id })).rejects.toThrow(
    'Maple Duplex has leases, and so cannot be deleted.',
  );
  await expectRefusal(manager.call(operations.deleteUnit, { unitId: units[0].id }), 'still_in_use');
  await expectRefusal(update(property, { currency: 'EUR' }), 'fixed_by_leases');
  await expectRefusal(update(property, { assetType: 'office' }), 'fixed_by_leases');

  await manager.call(operations.deleteUnit, { unitId: units[1].id });
  expect(await world.store.get(properties, property.id)).toMatchObject({ unitCount: 1 });
});

test('an unused property loses its market rents with its currency, and its units when deleted', async () => {
  const { property, unit } = await addProperty(world, manager);
  await update(property, { currency: 'JPY' });
  expect(await unitsOf(property)).toMatchObject([{ marketRent: null }]);
  await expectRefusal(manager.call(operations.deleteUnit, { unitId: unit.id }), 'last_unit');

  await manager.call(operations.deleteProperty, { propertyId: property.id });
  expect(await world.store.get(properties, property.id)).toBeNull();
  expect(await unitsOf(property)).toEqual([]);
});

test('an owner belongs to one manager, and stays while they own something', async () => {
  const { lessorId } = await manager.call(operations.addLessor, {
    requestId: randomUUID(),
    name: 'Alder Holdings LLC',
    email: 'office@alder.test',
    phone: '',
    noticeAddress: '',
    country: 'US',
  });
  const { property } = await addProperty(world, manager, { lessorId });
  await expectRefusal(addProperty(world, await newManager(world), { lessorId }), 'not_found');
  await expectRefusal(manager.call(operations.deleteLessor, { lessorId }), 'still_in_use');
  await expectRefusal(manager.call(operations.deleteLessor, { lessorId: manager.uid }), 'own_lessor');

  await update(property, { lessorId: manager.uid });
  await manager.call(operations.deleteLessor, { lessorId });
  expect(await world.store.get(lessors, lessorId)).toBeNull();
});
