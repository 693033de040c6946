import type { Database } from 'node-sqlite3-wasm';

import { formatVerseKey, type Sajda } from '@/lib/domain/quran/verse';
import { foldText } from '@/lib/domain/search/fold';

import { insertRows } from '../insert-rows';
import { readCsv } from '../read-csv';
import { applyErrata, ERRATA_FILE, type Erratum } from './errata';
import { mapArabic } from './map-arabic';
import { SOURCE_SURAHS } from './source-text';

const SAJDA_MARK = '\u06E9';
const DISPUTED_SAJDA_KEY = '22:77';

const SCHEMA = `
  CREATE TABLE verses (
    surah INTEGER NOT NULL,
    verse INTEGER NOT NULL,
    sajda TEXT,
    search_words TEXT NOT NULL,
    arabic TEXT NOT NULL,
    bangla TEXT NOT NULL,
    PRIMARY KEY (surah, verse)
  );
`;

function getSajda(key: string, arabic: string): Sajda | null {
  if (!arabic.includes(SAJDA_MARK)) return null;
  return key === DISPUTED_SAJDA_KEY ? 'disputed' : 'wajib';
}

/** The distinct folded words, each preceded by a space. A prefix of another word is redundant in a prefix search. */
function toSearchWords(translation: string): string {
  const words = [...new Set(foldText(translation).split(' '))];
  return words
    .filter((word) => !words.some((other) => other !== word && other.startsWith(word)))
    .map((word) => ` ${word}`)
    .join('');
}

export function writeVerseTable(database: Database): void {
  const sourceVerses = SOURCE_SURAHS.flatMap((surah) =>
    surah.verses.map(({ id, text, translation }) => ({ surah: surah.id, verse: id, text, translation })),
  );
  const translations = applyErrata(
    Object.fromEntries(sourceVerses.map((source) => [formatVerseKey(source), source.translation])),
    readCsv<Erratum>(ERRATA_FILE),
  );
  const rows = sourceVerses.map((source) => {
    const key = formatVerseKey(source);
    return {
      surah: source.surah,
      verse: source.verse,
      sajda: getSajda(key, source.text),
      search_words: toSearchWords(translations[key]),
      arabic: mapArabic(source.text, source),
      bangla: translations[key],
    };
  });
  database.exec(SCHEMA);
  insertRows(database, 'verses', rows);
}
