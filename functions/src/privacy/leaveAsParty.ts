import { users } from '@/domain/account/records';
import { applicationDrafts, applications, applicationTokens } from '@/domain/applications/records';
import { isGoods } from '@/domain/assets/family';
import type { Collection, Identified } from '@/domain/data/collection';
import { tenants as lessees } from '@/domain/drafting/questions/parties';
import { draftings, leases, leaseVersions, type Lease } from '@/domain/leases/records';
import { maintenanceRequests } from '@/domain/maintenance/records';
import { notifications } from '@/domain/notifications/records';
import { reviews, reviewTexts } from '@/domain/copilot/records';
import { mentions, withoutDetails } from '@/domain/privacy/masking';
import { having } from '@/domain/privacy/queries';
import type { Deletion, Person } from '@/domain/privacy/records';
import { contactFields } from '@/domain/tenants/contactFields';
import { tenants } from '@/domain/tenants/records';
import { deleteMatching } from '../core/deleteMatching';
import { forEachMatching } from '../core/forEachMatching';
import { sha256 } from '../core/hashes';
import type { Context } from '../core/job';
import type { Transaction } from '../core/transaction';
import { refreshThread } from '../messages/refreshThread';
import { setTenantAccount } from '../tenants/setTenantAccount';
import { eraseLease, eraseUnfinishedSignings } from './eraseLease';
import { eraseMatching } from './eraseMatching';
import { footprintOf } from './footprint';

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

/** The manager keeps their drafts and reviews, less the person's contact details. A signed version is never touched. */
async function maskContactDetails({ store }: Context, lease: Lease, contacts: Person[]) {
  const isTheirs = ({ email }: Person) => contacts.some((contact) => contact.email === email);
  // A tenant's postal address is the premises, which is the manager's to keep.
  const addresses = (await store.list(having(draftings, 'leaseId', lease.id)))
    .flatMap(({ answers }) => (isGoods(answers) ? lessees(answers).filter(isTheirs) : []))
    .map(({ address }) => address);
  const details = [...contacts.flatMap(({ email, phone }) => [email, phone]), ...addresses];
  async function mask<Row extends Identified>(tx: Transaction, collection: Collection<Row>, id: string) {
    const stored = await tx.get(collection, id);
    const masked = stored && withoutDetails(stored, details);
    if (masked) tx.set(collection, masked);
    return masked;
  }

  await forEachMatching(store, having(reviews, 'leaseId', lease.id), ({ id }) =>
    store.transact((tx) => Promise.all([mask(tx, reviews, id), mask(tx, reviewTexts, id)])),
  );
  await forEachMatching(store, having(leaseVersions, 'leaseId', lease.id), ({ id }) =>
    store.transact(async (tx) => {
      await mask(tx, draftings, id);
      const isSigned = (await tx.require(leases, lease.id)).signedVersionId === id;
      const version = isSigned ? null : await mask(tx, leaseVersions, id);
      if (version) tx.update(leaseVersions, id, { sha256: sha256(version.body) });
    }),
  );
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
  await maskContactDetails(context, lease, partiesOn(lease));
  await store.transact(async (tx) => {
    const current = await tx.require(leases, lease.id);
    const theirs = partiesOn(current);
    tx.update(leases, lease.id, {
      parties: current.parties.map((party) =>
        theirs.includes(party) ? { ...party, email: '', phone: '' } : party,
      ),
      memberIds: current.memberIds.filter((id) => id !== uid),
    });
    await refreshThread(tx, lease.id);
  });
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
  for (const entry of footprint.entries) {
    await store.transact(async (tx) => {
      await setTenantAccount(tx, entry, null);
      tx.update(tenants, entry.id, contactFields({ name: entry.name, email: '', phone: '' }));
    });
  }
}
