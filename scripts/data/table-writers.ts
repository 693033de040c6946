import type { Database } from 'node-sqlite3-wasm';

/** Each writer creates and fills its own tables, and may read the tables of the writers before it. */
export const TABLE_WRITERS: ((database: Database) => void)[] = [];
