import { parseWholeNumberInRange } from '../text/digits';

/** Parses Bangla or Latin digits. Returns null unless the number is from 1 to `verseCount`. */
export function parseVerseNumber(text: string, verseCount: number): number | null {
  return parseWholeNumberInRange(text, { min: 1, max: verseCount });
}
