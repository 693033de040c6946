import type { Database } from 'node-sqlite3-wasm';

import { writeDistrictEdges } from './district-edges';
import { writeOfficialRamadan } from './official-ramadan';
import { writeQuranTables } from './quran/quran-tables';
import { writePlaceTables } from './places';

/** Each writer creates and fills its own tables, and may read the tables of the writers before it. */
export const TABLE_WRITERS: ((database: Database) => void)[] = [
  writePlaceTables,
  writeQuranTables,
  writeDistrictEdges,
  writeOfficialRamadan,
];
