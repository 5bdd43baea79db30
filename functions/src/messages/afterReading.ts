import { messagesByReadTime } from '@/domain/messages/queries';
import { messages, readMarkers, type ReadMarker } from '@/domain/messages/records';
import { hasRead } from '@/domain/messages/thread';
import type { Trigger } from '../core/job';
import { refreshThread } from './refreshThread';

const MOST_STAMPED = 200;

export const afterReading: Trigger<ReadMarker> = {
  collection: readMarkers,
  on: 'write',
  follow: (marker, { store, now }) =>
    store.transact(async (tx) => {
      const { leaseId, userId } = marker;
      for (const message of await tx.list(messagesByReadTime({ leaseId, readAt: null }), {
        limit: MOST_STAMPED,
      })) {
        if (message.senderId !== userId && hasRead(marker, message))
          tx.update(messages, message.id, { readAt: now });
      }
      await refreshThread(tx, leaseId);
    }),
};
