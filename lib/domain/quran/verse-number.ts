import { parseWholeNumber } from '../text/digits';

/** Parses Bangla or Latin digits. Returns null unless the number is from 1 to `verseCount`. */
export function parseVerseNumber(text: string, verseCount: number): number | null {
  const verseNumber = parseWholeNumber(text);
  return verseNumber !== null && verseNumber >= 1 && verseNumber <= verseCount ? verseNumber : null;
}
