import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import type { BookmarkType } from '@/lib/domain/bookmarks/bookmark';
import { useBookmark } from '@/lib/hooks/use-bookmarks';

export function BookmarkButton({ type, refId }: { type: BookmarkType; refId: string }) {
  const { t } = useTranslation();
  const { isBookmarked, toggleBookmark } = useBookmark(type, refId);
  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      tone={isBookmarked ? 'brand' : 'ink'}
      label={t(isBookmarked ? 'reader.removeBookmark' : 'reader.addBookmark')}
      onPress={toggleBookmark}
    />
  );
}
