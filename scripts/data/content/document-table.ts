import type { Database } from 'node-sqlite3-wasm';

import type { DocumentTable } from '@/lib/adapters/sqlite/document-collection';
import { createSearchEntry, type SearchField } from '@/lib/domain/search/documents/entry';

import { insertRows } from '../insert-rows';

export type SearchTexts = Partial<Record<SearchField, string[]>>;

const SEARCH_SCHEMA = `
  CREATE TABLE IF NOT EXISTS search_entries (
    documentTable TEXT NOT NULL,
    documentId TEXT NOT NULL,
    field TEXT NOT NULL,
    words TEXT NOT NULL,
    sounds TEXT NOT NULL,
    joinedSounds TEXT NOT NULL,
    keywordCount INTEGER NOT NULL
  );
`;

/** Stores each document whole, as JSON, beside its summary. The order of `documents` is their display order. */
export function writeDocumentTable<Document extends { id: string }>(
  database: Database,
  table: DocumentTable,
  documents: Document[],
  toSummary: (document: Document) => object,
): void {
  const rows = documents.map((document, position) => ({
    position,
    id: document.id,
    summary: JSON.stringify(toSummary(document)),
    document: JSON.stringify(document),
  }));
  database.exec(`
    CREATE TABLE ${table} (
      position INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      summary TEXT NOT NULL,
      document TEXT NOT NULL
    );
  `);
  insertRows(database, table, rows);
}

export function writeSearchEntries(
  database: Database,
  table: DocumentTable,
  id: string,
  textsByField: SearchTexts,
): void {
  const rows = Object.entries(textsByField).flatMap(([field, texts]) =>
    texts.map((text) => ({ documentTable: table, ...createSearchEntry(id, field as SearchField, text) })),
  );
  database.exec(SEARCH_SCHEMA);
  insertRows(database, 'search_entries', rows);
}
