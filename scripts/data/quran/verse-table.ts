import type { Database } from 'node-sqlite3-wasm';

import { SAJDA_MARK } from '@/lib/domain/quran/typeset-verse';
import { formatVerseKey, type Sajda } from '@/lib/domain/quran/verse';
import { foldText } from '@/lib/domain/search/fold';
import { encodeIndexText } from '@/lib/domain/search/index-text';
import { encodePostingList } from '@/lib/domain/search/posting-list';

import { groupBy } from '../group-by';
import { insertRows } from '../insert-rows';
import { readCsv } from '../read-csv';
import { applyErrata, ERRATA_FILE, type Erratum } from './errata';
import { mapArabic } from './map-arabic';
import { SOURCE_SURAHS } from './source-text';

const DISPUTED_SAJDA_KEY = '22:77';

const SCHEMA = `
  CREATE TABLE verses (
    id INTEGER PRIMARY KEY, -- In reading order.
    surah INTEGER NOT NULL,
    verse INTEGER NOT NULL,
    sajda TEXT,
    arabic TEXT NOT NULL,
    bangla TEXT NOT NULL,
    UNIQUE (surah, verse)
  );
  CREATE TABLE verse_words (
    word TEXT PRIMARY KEY, -- A folded and encoded word of the translation.
    verse_ids TEXT NOT NULL -- The output of encodePostingList.
  ) WITHOUT ROWID;
`;

function getSajda(key: string, arabic: string): Sajda | null {
  if (!arabic.includes(SAJDA_MARK)) return null;
  return key === DISPUTED_SAJDA_KEY ? 'disputed' : 'wajib';
}

/** The distinct folded words. A prefix of another word is redundant in a prefix search. */
function listSearchWords(translation: string): string[] {
  const words = [...new Set(foldText(translation).split(' '))];
  return words.filter((word) => !words.some((other) => other !== word && other.startsWith(word)));
}

function listWordRows(verses: { id: number; bangla: string }[]) {
  const occurrences = verses.flatMap(({ id, bangla }) => listSearchWords(bangla).map((word) => ({ word, id })));
  return groupBy(occurrences, ({ word }) => word).map((group) => ({
    word: encodeIndexText(group[0].word),
    verse_ids: encodePostingList(group.map(({ id }) => id)),
  }));
}

export function writeVerseTable(database: Database): void {
  const sourceVerses = SOURCE_SURAHS.flatMap((surah) =>
    surah.verses.map(({ id, text, translation }) => ({ surah: surah.id, verse: id, text, translation })),
  );
  const translations = applyErrata(
    Object.fromEntries(sourceVerses.map((source) => [formatVerseKey(source), source.translation])),
    readCsv<Erratum>(ERRATA_FILE),
  );
  const verseRows = sourceVerses.map((source, id) => {
    const key = formatVerseKey(source);
    return {
      id,
      surah: source.surah,
      verse: source.verse,
      sajda: getSajda(key, source.text),
      arabic: mapArabic(source.text, source),
      bangla: translations[key],
    };
  });
  database.exec(SCHEMA);
  insertRows(database, 'verses', verseRows);
  insertRows(database, 'verse_words', listWordRows(verseRows));
}
