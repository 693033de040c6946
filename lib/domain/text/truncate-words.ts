export const ELLIPSIS = '…';

/** Joins the first `maxWordCount` of `words`, with an ellipsis if any are omitted. */
export function truncateWords(words: string[], maxWordCount: number): string {
  if (words.length <= maxWordCount) return words.join(' ');
  return [...words.slice(0, maxWordCount), ELLIPSIS].join(' ');
}
