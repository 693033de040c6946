import { createRange } from '@/lib/domain/math';
import { splitFoldedWords } from '@/lib/domain/search/fold';
import {
  MAX_PLACE_RESULTS,
  MIN_PHONETIC_KEY_LENGTH,
  PLACE_KEY_TYPES,
  type PlaceKeyType,
  SHORT_PREFIX_LENGTH,
  toPlaceKey,
} from '@/lib/domain/search/place-query';

import { groupBy } from '../group-by';
import type { PlaceRecord } from './place-record';

type KeyRow = {
  key_type: PlaceKeyType;
  key: string;
  place_id: number;
  /** The score when the query equals `key`. */
  exact_score: number;
  /** The score when the query is a shorter prefix of `key`, or null if only the whole key matches. */
  prefix_score: number | null;
};

interface MatchRule {
  keyType: PlaceKeyType;
  exactBonus: number;
  prefixBonus: number | null;
}

/** Bonuses add to the place's base score, where 100 points equal a tenfold population. */
const MATCH_RULES = {
  name: { keyType: PLACE_KEY_TYPES.spelling, exactBonus: 250, prefixBonus: 0 },
  alternateName: { keyType: PLACE_KEY_TYPES.spelling, exactBonus: 100, prefixBonus: null },
  laterWords: { keyType: PLACE_KEY_TYPES.spelling, exactBonus: -150, prefixBonus: -300 },
  countryName: { keyType: PLACE_KEY_TYPES.spelling, exactBonus: 0, prefixBonus: -400 },
  sound: { keyType: PLACE_KEY_TYPES.phonetic, exactBonus: 600, prefixBonus: 0 },
} satisfies Record<string, MatchRule>;

function addSaintVariants(name: string): string[] {
  return [name, name.replace(/^St\.? /, 'Saint '), name.replace(/^Saint[ -]/, 'St ')];
}

/** "Rio de Janeiro" gives "de janeiro" and "janeiro". */
function listLaterWords(name: string): string[] {
  const laterWords = splitFoldedWords(name).slice(1);
  return laterWords.map((_, index) => laterWords.slice(index).join(' '));
}

function listRecordRows(record: PlaceRecord, placeId: number): KeyRow[] {
  const createRows = (texts: string[], { keyType, exactBonus, prefixBonus }: MatchRule) =>
    texts.map((text) => ({
      key_type: keyType,
      key: toPlaceKey(text, keyType),
      place_id: placeId,
      exact_score: record.score + exactBonus,
      prefix_score: prefixBonus === null ? null : record.score + prefixBonus,
    }));

  const names = [...new Set(record.searchNames.flatMap(addSaintVariants))];
  return [
    ...createRows(names, MATCH_RULES.name),
    ...createRows(record.alternateNames ?? [], MATCH_RULES.alternateName),
    ...createRows(names.flatMap(listLaterWords), MATCH_RULES.laterWords),
    ...createRows(record.countrySearchNames ?? [], MATCH_RULES.countryName),
    ...createRows(names, MATCH_RULES.sound).filter(({ key }) => key.length >= MIN_PHONETIC_KEY_LENGTH),
  ];
}

function listShortPrefixRows(row: KeyRow): KeyRow[] {
  const score = row.prefix_score;
  if (row.key_type !== PLACE_KEY_TYPES.spelling || score === null) return [];
  const prefixes = createRange(1, SHORT_PREFIX_LENGTH).map((length) => row.key.slice(0, length));
  return prefixes.map((key) => ({ ...row, key, exact_score: score, prefix_score: null }));
}

/** The top rows for one prefix. A district and its upazilas share a `Place` id, and count as one result. */
function selectBestRows(rows: KeyRow[], records: PlaceRecord[]): KeyRow[] {
  const sortedRows = rows.toSorted((first, second) => second.exact_score - first.exact_score);
  return groupBy(sortedRows, (row) => records[row.place_id].id)
    .slice(0, MAX_PLACE_RESULTS)
    .map(([bestRow]) => bestRow);
}

function mergeRows(duplicates: KeyRow[]): KeyRow {
  const prefixScores = duplicates.flatMap((row) => row.prefix_score ?? []);
  return {
    ...duplicates[0],
    exact_score: Math.max(...duplicates.map((row) => row.exact_score)),
    prefix_score: prefixScores.length > 0 ? Math.max(...prefixScores) : null,
  };
}

/** The rows of `place_keys`. A record's index in `records` is its `place_id`. */
export function listKeyRows(records: PlaceRecord[]): KeyRow[] {
  const nameRows = records.flatMap(listRecordRows);
  const rowsByPrefix = groupBy(nameRows.flatMap(listShortPrefixRows), (row) => row.key);
  const prefixRows = rowsByPrefix.flatMap((rows) => selectBestRows(rows, records));
  return groupBy([...nameRows, ...prefixRows], (row) => `${row.key_type} ${row.key} ${row.place_id}`).map(mergeRows);
}
