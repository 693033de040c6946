import type { Database } from 'node-sqlite3-wasm';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DATA_DIRECTORY } from '../../paths';
import { insertRows } from '../insert-rows';
import { type DistrictRamadanRow, parseOfficialRamadanFile } from './sheet-file';

const RAMADAN_DIRECTORY = path.join(DATA_DIRECTORY, 'ramadan');

/** The validated rows of every published year, for `districtId` or else for all districts. */
export function readOfficialRamadanRows(districtId?: string): DistrictRamadanRow[] {
  return readdirSync(RAMADAN_DIRECTORY)
    .filter((fileName) => /\.csv$/i.test(fileName))
    .sort()
    .flatMap((fileName) =>
      parseOfficialRamadanFile(fileName, readFileSync(path.join(RAMADAN_DIRECTORY, fileName), 'utf8'), districtId),
    );
}

export function writeOfficialRamadan(database: Database): void {
  database.exec(`
    CREATE TABLE official_ramadan (
      district TEXT NOT NULL,
      date INTEGER NOT NULL,
      hijri_year INTEGER NOT NULL,
      day_number INTEGER NOT NULL,
      sehri_end_minute INTEGER NOT NULL,
      iftar_minute INTEGER NOT NULL,
      PRIMARY KEY (district, date)
    ) WITHOUT ROWID`);
  const rows = readOfficialRamadanRows().map((row) => ({
    district: row.districtId,
    date: row.date,
    hijri_year: row.hijriYear,
    day_number: row.dayNumber,
    sehri_end_minute: row.sehriEndMinute,
    iftar_minute: row.iftarMinute,
  }));
  insertRows(database, 'official_ramadan', rows);
}
