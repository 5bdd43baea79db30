import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newManager, uniqueEmail } from '@/dev/scenarios/account';
import {
  openCheckout,
  payableLease,
  payOnline,
  serviceFor,
  setUpPayouts,
  submitHostedPage,
} from '@/dev/scenarios/payments';
import { addProperty } from '@/dev/scenarios/properties';
import { activeLease } from '@/dev/scenarios/rent';
import { joinedTenant } from '@/dev/scenarios/tenants';
import * as operations from '@/domain/payments/operations';
import { addLessor } from '@/domain/properties/operations';
import { figuresOf } from '../support/onlineRent';
import { expectRefusal, useWorld } from '../support/world';

const world = useWorld();

const statusOf = (manager, lessorId = manager.uid) => manager.call(operations.getPayoutStatus, { lessorId });
const promptOf = (manager) => manager.call(operations.getPayoutPrompt, { lessorId: null });
const optionsOf = (tenant, { id }) => tenant.call(operations.getPayOptions, { leaseId: id });
const startSetup = (manager) =>
  manager.call(operations.startPayoutSetup, { lessorId: manager.uid, returnTo: 'web' });

async function addOwner(manager, email) {
  const details = { name: 'Bea Holdings', email, phone: '', noticeAddress: '', country: 'US' };
  return (await manager.call(addLessor, { ...details, requestId: randomUUID() })).lessorId;
}

test('an account goes from not started to ready, and may be restricted', async () => {
  const manager = await newManager(world);
  const states = [];
  const note = async () => states.push((await statusOf(manager)).state);
  await note();
  const { url } = await startSetup(manager);
  const service = await serviceFor(world, manager.uid);
  await startSetup(manager);
  await note();
  await submitHostedPage(url, { stage: 'in_review' });
  await note();
  for (const stage of ['active', 'restricted', 'disconnected'])
    await service.control('stage', stage).then(note);
  expect(states).toEqual([
    'not_started',
    'needs_information',
    'in_review',
    'ready',
    'restricted',
    'not_started',
  ]);

  expect((await setUpPayouts(world, manager)).accountRef).not.toBe(service.accountRef);
  expect(await statusOf(manager)).toMatchObject({ state: 'ready', debit: 'ach' });
});

test('only the tenant of the owner with payouts can pay, until the other owner follows their link', async () => {
  const { manager, lease: leaseA, tenant: tenantA, service: serviceA } = await payableLease(world);
  const email = uniqueEmail('bea');
  const lessorId = await addOwner(manager, email);
  const { unit } = await addProperty(world, manager, { lessorId });
  const leaseB = await activeLease(world, manager, { unitId: unit.id });
  const tenantB = await joinedTenant(world, manager, leaseB.id);

  expect(await optionsOf(tenantA, leaseA)).toEqual({ ownerName: 'Morgan Hale', rails: ['ach', 'card'] });
  expect(await optionsOf(tenantB, leaseB)).toBeNull();
  await expectRefusal(openCheckout(tenantB, leaseB.id), 'payouts_not_ready');
  await expectRefusal(openCheckout(tenantB, leaseA.id), 'not_found');
  expect(await promptOf(manager)).toEqual({ lessorId, name: 'Bea Holdings', state: 'not_started' });

  await manager.call(operations.emailPayoutLink, { lessorId });
  await manager.call(operations.emailPayoutLink, { lessorId });
  const [old, { token }] = await world.mailbox.all(email);
  await expectRefusal(
    world.visitor.call(operations.followPayoutLink, { token: old.token }),
    'payout_link_expired',
  );
  world.clock.advanceDays(13);
  await submitHostedPage((await world.visitor.call(operations.followPayoutLink, { token })).url, {
    stage: 'active',
  });
  await expectRefusal(world.visitor.call(operations.followPayoutLink, { token }), 'payouts_already_ready');
  world.clock.advanceDays(2);
  await expectRefusal(world.visitor.call(operations.readPayoutLink, { token }), 'payout_link_expired');

  expect(await promptOf(manager)).toBeNull();
  await payOnline(world, tenantB, leaseB.id);
  expect(await (await serviceFor(world, lessorId)).control('charges')).toHaveLength(1);
  expect(await serviceA.control('charges')).toEqual([]);
});

test('a link that the mail server refuses is shown as not delivered', async () => {
  const manager = await newManager(world);
  const lessorId = await addOwner(manager, uniqueEmail('refused'));
  await manager.call(operations.emailPayoutLink, { lessorId });
  expect((await statusOf(manager, lessorId)).invitation.delivery).toBe('undeliverable');
});

test('a country that is not served is told so, and is not prompted', async () => {
  const manager = await newManager(world, { country: 'NG' });
  await addProperty(world, manager);
  expect((await statusOf(manager)).state).toBe('not_served');
  await expectRefusal(startSetup(manager), 'country_not_served');
  expect(await promptOf(manager)).toBeNull();
});

test('a restriction whose webhook was lost is found before a payment', async () => {
  const { manager, lease, tenant, service } = await payableLease(world);
  await service.control('webhooks', 'drop');
  await service.control('stage', 'restricted');
  await expectRefusal(openCheckout(tenant, lease.id), 'payouts_not_ready');
  expect(await optionsOf(tenant, lease)).toBeNull();
  expect(await world.mailbox.all(manager.email, /need attention/)).toHaveLength(1);
});

test('a payout that fails is listed and told of once, and the rent stays paid', async () => {
  world.clock.set('2027-03-01T18:00:00Z');
  const { manager, lease, tenant, service } = await payableLease(world);
  const history = () => manager.call(operations.listPayouts, { lessorId: manager.uid, after: null });
  await payOnline(world, tenant, lease.id);
  const [{ id }] = await service.control('payOut');
  expect((await history()).payouts).toMatchObject([
    { amount: 1000_00, status: 'on_its_way', arrivalDate: '2027-03-03' },
  ]);

  await service.control('webhooks', 'repeat');
  await service.control('failPayout', id);
  expect((await history()).payouts).toMatchObject([
    { status: 'failed', failure: 'The bank account has been closed.' },
  ]);
  expect(await world.mailbox.all(manager.email, /payout of \$1,000.00 .* failed/)).toHaveLength(1);
  expect((await figuresOf(world, lease)).balance).toBe(0);
});
