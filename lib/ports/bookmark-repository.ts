import type { Bookmark } from '@/lib/domain/bookmarks/bookmark';

export interface ReadingPosition {
  surah: number;
  verse: number;
}

export interface BookmarkRepository {
  /** The newest first. */
  listBookmarks(): Promise<Bookmark[]>;
  saveBookmark(bookmark: Bookmark): Promise<void>;
  deleteBookmark(id: string): Promise<void>;
  loadReadingPosition(): Promise<ReadingPosition | null>;
  saveReadingPosition(position: ReadingPosition): Promise<void>;
}
