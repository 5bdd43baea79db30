import pMap from 'p-map';
import type { Identified } from '@/domain/data/collection';
import type { Query } from '@/domain/data/query';
import type { Store } from './store';

/** A record whose work fails holds up none of the others; the failures are thrown together at the end. */
export async function forEachMatching<Row extends Identified>(
  store: Store,
  query: Query<Row>,
  work: (row: Row) => Promise<unknown>,
) {
  const failures: unknown[] = [];
  for await (const page of store.pages(query)) {
    await pMap(page, (row) => work(row).catch((failure: unknown) => failures.push(failure)), {
      concurrency: 8,
    });
  }
  if (failures.length > 0) {
    throw new AggregateError(
      failures,
      `${failures.length} of ${query.collection.name}: ${String(failures[0])}`,
    );
  }
}
