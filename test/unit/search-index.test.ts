import { createQuranRepository } from '@/lib/adapters/sqlite/quran-repository';
import { createRange } from '@/lib/domain/math';
import { createSearchEntry } from '@/lib/domain/search/documents/entry';
import { rankDocuments } from '@/lib/domain/search/documents/rank';
import { foldText } from '@/lib/domain/search/fold';
import { encodeIndexText } from '@/lib/domain/search/index-text';
import { encodePostingList, intersectPostingLists } from '@/lib/domain/search/posting-list';

import { openBuiltContentDatabase } from '../stand-ins/node-database';

describe('encodeIndexText', () => {
  test('stores folded Bangla in one byte a character', () => {
    const foldedText = foldText('পরম করুণাময়, অতি দয়ালু');
    expect(Buffer.byteLength(encodeIndexText(foldedText))).toBe(foldedText.length);
  });

  test('gives each folded ASCII and Bangla character a distinct code', () => {
    const text = String.fromCodePoint(...createRange(0, 0x80), ...createRange(0x980, 0x80));
    const characters = [...new Set(foldText(`${text} ব্যয়`))];
    expect(new Set(characters.map(encodeIndexText)).size).toBe(characters.length);
  });
});

describe('intersectPostingLists', () => {
  const ID_COUNT = 4001;

  test('restores the ids of a single list', () => {
    expect(intersectPostingLists([[encodePostingList([0, 9, 4000])]], ID_COUNT)).toEqual([0, 9, 4000]);
  });

  test('merges the lists of one group in ascending order', () => {
    expect(intersectPostingLists([[encodePostingList([10, 30]), encodePostingList([2, 30])]], ID_COUNT)).toEqual([
      2, 10, 30,
    ]);
  });

  test('keeps only the ids that every group has', () => {
    expect(intersectPostingLists([[encodePostingList([1, 2])], [encodePostingList([2, 3])]], ID_COUNT)).toEqual([2]);
  });

  test('returns no ids if a group is empty', () => {
    expect(intersectPostingLists([[encodePostingList([1, 2])], []], ID_COUNT)).toEqual([]);
  });
});

test.each(['rain', 'wind', 'moon'])('a match of "%s" is attributed to its own entry', (word) => {
  const entries = ['rain', 'wind', 'moon'].map((title) => createSearchEntry(title, 'title', title));
  expect(rankDocuments(word, entries)).toEqual([word]);
});

test('the word index reaches the last verse', async () => {
  const database = openBuiltContentDatabase();
  const repository = createQuranRepository(database);
  const [lastVerse] = await repository.getVerses({ surah: 114, firstVerse: 6, lastVerse: 6 });
  expect((await repository.search(lastVerse.bangla)).verses).toContainEqual(lastVerse);
  await database.closeAsync();
});
