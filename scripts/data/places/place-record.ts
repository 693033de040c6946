import type { Place } from '@/lib/domain/place/place';

export const CITY_ID_PREFIX = 'city:';

/** A place with what the build needs to index it. `tz` is the zone's id in the boundary table. */
export interface PlaceRecord extends Omit<Place, 'source'> {
  /** Set on a city, whose `id` is `CITY_ID_PREFIX` followed by this number. */
  geoNamesId?: number;
  /** The base search score. A city's is 100 × log10(population). */
  score: number;
  /** Matched by prefix, by later words and by sound. */
  searchNames: string[];
  /** Unreviewed spellings, matched only in full. */
  alternateNames?: string[];
  /** Names of the country, if searching for the country should list this place. */
  countrySearchNames?: string[];
  /** What may follow the name in a query, such as the region and the country. */
  qualifiers: string[];
  canNameFix: boolean;
  list?: { name: 'districts' | 'suggested'; position: number };
}
