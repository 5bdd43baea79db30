import { useIsFocused } from '@react-navigation/native';
import { focusManager, skipToken, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { readMarkerId, readMarkers, type Message, type Thread } from '@/domain/messages/records';
import { unreadFor } from '@/domain/messages/thread';
import { useUser } from '@/hooks/useUser';
import { createOwn } from '@/lib/records';

/** Moves the user's read marker while the thread is really in front of them. */
export function useMarkRead(messages: readonly Message[], thread: Thread | null | undefined) {
  const { id: userId, name } = useUser();
  const appInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const looking = useIsFocused() && appInFront;
  const reader = thread?.participants.find(({ id }) => id === userId) ?? { id: userId, name, readUpTo: null };
  const [newest] = unreadFor(reader, messages);
  const marker = newest && {
    id: readMarkerId(newest.leaseId, userId),
    leaseId: newest.leaseId,
    userId,
    readUpTo: newest.sentAt,
  };

  // As a query, the write happens once for each marker, waits for a connection and is retried.
  useQuery({
    queryKey: ['device', 'readMarker', marker],
    queryFn: marker && looking ? () => createOwn(readMarkers, marker).then(() => true) : skipToken,
    staleTime: 'static',
  });
}
