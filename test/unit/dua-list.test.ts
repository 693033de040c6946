import { createDuaRepository } from '@/lib/adapters/sqlite/dua-repository';
import { getAdjacentEntries, listCategoryEntries, listCategoryRows } from '@/lib/domain/duas/dua-list';
import { getDuaOccasion, OCCASION_GROUP_IDS } from '@/lib/domain/duas/occasion';
import { needsTasbih } from '@/lib/domain/duas/repetition';

import { openBuiltContentDatabase } from '../stand-ins/node-database';

const database = openBuiltContentDatabase();
const repository = createDuaRepository(database);
afterAll(() => database.closeAsync());

function createCategory(id: string) {
  const groups = [
    { id: 'morning', duas: [{ id: 'first' }, { id: 'repeated' }] },
    { id: 'night', duas: [{ id: 'middle' }, { id: 'repeated' }, { id: 'last' }] },
  ];
  return { id, groups };
}

describe('row numbers', () => {
  function listNumbers(categoryId: string): number[] {
    const duaRows = listCategoryRows(createCategory(categoryId)).filter((row) => row.type === 'dua');
    return duaRows.map((row) => row.number);
  }

  test.each(['hisn', 'rabbana'])('continue across the groups of %s', (categoryId) => {
    expect(listNumbers(categoryId)).toEqual([1, 2, 3, 4, 5]);
  });

  test('restart in each group of masnun', () => {
    expect(listNumbers('masnun')).toEqual([1, 2, 1, 2, 3]);
  });
});

describe('getAdjacentEntries', () => {
  const entries = listCategoryEntries(createCategory('masnun'));

  test('the group selects among the entries of a repeated dua', () => {
    expect(getAdjacentEntries(entries, 'repeated', 'night').next.dua.id).toBe('last');
  });

  test('without a group, a repeated dua uses its first entry', () => {
    expect(getAdjacentEntries(entries, 'repeated').previous.dua.id).toBe('first');
  });

  test('the entry after the end of a group has the next group as its origin', () => {
    expect(getAdjacentEntries(entries, 'repeated', 'morning').next.origin).toEqual({
      category: 'masnun',
      group: 'night',
    });
  });

  test('the first entry has no previous', () => {
    expect(getAdjacentEntries(entries, 'first').previous).toBeUndefined();
  });

  test('the last entry has no next', () => {
    expect(getAdjacentEntries(entries, 'last').next).toBeUndefined();
  });

  test('an unlisted dua has neither', () => {
    expect(getAdjacentEntries(entries, 'unlisted')).toEqual({});
  });
});

describe('the current occasion', () => {
  test.each([
    ['fajr', 'morning'],
    ['dhuhr', 'afterPrayer'],
    ['asr', 'evening'],
    ['isha', 'bedtime'],
  ])('during %s is %s', (kind, expectedOccasion) => {
    expect(getDuaOccasion({ currentPrayer: { kind } })).toBe(expectedOccasion);
  });

  test('between sunrise and Dhuhr is morning', () => {
    expect(getDuaOccasion({ currentPrayer: null })).toBe('morning');
  });

  test('always names a group of masnun', async () => {
    const { groups } = await repository.getCategory('masnun');
    expect(groups.map(({ id }) => id)).toEqual(expect.arrayContaining(Object.values(OCCASION_GROUP_IDS)));
  });
});

test.each([
  [3, false],
  [7, true],
])('needsTasbih for a repeat count of %i is %s', (repeatCount, expected) => {
  expect(needsTasbih({ repeatCount })).toBe(expected);
});
