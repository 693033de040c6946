import pLimit from 'p-limit';

import { migrateUserDatabase } from './migrations';
import type { SqlDatabase, SqlValue } from './sql-database';

export interface SqlStatement {
  sql: string;
  parameters: SqlValue[];
}

/** Runs calls one at a time in call order, so a read sees every earlier write and transactions never overlap. */
export interface UserDatabase {
  readRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Commits all of `statements` or none. */
  commitStatements(...statements: SqlStatement[]): Promise<void>;
}

export async function createUserDatabase(database: SqlDatabase): Promise<UserDatabase> {
  await migrateUserDatabase(database);
  const enqueue = pLimit(1);

  return {
    readRows: (sql, parameters = []) => enqueue(() => database.getAllAsync(sql, parameters)),
    commitStatements: (...statements) =>
      enqueue(() =>
        database.withTransactionAsync(async () => {
          for (const { sql, parameters } of statements) await database.runAsync(sql, parameters);
        }),
      ),
  };
}

/** Inserts `row`, or updates only its columns if the primary key exists. Keys must be column names, never user text. */
export function buildUpsert(table: string, row: Record<string, SqlValue | boolean>): SqlStatement {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  return {
    sql: `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})
          ON CONFLICT DO UPDATE SET ${assignments.join()}`,
    parameters: Object.values(row).map((value) => (typeof value === 'boolean' ? Number(value) : value)),
  };
}

export function buildDelete(table: string, id: string): SqlStatement {
  return { sql: `DELETE FROM ${table} WHERE id = ?`, parameters: [id] };
}
