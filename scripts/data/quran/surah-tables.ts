import type { Database } from 'node-sqlite3-wasm';

import { SURAH_COUNT } from '@/lib/domain/quran/surah';
import { listSurahNameKeys } from '@/lib/domain/quran/surah-name';
import { toPhoneticKey } from '@/lib/domain/search/phonetic';

import { insertRows } from '../insert-rows';
import { readCsv, splitAliases } from '../read-csv';
import { SOURCE_SURAHS } from './source-text';

const SURAHS_FILE = 'quran/surahs.csv';

interface SurahCsvRow {
  number: string;
  name_bn: string;
  name_ar: string;
  name_en: string;
  meaning_bn: string;
  meaning_en: string;
  /** Other names and spellings, separated by `|`. */
  aliases: string;
}

const SCHEMA = `
  CREATE TABLE surahs (
    number INTEGER PRIMARY KEY,
    name_bn TEXT NOT NULL,
    name_ar TEXT NOT NULL,
    name_en TEXT NOT NULL,
    meaning_bn TEXT NOT NULL,
    meaning_en TEXT NOT NULL,
    verse_count INTEGER NOT NULL,
    revelation TEXT NOT NULL
  );
  CREATE TABLE surah_names (surah INTEGER NOT NULL, folded TEXT NOT NULL, phonetic TEXT NOT NULL);
`;

function readSurahCsv(): SurahCsvRow[] {
  const rows = readCsv<SurahCsvRow>(SURAHS_FILE);
  if (rows.length !== SURAH_COUNT || rows.some((row, index) => Number(row.number) !== index + 1)) {
    throw new Error(`${SURAHS_FILE}: the number column must run from 1 to ${SURAH_COUNT}.`);
  }
  return rows;
}

function toSurahRow({ aliases, ...columns }: SurahCsvRow) {
  const { id, type, verses } = SOURCE_SURAHS[Number(columns.number) - 1];
  return { ...columns, number: id, verse_count: verses.length, revelation: type === 'meccan' ? 'makki' : 'madani' };
}

function toNameRows(row: SurahCsvRow) {
  const names = [row.name_bn, row.name_ar, row.name_en, ...splitAliases(row.aliases)];
  const keys = new Set(names.flatMap(listSurahNameKeys));
  return [...keys].map((key) => ({ surah: Number(row.number), folded: key, phonetic: toPhoneticKey(key) }));
}

export function writeSurahTables(database: Database): void {
  const csvRows = readSurahCsv();
  database.exec(SCHEMA);
  insertRows(database, 'surahs', csvRows.map(toSurahRow));
  insertRows(database, 'surah_names', csvRows.flatMap(toNameRows));
}
