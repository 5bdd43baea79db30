import type { Lease } from '@/domain/leases/records';
import { participantIdsOf } from '@/domain/messages/thread';
import type { Transaction } from '../core/transaction';
import { notify } from '../notifications/notify';

interface News {
  maintenanceId: string;
  authorId: string;
  title: string;
  body: string;
}

export function tellOthers(tx: Transaction, lease: Lease, { maintenanceId, authorId, ...words }: News) {
  for (const userId of participantIdsOf(lease).filter((id) => id !== authorId)) {
    notify(tx, { ...words, topic: 'maintenance', to: { userId }, path: `/maintenance/${maintenanceId}` });
  }
}
