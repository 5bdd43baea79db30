import { onlineManager, type Query, type QueryClient } from '@tanstack/react-query';
import type { Identified } from '@/domain/data/collection';
import { hasCode } from '@/domain/errors/AppError';
import type { AppStore } from './createStore';
import { savedReads, type Shelved } from './shelves';

/** Screening is too sensitive to leave on a device, and a link's reads are keyed by its secret. */
const NEVER_SAVED = /^(application|screening|link|device)/;

type Rows = Identified[] | { pages?: Identified[][] };

/** A record that was never opened may still be in a saved list. */
function savedFor({ queryKey, queryHash }: Query, saved: readonly Shelved[]) {
  const [collection, kind, id] = queryKey;
  for (const { key, json, savedAt } of saved) {
    if (key === queryHash) return { data: JSON.parse(json) as unknown, dataUpdatedAt: savedAt };
    const isList = ['rows', 'pages'].some((list) => key.startsWith(`["${String(collection)}","${list}"`));
    if (kind !== 'record' || !isList || !json.includes(String(id))) continue;
    const rows = JSON.parse(json) as Rows;
    const data = (Array.isArray(rows) ? rows : rows.pages?.flat())?.find((row) => row.id === id);
    if (data) return { data, dataUpdatedAt: savedAt };
  }
  return null;
}

/**
 * Saves each answer that the server gives, and falls back on it only when the server is out of reach,
 * so that a form never starts from old figures while new ones can be had.
 */
export function keepReads(store: AppStore, client: QueryClient) {
  const cache = client.getQueryCache();

  function save({ queryKey: [subject], queryHash: key, state }: Query) {
    if (!store.getState().savedReads.accountId || NEVER_SAVED.test(String(subject))) return;
    const entry = { key, json: JSON.stringify(state.data), savedAt: state.dataUpdatedAt };
    // No screen opens without the user's own record.
    store.dispatch(savedReads.actions.saved({ ...entry, essential: subject === 'users' }));
  }

  function restore(query: Query) {
    const unreachable = !onlineManager.isOnline() || hasCode(query.state.fetchFailureReason, 'offline');
    // Every screen waits for the profile, so its saved copy is used at once and revalidated.
    const isProfile = query.queryKey[0] === 'users';
    const saved =
      (unreachable || isProfile) &&
      query.state.data === undefined &&
      savedFor(query, store.getState().savedReads.entries);
    if (saved) query.setState({ ...saved, status: 'success', isInvalidated: true });
  }

  const subscriptions = [
    onlineManager.subscribe(() => cache.getAll().forEach(restore)),
    cache.subscribe((event) => {
      // An answer can arrive after sign-out has emptied the cache.
      const query = cache.get(event.query.queryHash);
      if (!query || query !== event.query) return;
      if (event.type === 'updated' && event.action.type === 'success') save(query);
      else restore(query);
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
