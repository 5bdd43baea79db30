import type { Query } from '@/domain/data/query';
import type { Store } from './store';

export async function deleteMatching(store: Store, query: Query) {
  for await (const page of store.pages(query)) {
    await store.transact((tx) => page.forEach(({ id }) => tx.delete(query.collection, id)));
  }
}
