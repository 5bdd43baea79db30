import { applications } from '@/domain/applications/records';
import { leases, type Lease } from '@/domain/leases/records';
import { having, leasesNaming } from '@/domain/privacy/queries';
import type { Deletion, Person } from '@/domain/privacy/records';
import { signers } from '@/domain/signing/records';
import { leasesHeldBy, leasesOfTenant } from '@/domain/tenants/queries';
import { tenants } from '@/domain/tenants/records';
import { searchTermOf } from '@/domain/values/search';
import type { Reader } from '../core/reader';

const distinct = <Row extends { id: string }>(rows: (Row | null)[]) => [
  ...new Map(rows.filter((row) => row !== null).map((row) => [row.id, row])).values(),
];

/** Where a person appears in other managers' records: as a tenant, an applicant, a guarantor or in a draft. */
export async function footprintOf(store: Reader, { id: uid, requestedAt }: Deletion, person: Person) {
  const [linked, addressed, applied, signing] = await Promise.all([
    store.list(having(tenants, 'userId', uid)),
    store.list(having(tenants, 'email', person.email)),
    store.list(having(applications, 'email', person.email)),
    store.list(having(signers, 'email', person.email)),
  ]);
  // The address may already have started afresh with a new account.
  const isEarlier = ({ createdAt }: { createdAt: string }) => createdAt <= requestedAt;
  const entries = distinct([...linked, ...addressed.filter((entry) => !entry.userId && isEarlier(entry))]);
  const names = [person, ...entries, ...signing].map(({ name }) => name);
  names.push(...applied.map(({ applicantName }) => applicantName));

  const searches = [...new Set(names.flatMap((name) => searchTermOf(name) ?? []))];
  const candidates = await Promise.all([
    store.list(leasesHeldBy({ memberIds: uid })),
    store.getMany(
      leases,
      signing.map(({ leaseId }) => leaseId),
    ),
    ...entries.map(({ id, managerId }) => store.list(leasesOfTenant({ managerId, tenantIds: id }))),
    ...searches.map((searchTerms) => store.list(leasesNaming({ searchTerms }))),
  ]);

  // Only the account's own address is proved. One that a manager typed counts in that manager's records alone.
  const partiesOn = (lease: Pick<Lease, 'managerId' | 'tenantIds' | 'parties'>) =>
    lease.parties.filter(
      ({ role, name, email }) =>
        role !== 'lessor' &&
        (email === person.email ||
          entries.some(
            (entry) =>
              entry.managerId === lease.managerId &&
              entry.name === name &&
              (entry.email === email || lease.tenantIds.includes(entry.id)),
          )),
    );

  return {
    names,
    entries,
    applications: applied.filter(isEarlier),
    partiesOn,
    leases: distinct(candidates.flat()).filter(
      (lease) =>
        lease.managerId !== uid &&
        isEarlier(lease) &&
        (lease.memberIds.includes(uid) || partiesOn(lease).length > 0),
    ),
  };
}
