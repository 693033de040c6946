import { deleteDatabaseAsync, importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import { memoizeUntilRejected } from '../memoize-until-rejected';
import { readUserVersion } from './migrations';
import type { ReadonlySqlDatabase, SqlDatabase } from './sql-database';

const DATABASE_NAME = 'content.db';

interface ContentAsset {
  assetId: number;
  /** The asset's `PRAGMA user_version`. */
  version: number;
}

/** SQLite compares the header's page count with the file size on the first read, so a truncated copy throws. */
async function isCompleteCopy(database: SqlDatabase, expectedVersion: number): Promise<boolean> {
  try {
    return (await readUserVersion(database)) === expectedVersion;
  } catch {
    return false;
  }
}

async function openInstalledCopy({ assetId, version }: ContentAsset): Promise<SqlDatabase> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  if (await isCompleteCopy(database, version)) return database;

  await database.closeAsync();
  await deleteDatabaseAsync(DATABASE_NAME);
  // The function behind SQLiteProvider's `assetSource`. The background task has no React tree to hold a provider.
  await importDatabaseFromAssetAsync(DATABASE_NAME, { assetId, forceOverwrite: true });
  return openDatabaseAsync(DATABASE_NAME);
}

/** Opens on the first query, so that the first screen does not wait for the asset to be copied. */
export function createContentDatabase(asset: ContentAsset): ReadonlySqlDatabase {
  const getDatabase = memoizeUntilRejected(() => openInstalledCopy(asset));
  return {
    getAllAsync: async (sql, parameters) => (await getDatabase()).getAllAsync(sql, parameters),
    getFirstAsync: async (sql, parameters) => (await getDatabase()).getFirstAsync(sql, parameters),
  };
}
