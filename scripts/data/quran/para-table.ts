import type { Database } from 'node-sqlite3-wasm';
import { createHafs, type Juz } from 'quran-meta';

import { createRange } from '@/lib/domain/math';
import { PARA_COUNT } from '@/lib/domain/quran/para';

import { insertRows } from '../insert-rows';

const SCHEMA = `
  CREATE TABLE paras (
    number INTEGER PRIMARY KEY,
    first_surah INTEGER NOT NULL,
    first_verse INTEGER NOT NULL,
    last_surah INTEGER NOT NULL,
    last_verse INTEGER NOT NULL
  );
`;

export function writeParaTable(database: Database): void {
  const hafs = createHafs();
  const rows = createRange(1, PARA_COUNT).map((paraNumber) => {
    const { juzNum, first, last } = hafs.getJuzMeta(paraNumber as Juz);
    return { number: juzNum, first_surah: first[0], first_verse: first[1], last_surah: last[0], last_verse: last[1] };
  });
  database.exec(SCHEMA);
  insertRows(database, 'paras', rows);
}
