import { users } from '@/domain/account/records';
import { applicationDrafts, applications, applicationTokens } from '@/domain/applications/records';
import { buildLeaseSearchTerms } from '@/domain/leases/newLease';
import { leases, type Lease } from '@/domain/leases/records';
import { maintenanceRequests } from '@/domain/maintenance/records';
import { notifications } from '@/domain/notifications/records';
import { DELETED_NAME, mentions } from '@/domain/privacy/masking';
import { having } from '@/domain/privacy/queries';
import type { Deletion, Person } from '@/domain/privacy/records';
import { isBilled } from '@/domain/rent/closing';
import { contactFields } from '@/domain/tenants/contactFields';
import { leasesOfTenant } from '@/domain/tenants/queries';
import { tenants, type Tenant } from '@/domain/tenants/records';
import { deleteMatching } from '../core/deleteMatching';
import { derivedId } from '../core/hashes';
import type { Context } from '../core/job';
import type { Transaction } from '../core/transaction';
import { refreshThread } from '../messages/refreshThread';
import { setTenantAccount } from '../tenants/setTenantAccount';
import { eraseLease, eraseUnfinishedSignings } from './eraseLease';
import { eraseMatching } from './eraseMatching';
import { footprintOf } from './footprint';
import { maskDrafts } from './maskDrafts';

type Footprint = Awaited<ReturnType<typeof footprintOf>>;

async function eraseNoticesAbout(context: Context, uid: string, person: Person, footprint: Footprint) {
  const requests = await context.store.list(having(maintenanceRequests, 'requesterId', uid));
  const traces = [person.email, ...footprint.names, ...requests.map(({ id }) => `/maintenance/${id}`)];
  const readers = new Set([
    ...[...footprint.entries, ...footprint.applications, ...footprint.leases].map(
      ({ managerId }) => managerId,
    ),
    ...footprint.leases.flatMap(({ memberIds }) => memberIds),
  ]);
  for (const userId of readers) {
    await eraseMatching(context, having(notifications, 'userId', userId), (notice) =>
      mentions(notice, traces),
    );
  }
}

async function leaveLease(
  context: Context,
  uid: string,
  person: Person,
  lease: Lease,
  { partiesOn }: Footprint,
) {
  const { store } = context;
  const hasOtherReaders =
    lease.memberIds.some((id) => id !== uid) || (await store.get(users, lease.managerId));
  if (!hasOtherReaders && lease.signedElsewhere) return eraseLease(context, lease.id);

  await eraseUnfinishedSignings(context, lease.id, person.email);
  await maskDrafts(context, lease, partiesOn(lease));
  await store.transact(async (tx) => {
    const current = await tx.require(leases, lease.id);
    const deletedParties = partiesOn(current);
    // A lease with a ledger keeps the name, which identifies the debtor.
    const parties = current.parties.map((party) =>
      deletedParties.includes(party)
        ? { ...party, name: isBilled(current) ? party.name : DELETED_NAME, email: '', phone: '' }
        : party,
    );
    tx.update(leases, lease.id, {
      parties,
      searchTerms: buildLeaseSearchTerms(current.title, parties),
      memberIds: current.memberIds.filter((id) => id !== uid),
    });
    await refreshThread(tx, lease.id);
  });
}

/**
 * Replaces a tenant record with a blank one, through which the manager can invite the lease's tenant again.
 * The id changes because it is derived from the name and e-mail address.
 */
async function anonymizeTenant(tx: Transaction, tenant: Tenant) {
  const { id, managerId } = tenant;
  const tenantLeases = await tx.list(leasesOfTenant({ managerId, tenantIds: id }));
  await setTenantAccount(tx, tenant, null);
  tx.delete(tenants, id);
  if (tenantLeases.length === 0) return;

  const newId = derivedId('deletedTenant', id);
  const contact = contactFields({ name: DELETED_NAME, email: '', phone: '' });
  tx.set(tenants, { ...tenant, ...contact, id: newId, userId: null, invitation: null });
  for (const lease of tenantLeases) {
    tx.update(leases, lease.id, {
      tenantIds: lease.tenantIds.map((tenantId) => (tenantId === id ? newId : tenantId)),
    });
    await refreshThread(tx, lease.id);
  }
}

/** Takes a person out of other people's records. What leads to the rest goes last, so a new run can find it. */
export async function leaveAsParty(context: Context, deletion: Deletion) {
  const { store } = context;
  const { id: uid, person } = deletion;
  if (!person) return;
  const footprint = await footprintOf(store, deletion, person);

  await eraseNoticesAbout(context, uid, person, footprint);
  for (const lease of footprint.leases) await leaveLease(context, uid, person, lease, footprint);
  for (const { id } of footprint.applications) {
    await deleteMatching(store, having(applicationTokens, 'applicationId', id));
    await store.transact((tx) =>
      [applicationDrafts, applications].forEach((collection) => tx.delete(collection, id)),
    );
  }
  for (const entry of footprint.entries) await store.transact((tx) => anonymizeTenant(tx, entry));
}
