import type { Instant } from '../time/instant';

export type BookmarkType = 'verse' | 'dua' | 'article';

export interface Bookmark {
  /** `<type>:<refId>`. */
  id: string;
  type: BookmarkType;
  /** `2:255`, a dua id or an article id. These do not change when the content is rebuilt. */
  refId: string;
  createdAt: Instant;
}

export function removeBookmark(bookmarks: Bookmark[], id: string): Bookmark[] {
  return bookmarks.filter((bookmark) => bookmark.id !== id);
}

/** Keeps the newest first, and replaces any bookmark with the same id. */
export function insertBookmark(bookmarks: Bookmark[], bookmark: Bookmark): Bookmark[] {
  return [bookmark, ...removeBookmark(bookmarks, bookmark.id)].sort(
    (first, second) => second.createdAt - first.createdAt,
  );
}
