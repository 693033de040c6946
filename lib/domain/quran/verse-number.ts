import { parseWholeNumber } from '../text/digits';
import type { Verse } from './verse';

const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const NO_BREAK_SPACE = '\u00A0';
const END_OF_VERSE_MARK = '\u06DD';

/** Parses Bangla or Latin digits. Returns null unless the number is from 1 to `verseCount`. */
export function parseVerseNumber(text: string, verseCount: number): number | null {
  const verseNumber = parseWholeNumber(text);
  return verseNumber !== null && verseNumber >= 1 && verseNumber <= verseCount ? verseNumber : null;
}

/** The Arabic followed by the numbered end mark, which stays on the line of the last word. */
export function formatNumberedArabic({ arabic, verse }: Pick<Verse, 'arabic' | 'verse'>): string {
  const digits = String(verse).replace(/\d/g, (digit) => ARABIC_DIGITS[Number(digit)]);
  return `${arabic}${NO_BREAK_SPACE}${END_OF_VERSE_MARK}${digits}`;
}
