import type { Para } from '@/lib/domain/quran/para';
import type { Surah } from '@/lib/domain/quran/surah';
import type { Verse, VerseRange } from '@/lib/domain/quran/verse';

export const MAX_SURAH_RESULTS = 10;
export const MAX_VERSE_RESULTS = 100;

export interface QuranSearchResult {
  /** Best match first. */
  surahs: Surah[];
  /** In the order of the Quran. */
  verses: Verse[];
  /** Whether more than `MAX_VERSE_RESULTS` verses matched. */
  hasMoreVerses: boolean;
}

export interface QuranRepository {
  listSurahs(): Promise<Surah[]>;
  listParas(): Promise<Para[]>;
  /** Returns the verses of `range` that exist, in order. */
  getVerses(range: VerseRange): Promise<Verse[]>;
  /** Finds surahs by name or number, and verses by reference or by word prefixes of the translation. */
  search(text: string): Promise<QuranSearchResult>;
}
