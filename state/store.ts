import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSelector } from 'react-redux';
import { persistStore } from 'redux-persist';
import { queryClient } from '@/lib/queryClient';
import { sessionUid } from '@/lib/session';
import { accountOpened } from './account';
import { createStore, type AppState } from './createStore';
import { keepReads } from './keepReads';

export const store = createStore(AsyncStorage);
export const persistor = persistStore(store);

export const useStored = useSelector.withTypes<AppState>();

const waitForRehydration = () =>
  new Promise<void>((resolve) => {
    const resolveIfRehydrated = () => persistor.getState().bootstrapped && resolve();
    persistor.subscribe(resolveIfRehydrated);
    resolveIfRehydrated();
  });

function openCurrentAccount() {
  const uid = sessionUid.get();
  if (uid) store.dispatch(accountOpened(uid));
}

/** Rehydrates the store and binds it to the session and the query cache. Call it once, before rendering. */
export async function initializeStore() {
  await waitForRehydration();
  openCurrentAccount();
  sessionUid.subscribe(openCurrentAccount);
  keepReads(store, queryClient);
}
