import { createQuranRepository } from '@/lib/adapters/sqlite/quran-repository';
import { hasBasmalaHeading } from '@/lib/domain/quran/surah';
import { formatVerseKey } from '@/lib/domain/quran/verse';

import { openBuiltContentDatabase } from '../stand-ins/node-database';

const database = openBuiltContentDatabase();
const repository = createQuranRepository(database);

afterAll(() => database.closeAsync());

test('lists 114 surahs', async () => {
  expect(await repository.listSurahs()).toHaveLength(114);
});

test('a surah has its names, meaning, verse count and place of revelation', async () => {
  const surahs = await repository.listSurahs();
  expect(surahs[1]).toEqual({
    number: 2,
    name: { bn: 'আল-বাকারা', en: 'Al-Baqarah' },
    arabicName: 'البقرة',
    meaning: { bn: 'গাভি', en: 'The Cow' },
    verseCount: 286,
    revelation: 'madani',
  });
});

test('only al-Fatihah and at-Tawbah lack a basmala heading', async () => {
  const numbers = (await repository.listSurahs()).map(({ number }) => number);
  expect(numbers.filter((number) => !hasBasmalaHeading(number))).toEqual([1, 9]);
});

test('the last of 30 paras runs from an-Naba to the end', async () => {
  const paras = await repository.listParas();
  expect(paras.slice(29)).toEqual([{ number: 30, first: { surah: 78, verse: 1 }, last: { surah: 114, verse: 6 } }]);
});

test('a range includes both bounds', async () => {
  const verses = await repository.getVerses({ surah: 2, firstVerse: 281, lastVerse: 283 });
  expect(verses.map(formatVerseKey)).toEqual(['2:281', '2:282', '2:283']);
});

test('a range stops at the end of its surah', async () => {
  expect(await repository.getVerses({ surah: 1, firstVerse: 1, lastVerse: 20 })).toHaveLength(7);
});

test('a verse has its Arabic and its translation', async () => {
  expect(await repository.getVerses({ surah: 2, firstVerse: 1, lastVerse: 1 })).toEqual([
    { surah: 2, verse: 1, arabic: 'الٓمٓ', bangla: 'আলিফ লাম মীম।', sajda: null },
  ]);
});
