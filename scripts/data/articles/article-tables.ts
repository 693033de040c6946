import type { Database } from 'node-sqlite3-wasm';

import type { Article, ArticleSummary } from '@/lib/domain/articles/article';

import { parseArticles } from './articles';
import { toSearchTexts } from './search-texts';
import { writeDocumentTable, writeSearchEntries } from '../content/document-table';
import { readYamlFiles } from '../content/yaml-files';

function toArticleSummary({ id, sectionId, icon, title, summary }: Article): ArticleSummary {
  return { id, sectionId, icon, title, summary };
}

/** Reads the Quran and dua tables. */
export function writeArticleTables(database: Database): void {
  const entries = parseArticles(readYamlFiles('articles'), database);
  const articles = entries.map(({ aliases, ...article }) => article);
  writeDocumentTable(database, 'articles', articles, toArticleSummary);
  for (const entry of entries) writeSearchEntries(database, 'articles', entry.id, toSearchTexts(entry));
}
