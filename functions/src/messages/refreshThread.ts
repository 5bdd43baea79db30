import { users } from '@/domain/account/records';
import { leases } from '@/domain/leases/records';
import { latestMessages } from '@/domain/messages/queries';
import { readMarkerId, readMarkers, threads } from '@/domain/messages/records';
import { participantIdsOf, summarizeThread, THREAD_PAGE } from '@/domain/messages/thread';
import { tenants } from '@/domain/tenants/records';
import type { Transaction } from '../core/transaction';

/** Rewrites a lease's thread from its members, their read markers and its newest messages. */
export async function refreshThread(tx: Transaction, leaseId: string) {
  const [lease, latest] = await Promise.all([
    tx.get(leases, leaseId),
    tx.list(latestMessages({ leaseId }), { limit: THREAD_PAGE }),
  ]);
  const ids = lease && latest.length > 0 ? participantIdsOf(lease) : [];
  const [tenantRecords, people, markers] = await Promise.all([
    tx.getMany(tenants, lease?.tenantIds ?? []),
    tx.getMany(users, ids),
    tx.getMany(
      readMarkers,
      ids.map((id) => readMarkerId(leaseId, id)),
    ),
  ]);
  const readers = people.flatMap((person, index) =>
    person ? { id: person.id, name: person.name, readUpTo: markers[index]?.readUpTo ?? null } : [],
  );

  // Not `lease.parties`, which keeps the name of a tenant who has deleted their account.
  const tenantNames = tenantRecords.flatMap((tenant) => tenant?.name ?? []);
  const thread = lease && summarizeThread(lease, tenantNames, readers, latest);
  if (thread) tx.set(threads, thread);
  else tx.delete(threads, leaseId);
  return { thread, latest };
}
