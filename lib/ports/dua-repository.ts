import type { DuaCategory, DuaCategoryId, DuaCategorySummary } from '@/lib/domain/duas/category';
import type { Dua, DuaSummary } from '@/lib/domain/duas/dua';

export interface CategorizedDua extends Dua {
  /** The categories that list the dua, in display order. Never empty. */
  categoryIds: DuaCategoryId[];
}

export interface DuaRepository {
  /** In display order. */
  listCategories(): Promise<DuaCategorySummary[]>;
  getCategory(id: string): Promise<DuaCategory | null>;
  getDua(id: string): Promise<CategorizedDua | null>;
  /** In the order of `ids`, omitting unknown ids. */
  getSummaries(ids: string[]): Promise<DuaSummary[]>;
  /** Best match first. */
  search(text: string): Promise<DuaSummary[]>;
}
