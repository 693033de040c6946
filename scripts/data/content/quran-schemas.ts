import type { Database } from 'node-sqlite3-wasm';
import * as v from 'valibot';

import { parseQuranReference } from '@/lib/domain/quran/reference';
import type { NamedVerseRange } from '@/lib/domain/sources/source';
import type { LocalizedText } from '@/lib/domain/text/language';

import { getQuranArabic } from '../quran/quran-arabic';

interface QuranPassage {
  arabic: string;
  range: NamedVerseRange;
  isWordRange: boolean;
}

function readPassage(database: Database, referenceText: string): QuranPassage {
  const arabic = getQuranArabic(referenceText); // Throws unless the reference parses and exists.
  const { words, ...range } = parseQuranReference(referenceText)!;
  const surahName = database.get('SELECT name_bn AS bn, name_en AS en FROM surahs WHERE number = ?', [range.surah]);
  return { arabic, range: { ...range, surahName: surahName as LocalizedText }, isWordRange: words !== null };
}

/** Resolves any Quran reference. `database` must already have the Quran tables. */
export function createPassageSchema(database: Database) {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      try {
        return readPassage(database, dataset.value);
      } catch (error) {
        addIssue({ message: (error as Error).message });
        return NEVER;
      }
    }),
  );
}

export function createVerseRangeSchema(database: Database) {
  return v.pipe(
    createPassageSchema(database),
    v.check(({ isWordRange }) => !isWordRange, 'expected whole verses, not a word range'),
    v.transform(({ range }) => range),
  );
}
