import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';

import { parseQuranReference } from '@/lib/domain/quran/reference';
import { foldText } from '@/lib/domain/search/fold';
import { getQuranArabic } from '@/scripts/data/quran/quran-arabic';
import { DATA_DIRECTORY } from '@/scripts/paths';

function readEntries(fileName: string) {
  return parse(readFileSync(path.join(DATA_DIRECTORY, 'duas/entries', fileName), 'utf8'));
}

const rabbanas = readEntries('rabbana.yaml');
const passages = readEntries('quran-passages.yaml');

test('there are 40 distinct Rabbana passages', () => {
  expect(new Set(rabbanas.map(({ parts }) => parts[0].quran)).size).toBe(40);
});

test.each(rabbanas)('$id begins with the word rabbana', ({ parts }) => {
  const [firstWord] = getQuranArabic(parts[0].quran).split(' ');
  expect(foldText(firstWord)).toBe('ربنا');
});

test.each([...rabbanas, ...passages])(
  'the first source of $id cites the verses that it quotes',
  ({ parts, sources }) => {
    const { surah, firstVerse } = parseQuranReference(parts[0].quran);
    const { lastVerse } = parseQuranReference(parts.at(-1).quran);
    expect(parseQuranReference(sources[0].quran)).toEqual({ surah, firstVerse, lastVerse, words: null });
  },
);
