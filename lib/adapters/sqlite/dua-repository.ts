import type { DuaCategory, DuaCategorySummary } from '@/lib/domain/duas/category';
import type { DuaSummary } from '@/lib/domain/duas/dua';
import type { CategorizedDua, DuaRepository } from '@/lib/ports/dua-repository';

import { createDocumentCollection } from './document-collection';
import type { ReadonlySqlDatabase } from './sql-database';

export function createDuaRepository(database: ReadonlySqlDatabase): DuaRepository {
  const categories = createDocumentCollection<DuaCategorySummary, DuaCategory>(database, 'dua_categories');
  const duas = createDocumentCollection<DuaSummary, CategorizedDua>(database, 'duas');
  return {
    listCategories: categories.listSummaries,
    getCategory: categories.getDocument,
    getDua: duas.getDocument,
    getSummaries: duas.getSummaries,
    search: duas.search,
  };
}
