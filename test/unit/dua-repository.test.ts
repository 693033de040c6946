import { createDuaRepository } from '@/lib/adapters/sqlite/dua-repository';
import { getQuranArabic } from '@/scripts/data/quran/quran-arabic';

import { openBuiltContentDatabase } from '../stand-ins/node-database';

const database = openBuiltContentDatabase();
const repository = createDuaRepository(database);
afterAll(() => database.closeAsync());

async function listDuas(categoryId: string) {
  const { groups } = await repository.getCategory(categoryId);
  return groups.flatMap((group) => group.duas);
}

test('the six categories are in display order', async () => {
  const categories = await repository.listCategories();
  expect(categories.map(({ id }) => id)).toEqual(['daily', 'masnun', 'hisn', 'rabbana', 'ruqyah', 'fasting']);
});

test('each category count is its number of distinct duas', async () => {
  for (const category of await repository.listCategories()) {
    const duaIds = (await listDuas(category.id)).map(({ id }) => id);
    expect(category.duaCount).toBe(new Set(duaIds).size);
  }
});

test.each([
  ['hisn', 132],
  ['rabbana', 40],
])('%s has exactly %i duas', async (id, expectedCount) => {
  expect(await listDuas(id)).toHaveLength(expectedCount);
});

test.each([
  ['daily', 25],
  ['masnun', 35],
])('%s has at least %i duas', async (id, minCount) => {
  expect((await listDuas(id)).length).toBeGreaterThanOrEqual(minCount);
});

test('a dua carries its graded source', async () => {
  const { sources } = await repository.getDua('iftar');
  expect(sources[0]).toEqual({
    kind: 'hadith',
    book: 'abudawud',
    number: 2357,
    grades: [{ grade: 'hasan', by: 'albani' }],
  });
});

test('a dua names the categories that list it', async () => {
  expect((await repository.getDua('iftar')).categoryIds).toEqual(['hisn', 'fasting']);
});

test('a Quranic dua has the Arabic of its verses', async () => {
  const { parts } = await repository.getDua('ayat-al-kursi');
  expect(parts).toMatchObject([{ arabic: getQuranArabic('2:255'), quranRange: { surah: 2, firstVerse: 255 } }]);
});

test('summaries keep the order of the ids and omit unknown ids', async () => {
  const summaries = await repository.getSummaries(['travel', 'unknown', 'iftar']);
  expect(summaries.map(({ id }) => id)).toEqual(['travel', 'iftar']);
});

test.each(['getCategory', 'getDua'])('%s returns null for an unknown id', async (methodName) => {
  expect(await repository[methodName]('unknown')).toBeNull();
});
