import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContentStyle } from '@/components/shell/use-content-style';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { DuaGroup } from '@/lib/domain/duas/category';
import type { CategoryRow } from '@/lib/domain/duas/dua-list';
import type { LocalizedText } from '@/lib/domain/text/language';
import { useSetting } from '@/lib/hooks/use-store';

import { DuaCard } from './DuaCard';

function GroupHeading({ group }: { group: DuaGroup }) {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 pb-2 pt-4">
      <Text role="heading" aria-level={2} variant="large" weight="bold" tone="brand" className="shrink">
        {group.title[language]}
      </Text>
      <Pill label={t('duas.duaCount', { count: group.duas.length })} />
    </View>
  );
}

function renderRow({ item: row }: { item: CategoryRow }) {
  return row.type === 'heading' ? <GroupHeading group={row.group} /> : <DuaCard entry={row} number={row.number} />;
}

function getRowKey(row: CategoryRow): string {
  return row.type === 'heading' ? row.group.id : `${row.origin.group}/${row.dua.id}`;
}

interface CategoryListProps {
  rows: CategoryRow[];
  note: LocalizedText | null;
  initialIndex: number;
}

export function CategoryList({ rows, note, initialIndex }: CategoryListProps) {
  const [language] = useSetting('language');
  const contentStyle = useContentStyle();
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={(row) => row.type}
      // Scrolling to index 0 would hide the note above it.
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      ListHeaderComponent={note && <Notice message={note[language]} className="mt-4" />}
      contentContainerStyle={{ ...contentStyle, paddingTop: 0 }}
    />
  );
}
