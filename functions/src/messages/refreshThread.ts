import { users } from '@/domain/account/records';
import { leases } from '@/domain/leases/records';
import { latestMessages } from '@/domain/messages/queries';
import { readMarkerId, readMarkers, threads } from '@/domain/messages/records';
import { participantIdsOf, summarizeThread, THREAD_PAGE } from '@/domain/messages/thread';
import type { Transaction } from '../core/transaction';

/** Rewrites a lease's thread from its members, their read markers and its newest messages. */
export async function refreshThread(tx: Transaction, leaseId: string) {
  const [lease, latest] = await Promise.all([
    tx.get(leases, leaseId),
    tx.list(latestMessages({ leaseId }), { limit: THREAD_PAGE }),
  ]);
  const ids = lease && latest.length > 0 ? participantIdsOf(lease) : [];
  const [people, markers] = await Promise.all([
    tx.getMany(users, ids),
    tx.getMany(
      readMarkers,
      ids.map((id) => readMarkerId(leaseId, id)),
    ),
  ]);
  const readers = people.flatMap((person, place) =>
    person ? { id: person.id, name: person.name, readUpTo: markers[place]?.readUpTo ?? null } : [],
  );

  const thread = lease && summarizeThread(lease, readers, latest);
  if (thread) tx.set(threads, thread);
  else tx.delete(threads, leaseId);
  return { thread, latest };
}
