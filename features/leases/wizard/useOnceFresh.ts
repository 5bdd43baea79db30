import { useState } from 'react';

/** The wizard reads its first answers once, so it waits for cached records to be refreshed, and then never again. */
export function useOnceFresh(key: string, queries: { isFetching: boolean }[]) {
  const [freshKey, setFreshKey] = useState<string>();
  if (freshKey !== key && !queries.some(({ isFetching }) => isFetching)) setFreshKey(key);
  return freshKey === key;
}
