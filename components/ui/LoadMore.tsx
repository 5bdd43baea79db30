import { Button } from './Button';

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
