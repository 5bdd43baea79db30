import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import type { Collection, Identified } from '@/domain/data/collection';
import type { Query } from '@/domain/data/query';
import { hasCode } from '@/domain/errors/AppError';
import { rethrow } from '@/lib/firebase/asAppError';
import { readRecord, readRows, readTotals } from '@/lib/records';
import { useLiveUpdates } from './useLiveUpdates';

const PAGE_SIZE = 25;

/** Any read. It waits while `read` is null, and refreshes when its screen comes back into view. */
export const useRead = <Value>(queryKey: QueryKey, read: (() => Promise<Value>) | null) =>
  useQuery({ queryKey, queryFn: read ?? skipToken, subscribed: useIsFocused() });

const keyOf = (query: Query | null, ...rest: unknown[]) => [
  query?.collection.name,
  ...rest,
  query?.filters,
  query?.orderBy,
];

const forbiddenAsMissing = (error: unknown) => (hasCode(error, 'forbidden') ? null : rethrow(error));

/** `data` is null for a record that does not exist or is someone else's. */
export function useRecord<Row extends Identified>(
  collection: Collection<Row>,
  id: string | null | undefined,
  { live = false } = {},
) {
  const key = [collection.name, 'record', id];
  const inView = useIsFocused();
  useLiveUpdates<Row | null>(
    key,
    live && inView && id ? ({ watchRecord }, listener) => watchRecord(collection, id, listener) : null,
  );
  return useRead(key, id ? () => readRecord(collection, id).catch(forbiddenAsMissing) : null);
}

/** The first `limit` matches. */
export function useRows<Row extends Identified>(
  query: Query<Row> | null,
  { limit, live = false }: { limit: number; live?: boolean },
) {
  const key = keyOf(query, 'rows', limit);
  const inView = useIsFocused();
  useLiveUpdates<Row[]>(
    key,
    live && inView && query ? ({ watchRows }, listener) => watchRows(query, limit, listener) : null,
  );
  return useRead(key, query && (() => readRows(query, limit)));
}

const flattened = <Row>({ pages }: InfiniteData<Row[]>) => pages.flat();

/** Every match, a page at a time. The old rows stay in view while a new search or filter loads. */
export const usePaged = <Row extends Identified>(query: Query<Row> | null, { pageSize = PAGE_SIZE } = {}) =>
  useInfiniteQuery({
    queryKey: keyOf(query, 'pages', pageSize),
    queryFn: query ? ({ pageParam }) => readRows(query, pageSize, pageParam as Row | null) : skipToken,
    initialPageParam: null as Row | null,
    getNextPageParam: (page: Row[]) => (page.length === pageSize ? page.at(-1) : undefined),
    select: flattened<Row>,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });

export const useTotals = <Summed extends string>(query: Query<Identified, Summed> | null) =>
  useRead(keyOf(query, 'totals', query?.sum), query && (() => readTotals(query)));
