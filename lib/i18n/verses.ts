import type { Surah } from '@/lib/domain/quran/surah';
import type { Verse } from '@/lib/domain/quran/verse';
import type { Language } from '@/lib/domain/text/language';

import { i18n } from './i18n';
import { formatVerseRange } from './sources';

/** `Surah Al-Baqarah 2:255`. */
export function formatVerseTitle(surah: Surah, verseNumber: number, language: Language): string {
  const range = { surah: surah.number, surahName: surah.name, firstVerse: verseNumber, lastVerse: verseNumber };
  return formatVerseRange(range, language);
}

export function formatSharedVerse(surah: Surah, verse: Verse, language: Language): string {
  const title = formatVerseTitle(surah, verse.verse, language);
  const credit = i18n.getFixedT(language)('quran.translationCredit');
  return [title, verse.arabic, verse.bangla, credit].join('\n\n');
}
