import type { Lease, Party } from '@/domain/leases/records';
import { tenants, type Tenant } from '@/domain/tenants/records';
import type { Instant } from '@/domain/values/dates';
import { searchTermsFor } from '@/domain/values/search';
import { derivedId } from '../core/hashes';
import type { Transaction } from '../core/transaction';

/** The manager's record of a person, made if there is none. Two people may share a mailbox, so the name counts. */
export async function ensureTenant(
  tx: Transaction,
  managerId: string,
  { name, email, phone }: Omit<Party, 'role'>,
  now: Instant,
): Promise<Tenant> {
  const sortName = name.toLowerCase();
  const id = derivedId('tenant', managerId, email, sortName);
  const existing = await tx.get(tenants, id);
  if (existing) return existing;
  const searchTerms = searchTermsFor(name, email);
  const tenant = { id, managerId, userId: null, name, email, phone, sortName, searchTerms, createdAt: now };
  tx.set(tenants, tenant);
  return tenant;
}

/** Puts a signed lease's tenants in the directory, and returns the lease's fields that let them read it. */
export async function admitTenants(
  tx: Transaction,
  lease: Pick<Lease, 'managerId' | 'parties'>,
  now: Instant,
) {
  const admitted = await Promise.all(
    lease.parties
      .filter(({ role }) => role === 'tenant')
      .map((party) => ensureTenant(tx, lease.managerId, party, now)),
  );
  return {
    tenantIds: [...new Set(admitted.map(({ id }) => id))],
    memberIds: [...new Set(admitted.flatMap(({ userId }) => userId ?? []))],
  };
}
