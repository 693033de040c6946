import { useQuery } from '@tanstack/react-query';

import type { DuaCategoryId } from '@/lib/domain/duas/category';
import type { Dua } from '@/lib/domain/duas/dua';
import {
  type AdjacentEntries,
  type DuaListEntry,
  type DuaOrigin,
  getAdjacentEntries,
  listCategoryEntries,
} from '@/lib/domain/duas/dua-list';
import { useServices } from '@/lib/hooks/use-services';
import type { DuaRepository } from '@/lib/ports/dua-repository';

export interface DuaPage extends AdjacentEntries {
  dua: Dua;
  categoryId: DuaCategoryId;
}

async function loadSearchEntries(duas: DuaRepository, search: string): Promise<DuaListEntry[]> {
  const results = await duas.search(search);
  return results.map((dua) => ({ dua, origin: { search } }));
}

async function loadCategoryEntries(duas: DuaRepository, categoryId: DuaCategoryId): Promise<DuaListEntry[]> {
  const category = await duas.getCategory(categoryId);
  return category ? listCategoryEntries(category) : [];
}

async function loadDuaPage(duas: DuaRepository, id: string, origin: DuaOrigin): Promise<DuaPage | null> {
  const dua = await duas.getDua(id);
  if (!dua) return null;
  // A bookmark or an article's link has no origin, so it gets the first category that lists the dua.
  const categoryId = dua.categoryIds.find((candidate) => candidate === origin.category) ?? dua.categoryIds[0];
  const entries = origin.search
    ? await loadSearchEntries(duas, origin.search)
    : await loadCategoryEntries(duas, categoryId);
  return { dua, categoryId, ...getAdjacentEntries(entries, id, origin.group) };
}

/** A dua with the previous and next entries of the list that `origin` names. The data is null for an unknown `id`. */
export function useDuaPage(id: string, origin: DuaOrigin) {
  const { duas } = useServices();
  return useQuery({ queryKey: ['duas', 'page', id, origin], queryFn: () => loadDuaPage(duas, id, origin) });
}
