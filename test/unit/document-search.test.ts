import { createArticleRepository } from '@/lib/adapters/sqlite/article-repository';
import { createDuaRepository } from '@/lib/adapters/sqlite/dua-repository';
import { createSearchEntry } from '@/lib/domain/search/documents/entry';
import { rankDocuments } from '@/lib/domain/search/documents/rank';

import { openBuiltContentDatabase } from '../stand-ins/node-database';

const DUA_QUERIES_BY_ID = {
  'before-sleep': ['ঘুমানোর দোয়া', 'ঘুমের দুআ', "শোয়ার দু'আ", 'ghumanor dua', 'gumanor doa', 'sleep'],
  'on-waking': ['ঘুম থেকে ওঠার', 'ghum theke uthar dua', 'wake up'],
  'fasting-intention': ['সেহরির দোয়া', 'রোযার নিয়্যত', 'rojar niyot'],
  iftar: ['ইফতারির দুয়া', 'iftarer dua', 'ift', 'ذهب الظمأ', 'পিপাসা মিটেছে'],
  'entering-toilet': ['বাথরুম', 'টয়লেট', 'পায়খানা'],
  riding: ['গাড়িতে ওঠার'],
  travel: ['সফরের দোয়া', 'soforer dua'],
  debt: ['ঋণ', 'ঋন', 'রিন', 'rin mukti'],
  'for-parents': ['মা বাবার জন্য', 'rabbir hamhuma'],
  qunut: ['দোয়া কুনুত'],
  'dua-masura': ['দোয়া মাসুরা'],
  'dua-yunus': ['দোয়া ইউনুস'],
  'ayat-al-kursi': ['ayatul kursi'],
};

const ARTICLE_QUERIES_BY_ID = {
  duha: ['চাশতের নামায', 'এশরাক', 'chaster namaj', 'দোহা'],
  wudu: ['ওযুর নিয়ম', 'ojur niyom', 'ablution'],
  'fast-breakers': ['রোজা ভঙ্গের কারণ'],
};

const database = openBuiltContentDatabase();
afterAll(() => database.closeAsync());

describe.each([
  ['dua search', createDuaRepository(database), DUA_QUERIES_BY_ID],
  ['article search', createArticleRepository(database), ARTICLE_QUERIES_BY_ID],
])('%s', (_, repository, queriesById) => {
  const cases = Object.entries(queriesById).flatMap(([id, queries]) => queries.map((query) => [query, id]));

  test.each(cases)('"%s" finds %s first', async (query, expectedId) => {
    const [firstResult] = await repository.search(query);
    expect(firstResult.id).toBe(expectedId);
  });

  test.each(['', '  ', "%_'", 'xyzzy'])('"%s" finds nothing', async (query) => {
    expect(await repository.search(query)).toEqual([]);
  });
});

describe('rankDocuments', () => {
  test('a title match outranks a body match', () => {
    const entries = [createSearchEntry('body', 'body', 'বৃষ্টি'), createSearchEntry('title', 'title', 'বৃষ্টি')];
    expect(rankDocuments('বৃষ্টি', entries)).toEqual(['title', 'body']);
  });

  test('a title with no other keyword outranks a longer title', () => {
    const entries = [createSearchEntry('long', 'title', 'Heavy rain'), createSearchEntry('short', 'title', 'Rain')];
    expect(rankDocuments('rain', entries)).toEqual(['short', 'long']);
  });

  test('a correctly spelt Bangla word does not match by sound', () => {
    const entries = [createSearchEntry('king', 'title', 'রাজা'), createSearchEntry('fast', 'title', 'রোজা')];
    expect(rankDocuments('রোজা', entries)).toEqual(['fast']);
  });
});
