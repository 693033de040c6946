import { createQuranRepository } from '@/lib/adapters/sqlite/quran-repository';
import { createOpeningExcerpt, createSearchExcerpt } from '@/lib/domain/quran/excerpt';
import { findPara } from '@/lib/domain/quran/para';
import { typesetVerse } from '@/lib/domain/quran/typeset-verse';
import { parseVerseNumber } from '@/lib/domain/quran/verse-number';
import { formatSharedVerse } from '@/lib/i18n/verses';

import { openBuiltContentDatabase } from '../stand-ins/node-database';

const database = openBuiltContentDatabase();
const repository = createQuranRepository(database);

afterAll(() => database.closeAsync());

async function getVerse(surah, verseNumber) {
  const [verse] = await repository.getVerses({ surah, firstVerse: verseNumber, lastVerse: verseNumber });
  return verse;
}

function listMatches(translation, queryText) {
  return createSearchExcerpt(translation, queryText)
    .filter(({ isMatch }) => isMatch)
    .map(({ text }) => text);
}

describe('parseVerseNumber', () => {
  test.each([
    ['1', 1],
    ['২৮৬', 286],
    [' 255 ', 255],
  ])('parses %j', (text, expected) => {
    expect(parseVerseNumber(text, 286)).toBe(expected);
  });

  test.each(['', '0', '287', '-1', '2.5', 'abc'])('rejects %j', (text) => {
    expect(parseVerseNumber(text, 286)).toBeNull();
  });
});

test.each([
  [1, 1, 1],
  [2, 141, 1],
  [2, 142, 2],
  [3, 1, 3],
  [114, 6, 30],
])('verse %i:%i is in para %i', async (surah, verse, expected) => {
  expect(findPara(await repository.listParas(), { surah, verse }).number).toBe(expected);
});

describe('typesetVerse', () => {
  test('appends the verse number in Arabic digits', async () => {
    const verse = await getVerse(2, 255);
    expect(typesetVerse(verse)).toBe(`${verse.arabic}\u00A0\u06DD٢٥٥`);
  });

  test('separates the sajda mark from the last letter', async () => {
    expect(typesetVerse(await getVerse(96, 19))).toContain('\u0628\u00A0\u06E9');
  });

  test.each([2, 3, 29, 30, 31, 32])('separates the two maddas of Alif Lam Mim in surah %i', async (surah) => {
    expect(typesetVerse(await getVerse(surah, 1))).toContain('\u0644\u0653\u0640\u0645\u0653');
  });
});

describe('excerpts', () => {
  test('a short translation is not truncated', () => {
    expect(createOpeningExcerpt('আলিফ লাম মীম।')).toBe('আলিফ লাম মীম।');
  });

  test('a long translation is truncated after a whole word', async () => {
    const { bangla } = await getVerse(2, 282);
    expect(createOpeningExcerpt(bangla).split(' ')).toEqual([...bangla.split(' ').slice(0, 12), '…']);
  });

  test('a search marks whole words, in any spelling', () => {
    expect(listMatches('রাজা রোযার কথা বললেন', 'রোজা')).toEqual(['রোযার']);
  });

  test('a search by reference marks no word', async () => {
    expect(listMatches((await getVerse(2, 255)).bangla, '2:255')).toEqual([]);
  });

  test.each(['রোজা', 'সালাত', 'সাক্ষী'])('the excerpt of every result for %s contains a match', async (queryText) => {
    const { verses } = await repository.search(queryText);
    expect(verses).not.toEqual([]);
    expect(verses.filter(({ bangla }) => listMatches(bangla, queryText).length === 0)).toEqual([]);
  });
});

test('a shared verse has its reference, Arabic, translation and credit', async () => {
  const [, baqarah] = await repository.listSurahs();
  const verse = await getVerse(2, 255);
  expect(formatSharedVerse(baqarah, verse, 'bn').split('\n\n')).toEqual([
    'সূরা আল-বাকারা ২:২৫৫',
    verse.arabic,
    verse.bangla,
    expect.stringContaining('মুহিউদ্দীন খান'),
  ]);
});
