import { isGoods } from '@/domain/assets/family';
import { reviews, reviewTexts } from '@/domain/copilot/records';
import type { Collection, Identified } from '@/domain/data/collection';
import { tenants as lessees } from '@/domain/drafting/questions/parties';
import { draftings, leases, leaseVersions, type Lease, type Party } from '@/domain/leases/records';
import { DELETED_NAME, maskPersonalData } from '@/domain/privacy/masking';
import { having } from '@/domain/privacy/queries';
import type { Person } from '@/domain/privacy/records';
import { forEachMatching } from '../core/forEachMatching';
import { sha256 } from '../core/hashes';
import type { Context } from '../core/job';
import type { Transaction } from '../core/transaction';

const fillMaskedName = (party: Party): Party => ({ ...party, name: party.name || DELETED_NAME });

/** Masks the names and contact details of `contacts` in the lease's answers, reviews and unsigned versions. */
export async function maskDrafts({ store }: Context, lease: Lease, contacts: Person[]) {
  const isContact = ({ email }: Person) => contacts.some((contact) => contact.email === email);
  // A residential tenant's postal address is the premises, which the manager keeps.
  const addresses = (await store.list(having(draftings, 'leaseId', lease.id)))
    .flatMap(({ answers }) => (isGoods(answers) ? lessees(answers).filter(isContact) : []))
    .map(({ address }) => address);
  const personalData = {
    names: contacts.map(({ name }) => name),
    details: [...contacts.flatMap(({ email, phone }) => [email, phone]), ...addresses],
  };
  async function maskRecord<Row extends Identified>(
    tx: Transaction,
    collection: Collection<Row>,
    id: string,
  ) {
    const stored = await tx.get(collection, id);
    const masked = stored && maskPersonalData(stored, personalData);
    if (masked) tx.set(collection, masked);
    return masked;
  }

  await forEachMatching(store, having(reviews, 'leaseId', lease.id), ({ id }) =>
    store.transact((tx) => Promise.all([maskRecord(tx, reviews, id), maskRecord(tx, reviewTexts, id)])),
  );
  await forEachMatching(store, having(leaseVersions, 'leaseId', lease.id), ({ id }) =>
    store.transact(async (tx) => {
      await maskRecord(tx, draftings, id);
      const isSigned = (await tx.require(leases, lease.id)).signedVersionId === id;
      const version = isSigned ? null : await maskRecord(tx, leaseVersions, id);
      if (!version) return;
      tx.update(leaseVersions, id, {
        sha256: sha256(version.body),
        parties: version.parties.map(fillMaskedName),
      });
    }),
  );
}
