import { queryOptions, useQuery } from '@tanstack/react-query';

import type { Para } from '@/lib/domain/quran/para';
import { hasBasmalaHeading, type Surah } from '@/lib/domain/quran/surah';
import type { Verse } from '@/lib/domain/quran/verse';
import type { QuranRepository } from '@/lib/ports/quran-repository';

import { useServices } from './use-services';

const BASMALA_RANGE = { surah: 1, firstVerse: 1, lastVerse: 1 };
const OPENING_VERSE_COUNT = 20;

/** The table of contents. Both lists are in order, so number n is at index n - 1. */
export interface QuranContents {
  surahs: Surah[];
  paras: Para[];
}

interface SurahText {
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

async function loadSurahText(quran: QuranRepository, surah: number, lastVerse: number): Promise<SurahText> {
  const [[basmalaVerse], verses] = await Promise.all([
    quran.getVerses(BASMALA_RANGE),
    quran.getVerses({ surah, firstVerse: 1, lastVerse }),
  ]);
  return { basmala: hasBasmalaHeading(surah) ? basmalaVerse.arabic : null, verses };
}

function createSurahTextQuery(quran: QuranRepository, surah: number, lastVerse: number) {
  return queryOptions({
    queryKey: ['surahText', surah, lastVerse],
    queryFn: () => loadSurahText(quran, surah, lastVerse),
  });
}

/** At verse 1, the data holds the opening verses until the whole surah has loaded, so a long surah opens as fast. */
export function useSurahText({ number, verseCount }: Surah, currentVerse: number) {
  const { quran } = useServices();
  const openingQuery = useQuery(createSurahTextQuery(quran, number, Math.min(OPENING_VERSE_COUNT, verseCount)));
  const wholeQuery = useQuery({ ...createSurahTextQuery(quran, number, verseCount), enabled: !openingQuery.isPending });
  return currentVerse === 1 && wholeQuery.isPending ? openingQuery : wholeQuery;
}
