import { createQuranRepository } from '@/lib/adapters/sqlite/quran-repository';
import { formatVerseKey } from '@/lib/domain/quran/verse';
import { MAX_VERSE_RESULTS } from '@/lib/ports/quran-repository';

import { openBuiltContentDatabase } from '../stand-ins/node-database';

const database = openBuiltContentDatabase();
const repository = createQuranRepository(database);

afterAll(() => database.closeAsync());

async function findFirstSurahNumber(query: string): Promise<number | undefined> {
  return (await repository.search(query)).surahs[0]?.number;
}

async function findVerseKeys(query: string): Promise<string[]> {
  return (await repository.search(query)).verses.map(formatVerseKey);
}

describe('surah search', () => {
  test.each(['ইয়াসিন', 'ইয়াছিন', 'সূরা ইয়াসীন', 'ইয়াসিন সুরা', 'yasin', 'Surah Ya-Seen', 'يس', '৩৬', '36', '৩৬ নং সূরা'])(
    '%s finds surah 36 first',
    async (query) => {
      expect(await findFirstSurahNumber(query)).toBe(36);
    },
  );

  test.each([
    ['ফাতেহা', 1],
    ['fatiha', 1],
    ['বাক্বারাহ', 2],
    ['bakarah', 2],
    ['baq', 2],
    ['ইমরান', 3],
    ['বনী ইসরাঈল', 17],
    ['kahaf', 18],
    ['সূরা শূরা', 42],
    ['আর রাহমান', 55],
    ['al rahman', 55],
    ['arrahman', 55],
    ['wakiah', 56],
    ['muluk', 67],
    ['mojammil', 73],
    ['kawser', 108],
    ['ekhlas', 112],
    ['nas', 114],
  ])('%s finds surah %i first', async (query, expected) => {
    expect(await findFirstSurahNumber(query)).toBe(expected);
  });

  test('every surah is found first by each displayed name', async () => {
    for (const { number, name, arabicName } of await repository.listSurahs()) {
      for (const query of [name.bn, name.en, arabicName]) {
        expect({ query, number: await findFirstSurahNumber(query) }).toEqual({ query, number });
      }
    }
  });
});

describe('verse reference search', () => {
  test.each([
    '2:255',
    '২:২৫৫',
    '২ঃ২৫৫',
    '২।২৫৫',
    ' 2 : 255 ',
    '2 255',
    '2.255',
    '2,255',
    '2/255',
    '2-255',
    'সূরা ২ আয়াত ২৫৫',
    'বাকারা ২৫৫',
    'আয়াতুল কুরসী',
    'ayatul kursi',
  ])('%j finds 2:255 alone', async (query) => {
    expect(await findVerseKeys(query)).toEqual(['2:255']);
  });

  test('a range finds each of its verses', async () => {
    expect(await findVerseKeys('2:285-286')).toEqual(['2:285', '2:286']);
  });

  test.each(['2:', '২ঃ'])('the unfinished reference %s finds its surah', async (query) => {
    expect(await findFirstSurahNumber(query)).toBe(2);
  });
});

describe('word search', () => {
  test('রোজা finds both of its spellings', async () => {
    expect(await findVerseKeys('রোজা')).toEqual(expect.arrayContaining(['2:183', '2:187']));
  });

  test('রোজা does not find রাজা', async () => {
    const { verses } = await repository.search('রোজা');
    expect(verses.filter(({ bangla }) => !/রো[জয]া/.test(bangla))).toEqual([]);
  });

  test.each(['দ\u09DFালু', 'দ\u09AF\u09BCালু'])('Unicode form %# of য় finds the verse', async (query) => {
    expect(await findVerseKeys(query)).toContain('1:1');
  });

  test('a word matches its inflected forms', async () => {
    expect(await findVerseKeys('লাহাব')).toEqual(['111:1']);
  });

  test('a word does not match inside another', async () => {
    expect(await findVerseKeys('মুখাপেক্ষী')).not.toContain('112:2');
  });

  test('every word must match, in any order', async () => {
    expect(await findVerseKeys('কোরআন রমজান')).toEqual(['2:185']);
  });

  test.each([
    ['সালাত', '2:3'],
    ['সিয়াম', '2:183'],
    ['কুরআন', '2:185'],
    ['ইবাদত', '2:21'],
  ])('%s finds the translator’s word for it in %s', async (query, expected) => {
    expect(await findVerseKeys(query)).toContain(expected);
  });

  test('a common word returns a bounded list and reports the rest', async () => {
    const { verses, hasMoreVerses } = await repository.search('আল্লাহ');
    expect(verses).toHaveLength(MAX_VERSE_RESULTS);
    expect(hasMoreVerses).toBe(true);
  });

  test('a pasted page of text stays within SQLite’s expression limit', async () => {
    expect(await findVerseKeys('রোজা '.repeat(2000))).toContain('2:183');
  });
});

test.each(['', '  ', '%', '_', "'", '🙂', '0', '115', '1:8', '2:0', '115:1', 'xyzzy'])(
  '%j finds nothing',
  async (query) => {
    expect(await repository.search(query)).toEqual({ surahs: [], verses: [], hasMoreVerses: false });
  },
);
