import type { SearchEntry, SearchField } from './entry';
import { parseDocumentQuery, type DocumentQuery, type Pattern } from './query';

export const MAX_DOCUMENT_RESULTS = 50;

const FIELD_WEIGHTS: Record<SearchField, number> = {
  title: 1,
  alias: 0.95,
  summary: 0.45,
  recitation: 0.4,
  body: 0.25,
};

/** Results that score below this fraction of the best score are dropped. */
const MIN_RELATIVE_SCORE = 0.12;

interface EntryMatch {
  entry: SearchEntry;
  /** One for each term of the query, 0 where it does not match. */
  termQualities: number[];
  phraseQuality: number;
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function getBestQuality(patterns: Pattern[], entry: SearchEntry): number {
  return patterns.reduce(
    (best, { form, substring, quality }) => (quality > best && entry[form].includes(substring) ? quality : best),
    0,
  );
}

function matchDocuments({ terms, phrase }: DocumentQuery, entries: SearchEntry[]): Map<string, EntryMatch[]> {
  const matchesById = new Map<string, EntryMatch[]>();
  for (const entry of entries) {
    const phraseQuality = getBestQuality(phrase, entry);
    const termQualities = terms.map((patterns) => Math.max(phraseQuality, getBestQuality(patterns, entry)));
    if (sumValues(termQualities) === 0) continue;
    const matches = matchesById.get(entry.documentId) ?? [];
    matchesById.set(entry.documentId, [...matches, { entry, termQualities, phraseQuality }]);
  }
  return matchesById;
}

/** Highest for an entry that has all the terms, in order, and no other keyword. */
function scoreEntry({ entry, termQualities, phraseQuality }: EntryMatch): number {
  const queryCoverage = sumValues(termQualities) / termQualities.length;
  const entryCoverage = Math.min(1, termQualities.filter(Boolean).length / entry.keywordCount);
  return FIELD_WEIGHTS[entry.field] * (queryCoverage * entryCoverage + phraseQuality / 4);
}

function scoreDocument({ terms }: DocumentQuery, matches: EntryMatch[]): number {
  const termScores = terms.map((_, index) =>
    Math.max(...matches.map(({ entry, termQualities }) => FIELD_WEIGHTS[entry.field] * termQualities[index])),
  );
  const matchedFraction = termScores.filter(Boolean).length / terms.length;
  if (matchedFraction < 0.5) return 0;
  return (sumValues(termScores) / terms.length + Math.max(...matches.map(scoreEntry))) * matchedFraction ** 2;
}

/** Returns the ids of the documents that match `text`, best first. Ties keep the order of `entries`. */
export function rankDocuments(text: string, entries: SearchEntry[]): string[] {
  const query = parseDocumentQuery(text);
  const results = Array.from(matchDocuments(query, entries), ([id, matches]) => ({
    id,
    score: scoreDocument(query, matches),
  })).sort((first, second) => second.score - first.score);
  return results
    .filter(({ score }) => score > results[0].score * MIN_RELATIVE_SCORE)
    .slice(0, MAX_DOCUMENT_RESULTS)
    .map(({ id }) => id);
}
