import { splitFoldedWords } from '../fold';
import { createCorpus, type MatchQualities } from './corpus';
import type { SearchEntry, SearchField } from './entry';
import { matchPhrase, matchWord } from './patterns';
import { removeStopWords } from './stop-words';

const MAX_RESULTS = 50;

/** Bounds the work that a pasted paragraph causes. */
const MAX_QUERY_WORDS = 12;

/** A result must match this fraction of the query's keywords, by weight. */
const MIN_MATCHED_WEIGHT = 0.4;

/** A result must score above this fraction of the best score. */
const MIN_RELATIVE_SCORE = 0.12;

const PHRASE_BONUS = 0.25;
const FIELD_WEIGHTS: Record<SearchField, number> = {
  title: 1,
  alias: 0.95,
  summary: 0.5,
  recitation: 0.45,
  body: 0.25,
};

interface EntryMatch {
  entry: SearchEntry;
  /** One for each keyword of the query, 0 where it does not match. */
  keywordQualities: number[];
  phraseQuality: number;
}

interface DocumentMatch {
  id: string;
  entryMatches: EntryMatch[];
  /** For each keyword, its best field-weighted quality in any entry. */
  keywordScores: number[];
}

function getWeightedMean(values: number[], weights: number[]): number {
  const totalWeight = weights.reduce((total, weight) => total + weight, 0);
  return values.reduce((total, value, index) => total + value * weights[index], 0) / totalWeight;
}

function matchDocuments(keywordMatches: MatchQualities[], phraseMatches: MatchQualities, entries: SearchEntry[]) {
  const entryIndexes = new Set([...keywordMatches, phraseMatches].flatMap((matches) => [...matches.keys()]));
  const documentsById = new Map<string, DocumentMatch>();
  for (const entryIndex of [...entryIndexes].sort((first, second) => first - second)) {
    const entry = entries[entryIndex];
    const phraseQuality = phraseMatches.get(entryIndex) ?? 0;
    const keywordQualities = keywordMatches.map((matches) => Math.max(phraseQuality, matches.get(entryIndex) ?? 0));

    const id = entry.documentId;
    const document = documentsById.get(id) ?? { id, entryMatches: [], keywordScores: keywordMatches.map(() => 0) };
    document.entryMatches.push({ entry, keywordQualities, phraseQuality });
    document.keywordScores = document.keywordScores.map((score, index) =>
      Math.max(score, FIELD_WEIGHTS[entry.field] * keywordQualities[index]),
    );
    documentsById.set(id, document);
  }
  return [...documentsById.values()];
}

/** The inverse document frequency: a keyword that few documents have says more about the intended one. */
function getKeywordWeight(keywordIndex: number, documents: DocumentMatch[], documentCount: number): number {
  const matchCount = documents.filter(({ keywordScores }) => keywordScores[keywordIndex] > 0).length;
  return matchCount === 0 ? 1 : Math.log(1 + documentCount / matchCount);
}

/** Highest for an entry that has all the keywords, in order, and no other. */
function scoreEntry({ entry, keywordQualities, phraseQuality }: EntryMatch, keywordWeights: number[]): number {
  const queryCoverage = getWeightedMean(keywordQualities, keywordWeights);
  const entryCoverage = Math.min(1, keywordQualities.filter((quality) => quality > 0).length / entry.keywordCount);
  return FIELD_WEIGHTS[entry.field] * (queryCoverage * entryCoverage + PHRASE_BONUS * phraseQuality);
}

function scoreDocument({ entryMatches, keywordScores }: DocumentMatch, keywordWeights: number[]): number {
  const matchedWeight = getWeightedMean(
    keywordScores.map((score) => (score > 0 ? 1 : 0)),
    keywordWeights,
  );
  if (matchedWeight < MIN_MATCHED_WEIGHT) return 0;
  const bestEntryScore = Math.max(...entryMatches.map((match) => scoreEntry(match, keywordWeights)));
  return (getWeightedMean(keywordScores, keywordWeights) + bestEntryScore) * matchedWeight;
}

/** Returns the ids of the documents that match `text`, best first. Ties keep the order of `entries`. */
export function rankDocuments(text: string, entries: SearchEntry[]): string[] {
  const words = splitFoldedWords(text).slice(0, MAX_QUERY_WORDS);
  const corpus = createCorpus(entries);
  const keywordMatches = removeStopWords(words).map((keyword) => matchWord(corpus, keyword));
  const documents = matchDocuments(keywordMatches, matchPhrase(corpus, words), entries);
  const documentCount = new Set(entries.map((entry) => entry.documentId)).size;
  const keywordWeights = keywordMatches.map((_, index) => getKeywordWeight(index, documents, documentCount));
  const results = documents
    .map((document) => ({ id: document.id, score: scoreDocument(document, keywordWeights) }))
    .sort((first, second) => second.score - first.score);
  return results
    .filter(({ score }) => score > results[0].score * MIN_RELATIVE_SCORE)
    .slice(0, MAX_RESULTS)
    .map(({ id }) => id);
}
