import type { Bookmark } from '@/lib/domain/bookmarks/bookmark';
import type { VerseKey } from '@/lib/domain/quran/verse';

export interface BookmarkRepository {
  /** The newest first. */
  listBookmarks(): Promise<Bookmark[]>;
  saveBookmark(bookmark: Bookmark): Promise<void>;
  deleteBookmark(id: string): Promise<void>;
  loadReadingPosition(): Promise<VerseKey | null>;
  saveReadingPosition(position: VerseKey): Promise<void>;
}
