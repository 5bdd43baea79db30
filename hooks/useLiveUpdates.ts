import { hashKey, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type * as Listeners from '@/lib/firebase/firestoreListeners';
import { queryClient } from '@/lib/queryClient';
import { useOnline } from './useOnline';

type Watch<Value> = (listeners: typeof Listeners, listener: Listeners.Listener<Value>) => () => void;

/** Keeps a query's cached answer current while `watch` is given. */
export function useLiveUpdates<Value>(queryKey: QueryKey, watch: Watch<Value> | null) {
  const online = useOnline();
  const subject = watch && online ? hashKey(queryKey) : null;

  const start = useEffectEvent((listeners: typeof Listeners) =>
    watch?.(listeners, {
      changed(value) {
        // A read that began earlier would otherwise finish later, with the older answer.
        void queryClient
          .cancelQueries({ queryKey, exact: true })
          .then(() => queryClient.setQueryData(queryKey, value));
      },
      ended: () => void queryClient.invalidateQueries({ queryKey, exact: true }),
    }),
  );

  useEffect(() => {
    if (!subject) return;
    let wanted = true;
    const stopping = import('@/lib/firebase/firestoreListeners').then(
      (listeners) => (wanted ? start(listeners) : undefined),
      // The screen still has its ordinary read, and this runs again when the connection returns.
      () => undefined,
    );
    return () => {
      wanted = false;
      void stopping.then((stop) => stop?.());
    };
  }, [subject]);
}
