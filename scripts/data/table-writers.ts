import type { Database } from 'node-sqlite3-wasm';

import { writeArticleTables } from './articles/article-tables';
import { writeDistrictEdges } from './districts/district-edges';
import { writeDuaTables } from './duas/dua-tables';
import { writePlaceTables } from './places/place-tables';
import { writeQuranTables } from './quran/quran-tables';
import { writeOfficialRamadan } from './ramadan/ramadan-table';

/** Each writer creates and fills its own tables, and may read the tables of the writers before it. */
export const TABLE_WRITERS: ((database: Database) => void)[] = [
  writePlaceTables,
  writeDistrictEdges,
  writeOfficialRamadan,
  writeQuranTables,
  writeDuaTables,
  writeArticleTables,
];
