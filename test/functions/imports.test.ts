import { beforeEach, expect, test } from 'vitest';
import { newManager } from '@/dev/scenarios/account';
import { importRoll, buildRentRoll } from '@/dev/scenarios/imports';
import { makePro } from '@/dev/scenarios/plan';
import { addProperty } from '@/dev/scenarios/properties';
import { activeLease } from '@/dev/scenarios/rent';
import { SAMPLE_ROLL } from '@/domain/imports/sampleRoll';
import { leasesWith, portfolioSize } from '@/domain/properties/queries';
import { tenantsByName } from '@/domain/tenants/queries';
import { expectRefusal, useWorld } from '../support/world';

const world = useWorld();
beforeEach(() => void world.clock.set('2027-01-15T18:00:00Z'));

const run = (manager, text, lessorId = manager.uid) =>
  importRoll(manager.call, text, { lessorId, billFrom: '2027-02-01' });
const statuses = (outcomes) => outcomes.map(({ status }) => status);
const leasesOf = ({ uid }) => world.store.list(leasesWith({ managerId: uid }));

async function holdings(manager) {
  const { count, unitCount } = await world.store.totals(portfolioSize({ ownerId: manager.uid }));
  const tenants = await world.store.totals(tenantsByName({ managerId: manager.uid }));
  return {
    properties: count,
    units: unitCount,
    tenants: tenants.count,
    leases: (await leasesOf(manager)).length,
  };
}

test('a rent roll becomes properties, units, tenants and leases that bill from the chosen day', async () => {
  const manager = await newManager(world);
  expect(statuses(await run(manager, SAMPLE_ROLL))).toEqual(['added', 'added', 'added', 'added']);
  expect(await holdings(manager)).toEqual({ properties: 2, units: 4, tenants: 4, leases: 3 });
  const shared = async () => (await leasesOf(manager)).find(({ title }) => title === 'Maple Duplex · B');
  expect(await shared()).toMatchObject({
    status: 'active',
    signedElsewhere: true,
    billing: { balance: 250_00, depositHeld: 1350_00 },
  });
  expect(await world.mailbox.all('ben@example.com')).toEqual([]);

  world.clock.set('2027-02-01T18:00:00Z');
  await world.runJob();
  expect((await shared()).billing.balance).toBe(1600_50);
});

test('a second run adds nothing, even at the same moment or in other letter case', async () => {
  const manager = await newManager(world);
  const together = await Promise.all([run(manager, SAMPLE_ROLL), run(manager, SAMPLE_ROLL)]);
  expect(statuses(together.flat()).filter((status) => status === 'added')).toHaveLength(4);
  expect(new Set(statuses(await run(manager, SAMPLE_ROLL.toUpperCase())))).toEqual(new Set(['present']));
  expect(await holdings(manager)).toEqual({ properties: 2, units: 4, tenants: 4, leases: 3 });
});

test('rows join a property added by hand, and one that would overlap its lease is refused alone', async () => {
  const manager = await newManager(world);
  await activeLease(world, manager);
  const [taken, ...rest] = await run(manager, SAMPLE_ROLL);
  expect(taken).toEqual({ status: 'refused', problem: expect.stringContaining('Ada Lindqvist') });
  expect(statuses(rest)).toEqual(['added', 'added', 'added']);
  expect(await holdings(manager)).toEqual({ properties: 2, units: 4, tenants: 4, leases: 3 });
});

test('the Free plan stops at two properties, and Pro takes the rest', async () => {
  const manager = await newManager(world);
  await addProperty(world, manager);
  const roll = buildRentRoll(22);
  expect(statuses(await run(manager, roll)).slice(19)).toEqual(['added', 'over_limit', 'over_limit']);
  expect(await holdings(manager)).toMatchObject({ properties: 2, leases: 20 });

  await makePro(world, manager);
  expect(statuses(await run(manager, roll)).slice(19)).toEqual(['present', 'added', 'added']);
  expect(await holdings(manager)).toMatchObject({ properties: 3, leases: 22 });
});

test('nothing can be imported for another manager’s owner', async () => {
  const [manager, other] = [await newManager(world), await newManager(world)];
  await expectRefusal(run(manager, SAMPLE_ROLL, other.uid), 'not_found');
});
