import * as v from 'valibot';
import { beforeAll, expect, test } from 'vitest';
import { billedLease } from '@/dev/scenarios/rent';
import { getUnsignedPdf } from '@/domain/signing/operations';
import { attendLeases } from '@/functions/src/rent/attendLeases';
import fixture from '../fixtures/firestore.v1.json';
import { COLLECTIONS, exportDatabase, importDatabase } from '../support/database';
import { readPdf } from '../support/pdf';
import { verifySignedPdf } from '../support/privacy';
import { useWorld } from '../support/world';

const world = useWorld();
const activeLease = fixture.leases.find(({ status }) => status === 'active');
const unsignedLease = fixture.leases.find(({ status }) => status === 'out_for_signature');
let manager;

beforeAll(async () => {
  await importDatabase(world, fixture);
  await world.auth.importUsers(fixture.users.map(({ id, email }) => ({ uid: id, email })));
  manager = await world.actor(fixture.users.find(({ role }) => role === 'manager').email);
});

test('every format 1 record loads and passes its current schema with no field lost', async () => {
  const storedRecords = await exportDatabase(world);
  const parsedRecords = COLLECTIONS.map(({ name, schema }) => [
    name,
    v.parse(v.array(schema), storedRecords[name]),
  ]);
  expect(Object.fromEntries(parsedRecords)).toMatchObject(fixture);
});

test('a lease signed in format 1 still verifies', async () => {
  expect(await verifySignedPdf(world, manager, activeLease)).toEqual({
    isTrailIntact: true,
    isSameFile: true,
  });
});

test('a format 1 lease body still renders', async () => {
  const { text } = await readPdf(
    await manager.call(getUnsignedPdf, { versionId: unsignedLease.latestVersionId }),
  );
  expect(text).toMatch(/Key terms.*\$1,200/i);
});

test('a format 1 ledger keeps billing: February’s rent is posted, less January’s credit', async () => {
  world.clock.set('2027-02-01T18:00:00.000Z');

  await attendLeases(world.backend.newContext());

  const { billing } = await billedLease(world, activeLease.id);
  expect(billing).toMatchObject({ balance: 1175_00, depositHeld: 1200_00 });
});
