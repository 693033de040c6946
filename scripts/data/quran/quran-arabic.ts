import { createRange } from '@/lib/domain/math';
import { parseQuranReference, type QuranReference } from '@/lib/domain/quran/reference';
import { typesetVerse } from '@/lib/domain/quran/typeset-verse';

import { mapArabic } from './map-arabic';
import { SOURCE_SURAHS } from './source-text';

const HIZB_QUARTER_MARK = '\u06DE';

function getVerseWords(surah: number, verse: number): string[] {
  const { text } = SOURCE_SURAHS[surah - 1].verses[verse - 1];
  // U+0020 only: 2:72 has a thin space inside a word.
  return mapArabic(text, { surah, verse }).replace(HIZB_QUARTER_MARK, '').split(' ');
}

function findRangeError({ surah, firstVerse, lastVerse, words }: QuranReference): string | null {
  if (surah > SOURCE_SURAHS.length) return `the Quran has ${SOURCE_SURAHS.length} surahs`;
  const verseCount = SOURCE_SURAHS[surah - 1].verses.length;
  if (lastVerse > verseCount) return `surah ${surah} has ${verseCount} verses`;
  if (!words) return null;

  const firstWordCount = getVerseWords(surah, firstVerse).length;
  if (words.first > firstWordCount) return `${surah}:${firstVerse} has ${firstWordCount} words`;
  const lastWordCount = getVerseWords(surah, lastVerse).length;
  return words.last > lastWordCount ? `${surah}:${lastVerse} has ${lastWordCount} words` : null;
}

function sliceVerse({ surah, firstVerse, lastVerse, words }: QuranReference, verse: number): string {
  const verseWords = getVerseWords(surah, verse);
  const startIndex = words && verse === firstVerse ? words.first - 1 : 0;
  const endIndex = words && verse === lastVerse ? words.last : verseWords.length;
  const text = verseWords.slice(startIndex, endIndex).join(' ');
  const needsEndMark = firstVerse < lastVerse && endIndex === verseWords.length;
  return needsEndMark ? typesetVerse({ arabic: text, verse }) : text;
}

/**
 * Returns the Arabic of a reference such as `2:255`, `2:285-286` or `2:127:8-127:14`. When it spans several verses,
 * each verse ending gets a numbered mark. Throws when `referenceText` is malformed or out of range.
 */
export function getQuranArabic(referenceText: string): string {
  const reference = parseQuranReference(referenceText);
  if (!reference) {
    throw new Error(`Quran reference "${referenceText}" is malformed: expected 2:255, 2:285-286 or 2:127:8-127:14.`);
  }
  const rangeError = findRangeError(reference);
  if (rangeError) throw new Error(`Quran reference "${referenceText}" does not exist: ${rangeError}.`);

  const verseCount = reference.lastVerse - reference.firstVerse + 1;
  return createRange(reference.firstVerse, verseCount)
    .map((verse) => sliceVerse(reference, verse))
    .join(' ');
}
