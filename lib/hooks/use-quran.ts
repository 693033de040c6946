import { queryOptions, useQuery } from '@tanstack/react-query';

import type { Para } from '@/lib/domain/quran/para';
import { hasBasmalaHeading, type Surah } from '@/lib/domain/quran/surah';
import type { Verse } from '@/lib/domain/quran/verse';
import type { QuranRepository } from '@/lib/ports/quran-repository';

import { useServices } from './use-services';

const BASMALA_RANGE = { surah: 1, firstVerse: 1, lastVerse: 1 };

/** The table of contents. Both lists are in order, so number n is at index n - 1. */
export interface QuranContents {
  surahs: Surah[];
  paras: Para[];
}

export interface SurahText {
  /** Null when no basmala is printed above verse 1. */
  basmala: string | null;
  verses: Verse[];
}

async function loadContents(quran: QuranRepository): Promise<QuranContents> {
  const [surahs, paras] = await Promise.all([quran.listSurahs(), quran.listParas()]);
  return { surahs, paras };
}

export function createQuranContentsQuery(quran: QuranRepository) {
  return queryOptions({ queryKey: ['quranContents'], queryFn: () => loadContents(quran), gcTime: Infinity });
}

export function useQuranContents() {
  const { quran } = useServices();
  return useQuery(createQuranContentsQuery(quran));
}

async function loadSurahText(quran: QuranRepository, surah: Surah): Promise<SurahText> {
  const [[basmalaVerse], verses] = await Promise.all([
    quran.getVerses(BASMALA_RANGE),
    quran.getVerses({ surah: surah.number, firstVerse: 1, lastVerse: surah.verseCount }),
  ]);
  return { basmala: hasBasmalaHeading(surah.number) ? basmalaVerse.arabic : null, verses };
}

export function useSurahText(surah: Surah) {
  const { quran } = useServices();
  return useQuery({ queryKey: ['surahText', surah.number], queryFn: () => loadSurahText(quran, surah) });
}
