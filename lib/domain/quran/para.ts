import type { VerseKey } from './verse';

export const PARA_COUNT = 30;

/** A thirtieth of the Quran, also called a juz. */
export interface Para {
  number: number;
  first: VerseKey;
  last: VerseKey;
}

/** The para that contains a verse. `paras` must be in order. */
export function findPara(paras: Para[], { surah, verse }: VerseKey): Para | undefined {
  return paras.find(({ last }) => surah < last.surah || (surah === last.surah && verse <= last.verse));
}
