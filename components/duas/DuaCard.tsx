import { router } from 'expo-router';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { DuaListEntry } from '@/lib/domain/duas/dua-list';
import { localizeDigits } from '@/lib/domain/text/digits';
import { useSetting } from '@/lib/hooks/use-store';

import { getDuaHref } from './dua-href';

interface DuaCardProps {
  entry: DuaListEntry;
  /** Omitted in search results. */
  number?: number;
}

export function DuaCard({ entry, number }: DuaCardProps) {
  const [language] = useSetting('language');
  return (
    <Touchable
      role="link"
      testID="dua-card"
      onPress={() => router.navigate(getDuaHref(entry))}
      className="mb-2 flex-row gap-2.5 rounded-xl border border-line bg-card py-3 pl-2.5 pr-2 active:bg-pressed"
    >
      {number !== undefined && (
        <View className="h-8 w-8 items-center justify-center rounded-full bg-brand-tint">
          <Text isFixedSize variant="caption" weight="bold" tone="brand">
            {localizeDigits(number, language)}
          </Text>
        </View>
      )}
      <View className="flex-1 pl-0.5">
        <Text variant="large" weight="semibold">
          {entry.dua.title[language]}
        </Text>
        <Text tone="muted" numberOfLines={2}>
          {entry.dua.excerpt}
        </Text>
      </View>
    </Touchable>
  );
}
