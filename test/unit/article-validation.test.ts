import { Database } from 'node-sqlite3-wasm';
import { stringify } from 'yaml';

import { parseArticles } from '@/scripts/data/articles/articles';
import { writeDocumentTable } from '@/scripts/data/content/document-table';
import { writeSurahTables } from '@/scripts/data/quran/surah-tables';

const TEXT = { bn: 'লেখা', en: 'Text' };
const PATH = 'articles/rules/01-sample.yaml';

const database = new Database();
beforeAll(() => {
  writeSurahTables(database);
  writeDocumentTable(database, 'duas', [{ id: 'sana', title: TEXT }], (dua) => dua);
});
afterAll(() => database.close());

function createBody(block) {
  return { answer: 'উত্তর', sections: [{ heading: 'শিরোনাম', blocks: [block] }], keyPoints: ['মূল কথা'] };
}

function createFile(fields = {}, path = PATH) {
  const body = { bn: createBody({ paragraph: 'লেখা' }) };
  const sources = [{ book: 'muslim', number: 1 }];
  return { path, text: stringify({ icon: 'water-outline', title: TEXT, summary: TEXT, body, sources, ...fields }) };
}

test.each([
  ['no source', { sources: [] }, 'sources: the list is empty'],
  ['an unknown icon', { icon: 'unknown' }, 'icon: "unknown" is not an Ionicons name'],
  ['an unknown field', { author: 'Name' }, 'author: Invalid key'],
])('an article with %s is refused', (_, fields, expectedMessage) => {
  expect(() => parseArticles([createFile(fields)], database)).toThrow(`${PATH}: ${expectedMessage}`);
});

test.each([
  ['an unknown kind', { quote: 'লেখা' }, ': expected one of the keys'],
  ['two kinds', { paragraph: 'লেখা', note: 'লেখা' }, '.note: Invalid key'],
  ['Latin digits', { steps: ['3 বার'] }, '.steps.0: Bangla text has Latin digits'],
  ['a ragged table', { table: { columns: ['ক', 'খ'], rows: [['গ']] } }, '.table: every row must have 2 cells'],
  [
    'a missing grade',
    { narration: { text: 'লেখা', sources: [{ book: 'tirmidhi', number: 1 }] } },
    '.narration.sources.0.grades: tirmidhi 1 needs a grade',
  ],
  ['an unknown dua', { dua: 'unknown' }, '.dua: "unknown" is not the id of a dua'],
  ['an unknown verse', { verse: '1:8' }, '.verse: Quran reference "1:8" does not exist'],
  ['a word range', { verse: '1:1:1-1:2' }, '.verse: expected whole verses'],
  ['a link to an unknown dua', { link: { dua: 'unknown' } }, '.link.dua: "unknown" is not the id of a dua'],
  ['a link to an unknown article', { link: { article: 'unknown' } }, '.link.article: "unknown" is not the id of an'],
  ['a link to an unknown verse', { link: { verse: '115:1' } }, '.link.verse: Quran reference "115:1" does not exist'],
  ['a link to an unknown screen', { link: { screen: 'unknown' } }, '.link.screen: Invalid type'],
])('a block with %s is refused', (_, block, expectedMessage) => {
  const file = createFile({ body: { bn: createBody(block) } });
  expect(() => parseArticles([file], database)).toThrow(`${PATH}: body.bn.sections.0.blocks.0${expectedMessage}`);
});

test('an id that two sections share is refused', () => {
  const files = [createFile(), createFile({}, 'articles/qa/02-sample.yaml')];
  expect(() => parseArticles(files, database)).toThrow('articles/qa/02-sample.yaml: the id "sample" is a duplicate');
});

test.each(['articles/other/01-sample.yaml', 'articles/rules/sample.yaml'])('the path %s is refused', (path) => {
  expect(() => parseArticles([createFile({}, path)], database)).toThrow(`${path}: the path must be`);
});

test('an English body may have Latin digits', () => {
  const body = { bn: createBody({ paragraph: '৩ বার' }), en: createBody({ paragraph: '3 times' }) };
  const [article] = parseArticles([createFile({ body })], database);
  expect(article.body.en.sections[0].blocks).toEqual([{ kind: 'paragraph', text: '3 times' }]);
});

test('a link carries the title of an article that is read later', () => {
  const title = { bn: 'বিতর', en: 'Witr' };
  const body = { bn: createBody({ link: { article: 'witr' } }) };
  const [article] = parseArticles([createFile({ body }), createFile({ title }, 'articles/qa/01-witr.yaml')], database);
  expect(article.body.bn.sections[0].blocks).toEqual([
    { kind: 'link', target: { kind: 'article', id: 'witr', title } },
  ]);
});
