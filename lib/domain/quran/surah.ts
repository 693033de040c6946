import type { LocalizedText } from '../text/language';

export const SURAH_COUNT = 114;

const AL_FATIHAH = 1;
const AT_TAWBAH = 9;

export type Revelation = 'makki' | 'madani';

export interface Surah {
  number: number;
  name: LocalizedText;
  arabicName: string;
  meaning: LocalizedText;
  verseCount: number;
  revelation: Revelation;
}

/** Whether the basmala, which is the text of 1:1, is printed above verse 1. At-Tawbah has no basmala. */
export function hasBasmalaHeading(surahNumber: number): boolean {
  return surahNumber !== AL_FATIHAH && surahNumber !== AT_TAWBAH;
}
