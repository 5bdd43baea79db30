import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { watchConnection } from '@/lib/connection';

// Screens, queries and the outbox all ask react-query, so they cannot disagree.
onlineManager.setEventListener(watchConnection);

const isOnline = () => onlineManager.isOnline();

export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);
