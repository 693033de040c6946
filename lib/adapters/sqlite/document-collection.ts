import type { SearchEntry } from '@/lib/domain/search/documents/entry';
import { rankDocuments } from '@/lib/domain/search/documents/rank';

import { memoizeUntilRejected } from '../memoize-until-rejected';
import type { ReadonlySqlDatabase } from './sql-database';

export type DocumentTable = 'duas' | 'dua_categories' | 'articles';

/** Reads a table whose rows each hold a JSON document and its JSON summary. */
export function createDocumentCollection<Summary, Document>(database: ReadonlySqlDatabase, table: DocumentTable) {
  const getSearchEntries = memoizeUntilRejected(() =>
    database.getAllAsync<SearchEntry>('SELECT * FROM search_entries WHERE documentTable = ? ORDER BY rowid', [table]),
  );

  async function listSummaries(): Promise<Summary[]> {
    const rows = await database.getAllAsync<{ summary: string }>(`SELECT summary FROM ${table} ORDER BY position`, []);
    return rows.map((row) => JSON.parse(row.summary));
  }

  async function getSummaries(ids: string[]): Promise<Summary[]> {
    const sql = `SELECT id, summary FROM ${table} WHERE id IN (${ids.map(() => '?').join()})`;
    const rows = await database.getAllAsync<{ id: string; summary: string }>(sql, ids);
    return rows
      .sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id))
      .map((row) => JSON.parse(row.summary));
  }

  async function getDocument(id: string): Promise<Document | null> {
    const row = await database.getFirstAsync<{ document: string }>(`SELECT document FROM ${table} WHERE id = ?`, [id]);
    return row ? JSON.parse(row.document) : null;
  }

  async function search(text: string): Promise<Summary[]> {
    return getSummaries(rankDocuments(text, await getSearchEntries()));
  }

  return { listSummaries, getSummaries, getDocument, search };
}
