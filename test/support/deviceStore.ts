import { persistStore } from 'redux-persist';
import { accountOpened } from '@/state/account';
import { createStore } from '@/state/createStore';

/** Starts the app's store over `disk`, a Map that a later start can read again. */
export async function startStore(disk, accountId) {
  const store = createStore({
    getItem: async (key) => disk.get(key) ?? null,
    setItem: async (key, value) => void disk.set(key, value),
    removeItem: async (key) => void disk.delete(key),
  });
  let persistor;
  await new Promise((resolve) => (persistor = persistStore(store, null, () => resolve(null))));
  store.dispatch(accountOpened(accountId));
  return { store, flush: () => persistor.flush() };
}

export const queuedItem = (id, changes = {}) => ({
  id,
  kind: 'message' as const,
  leaseId: 'maple',
  summary: id,
  payload: {},
  photoKeys: [],
  queuedAt: '2027-01-07T12:00:00.000Z',
  refusal: null,
  ...changes,
});
