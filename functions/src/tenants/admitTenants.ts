import { MAX_IN_VALUES } from '@/domain/data/query';
import type { Lease, Party } from '@/domain/leases/records';
import { contactFields } from '@/domain/tenants/contactFields';
import { tenantsByEmail } from '@/domain/tenants/queries';
import { tenants, type Tenant } from '@/domain/tenants/records';
import type { Instant } from '@/domain/values/dates';
import { inGroupsOf } from '@/domain/values/groups';
import { derivedId } from '../core/hashes';
import { Reader } from '../core/reader';
import type { Transaction } from '../core/transaction';

type TenantContact = Omit<Party, 'role'> & { unitId?: string };
type LeaseParties = Pick<Lease, 'managerId' | 'unitId' | 'parties'>;

function buildTenant(
  managerId: string,
  { name, email, phone, unitId = '' }: TenantContact,
  now: Instant,
): Tenant {
  const contact = contactFields({ name, email, phone });
  // Without an e-mail address the unit is part of the id, so that namesakes get separate records.
  const id = derivedId('tenant', managerId, email || unitId, contact.sortName);
  return { ...contact, id, managerId, userId: null, invitation: null, createdAt: now };
}

/** Reads the manager's records that have the id or the e-mail address of one of `contacts`. */
export async function readKnownTenants(
  tx: Transaction,
  managerId: string,
  contacts: TenantContact[],
  now: Instant,
) {
  const candidates = contacts.map((contact) => buildTenant(managerId, contact, now));
  const emails = [...new Set(candidates.map(({ email }) => email).filter(Boolean))];
  // An edited record keeps its original id. Querying outside the transaction locks no other tenant.
  const reader = new Reader(tx.db);
  const emailMatches = await Promise.all(
    inGroupsOf(MAX_IN_VALUES, emails).map((email) => reader.list(tenantsByEmail({ managerId, email }))),
  );
  const ids = new Set([...candidates, ...emailMatches.flat()].map(({ id }) => id));
  return (await tx.getMany(tenants, [...ids])).filter((tenant) => tenant !== null);
}

/** Two people may share an e-mail address, so a match by address also compares the name. */
function findOrCreateTenant(tx: Transaction, candidate: Tenant, knownTenants: Tenant[]) {
  const existing =
    knownTenants.find(({ id }) => id === candidate.id) ??
    knownTenants.find(
      ({ email, sortName }) => email !== '' && email === candidate.email && sortName === candidate.sortName,
    );
  if (!existing) tx.set(tenants, candidate);
  return existing ?? candidate;
}

/** Returns the manager's record of `contact`, creating it if there is none. */
export async function ensureTenant(tx: Transaction, managerId: string, contact: TenantContact, now: Instant) {
  const knownTenants = await readKnownTenants(tx, managerId, [contact], now);
  return findOrCreateTenant(tx, buildTenant(managerId, contact, now), knownTenants);
}

export const accountsOf = (people: (Tenant | null)[]) => [
  ...new Set(people.flatMap((tenant) => tenant?.userId ?? [])),
];

export const listTenantContacts = ({ parties, unitId }: LeaseParties): TenantContact[] =>
  parties.filter(({ role }) => role === 'tenant').map((party) => ({ ...party, unitId }));

/** `admitTenants` without its reads, for a batch of leases. `knownTenants` comes from `readKnownTenants`. */
export function linkTenants(tx: Transaction, lease: LeaseParties, knownTenants: Tenant[], now: Instant) {
  const admitted = listTenantContacts(lease).map((contact) =>
    findOrCreateTenant(tx, buildTenant(lease.managerId, contact, now), knownTenants),
  );
  return { tenantIds: [...new Set(admitted.map(({ id }) => id))], memberIds: accountsOf(admitted) };
}

/** Adds a signed lease's tenants to the directory, and returns the lease's `tenantIds` and `memberIds`. */
export async function admitTenants(tx: Transaction, lease: LeaseParties, now: Instant) {
  const knownTenants = await readKnownTenants(tx, lease.managerId, listTenantContacts(lease), now);
  return linkTenants(tx, lease, knownTenants, now);
}
