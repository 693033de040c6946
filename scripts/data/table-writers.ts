import type { Database } from 'node-sqlite3-wasm';

import { writeArticleTables } from './articles/article-tables';
import { writeDistrictEdges } from './district-edges';
import { writeDuaTables } from './duas/dua-tables';
import { writeOfficialRamadan } from './official-ramadan';
import { writePlaceTables } from './places';
import { writeQuranTables } from './quran/quran-tables';

/** Each writer creates and fills its own tables, and may read the tables of the writers before it. */
export const TABLE_WRITERS: ((database: Database) => void)[] = [
  writePlaceTables,
  writeDistrictEdges,
  writeOfficialRamadan,
  writeQuranTables,
  writeDuaTables,
  writeArticleTables,
];
