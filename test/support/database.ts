import { declaredInDomain } from '@/dev/build/declaredInDomain';
import type { World } from '@/dev/world/world';
import { recordFrom, type Collection } from '@/domain/data/collection';

export const COLLECTIONS = await declaredInDomain<Collection>('collection');

/** Returns every stored record, keyed by collection name. */
export async function exportDatabase({ store }: World) {
  const entries = COLLECTIONS.map(async (collection) => {
    const { docs } = await store.db.collection(collection.name).get();
    return [collection.name, docs.map((snapshot) => recordFrom(collection, snapshot.data()))];
  });
  return Object.fromEntries(await Promise.all(entries));
}

export const importDatabase = ({ store }: World, recordsByCollection) =>
  store.transact((tx) => {
    for (const collection of COLLECTIONS) {
      for (const record of recordsByCollection[collection.name] ?? []) tx.set(collection, record);
    }
  });
