import type { Href } from 'expo-router';

import type { VerseKey } from '@/lib/domain/quran/verse';

export function getVerseHref({ surah, verse }: VerseKey): Href {
  return `/quran/${surah}?verse=${verse}`;
}
