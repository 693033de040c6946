import type { Database } from 'node-sqlite3-wasm';

import type { SqlValue } from '@/lib/adapters/sqlite/sql-database';

/** Inserts `rows` into `table`. The first row's keys are the column names. */
export function insertRows(database: Database, table: string, rows: Record<string, SqlValue>[]): void {
  const columns = Object.keys(rows[0]);
  const placeholders = columns.map(() => '?');
  const statement = database.prepare(`INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})`);
  for (const row of rows) statement.run(columns.map((column) => row[column]));
  statement.finalize();
}
