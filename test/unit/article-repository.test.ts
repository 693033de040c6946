import { createArticleRepository } from '@/lib/adapters/sqlite/article-repository';
import { createDuaRepository } from '@/lib/adapters/sqlite/dua-repository';
import { createQuranRepository } from '@/lib/adapters/sqlite/quran-repository';

import { openBuiltContentDatabase } from '../stand-ins/node-database';

const database = openBuiltContentDatabase();
const repository = createArticleRepository(database);
afterAll(() => database.closeAsync());

async function listBlocks(articleId: string) {
  const { body } = await repository.getArticle(articleId);
  return body.bn.sections.flatMap((section) => section.blocks);
}

test('summaries are ordered by section', async () => {
  const sectionIds = (await repository.listSummaries()).map(({ sectionId }) => sectionId);
  expect([...new Set(sectionIds)]).toEqual(['rules', 'masail', 'qa', 'sunnah', 'mistakes']);
});

test('the file number orders a section', async () => {
  const ids = (await repository.listSummaries()).map(({ id }) => id);
  expect(ids.slice(0, 3)).toEqual(['wudu', 'ghusl-tayammum', 'prayer-times']);
});

test.each(Object.entries({ rules: 15, masail: 8, qa: 8, sunnah: 8, mistakes: 8 }))(
  '%s has at least %i articles',
  async (id, minCount) => {
    const summaries = await repository.listSummaries();
    expect(summaries.filter(({ sectionId }) => sectionId === id).length).toBeGreaterThanOrEqual(minCount);
  },
);

test('a dua block holds the whole dua', async () => {
  const dua = await createDuaRepository(database).getDua('sana');
  expect(await listBlocks('two-rakahs')).toContainEqual({ kind: 'dua', dua });
});

test('a verse block holds the Arabic and the translation', async () => {
  const verses = await createQuranRepository(database).getVerses({ surah: 5, firstVerse: 6, lastVerse: 6 });
  expect(await listBlocks('ghusl-tayammum')).toContainEqual(expect.objectContaining({ kind: 'verse', verses }));
});

test('an unknown id gives null', async () => {
  expect(await repository.getArticle('unknown')).toBeNull();
});
