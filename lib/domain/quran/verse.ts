/** Identifies a verse by its 1-based numbers, so it stays valid when the content is rebuilt. */
export interface VerseKey {
  surah: number;
  verse: number;
}

/** Consecutive verses of one surah. Both bounds are inclusive. */
export interface VerseRange {
  surah: number;
  firstVerse: number;
  lastVerse: number;
}

/** `wajib` marks the Hanafi school's 14 prostrations. `disputed` marks 22:77, which the Hanafi school does not count. */
export type Sajda = 'wajib' | 'disputed';

export interface Verse extends VerseKey {
  /** Uthmani text encoded for the Amiri Quran font. Unicode normalisation would reorder its marks. */
  arabic: string;
  /** Square brackets enclose words that are not the translator's. */
  bangla: string;
  sajda: Sajda | null;
}

export function formatVerseKey({ surah, verse }: VerseKey): string {
  return `${surah}:${verse}`;
}
