import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { type Bookmark, type BookmarkType, insertBookmark, removeBookmark } from '@/lib/domain/bookmarks/bookmark';
import { persistRecord } from '@/lib/store/writes';

import { useServices } from './use-services';
import { useAppDispatch } from './use-store';

function useBookmarksQueryOptions() {
  const { bookmarks } = useServices();
  return queryOptions({
    queryKey: ['bookmarks'],
    queryFn: () => bookmarks.listBookmarks(),
    // Never evicted: after a failed write, the cache is the only copy of the change.
    gcTime: Infinity,
    // It compares by index, so it would copy every bookmark after an insertion.
    structuralSharing: false,
  });
}

/** Every bookmark, the newest first. */
export function useBookmarks() {
  return useQuery(useBookmarksQueryOptions());
}

export function useBookmarkActions() {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const { queryKey } = useBookmarksQueryOptions();

  function saveBookmark(bookmark: Bookmark): void {
    queryClient.setQueryData(queryKey, (bookmarks) => bookmarks && insertBookmark(bookmarks, bookmark));
    dispatch(persistRecord(`bookmark:${bookmark.id}`, ({ bookmarks }) => bookmarks.saveBookmark(bookmark)));
  }

  function deleteBookmark(id: string): void {
    queryClient.setQueryData(queryKey, (bookmarks) => bookmarks && removeBookmark(bookmarks, id));
    dispatch(persistRecord(`bookmark:${id}`, ({ bookmarks }) => bookmarks.deleteBookmark(id)));
  }

  return { saveBookmark, deleteBookmark };
}

export function useBookmark(type: BookmarkType, refId: string) {
  const { clock } = useServices();
  const { saveBookmark, deleteBookmark } = useBookmarkActions();
  const { data: bookmarks, refetch } = useBookmarks();
  const id = `${type}:${refId}`;
  const isBookmarked = bookmarks?.some((bookmark) => bookmark.id === id) ?? false;

  function toggleBookmark(): void {
    if (isBookmarked) deleteBookmark(id);
    else saveBookmark({ id, type, refId, createdAt: clock.getNow() });
    // After a failed read there is no cached list to update.
    if (!bookmarks) refetch();
  }

  return { isBookmarked, toggleBookmark };
}
