import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue } from 'react';

/** Runs `search` as the user types, and keeps the previous results meanwhile. The data is null for blank `text`. */
export function useSearch<Results>(
  queryName: string,
  text: string,
  search: (query: string) => Promise<Results>,
): UseQueryResult<Results | null> {
  const query = useDeferredValue(text.trim());
  return useQuery({
    queryKey: [queryName, query],
    queryFn: () => (query === '' ? null : search(query)),
    placeholderData: keepPreviousData,
  });
}
