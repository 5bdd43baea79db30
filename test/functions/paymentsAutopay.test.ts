import { afterEach, beforeEach, expect, test } from 'vitest';
import { uniqueEmail } from '@/dev/scenarios/account';
import { BANK_ACCOUNTS, CARDS, payableLease, turnOnAutopay } from '@/dev/scenarios/payments';
import { payByHand } from '@/dev/scenarios/rent';
import { joinedTenant } from '@/dev/scenarios/tenants';
import { eraseRecords } from '@/dev/world/privateWorld';
import { changeAutopayLimit, stopAutopay } from '@/domain/payments/operations';
import { forgetPayments } from '@/functions/src/payments/forgetPayments';
import { figuresOf, runJobOn } from '../support/onlineRent';
import { useWorld } from '../support/world';

const world = useWorld();
beforeEach(() => world.clock.set('2027-03-10T18:00:00Z'));
afterEach(() => eraseRecords(world.stack));

/** Nothing is owed until April's rent of 1,000. */
async function withAutopay(limit = 1500_00, number = CARDS.good, details = {}) {
  const scene = await payableLease(world, { billFrom: '2027-03-11', ...details });
  await turnOnAutopay(scene.tenant, scene.lease.id, limit, number);
  const charged = async () => (await scene.service.control('charges')).map(({ amount }) => amount);
  const told = async (subject) =>
    (await world.mailbox.all(scene.tenant.email, subject)).map((mail) => mail.subject);
  return { ...scene, charged, told };
}

async function runJobs(...dates) {
  for (const date of dates) await runJobOn(world, date);
}

test('tells the tenant first, then takes the rent once, however often the job runs', async () => {
  const { lease, charged, told } = await withAutopay();
  await runJobs('2027-03-29', '2027-03-31');
  expect(await told(/will take/)).toEqual(['Autopay will take $1,000.00 on Apr 1, 2027']);
  expect(await charged()).toEqual([]);

  await Promise.all([runJobOn(world, '2027-04-01'), world.runJob()]);
  await runJobs('2027-04-02');
  expect(await charged()).toEqual([1000_00]);
  expect(await figuresOf(world, lease)).toMatchObject({ balance: 0, payments: ['succeeded'] });
  expect(await told(/^Receipt/)).toHaveLength(1);
});

test('takes only what is still owed, and no more than a changed limit', async () => {
  const { manager, lease, tenant, charged } = await withAutopay();
  await runJobs('2027-03-29');
  await payByHand(world, manager, lease, { amount: 700_00 });
  await runJobs('2027-04-01', '2027-04-28');
  await tenant.call(changeAutopayLimit, { leaseId: lease.id, limit: 600_00, agreed: true });
  await runJobs('2027-04-29', '2027-05-01');
  expect(await charged()).toEqual([300_00, 600_00]);
});

test('two roommates’ autopays never take more than the rent', async () => {
  const tenants = ['Ada', 'Bo'].map((name) => ({ name, email: uniqueEmail('mate'), phone: '' }));
  const { manager, lease, charged } = await withAutopay(600_00, CARDS.good, { tenants });
  await turnOnAutopay(await joinedTenant(world, manager, lease.id, 1), lease.id, 600_00);
  await runJobs('2027-03-29', '2027-04-01', '2027-04-02');
  expect(await charged()).toEqual([600_00, 400_00]);
});

test('a decline is told of and not retried, and autopay stays on', async () => {
  const { lease, charged, told } = await withAutopay(1500_00, CARDS.needsHolder);
  await runJobs('2027-03-29', '2027-04-01', '2027-04-28');
  expect(await charged()).toEqual([1000_00]);
  expect(await figuresOf(world, lease)).toMatchObject({ balance: 1000_00, payments: ['failed'] });
  expect(await told(/failed|will take .* May/)).toEqual([
    'Your autopay of $1,000.00 failed',
    'Autopay will take $1,500.00 on May 1, 2027',
  ]);
});

test('a closed account stops autopay', async () => {
  const { service, charged, told } = await withAutopay(1500_00, BANK_ACCOUNTS.closed);
  await runJobs('2027-03-29', '2027-04-01');
  await service.onLastCharge('settle');
  expect((await told(/failed|is off/)).sort()).toEqual([
    'Autopay is off',
    'Your autopay of $1,000.00 failed',
  ]);
  await runJobs('2027-04-28', '2027-05-01');
  expect(await charged()).toEqual([1000_00]);
});

test.each([
  ['the tenant stops it', ({ tenant, lease }) => tenant.call(stopAutopay, { leaseId: lease.id })],
  [
    'the manager leaves',
    ({ manager }) => world.backend.delivering((context) => forgetPayments(context, manager.uid)),
  ],
  [
    'the mandate ends',
    async ({ service }) => service.control('endMandate', (await service.control('methods'))[0].id),
  ],
])('nothing is taken, and the saved method is removed, once %s', async (_, stop) => {
  const scene = await withAutopay(1500_00, BANK_ACCOUNTS.good);
  await runJobs('2027-03-29');
  await stop(scene);
  await runJobs('2027-04-01');
  expect(await scene.charged()).toEqual([]);
  expect(await scene.service.control('methods')).toEqual([]);
  expect(await scene.told(/is off/)).toHaveLength(1);
});

test.each(['down', 'lose_replies'])(
  'the rent is taken once though the service is %s on the day',
  async (mode) => {
    const { lease, service, charged } = await withAutopay();
    await runJobs('2027-03-29');
    await service.control('webhooks', 'drop');
    await service.control('api', mode);
    await expect(runJobs('2027-04-01')).rejects.toThrow('not answering');
    await service.control('api', 'up');
    await runJobs('2027-04-02', '2027-04-03');
    expect(await charged()).toEqual([1000_00]);
    expect(await figuresOf(world, lease)).toMatchObject({ balance: 0, payments: ['succeeded'] });
  },
);
