import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StackScreen } from '@/components/shell/Screen';
import { useContentStyle } from '@/components/shell/use-content-style';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import type { Bookmark } from '@/lib/domain/bookmarks/bookmark';
import { useBookmarkActions, useBookmarks } from '@/lib/hooks/use-bookmarks';

import { BookmarkRow } from './BookmarkRow';
import { UndoBar } from './UndoBar';

function NoBookmarks() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="bookmark-outline" title={t('bookmarks.emptyTitle')} message={t('bookmarks.emptyMessage')}>
      <View className="max-w-full flex-row flex-wrap justify-center gap-2">
        <Button label={t('bookmarks.openQuran')} onPress={() => router.dismissTo('/quran')} />
        <Button variant="secondary" label={t('bookmarks.openDuas')} onPress={() => router.dismissTo('/duas')} />
      </View>
    </EmptyState>
  );
}

export function BookmarksScreen() {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const bookmarksQuery = useBookmarks();
  const { saveBookmark, deleteBookmark } = useBookmarkActions();
  const [lastDeleted, setLastDeleted] = useState<Bookmark | null>(null);

  function deleteWithUndo(bookmark: Bookmark): void {
    deleteBookmark(bookmark.id);
    setLastDeleted(bookmark);
  }

  function restoreBookmark(bookmark: Bookmark): void {
    saveBookmark(bookmark);
    setLastDeleted(null);
  }

  return (
    <StackScreen title={t('navigation.bookmarks')}>
      <QueryView query={bookmarksQuery}>
        {(bookmarks) => (
          <FlashList
            data={bookmarks}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <BookmarkRow bookmark={item} onDelete={() => deleteWithUndo(item)} />}
            ListEmptyComponent={NoBookmarks}
            contentContainerStyle={contentStyle}
            maintainVisibleContentPosition={{ disabled: true }}
          />
        )}
      </QueryView>
      {lastDeleted && <UndoBar onUndo={() => restoreBookmark(lastDeleted)} />}
    </StackScreen>
  );
}
