import { foldSurahName, isArticle } from './surah-name';
import { foldText } from '../search/fold';
import { toPhoneticKey } from '../search/phonetic';

/** A surah number, or the output of `foldSurahName`. */
export type SurahTerm = number | string;

type QuranQuery =
  | { kind: 'verses'; surah: SurahTerm; firstVerse: number; lastVerse: number }
  | { kind: 'text'; surah: SurahTerm; words: string[] };

/** Bounds the size of the SQL that a pasted paragraph produces. */
const MAX_QUERY_LENGTH = 200;
const SURAH_LABELS = foldText('সূরা সূরাহ সূরাতুল sura surah surat suratul').split(' ');
const NUMBER_LABELS = foldText('আয়াত নং নম্বর ayah ayat verse').split(' ');
const AYAT_AL_KURSI_KEYS = ['আয়াতুল কুরসি', 'ayatul kursi', 'ayat al kursi'].map(toPhoneticKey);

/** A surah number or name, a verse number, and an optional last verse. `foldText` has made each separator a space. */
const VERSES_PATTERN = /^(\d+|\D+) (\d{1,3})(?: (\d{1,3}))?$/;

/** Bangla keyboards offer the visarga, a letter, where a colon is meant. */
const VISARGA_AS_COLON = /ঃ(?=\s*([\d০-৯]|$))/g;

/** Removes at most one surah label, because the label সূরা and the name in "সূরা আশ-শূরা" fold alike. */
function removeLabels(words: string[]): string[] {
  if (words.length === 1) return words;
  const labelIndex = words.findIndex((word, index) => SURAH_LABELS.includes(word) && !isArticle(words[index - 1]));
  return words.filter((word, index) => index !== labelIndex && !NUMBER_LABELS.includes(word));
}

function toSurahTerm(text: string): SurahTerm {
  return /^\d+$/.test(text) ? Number(text) : foldSurahName(text);
}

/** Interprets the text of the search field. Returns null when `text` has no letter or digit. */
export function parseQuranQuery(text: string): QuranQuery | null {
  const foldedText = foldText(text.slice(0, MAX_QUERY_LENGTH).replace(VISARGA_AS_COLON, ':'));
  if (foldedText === '') return null;
  if (AYAT_AL_KURSI_KEYS.includes(toPhoneticKey(foldedText))) {
    return { kind: 'verses', surah: 2, firstVerse: 255, lastVerse: 255 };
  }

  const words = foldedText.split(' ');
  const unlabelledText = removeLabels(words).join(' ');
  const match = VERSES_PATTERN.exec(unlabelledText);
  if (!match) return { kind: 'text', surah: toSurahTerm(unlabelledText), words };

  const [, surah, firstVerse, lastVerse = firstVerse] = match;
  return { kind: 'verses', surah: toSurahTerm(surah), firstVerse: Number(firstVerse), lastVerse: Number(lastVerse) };
}
