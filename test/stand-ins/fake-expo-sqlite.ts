import { copyFileSync, rmSync } from 'node:fs';

import { openNodeDatabase } from './node-database';
import { getTemporaryPath } from '../support/temporary-files';

// expo-sqlite's file functions, on real SQLite files. An asset id is a file path.

export async function openDatabaseAsync(databaseName) {
  return openNodeDatabase(getTemporaryPath(databaseName));
}

export async function deleteDatabaseAsync(databaseName) {
  rmSync(getTemporaryPath(databaseName));
}

export const importDatabaseFromAssetAsync = jest.fn(async (databaseName, { assetId }) => {
  copyFileSync(assetId, getTemporaryPath(databaseName));
});
