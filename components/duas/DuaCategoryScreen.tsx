import type { FlashListRef } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentsButton } from '@/components/reader/ContentsButton';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { StackScreen } from '@/components/shell/Screen';
import { QueryView } from '@/components/ui/QueryView';
import { DUA_CATEGORY_IDS } from '@/lib/domain/duas/category';
import { type CategoryRow, findHeadingIndex, listCategoryRows } from '@/lib/domain/duas/dua-list';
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
  const listRef = useRef<FlashListRef<CategoryRow>>(null);
  const categoryQuery = useCategory(params.category);
  const { groups = [], rows = [], note = null } = categoryQuery.data ?? {};

  const categoryId = DUA_CATEGORY_IDS.find((id) => id === params.category);
  const initialIndex = params.group ? findHeadingIndex(rows, params.group) : 0;
  const isUnknownGroup = categoryQuery.isSuccess && initialIndex === -1;
  if (!categoryId || isUnknownGroup) return <NotFoundScreen />;

  function scrollToGroup(groupIndex: number): void {
    listRef.current?.scrollToIndex({ index: findHeadingIndex(rows, groups[groupIndex].id) });
  }

  const topicsButton = categoryQuery.isSuccess && (
    <ContentsButton
      label={t('duas.topics')}
      headings={groups.map(({ title }) => title[language])}
      onSelect={scrollToGroup}
    />
  );

  return (
    <StackScreen title={t(`duas.categories.${categoryId}.title`)} actions={topicsButton}>
      <QueryView query={categoryQuery}>
        {() => <CategoryList key={initialIndex} ref={listRef} rows={rows} note={note} initialIndex={initialIndex} />}
      </QueryView>
    </StackScreen>
  );
}
