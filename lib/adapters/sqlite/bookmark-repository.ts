import type { VerseKey } from '@/lib/domain/quran/verse';
import type { BookmarkRepository } from '@/lib/ports/bookmark-repository';

import { buildDelete, buildUpsert, type UserDatabase } from './user-database';

export function createBookmarkRepository(database: UserDatabase): BookmarkRepository {
  return {
    listBookmarks: () => database.readRows('SELECT * FROM bookmarks ORDER BY createdAt DESC, id DESC'),
    saveBookmark: (bookmark) => database.commitStatements(buildUpsert('bookmarks', { ...bookmark })),
    deleteBookmark: (id) => database.commitStatements(buildDelete('bookmarks', id)),
    async loadReadingPosition() {
      const [position] = await database.readRows<VerseKey>('SELECT surah, verse FROM reading_position');
      return position ?? null;
    },
    saveReadingPosition: ({ surah, verse }) =>
      database.commitStatements(buildUpsert('reading_position', { id: 1, surah, verse })),
  };
}
