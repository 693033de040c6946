import type { DuaCategory, DuaCategoryId, DuaGroup } from './category';
import type { DuaSummary } from './dua';

/** Identifies the list that a dua was opened from: a group of a category, or the results of a search. */
export type DuaOrigin = { category?: string; group?: string; search?: string };

export interface DuaListEntry {
  dua: DuaSummary;
  origin: DuaOrigin;
}

export interface AdjacentEntries {
  previous?: DuaListEntry;
  next?: DuaListEntry;
}

export type CategoryRow = { type: 'heading'; group: DuaGroup } | ({ type: 'dua'; number: number } & DuaListEntry);

/** These are named after their counts, so their numbers continue across groups. Other categories restart at 1. */
const CONTINUOUSLY_NUMBERED_IDS: DuaCategoryId[] = ['hisn', 'rabbana'];

/** Each group's heading followed by its duas. A dua that is in several groups has a row in each. */
export function listCategoryRows({ id, groups }: DuaCategory): CategoryRow[] {
  const rows: CategoryRow[] = [];
  let number = 0;
  for (const group of groups) {
    if (!CONTINUOUSLY_NUMBERED_IDS.includes(id)) number = 0;
    rows.push({ type: 'heading', group });
    for (const dua of group.duas) {
      number += 1;
      rows.push({ type: 'dua', number, dua, origin: { category: id, group: group.id } });
    }
  }
  return rows;
}

/** The index of a group's heading in `rows`, or -1. */
export function findHeadingIndex(rows: CategoryRow[], groupId: string): number {
  return rows.findIndex((row) => row.type === 'heading' && row.group.id === groupId);
}

export function listCategoryEntries(category: DuaCategory): DuaListEntry[] {
  return listCategoryRows(category).filter((row) => row.type === 'dua');
}

/** The entries around `duaId`. Where it is listed more than once, `groupId` selects the entry; the default is the first. */
export function getAdjacentEntries(entries: DuaListEntry[], duaId: string, groupId?: string): AdjacentEntries {
  const matches = entries.filter(({ dua }) => dua.id === duaId);
  if (matches.length === 0) return {};
  const index = entries.indexOf(matches.find(({ origin }) => origin.group === groupId) ?? matches[0]);
  return { previous: entries[index - 1], next: entries[index + 1] };
}
