import { leases } from '@/domain/leases/records';
import { leasesOfTenant } from '@/domain/tenants/queries';
import { invites, tenants, type Tenant } from '@/domain/tenants/records';
import type { Transaction } from '../core/transaction';
import { refreshThread } from '../messages/refreshThread';
import { accountsOf } from './admitTenants';

/** Ties a tenant to an account, or to none, and so decides who may read each of their leases. */
export async function setTenantAccount(tx: Transaction, { id, managerId }: Tenant, userId: string | null) {
  tx.delete(invites, id);
  tx.update(tenants, id, { userId, invitation: null });
  for (const lease of await tx.list(leasesOfTenant({ managerId, tenantIds: id }))) {
    const memberIds = accountsOf(await tx.getMany(tenants, lease.tenantIds));
    tx.update(leases, lease.id, { memberIds });
    await refreshThread(tx, lease.id);
  }
}
