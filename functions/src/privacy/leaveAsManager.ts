import { leases, leaseVersions, type Lease } from '@/domain/leases/records';
import { maintenanceRequests } from '@/domain/maintenance/records';
import { notifications } from '@/domain/notifications/records';
import { having } from '@/domain/privacy/queries';
import type { Deletion } from '@/domain/privacy/records';
import { stopBilling } from '@/domain/rent/book';
import { ledgers } from '@/domain/rent/records';
import { forEachMatching } from '../core/forEachMatching';
import type { Context } from '../core/job';
import type { Transaction } from '../core/transaction';
import { openBook, saveBook } from '../rent/books';
import { notifyTenants } from '../rent/tellTenants';
import { eraseLease, eraseUnfinishedSignings, wasSignedHere } from './eraseLease';
import { eraseMatching, eraseMedia } from './eraseMatching';

async function stopManaging(tx: Transaction, lease: Lease, now: string) {
  tx.update(leases, lease.id, {
    parties: lease.parties.map((party) => ({ ...party, email: '', phone: '' })),
    tenantIds: [],
    latestVersionId: lease.signedVersionId,
  });
  const book = stopBilling(await openBook(tx, lease, now));
  const entries = book.entries.map((entry) =>
    entry.kind === 'payment' && entry.photoKey ? { ...entry, photoKey: null } : entry,
  );
  if (saveBook(tx, { ...book, entries }).status === 'ended') return;
  await notifyTenants(tx, lease, {
    topic: 'payments',
    essential: true,
    title: `Billing has stopped for ${lease.title}`,
    body: 'Your manager has left Leasemoor, so nothing more will be billed or collected here. Your lease itself is unchanged: ask them how to pay from now on. You keep your signed copy and your payment history.',
  });
}

/** A member's message and maintenance notifications quote the lease's messages and requests, which are erased. */
async function eraseQuotingNotifications(context: Context, { id: leaseId, memberIds }: Lease) {
  const requests = await context.store.list(having(maintenanceRequests, 'leaseId', leaseId));
  const paths = new Set([`/leases/${leaseId}/messages`, ...requests.map(({ id }) => `/maintenance/${id}`)]);
  for (const userId of memberIds)
    await eraseMatching(context, having(notifications, 'userId', userId), ({ path }) => paths.has(path));
}

async function removeManagerFromLease(context: Context, leaseId: string, { requestedAt }: Deletion) {
  const { store } = context;
  await eraseUnfinishedSignings(context, leaseId);
  const lease = await store.require(leases, leaseId);
  if (!wasSignedHere(lease) && lease.memberIds.length === 0) return eraseLease(context, leaseId);

  await eraseMatching(
    context,
    having(leaseVersions, 'leaseId', leaseId),
    ({ id }) => id !== lease.signedVersionId,
  );
  await eraseQuotingNotifications(context, lease);
  await eraseMedia(context, (await store.require(ledgers, leaseId)).entries);
  await store.transact(async (tx) => stopManaging(tx, await tx.require(leases, leaseId), requestedAt));
}

/** A lease that was signed here, or that a tenant can open, stays for them with its billing stopped. The rest go. */
export const leaveAsManager = (context: Context, deletion: Deletion) =>
  forEachMatching(context.store, having(leases, 'managerId', deletion.id), ({ id }) =>
    removeManagerFromLease(context, id, deletion),
  );
