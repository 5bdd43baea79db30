import type { Collection, Identified } from '@/domain/data/collection';
import { leases, leaseVersions, type Lease } from '@/domain/leases/records';
import { paymentAttempts } from '@/domain/payments/records';
import { having } from '@/domain/privacy/queries';
import { adjustments, charges, ledgers, payments } from '@/domain/rent/records';
import { auditEvents, signatureRequests, signers, signingLinks } from '@/domain/signing/records';
import { deleteMatching } from '../core/deleteMatching';
import type { Context } from '../core/job';
import { notify } from '../notifications/notify';
import { eraseMatching } from './eraseMatching';

const PARTS_OF_A_LEASE: Collection<Identified & { leaseId: string }>[] = [
  leaseVersions,
  charges,
  payments,
  adjustments,
  ledgers,
  paymentAttempts,
];

/** Whether anyone outside the app holds a certificate that this lease's records must go on proving. */
export const wasSignedHere = ({ signedAt, signedElsewhere }: Lease) => signedAt !== null && !signedElsewhere;

/** Closes a request that is still open, so that nobody signs what is about to be erased. */
const withdraw = ({ store, now }: Context, requestId: string, leaverEmail: string | undefined) =>
  store.transact(async (tx) => {
    const { status, leaseId, managerId, title } = await tx.require(signatureRequests, requestId);
    if (status !== 'pending') return status;
    tx.update(signatureRequests, requestId, { status: 'voided', closedAt: now });
    tx.update(leases, leaseId, { status: 'draft', signatureRequestId: null, updatedAt: now });

    const invited = (await tx.list(having(signers, 'requestId', requestId)))
      .filter(({ delivery, email }) => delivery === 'accepted' && email !== leaverEmail)
      .map(({ name, email }) => ({ to: { name, email }, path: '/' }));
    for (const recipient of [...invited, { to: { userId: managerId }, path: `/leases/${leaseId}` }]) {
      notify(tx, {
        ...recipient,
        topic: 'signing',
        title: `The signature request for ${title} was withdrawn`,
        body: 'One of the parties deleted their Leasemoor account before everyone had signed.',
      });
    }
    return 'voided';
  });

/** A request that was never completed proves no lease, so its signers and trail go too. */
export async function eraseUnfinishedSignings(context: Context, leaseId: string, leaverEmail?: string) {
  const { store } = context;
  for (const { id, status } of await store.list(having(signatureRequests, 'leaseId', leaseId))) {
    if (status === 'completed' || (await withdraw(context, id, leaverEmail)) === 'completed') continue;
    await deleteMatching(store, having(signingLinks, 'requestId', id));
    await deleteMatching(store, having(auditEvents, 'requestId', id));
    await eraseMatching(context, having(signers, 'requestId', id));
    await store.transact((tx) => tx.delete(signatureRequests, id));
  }
}

/** The lease itself goes last, so that a run that fails halfway finds it again. */
export async function eraseLease(context: Context, leaseId: string) {
  await Promise.all(PARTS_OF_A_LEASE.map((part) => eraseMatching(context, having(part, 'leaseId', leaseId))));
  await context.store.transact((tx) => tx.delete(leases, leaseId));
}
