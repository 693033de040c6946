import { NewerDatabaseError } from '@/lib/ports/storage-errors';

import type { SqlDatabase } from './sql-database';

/** Index n holds the SQL that takes format version n to n + 1. Append only: never edit a released entry. */
const MIGRATIONS = [
  `CREATE TABLE settings (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     locationId TEXT,
     method TEXT,
     asrSchool TEXT,
     hijriOffset INTEGER,
     precautionMin INTEGER,
     hijriAtSunset INTEGER,
     useOfficialCalendar INTEGER,
     ishraqWaitMin INTEGER,
     alarmSound TEXT,
     alarmsPausedUntil INTEGER,
     language TEXT,
     theme TEXT,
     readerScalePercent INTEGER
   );
   CREATE TABLE locations (
     id TEXT PRIMARY KEY,
     nameBn TEXT NOT NULL,
     nameEn TEXT NOT NULL,
     regionBn TEXT NOT NULL,
     regionEn TEXT NOT NULL,
     country TEXT NOT NULL,
     district TEXT,
     lat REAL NOT NULL,
     lon REAL NOT NULL,
     tz TEXT NOT NULL,
     source TEXT NOT NULL,
     updatedAt INTEGER NOT NULL
   );
   CREATE TABLE alarms (
     kind TEXT PRIMARY KEY,
     enabled INTEGER NOT NULL,
     offsetMin INTEGER NOT NULL,
     sound TEXT,
     weekdays TEXT NOT NULL,
     clockMinute INTEGER,
     scheduledIds TEXT NOT NULL DEFAULT '[]'
   );
   CREATE TABLE day_times (
     date TEXT PRIMARY KEY,
     locationId TEXT NOT NULL,
     inputKey TEXT NOT NULL,
     times TEXT NOT NULL
   );
   CREATE TABLE tasbih_counters (
     id TEXT PRIMARY KEY,
     name TEXT,
     count INTEGER NOT NULL,
     target INTEGER NOT NULL,
     updatedAt INTEGER NOT NULL
   );
   CREATE INDEX tasbih_counters_by_update ON tasbih_counters (updatedAt);
   CREATE TABLE bookmarks (
     id TEXT PRIMARY KEY,
     type TEXT NOT NULL,
     refId TEXT NOT NULL,
     createdAt INTEGER NOT NULL
   );
   CREATE INDEX bookmarks_by_creation ON bookmarks (createdAt, id);
   CREATE TABLE reading_position (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     surah INTEGER NOT NULL,
     verse INTEGER NOT NULL
   );`,
];

export async function readUserVersion(database: SqlDatabase): Promise<number> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  return row?.user_version ?? 0;
}

/** Throws `NewerDatabaseError`, before any write, if a later release has migrated the database. */
export async function migrateUserDatabase(database: SqlDatabase): Promise<void> {
  const storedVersion = await readUserVersion(database);
  if (storedVersion > MIGRATIONS.length) throw new NewerDatabaseError(storedVersion, MIGRATIONS.length);

  await database.execAsync('PRAGMA journal_mode = WAL');
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    await database.withTransactionAsync(async () => {
      await database.execAsync(MIGRATIONS[version]);
      await database.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
