import { Database } from 'node-sqlite3-wasm';
import { randomUUID } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { getTemporaryPath } from '../support/temporary-files';

/** Real SQLite behind expo-sqlite's async API. */
export function openNodeDatabase(filePath = ':memory:') {
  const database = new Database(filePath);
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => database.all(sql, parameters),
    getFirstAsync: async (sql, parameters) => database.get(sql, parameters),
    closeAsync: async () => database.close(),
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}

/** Opens a private copy, because node-sqlite3-wasm locks a file against other Jest workers even for reads. */
export function openDatabaseCopy(filePath) {
  const copyPath = getTemporaryPath(`${randomUUID()}.db`);
  copyFileSync(filePath, copyPath);
  return openNodeDatabase(copyPath);
}

/** The output of `npm run build:data`. */
export function openBuiltContentDatabase() {
  return openDatabaseCopy(path.join(__dirname, '../../assets/generated/content.db'));
}
