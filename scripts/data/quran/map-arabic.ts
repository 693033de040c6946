import { formatVerseKey, type VerseKey } from '@/lib/domain/quran/verse';
import { applyReplacements, type Replacement } from '@/lib/domain/search/replacements';

const COMMON_REPLACEMENTS: Replacement[] = [
  [/\u0657/g, '\u08F0'], // Open fathatan.
  [/\u065E/g, '\u08F1'], // Open dammatan.
  [/\u0656/g, '\u08F2'], // Open kasratan.
  [/\u0652/g, '\u06DF'], // The zero over a silent letter. The source's sukun is U+06E1, which stays.
  [/\u0623\u0653/g, '\u0640\u0654\u064E\u0627'], // Hamza before a long alef.
  [/\u06E4/g, ''], // The source font's overline on sajda words, which other fonts draw as a madda.
];

const REPLACEMENTS_BY_VERSE: Partial<Record<string, Replacement[]>> = {
  '17:7': [[/\u064A\u064E\u0633\u064F/, '$&\u0640\u06E5\u0653']], // The small waw of li-yasu'u.
  '52:37': [[/\u06DC/, '\u06E3']], // The small seen belongs below the sad.
};

/** Re-encodes one verse of quran-json from its proprietary font's code points to standard Unicode. */
export function mapArabic(sourceText: string, key: VerseKey): string {
  const verseReplacements = REPLACEMENTS_BY_VERSE[formatVerseKey(key)] ?? [];
  return applyReplacements(sourceText, [...COMMON_REPLACEMENTS, ...verseReplacements]);
}
