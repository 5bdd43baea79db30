import { expect, test } from 'vitest';
import { newManager } from '@/dev/scenarios/account';
import { addPortfolio } from '@/dev/scenarios/portfolio';
import { addProperty } from '@/dev/scenarios/properties';
import { activeLease, billedLease, payByHand } from '@/dev/scenarios/rent';
import { eraseRecords } from '@/dev/world/privateWorld';
import { correctEntry } from '@/domain/rent/operations';
import { ABOVE_ZERO, billedLeases, leasesByBalance } from '@/domain/rent/queries';
import { adjustments, charges, ledgers, payments } from '@/domain/rent/records';
import { useWorld } from '../support/world';

const world = useWorld();

async function begin(now = '2027-05-01T18:00:00.000Z') {
  await eraseRecords(world.stack);
  world.clock.set(now);
  return newManager(world);
}

function runAt(now) {
  world.clock.set(now);
  return world.runJob();
}

const rowsOf = async (collection, { id }) =>
  (await world.store.db.collection(collection.name).where('leaseId', '==', id).get()).docs.map((row) =>
    row.data(),
  );
const balanceOf = async ({ id }) => (await billedLease(world, id)).billing.balance;
const subjectsTo = async (email) => (await world.mailbox.all(email)).map(({ subject }) => subject);

test('24 runs, two of them at once, post one fee and one notice, and a waived fee stays waived', async () => {
  const manager = await begin();
  const lease = await activeLease(world, manager, { terms: { lateFeeValue: 50_00 } });
  await Promise.all([runAt('2027-05-07T18:00:00.000Z'), world.runJob()]);
  for (let run = 0; run < 22; run++) await world.runJob();
  const fees = async () => (await rowsOf(charges, lease)).filter(({ type }) => type === 'late_fee');
  expect(await fees()).toMatchObject([{ amount: 50_00, dueDate: '2027-05-07' }]);
  expect(await subjectsTo(lease.parties[0].email)).toEqual([expect.stringContaining('late fee added')]);

  const [{ id: entryId }] = await fees();
  await manager.call(correctEntry, { leaseId: lease.id, entryId, correction: 'waive', reason: 'First time' });
  await runAt('2027-05-30T18:00:00.000Z');
  expect([(await fees()).length, await balanceOf(lease)]).toEqual([1, 1000_00]);
});

test('rent posts at midnight at each property, wherever the server is', async () => {
  const manager = await begin('2027-05-01T11:00:00.000Z');
  const both = [];
  for (const timeZone of ['Pacific/Auckland', 'Pacific/Honolulu']) {
    const { unit } = await addProperty(world, manager, { timeZone });
    both.push(await activeLease(world, manager, { unitId: unit.id }));
  }
  const balancesAt = (now) => runAt(now).then(() => Promise.all(both.map(balanceOf)));
  expect(await balancesAt('2027-05-31T11:30:00.000Z')).toEqual([1000_00, 1000_00]);
  expect(await balancesAt('2027-05-31T12:00:00.000Z')).toEqual([2000_00, 1000_00]);
  expect(await balancesAt('2027-06-01T10:00:00.000Z')).toEqual([2000_00, 2000_00]);
});

test('after an outage one run catches up, and the gathered ledger matches its entries', async () => {
  const manager = await begin();
  const lease = await activeLease(world, manager, { terms: { lateFeeValue: 50_00, endDate: '2027-07-31' } });
  await payByHand(world, manager, lease, { amount: 1000_00 });
  await runAt('2027-06-09T18:00:00.000Z');
  expect((await billedLease(world, lease.id)).billing).toMatchObject({ balance: 1050_00, overdue: 1050_00 });
  expect((await world.mailbox.latest(manager.email, /ends on July 31, 2027/)).text).toContain('renewal');

  await payByHand(world, manager, lease, { amount: 1000_00, date: '2027-06-03' });
  expect(await balanceOf(lease)).toBe(0);
  const rows = (
    await Promise.all([charges, payments, adjustments].map((each) => rowsOf(each, lease)))
  ).flat();
  const { entries } = await world.store.require(ledgers, lease.id);
  const byId = (a, b) => a.id.localeCompare(b.id);
  expect(rows.sort(byId)).toMatchObject(entries.sort(byId));
});

test('one bad lease stops none of the others, and is caught up once it is mended', async () => {
  const manager = await begin('2027-05-31T18:00:00.000Z');
  await addPortfolio(world, manager, 5);
  const [broken] = await world.store.list(billedLeases({ managerId: manager.uid, searchTerms: 'unit 3' }));
  const document = world.store.db.collection(ledgers.name).doc(broken.id);
  const sound = (await document.get()).data();
  await document.update({ entries: null });

  const owing = leasesByBalance({ managerId: manager.uid, currency: 'USD' }, ABOVE_ZERO);
  await runAt('2027-06-01T18:00:00.000Z');
  expect((await world.store.totals(owing)).count).toBe(4);
  await document.set(sound);
  await world.runJob();
  expect((await world.store.totals(owing)).count).toBe(5);
});
