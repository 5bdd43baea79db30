import { notifyManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { hasCode } from '@/domain/errors/AppError';
import type { Instant } from '@/domain/values/dates';
import { queryClient } from '@/lib/queryClient';

const cache = queryClient.getQueryCache();
const subscribe = (onChange: () => void) => cache.subscribe(notifyManager.batchCalls(onChange));

function oldestUnconfirmed() {
  const times = cache
    .findAll({ type: 'active' })
    .filter(({ state }) => !onlineManager.isOnline() || hasCode(state.fetchFailureReason, 'offline'))
    .map(({ state }) => state.dataUpdatedAt)
    .filter(Boolean);
  return times.length > 0 ? new Date(Math.min(...times)).toISOString() : null;
}

/** While the server is out of reach, when the oldest thing in view was last read from it. Otherwise null. */
export const useSavedSince = (): Instant | null => useSyncExternalStore(subscribe, oldestUnconfirmed);
