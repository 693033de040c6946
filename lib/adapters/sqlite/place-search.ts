import { encodeIndexText, getPrefixUpperBound } from '@/lib/domain/search/index-text';
import {
  listPlaceLookups,
  MAX_PLACE_RESULTS,
  SHORT_PREFIX_LENGTH,
  type PlaceLookup,
} from '@/lib/domain/search/place-query';
import type { PlaceSearch } from '@/lib/ports/place-search';

import { toPlace, type PlaceRow } from './place-rows';
import type { ReadonlySqlDatabase } from './sql-database';

function findRows(database: ReadonlySqlDatabase, { keyType, key, qualifierWords }: PlaceLookup): Promise<PlaceRow[]> {
  // The best matches of a short prefix are stored under the prefix itself. A qualifier may exclude all of those.
  const isPrecomputed = key.length <= SHORT_PREFIX_LENGTH && qualifierWords.length === 0;
  const lastKey = isPrecomputed ? key : getPrefixUpperBound(key);
  const qualifierConditions = qualifierWords.map(() => 'AND instr(qualifiers, ?) > 0').join(' ');
  const qualifierPrefixes = qualifierWords.map((word) => encodeIndexText(` ${word}`));

  // With max(), SQLite takes a group's other columns from the row that has the maximum.
  return database.getAllAsync<PlaceRow>(
    `SELECT code, name_en, name_bn, region_en, region_bn, country, district, lat, lon, tz,
            max(CASE key WHEN ? THEN exact_score ELSE prefix_score END) AS score
     FROM place_keys JOIN place_details ON place_details.id = place_id
     WHERE key_type = ? AND key BETWEEN ? AND ? AND (prefix_score IS NOT NULL OR key = ?) ${qualifierConditions}
     GROUP BY code
     ORDER BY score DESC, name_en
     LIMIT ?`,
    [key, keyType, key, lastKey, key, ...qualifierPrefixes, MAX_PLACE_RESULTS],
  );
}

export function createPlaceSearch(database: ReadonlySqlDatabase): PlaceSearch {
  return {
    async search(query) {
      for (const lookup of listPlaceLookups(query)) {
        const rows = await findRows(database, lookup);
        if (rows.length > 0) return rows.map(toPlace);
      }
      return [];
    },
  };
}
