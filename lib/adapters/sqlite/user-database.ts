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

/** Inserts `rows`, or updates only their columns where the primary key exists. Keys are column names, never user text. */
export function buildUpsert(table: string, ...rows: Record<string, SqlValue | boolean>[]): SqlStatement {
  const columns = Object.keys(rows[0]);
  const rowPlaceholder = `(${columns.map(() => '?').join()})`;
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  const values = rows.flatMap((row) => columns.map((column) => row[column]));
  return {
    sql: `INSERT INTO ${table} (${columns.join()}) VALUES ${rows.map(() => rowPlaceholder).join()}
          ON CONFLICT DO UPDATE SET ${assignments.join()}`,
    parameters: values.map((value) => (typeof value === 'boolean' ? Number(value) : value)),
  };
}

export function buildDelete(table: string, id: string): SqlStatement {
  return { sql: `DELETE FROM ${table} WHERE id = ?`, parameters: [id] };
}
