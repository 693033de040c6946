import type { Database } from 'node-sqlite3-wasm';

import { writeParaTable } from './para-table';
import { writeSurahTables } from './surah-tables';
import { writeVerseTable } from './verse-table';

export function writeQuranTables(database: Database): void {
  writeSurahTables(database);
  writeVerseTable(database);
  writeParaTable(database);
}
