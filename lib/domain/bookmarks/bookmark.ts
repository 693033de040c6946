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
