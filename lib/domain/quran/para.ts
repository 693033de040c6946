import type { VerseKey } from './verse';

export const PARA_COUNT = 30;

/** A thirtieth of the Quran, also called a juz. */
export interface Para {
  number: number;
  first: VerseKey;
  last: VerseKey;
}
