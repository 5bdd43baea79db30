import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { toast } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { devicePhotos } from '@/lib/photos/devicePhotos';
import { runOutbox } from '@/state/runOutbox';
import { store } from '@/state/store';
import { usePush } from '../notifications/usePush';
import { sendQueued } from './sendQueued';

function isAwaitingSending(key: string) {
  const { outbox, drafts } = store.getState();
  return (
    outbox.entries.some(({ photoKeys }) => photoKeys.includes(key)) ||
    drafts.entries.some(({ json }) => json.includes(key))
  );
}

/** What runs behind the screens for as long as someone is signed in. */
export function WorkspaceSync() {
  const accountId = useUser().id;
  usePush();

  useEffect(() => {
    void devicePhotos.keepOnly(isAwaitingSending);
    return runOutbox({
      store,
      accountId,
      connection: onlineManager,
      send: sendQueued,
      onRefused: ({ summary }, reason) => toast.error(`“${summary}” was not sent. ${reason}`),
    });
  }, [accountId]);

  return null;
}
