import pTimeout from 'p-timeout';

import type { Place } from '@/lib/domain/place/place';
import { useSearch } from '@/lib/hooks/use-search';
import { useServices } from '@/lib/hooks/use-services';

export const SEARCH_TIMEOUT_MS = 5000;

/** `results` is null for an empty query, before the first answer, and after a failure or a timeout. */
export function usePlaceSearch(text: string): { results: Place[] | null; hasFailed: boolean } {
  const { placeSearch } = useServices();
  const { data, isError } = useSearch('placeSearch', text, (query) =>
    pTimeout(placeSearch.search(query), { milliseconds: SEARCH_TIMEOUT_MS }),
  );
  return { results: data ?? null, hasFailed: isError };
}
