import { Database } from 'node-sqlite3-wasm';
import { stringify } from 'yaml';

import { parseCategories } from '@/scripts/data/duas/categories';
import { parseDuaEntries } from '@/scripts/data/duas/entries';
import { writeSurahTables } from '@/scripts/data/quran/surah-tables';

const TEXT = { bn: 'লেখা', en: 'Text' };
const PART = { arabic: 'بِسْمِ اللَّهِ', pronunciation: 'বিসমিল্লাহ।', meaning: 'আল্লাহর নামে।' };
const DUA = { id: 'sample', title: TEXT, usage: TEXT, parts: [PART], sources: [{ book: 'bukhari', number: 1 }] };

const database = new Database();
beforeAll(() => writeSurahTables(database));
afterAll(() => database.close());

function parseDuas(...overrides) {
  const text = stringify(
    overrides.map((fields) => ({ ...DUA, ...fields })),
    { aliasDuplicateObjects: false },
  );
  return parseDuaEntries([{ path: 'sample.yaml', text }], database);
}

describe('dua entries', () => {
  test('optional fields get their defaults', () => {
    expect(parseDuas({})).toMatchObject([{ kind: 'dua', note: null, parts: [{ label: null, repeatCount: 1 }] }]);
  });

  test('a YAML syntax error names its file', () => {
    expect(() => parseDuaEntries([{ path: 'sample.yaml', text: '- { id' }], database)).toThrow(/^sample.yaml: /);
  });

  test('a duplicate id is refused', () => {
    expect(() => parseDuas({}, {})).toThrow('sample.yaml: id: "sample" is a duplicate');
  });

  test.each([
    ['an unknown field', { notes: TEXT }, 'notes: Invalid key'],
    ['a missing source list', { sources: undefined }, 'sources: Invalid key'],
    ['an empty source list', { sources: [] }, 'sources: the list is empty'],
    ['a missing grade', { sources: [{ book: 'nasai', number: 1 }] }, 'sources.0.grades: nasai 1 needs a grade'],
    [
      'an unknown source verse',
      { sources: [{ quran: '1:8' }] },
      'sources.0.quran: Quran reference "1:8" does not exist',
    ],
    ['Latin digits in Bangla', { usage: { ...TEXT, bn: '3 বার' } }, 'usage.bn: Bangla text has Latin digits'],
  ])('a dua with %s is refused', (_, fields, expectedMessage) => {
    expect(() => parseDuas(fields)).toThrow(`sample.yaml: 0.${expectedMessage}`);
  });

  test.each([
    ['one unvowelled word', { arabic: 'بسم اللَّهِ' }, 'arabic: unvowelled Arabic: بسم'],
    ['Latin letters for Arabic', { arabic: 'bismillah' }, 'arabic: the text has a character that is not Arabic'],
    ['both Arabic and a Quran reference', { quran: '1:1' }, 'quran: Invalid key'],
    ['an unknown word range', { arabic: undefined, quran: '1:1:1-1:9' }, 'quran: Quran reference "1:1:1-1:9" does not'],
    ['a repeat count of 0', { repeat: 0 }, 'repeat: Invalid value'],
  ])('a part with %s is refused', (_, fields, expectedMessage) => {
    expect(() => parseDuas({ parts: [{ ...PART, ...fields }] })).toThrow(`sample.yaml: 0.parts.0.${expectedMessage}`);
  });
});

describe('dua categories', () => {
  const listIds = (count: number) => Array.from({ length: count }, (_, index) => `dua-${index}`);
  const VALID_LISTS = {
    daily: listIds(25),
    masnun: listIds(35),
    hisn: listIds(132),
    rabbana: listIds(40),
    ruqyah: listIds(1),
    fasting: listIds(1),
  };

  function parseLists(overrides, entryCount = 132) {
    const files = Object.entries({ ...VALID_LISTS, ...overrides })
      .filter(([, duas]) => duas !== null)
      .map(([id, duas]) => ({
        path: `duas/categories/${id}.yaml`,
        text: stringify({ groups: [{ id: 'group', title: TEXT, duas }] }),
      }));
    return parseCategories(files, parseDuas(...listIds(entryCount).map((id) => ({ id }))));
  }

  test('the minimum counts are accepted', () => {
    expect(parseLists({}).map(({ duaCount }) => duaCount)).toEqual([25, 35, 132, 40, 1, 1]);
  });

  test('a dua in no category is refused', () => {
    expect(() => parseLists({}, 133)).toThrow('sample.yaml: id: "dua-132" is in no category');
  });

  test.each([
    ['hisn.yaml: groups: expected exactly 132 duas, found 131', { hisn: listIds(131) }],
    ['rabbana.yaml: groups: expected exactly 40 duas, found 41', { rabbana: listIds(41) }],
    ['daily.yaml: groups: expected at least 25 duas, found 24', { daily: listIds(24) }],
    ['masnun.yaml: groups: expected at least 35 duas, found 34', { masnun: listIds(34) }],
    ['fasting.yaml: groups: "dua-0" is a duplicate', { fasting: ['dua-0', 'dua-0'] }],
    ['fasting.yaml: groups.0.duas.0: "unknown" is not the id of a dua', { fasting: ['unknown'] }],
    ['fasting.yaml: the file is missing', { fasting: null }],
    ['other.yaml: unknown category', { other: listIds(1) }],
  ])('the build reports %s', (expectedMessage, lists) => {
    expect(() => parseLists(lists)).toThrow(expectedMessage);
  });
});
