import type { ReactNode } from 'react';
import { Button } from './Button';
import type { EmptyStateProps } from './EmptyState';
import { QueryBoundary, type Loadable } from './QueryBoundary';

/** The part of a react-query infinite result that the kit reads. */
export interface Pageable {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage: () => unknown;
}

export function LoadMore({ query }: { query: Pageable }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="ghost"
      label={query.isFetchNextPageError ? 'The rest did not load. Retry' : 'Show more'}
      needsConnection
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}

interface PagedRowsProps<Item> {
  query: Loadable<Item[]> & Pageable;
  empty: EmptyStateProps;
  children: (rows: Item[]) => ReactNode;
}

/** A paged list that is one section of a screen. */
export function PagedRows<Item>({ query, empty, children }: PagedRowsProps<Item>) {
  return (
    <>
      <QueryBoundary query={query} empty={{ compact: true, ...empty }}>
        {children}
      </QueryBoundary>
      <LoadMore query={query} />
    </>
  );
}
