import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentsButton } from '@/components/reader/ContentsButton';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { StackScreen } from '@/components/shell/Screen';
import { QueryView } from '@/components/ui/QueryView';
import { DUA_CATEGORY_IDS } from '@/lib/domain/duas/category';
import { findHeadingIndex, listCategoryRows } from '@/lib/domain/duas/dua-list';
import { useServices } from '@/lib/hooks/use-services';
import { useSetting } from '@/lib/hooks/use-store';

import { CategoryList } from './CategoryList';

function useCategory(id: string) {
  const { duas } = useServices();
  return useQuery({
    queryKey: ['duas', 'categoryRows', id],
    queryFn: async () => {
      const category = await duas.getCategory(id);
      return category && { ...category, rows: listCategoryRows(category) };
    },
  });
}

export function DuaCategoryScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ category: string; group?: string }>();
  const [language] = useSetting('language');
  const [jumpCount, setJumpCount] = useState(0);
  const categoryQuery = useCategory(params.category);
  const { groups = [], rows = [], note = null } = categoryQuery.data ?? {};

  const categoryId = DUA_CATEGORY_IDS.find((id) => id === params.category);
  const initialIndex = params.group ? findHeadingIndex(rows, params.group) : 0;
  const isUnknownGroup = categoryQuery.isSuccess && initialIndex === -1;
  if (!categoryId || isUnknownGroup) return <NotFoundScreen />;

  /** Remounts the list at the group, because `scrollToIndex` misses its target across rows that are not yet measured. */
  function jumpToGroup(groupIndex: number): void {
    router.setParams({ group: groups[groupIndex].id });
    setJumpCount(jumpCount + 1);
  }

  const topicsButton = categoryQuery.isSuccess && (
    <ContentsButton
      label={t('duas.topics')}
      headings={groups.map(({ title }) => title[language])}
      onSelect={jumpToGroup}
    />
  );

  return (
    <StackScreen title={t(`duas.categories.${categoryId}.title`)} actions={topicsButton}>
      <QueryView query={categoryQuery}>
        {() => (
          <CategoryList key={`${initialIndex}:${jumpCount}`} rows={rows} note={note} initialIndex={initialIndex} />
        )}
      </QueryView>
    </StackScreen>
  );
}
