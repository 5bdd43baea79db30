import pMap from 'p-map';
import type { Identified } from '@/domain/data/collection';
import type { Query } from '@/domain/data/query';
import { mediaKeysIn } from '@/domain/privacy/mediaKeys';
import type { Context } from '../core/job';

export async function eraseMedia({ services: { media } }: Context, records: object[]) {
  if (media) await pMap(records.flatMap(mediaKeysIn), (key) => media.remove(key), { concurrency: 8 });
}

/** Pictures go before the records that name them, since nothing else could find them afterwards. */
export async function eraseMatching<Row extends Identified>(
  context: Context,
  query: Query<Row>,
  isTheirs: (row: Row) => boolean = () => true,
) {
  for await (const page of context.store.pages(query)) {
    const rows = page.filter(isTheirs);
    await eraseMedia(context, rows);
    await context.store.transact((tx) => rows.forEach(({ id }) => tx.delete(query.collection, id)));
  }
}
