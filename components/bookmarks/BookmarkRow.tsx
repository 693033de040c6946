import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getVerseHref } from '@/components/reader/verse-href';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Bookmark } from '@/lib/domain/bookmarks/bookmark';
import { createOpeningExcerpt } from '@/lib/domain/quran/excerpt';
import type { Language } from '@/lib/domain/text/language';
import { getCivilDate } from '@/lib/domain/time/time-zone';
import { type BookmarkTarget, useBookmarkTarget } from '@/lib/hooks/use-bookmark-target';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useTimetable } from '@/lib/hooks/use-timetable';
import { formatVerseTitle } from '@/lib/i18n/verses';

const TYPE_ICONS = { verse: 'book-outline', dua: 'heart-outline', article: 'school-outline' } as const;

interface TargetLink {
  title: string;
  description: string;
  href: Href;
}

function createTargetLink(target: BookmarkTarget, language: Language): TargetLink {
  switch (target.type) {
    case 'verse': {
      const { surah, verse } = target;
      const title = formatVerseTitle(surah, verse.verse, language);
      return { title, description: createOpeningExcerpt(verse.bangla), href: getVerseHref(verse) };
    }
    case 'dua': {
      const { id, title, excerpt } = target.dua;
      return { title: title[language], description: excerpt, href: `/dua/${id}` };
    }
    case 'article': {
      const { id, title, summary } = target.article;
      return { title: title[language], description: summary[language], href: `/learn/${id}` };
    }
  }
}

function MissingTarget({ bookmark }: { bookmark: Bookmark }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { tz } = useTimetable().place;
  return (
    <View className="px-4 pb-3">
      <Text variant="large" weight="semibold" tone="accent">
        {t(`bookmarks.missingTitles.${bookmark.type}`)}
      </Text>
      <Text tone="muted">
        {t('bookmarks.missingMessage', { date: formatDate(getCivilDate(bookmark.createdAt, tz)) })}
      </Text>
    </View>
  );
}

export function BookmarkRow({ bookmark, onDelete }: { bookmark: Bookmark; onDelete: () => void }) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { data: target, isError, refetch } = useBookmarkTarget(bookmark);
  const link = target && createTargetLink(target, language);
  const typeName = t(`bookmarks.types.${bookmark.type}`);

  return (
    // The minimum height is that of a typical loaded row, so the list does not shift as targets load.
    <Card testID="bookmark-row" className="mb-2 min-h-[124px] overflow-hidden p-0">
      <View className="flex-row items-center gap-1.5 pl-4 pr-1">
        <Icon name={TYPE_ICONS[bookmark.type]} size={16} />
        <Text variant="caption" weight="bold" tone="brand" className="flex-1">
          {typeName}
        </Text>
        <IconButton
          icon="trash-outline"
          tone="muted"
          label={t('common.deleteItem', { name: link?.title ?? typeName })}
          onPress={onDelete}
        />
      </View>
      {link && (
        <ListRow
          role="link"
          title={link.title}
          description={link.description}
          onPress={() => router.navigate(link.href)}
          className="grow pt-0"
        />
      )}
      {target === null && <MissingTarget bookmark={bookmark} />}
      {isError && (
        <ListRow title={t('errors.readTitle')} value={t('common.retry')} onPress={() => refetch()} className="pt-0" />
      )}
    </Card>
  );
}
