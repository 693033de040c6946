import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Bookmark, BookmarkType } from '@/lib/domain/bookmarks/bookmark';
import { persistRecord } from '@/lib/store/writes';

import { useServices } from './use-services';
import { useAppDispatch } from './use-store';

const BOOKMARKS_KEY = ['bookmarks'];

export function useBookmarks() {
  const { bookmarks } = useServices();
  // Never dropped: after a failed write, the cache is the only copy of the change.
  return useQuery({ queryKey: BOOKMARKS_KEY, queryFn: () => bookmarks.listBookmarks(), gcTime: Infinity });
}

export function useBookmark(type: BookmarkType, refId: string) {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const { data: allBookmarks } = useBookmarks();
  const id = `${type}:${refId}`;
  const isBookmarked = allBookmarks?.some((bookmark) => bookmark.id === id) ?? false;

  function toggleBookmark(): void {
    if (!allBookmarks) return;
    const bookmark: Bookmark = { id, type, refId, createdAt: clock.getNow() };
    const otherBookmarks = allBookmarks.filter((other) => other.id !== id);
    queryClient.setQueryData(BOOKMARKS_KEY, isBookmarked ? otherBookmarks : [bookmark, ...otherBookmarks]);
    dispatch(
      persistRecord(`bookmark:${id}`, ({ bookmarks }) =>
        isBookmarked ? bookmarks.deleteBookmark(id) : bookmarks.saveBookmark(bookmark),
      ),
    );
  }

  return { isBookmarked, toggleBookmark };
}
