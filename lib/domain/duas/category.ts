import type { DuaSummary } from './dua';
import type { LocalizedText } from '../text/language';

/** In display order. */
export const DUA_CATEGORY_IDS = ['daily', 'masnun', 'hisn', 'rabbana', 'ruqyah', 'fasting'] as const;
export type DuaCategoryId = (typeof DUA_CATEGORY_IDS)[number];

export interface DuaCategorySummary {
  id: DuaCategoryId;
  /** Distinct duas. */
  duaCount: number;
}

export interface DuaGroup {
  id: string;
  title: LocalizedText;
  duas: DuaSummary[];
}

/** A dua may appear in several groups of a category, but only once in each group. */
export interface DuaCategory extends DuaCategorySummary {
  note: LocalizedText | null;
  groups: DuaGroup[];
}
