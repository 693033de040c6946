import type { Database } from 'node-sqlite3-wasm';

import type { DuaCategory, DuaCategorySummary } from '@/lib/domain/duas/category';
import type { CategorizedDua } from '@/lib/ports/dua-repository';

import { CATEGORY_DIRECTORY, listCategoryIds, listDuaIds, parseCategories } from './categories';
import { parseDuaEntries, type DuaEntry } from './entries';
import { toDuaSummary } from './summary';
import { writeDocumentTable, writeSearchEntries, type SearchTexts } from '../content/document-table';
import { readYamlFiles } from '../content/yaml-files';

function toSearchTexts({ title, aliases, usage, parts }: DuaEntry): SearchTexts {
  return {
    title: Object.values(title),
    alias: aliases,
    summary: Object.values(usage),
    recitation: parts.flatMap((part) => [part.arabic, part.pronunciation]),
    body: parts.map((part) => part.meaning),
  };
}

function toCategorizedDua({ aliases, filePath, ...dua }: DuaEntry, categories: DuaCategory[]): CategorizedDua {
  return { ...dua, categoryIds: listCategoryIds(dua.id, categories) };
}

function toCategorySummary({ id, duaCount }: DuaCategory): DuaCategorySummary {
  return { id, duaCount };
}

/** Reads the Quran tables. */
export function writeDuaTables(database: Database): void {
  const entries = parseDuaEntries(readYamlFiles('duas/entries'), database);
  const categories = parseCategories(readYamlFiles(CATEGORY_DIRECTORY), entries);
  const duas = entries.map((entry) => toCategorizedDua(entry, categories));
  writeDocumentTable(database, 'dua_categories', categories, toCategorySummary);
  writeDocumentTable(database, 'duas', duas, toDuaSummary);

  // Search breaks ties by insertion order, and the categories list the everyday duas first.
  const listedIds = categories.flatMap(({ groups }) => listDuaIds(groups));
  const orderedEntries = entries.toSorted(
    (first, second) => listedIds.indexOf(first.id) - listedIds.indexOf(second.id),
  );
  for (const entry of orderedEntries) writeSearchEntries(database, 'duas', entry.id, toSearchTexts(entry));
}
