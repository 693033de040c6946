import type { Place } from '@/lib/domain/place/place';

export interface PlaceSearch {
  /** A bounded list with unique ids, likeliest first. Empty for a query with no letter or digit. */
  search(query: string): Promise<Place[]>;
}
