import type { Verse } from './verse';
import { toArabicDigits } from '../text/digits';

const NO_BREAK_SPACE = '\u00A0';
export const SAJDA_MARK = '\u06E9';
const END_OF_VERSE_MARK = '\u06DD';

/** Amiri Quran stacks these letters of Alif Lam Mim, which merges their maddas. A tatweel keeps them side by side. */
const FINAL_LAM_MIM = /(\u0644\u0653)(\u0645\u0653)$/;
const TATWEEL = '\u0640';

/** The Arabic for display, with a numbered end mark that stays on the line of the last word. */
export function typesetVerse({ arabic, verse }: Pick<Verse, 'arabic' | 'verse'>): string {
  const text = arabic.replace(FINAL_LAM_MIM, `$1${TATWEEL}$2`).replace(SAJDA_MARK, NO_BREAK_SPACE + SAJDA_MARK);
  return `${text}${NO_BREAK_SPACE}${END_OF_VERSE_MARK}${toArabicDigits(verse)}`;
}
