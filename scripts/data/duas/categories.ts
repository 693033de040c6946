import * as v from 'valibot';

import { DUA_CATEGORY_IDS, type DuaCategory, type DuaCategoryId, type DuaGroup } from '@/lib/domain/duas/category';
import type { Dua } from '@/lib/domain/duas/dua';

import { assertNoErrors } from '../assert-no-errors';
import type { DuaEntry } from './entries';
import { toDuaSummary } from './summary';
import { createParserSchema } from '../../parser-schema';
import { findDuplicates } from '../content/duplicates';
import { createListSchema, idSchema, localizedTextSchema } from '../content/schemas';
import { parseYamlFiles, type YamlFile } from '../content/yaml-files';

export const CATEGORY_DIRECTORY = 'duas/categories';

const EXACT_COUNTS: Partial<Record<DuaCategoryId, number>> = { hisn: 132, rabbana: 40 };
const MIN_COUNTS: Partial<Record<DuaCategoryId, number>> = { daily: 25, masnun: 35 };

function getCategoryPath(id: DuaCategoryId): string {
  return `${CATEGORY_DIRECTORY}/${id}.yaml`;
}

function createCategorySchema(duas: Dua[]) {
  const summariesById = new Map(duas.map((dua) => [dua.id, toDuaSummary(dua)]));
  const duaSchema = createParserSchema((id) => summariesById.get(id) ?? null, 'the id of a dua');
  const groupSchema = v.strictObject({ id: idSchema, title: localizedTextSchema, duas: createListSchema(duaSchema) });
  return v.strictObject({ note: v.nullish(localizedTextSchema, null), groups: createListSchema(groupSchema) });
}

/** Returns exactly one file for each of `DUA_CATEGORY_IDS`, in that order. */
function orderCategoryFiles(files: YamlFile[]): YamlFile[] {
  const expectedPaths = DUA_CATEGORY_IDS.map(getCategoryPath);
  const actualPaths = files.map((file) => file.path);
  assertNoErrors([
    ...expectedPaths.filter((path) => !actualPaths.includes(path)).map((path) => `${path}: the file is missing`),
    ...actualPaths.filter((path) => !expectedPaths.includes(path)).map((path) => `${path}: unknown category`),
  ]);
  return expectedPaths.map((path) => files[actualPaths.indexOf(path)]);
}

function listCategoryErrors({ id, groups, duaCount }: DuaCategory): string[] {
  const exactCount = EXACT_COUNTS[id];
  const minCount = MIN_COUNTS[id];
  const groupLists = groups.map((group) => group.duas);
  // A category with an exact count may not repeat a dua even in different groups.
  const uniqueLists = exactCount ? [groupLists.flat()] : groupLists;
  const duplicates = [...findDuplicates(groups), ...uniqueLists.flatMap(findDuplicates)];
  const errors = duplicates.map((duplicate) => `"${duplicate.id}" is a duplicate`);
  if (exactCount && duaCount !== exactCount) errors.push(`expected exactly ${exactCount} duas, found ${duaCount}`);
  if (minCount && duaCount < minCount) errors.push(`expected at least ${minCount} duas, found ${duaCount}`);
  return errors.map((error) => `${getCategoryPath(id)}: groups: ${error}`);
}

export function listDuaIds(groups: DuaGroup[]): string[] {
  return groups.flatMap((group) => group.duas.map((dua) => dua.id));
}

export function listCategoryIds(duaId: string, categories: DuaCategory[]): DuaCategoryId[] {
  return categories.filter(({ groups }) => listDuaIds(groups).includes(duaId)).map((category) => category.id);
}

export function parseCategories(files: YamlFile[], entries: DuaEntry[]): DuaCategory[] {
  const categories = parseYamlFiles(orderCategoryFiles(files), createCategorySchema(entries)).map(
    (category, index) => ({
      ...category,
      id: DUA_CATEGORY_IDS[index],
      duaCount: new Set(listDuaIds(category.groups)).size,
    }),
  );
  const unlistedEntries = entries.filter(({ id }) => listCategoryIds(id, categories).length === 0);
  assertNoErrors([
    ...categories.flatMap(listCategoryErrors),
    ...unlistedEntries.map(({ filePath, id }) => `${filePath}: id: "${id}" is in no category`),
  ]);
  return categories;
}
