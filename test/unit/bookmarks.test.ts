import { createBookmarkRepository } from '@/lib/adapters/sqlite/bookmark-repository';
import { createUserDatabase } from '@/lib/adapters/sqlite/user-database';
import { insertBookmark } from '@/lib/domain/bookmarks/bookmark';

import { openNodeDatabase } from '../stand-ins/node-database';

const OLDEST = { id: 'verse:2:255', type: 'verse', refId: '2:255', createdAt: 1 };
const MIDDLE = { id: 'dua:before-sleep', type: 'dua', refId: 'before-sleep', createdAt: 2 };
const NEWEST = { id: 'article:wudu', type: 'article', refId: 'wudu', createdAt: 3 };

async function createRepository(bookmarks = []) {
  const repository = createBookmarkRepository(await createUserDatabase(openNodeDatabase()));
  for (const bookmark of bookmarks) await repository.saveBookmark(bookmark);
  return repository;
}

describe('insertBookmark', () => {
  test('restores a deleted bookmark at its former index', () => {
    expect(insertBookmark([NEWEST, OLDEST], MIDDLE)).toEqual([NEWEST, MIDDLE, OLDEST]);
  });

  test('replaces a bookmark with the same id', () => {
    const replacement = { ...OLDEST, createdAt: 4 };
    expect(insertBookmark([NEWEST, OLDEST], replacement)).toEqual([replacement, NEWEST]);
  });
});

describe('the bookmark repository', () => {
  test('lists the newest first', async () => {
    const repository = await createRepository([MIDDLE, NEWEST, OLDEST]);
    expect(await repository.listBookmarks()).toEqual([NEWEST, MIDDLE, OLDEST]);
  });

  test('deletes only the given id', async () => {
    const repository = await createRepository([OLDEST, NEWEST]);
    await repository.deleteBookmark(NEWEST.id);
    expect(await repository.listBookmarks()).toEqual([OLDEST]);
  });

  test('has no reading position on a fresh install', async () => {
    const repository = await createRepository();
    expect(await repository.loadReadingPosition()).toBeNull();
  });

  test('keeps the latest reading position', async () => {
    const repository = await createRepository();
    await repository.saveReadingPosition({ surah: 36, verse: 12 });
    await repository.saveReadingPosition({ surah: 2, verse: 282 });
    expect(await repository.loadReadingPosition()).toEqual({ surah: 2, verse: 282 });
  });
});
