import { setUpTenant } from '@/domain/account/operations';
import { users } from '@/domain/account/records';
import { leases } from '@/domain/leases/records';
import { acceptInvite, createInviteCode } from '@/domain/tenants/operations';
import { tenants } from '@/domain/tenants/records';
import type { Actor, World } from '../world/world';

/** Gives one tenant of a signed lease an account, by way of an invite code. */
export async function joinedTenant(world: World, manager: Actor, leaseId: string, position = 0) {
  const tenantId = (await world.store.require(leases, leaseId)).tenantIds[position];
  if (!tenantId) throw new Error('A lease has tenants only once it is signed.');
  const { name, email } = await world.store.require(tenants, tenantId);
  const { code } = await manager.call(createInviteCode, { tenantId });
  const tenant = await world.signIn(email);
  if (await world.store.get(users, tenant.uid)) await tenant.call(acceptInvite, { code });
  else await tenant.call(setUpTenant, { name, country: 'US', code });
  return tenant;
}
