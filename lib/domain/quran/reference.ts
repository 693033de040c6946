import type { VerseRange } from './verse';

export interface QuranReference extends VerseRange {
  /** 1-based, inclusive word numbers in `firstVerse` and `lastVerse`. Null selects whole verses. */
  words: { first: number; last: number } | null;
}

const VERSE_RANGE_PATTERN = /^([1-9]\d*):([1-9]\d*)(?:-([1-9]\d*))?$/;
const WORD_RANGE_PATTERN = /^([1-9]\d*):([1-9]\d*):([1-9]\d*)-([1-9]\d*):([1-9]\d*)$/;

function parseVerseRange(text: string): QuranReference | null {
  const match = VERSE_RANGE_PATTERN.exec(text);
  if (!match) return null;
  const [, surah, firstVerse, lastVerse = firstVerse] = match;
  return { surah: Number(surah), firstVerse: Number(firstVerse), lastVerse: Number(lastVerse), words: null };
}

function parseWordRange(text: string): QuranReference | null {
  const match = WORD_RANGE_PATTERN.exec(text);
  if (!match) return null;
  const [surah, firstVerse, firstWord, lastVerse, lastWord] = match.slice(1).map(Number);
  return { surah, firstVerse, lastVerse, words: { first: firstWord, last: lastWord } };
}

function isAscending({ firstVerse, lastVerse, words }: QuranReference): boolean {
  if (words && firstVerse === lastVerse) return words.first <= words.last;
  return firstVerse <= lastVerse;
}

/**
 * Parses `2:255`, `2:285-286` or the word range `2:127:8-127:14`. Returns null for any other text and for a descending
 * range. It does not check that the verses exist.
 */
export function parseQuranReference(text: string): QuranReference | null {
  const reference = parseVerseRange(text) ?? parseWordRange(text);
  return reference && isAscending(reference) ? reference : null;
}
