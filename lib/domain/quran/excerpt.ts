import { clamp } from '../math';
import { parseQuranQuery } from './query';
import { listWordVariants } from './word-variants';
import { foldText } from '../search/fold';
import { ELLIPSIS, truncateWords } from '../text/truncate-words';

const OPENING_WORD_COUNT = 12;
const SEARCH_WORD_COUNT = 24;
const WORD_COUNT_BEFORE_MATCH = 8;

interface ExcerptWord {
  text: string;
  isMatch: boolean;
}

export function createOpeningExcerpt(translation: string): string {
  return truncateWords(translation.split(' '), OPENING_WORD_COUNT);
}

function markMatches(translation: string, queryText: string): ExcerptWord[] {
  const query = parseQuranQuery(queryText);
  const prefixes = query?.kind === 'text' ? query.words.flatMap(listWordVariants) : [];
  return translation.split(' ').map((text) => {
    // A hyphenated word folds to several parts.
    const parts = foldText(text).split(' ');
    return { text, isMatch: parts.some((part) => prefixes.some((prefix) => part.startsWith(prefix))) };
  });
}

/** The words of `translation` around its first match of `queryText`, with an ellipsis at each truncated end. */
export function createSearchExcerpt(translation: string, queryText: string): ExcerptWord[] {
  const words = markMatches(translation, queryText);
  if (words.length <= SEARCH_WORD_COUNT) return words;

  const matchIndex = words.findIndex(({ isMatch }) => isMatch);
  const startIndex = clamp(matchIndex - WORD_COUNT_BEFORE_MATCH, 0, words.length - SEARCH_WORD_COUNT);
  const endIndex = startIndex + SEARCH_WORD_COUNT;
  const excerpt = words.slice(startIndex, endIndex);
  if (startIndex > 0) excerpt.unshift({ text: ELLIPSIS, isMatch: false });
  if (endIndex < words.length) excerpt.push({ text: ELLIPSIS, isMatch: false });
  return excerpt;
}
