import type { Lease, Party } from '@/domain/leases/records';
import { contactFields } from '@/domain/tenants/contactFields';
import { tenantsKnownAs } from '@/domain/tenants/queries';
import { tenants, type Tenant } from '@/domain/tenants/records';
import type { Instant } from '@/domain/values/dates';
import { derivedId } from '../core/hashes';
import { Reader } from '../core/reader';
import type { Transaction } from '../core/transaction';

/** The manager's record of a person, made if there is none. Two people may share a mailbox, so the name counts. */
export async function ensureTenant(
  tx: Transaction,
  managerId: string,
  { name, email, phone, unitId = '' }: Omit<Party, 'role'> & { unitId?: string },
  now: Instant,
): Promise<Tenant> {
  const contact = { ...contactFields({ name, email, phone }), managerId };
  // Namesakes with no address are told apart by their unit, or one would be let into the other's lease.
  const id = derivedId('tenant', managerId, email || unitId, contact.sortName);
  const existing = await tx.get(tenants, id);
  if (existing) return existing;
  // A corrected record keeps its first id. Looking for one outside the transaction locks no other tenant.
  const [corrected] = email ? await new Reader(tx.db).list(tenantsKnownAs(contact), { limit: 1 }) : [];
  if (corrected) return tx.require(tenants, corrected.id);

  const tenant = { ...contact, id, userId: null, invitation: null, createdAt: now };
  tx.set(tenants, tenant);
  return tenant;
}

export const accountsOf = (people: (Tenant | null)[]) => [
  ...new Set(people.flatMap((tenant) => tenant?.userId ?? [])),
];

/** Puts a signed lease's tenants in the directory, and returns the lease's fields that let them read it. */
export async function admitTenants(
  tx: Transaction,
  lease: Pick<Lease, 'managerId' | 'unitId' | 'parties'>,
  now: Instant,
) {
  const admitted = await Promise.all(
    lease.parties
      .filter(({ role }) => role === 'tenant')
      .map((party) => ensureTenant(tx, lease.managerId, { ...party, unitId: lease.unitId }, now)),
  );
  return { tenantIds: [...new Set(admitted.map(({ id }) => id))], memberIds: accountsOf(admitted) };
}
