import type { Identified } from '@/domain/data/collection';
import { MAX_IN_VALUES, type Query } from '@/domain/data/query';
import { inGroupsOf } from '@/domain/values/groups';
import { readRows } from '@/lib/records';
import { useRead } from './useRecords';

/** The row that goes with each of the ids on a page, for a query that finds at most one for each. */
export function useRowsAmong<Row extends Identified>(
  ids: readonly string[],
  queryFor: (ids: readonly string[]) => Query<Row>,
) {
  const { collection, filters } = queryFor(ids);
  return useRead([collection.name, 'among', filters], async () => {
    const groups = inGroupsOf(MAX_IN_VALUES, [...new Set(ids)]);
    return (await Promise.all(groups.map((group) => readRows(queryFor(group), MAX_IN_VALUES)))).flat();
  });
}
