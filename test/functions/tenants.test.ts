import { beforeAll, expect, test } from 'vitest';
import { newManager, uniqueEmail } from '@/dev/scenarios/account';
import { makePro } from '@/dev/scenarios/plan';
import { activeLease, payByHand } from '@/dev/scenarios/rent';
import { joinedTenant } from '@/dev/scenarios/tenants';
import { setUpTenant } from '@/domain/account/operations';
import { users } from '@/domain/account/records';
import { leases } from '@/domain/leases/records';
import { accessOf } from '@/domain/tenants/access';
import { acceptInvite, createInviteCode, inviteTenant, revokeAccess } from '@/domain/tenants/operations';
import { invites, tenants } from '@/domain/tenants/records';
import { expectRefusal, useWorld } from '../support/world';

const world = useWorld();
let manager;
beforeAll(async () => {
  manager = await newManager(world);
  await makePro(world, manager);
});

const person = (email = uniqueEmail('ada'), name = 'Ada Lindqvist') => ({ name, email, phone: '' });
async function leaseTo(...people) {
  const lease = await activeLease(world, manager, { tenants: people });
  return { lease, tenantId: lease.tenantIds[0] };
}
const membersOf = async ({ id }) => (await world.store.require(leases, id)).memberIds;
const access = async (tenantId) => accessOf(await world.store.require(tenants, tenantId), world.clock.now());
const setUp = (actor, code) => actor.call(setUpTenant, { name: 'Ada', country: 'US', code });
const correctEmail = (tenantId, email) =>
  world.store.transact((tx) => tx.update(tenants, tenantId, { email }));

test('an address invited in capitals signs in lower-case to one account, which sees the lease', async () => {
  const { lease, tenantId } = await leaseTo(person('Renter@Example.TEST '));
  await manager.call(inviteTenant, { tenantId });
  const { token: code, text } = await world.mailbox.latest('renter@example.test', /invited you/);
  expect(text).toContain(`Invite code: ${code}`);
  expect(await access(tenantId)).toBe('delivered');
  expect(JSON.stringify(await world.store.get(invites, tenantId))).not.toContain(code.replace('-', ''));

  const renter = await world.signIn('renter@example.test');
  await setUp(renter, code.toLowerCase());
  await setUp(renter, code);
  expect(await membersOf(lease)).toEqual([renter.uid]);
  expect(await world.store.get(users, renter.uid)).toMatchObject({ role: 'tenant' });
  expect((await world.mailbox.latest(manager.email, /joined/)).text).toContain('renter@example.test');

  const latecomer = await world.signIn(uniqueEmail('late'));
  await expectRefusal(setUp(latecomer, code), 'invite_not_valid');
  expect(await world.store.get(users, latecomer.uid)).toBeNull();
});

test('a code ends when it is replaced, withdrawn, readdressed or 14 days old', async () => {
  const { tenantId } = await leaseTo(person());
  const holder = await world.signIn(uniqueEmail('holder'));
  const endings = [
    () => manager.call(inviteTenant, { tenantId }),
    () => manager.call(revokeAccess, { tenantId }),
    () => correctEmail(tenantId, uniqueEmail('right')),
    () => world.clock.advanceDays(14),
  ];
  for (const end of endings) {
    const { code } = await manager.call(createInviteCode, { tenantId });
    await end();
    await expectRefusal(setUp(holder, code), 'invite_not_valid');
  }
  expect(await access(tenantId)).toBe('expired');
});

test('trying codes is limited', async () => {
  world.clock.set('2027-03-01T10:00:00.000Z');
  const guesser = await world.signIn(uniqueEmail('guesser'));
  for (let attempt = 0; attempt < setUpTenant.perHour; attempt++) {
    await expectRefusal(setUp(guesser, 'AAAAA-AAAAA'), 'invite_not_valid');
  }
  await expectRefusal(setUp(guesser, 'AAAAA-AAAAA'), 'rate_limited');
});

test('an invitation shows as sent only once the mail server has taken it', async () => {
  const { tenantId } = await leaseTo(person(uniqueEmail('refused')));
  await manager.call(inviteTenant, { tenantId });
  expect(await access(tenantId)).toBe('undeliverable');

  const email = uniqueEmail('ada');
  await correctEmail(tenantId, email);
  await world.mailbox.setServer('down');
  await manager.call(inviteTenant, { tenantId });
  expect(await access(tenantId)).toBe('sending');

  await world.mailbox.setServer('up');
  await world.runJob();
  expect(await access(tenantId)).toBe('delivered');
  expect((await leaseTo(person(email))).tenantId).toBe(tenantId);
});

test('roommates join and leave one by one, and a later lease needs no new invitation', async () => {
  const ada = person();
  const { lease, tenantId } = await leaseTo(ada, person(uniqueEmail('ben'), 'Ben Osei'));
  const first = await joinedTenant(world, manager, lease.id);
  const second = await joinedTenant(world, manager, lease.id, 1);
  const later = await leaseTo(ada);
  expect(await membersOf(lease)).toEqual([first.uid, second.uid]);
  expect(await membersOf(later.lease)).toEqual([first.uid]);

  await manager.call(revokeAccess, { tenantId });
  expect(await membersOf(lease)).toEqual([second.uid]);
  expect(await membersOf(later.lease)).toEqual([]);
});

test('a manager can accept another’s invitation but not their own, and gains no namesake’s lease', async () => {
  const { lease, tenantId } = await leaseTo(person(''));
  const namesake = await leaseTo(person(''));
  await expectRefusal(manager.call(inviteTenant, { tenantId }), 'tenant_has_no_email');
  const { code } = await manager.call(createInviteCode, { tenantId });
  await expectRefusal(manager.call(acceptInvite, { code }), 'own_invite');

  const colleague = await newManager(world);
  await colleague.call(acceptInvite, { code });
  expect(await world.store.get(users, colleague.uid)).toMatchObject({ role: 'manager' });
  expect(await membersOf(lease)).toEqual([colleague.uid]);
  expect(await membersOf(namesake.lease)).toEqual([]);
});

test('a tenant added without an address gets receipts at the account they joined with', async () => {
  const { lease, tenantId } = await leaseTo(person(''));
  const { code } = await manager.call(createInviteCode, { tenantId });
  const tenant = await world.signIn(uniqueEmail('ada'));
  await tenant.call(setUpTenant, { name: 'Ada Lindqvist', country: 'US', code });

  await payByHand(world, manager, lease, { amount: 100_00 });

  expect(await world.mailbox.all(tenant.email, /^Receipt/)).toHaveLength(1);
});
