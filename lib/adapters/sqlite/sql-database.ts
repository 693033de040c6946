export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the repositories use. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export type ReadonlySqlDatabase = Pick<SqlDatabase, 'getAllAsync' | 'getFirstAsync'>;
