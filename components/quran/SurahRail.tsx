import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContentStyle } from '@/components/shell/use-content-style';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Surah } from '@/lib/domain/quran/surah';
import { useSetting } from '@/lib/hooks/use-store';
import { GUTTER } from '@/lib/theme/layout';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { NumberBadge } from './NumberBadge';

export const RAIL_WIDTH = 280;

function RailRow({ surah, isCurrent }: { surah: Surah; isCurrent: boolean }) {
  const [language] = useSetting('language');
  return (
    <Touchable
      role="radio"
      aria-checked={isCurrent}
      // Changing the parameters keeps the screen mounted, and with it the rail's scroll offset.
      onPress={() => router.setParams({ surah: String(surah.number), verse: undefined })}
      className={mergeClasses(
        'flex-row items-center gap-3 rounded-xl border px-2 py-1',
        isCurrent ? 'border-brand-line bg-card' : 'border-transparent bg-page',
      )}
    >
      <NumberBadge value={surah.number} />
      <Text weight={isCurrent ? 'bold' : 'regular'} tone={isCurrent ? 'brand' : 'ink'} className="flex-1">
        {surah.name[language]}
      </Text>
    </Touchable>
  );
}

export function SurahRail({ surahs, currentNumber }: { surahs: Surah[]; currentNumber: number }) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  return (
    <View
      role="radiogroup"
      aria-label={t('quran.surahs')}
      className="border-r border-line"
      style={{ width: RAIL_WIDTH }}
    >
      <FlashList
        data={surahs}
        keyExtractor={({ number }) => String(number)}
        renderItem={({ item }) => <RailRow surah={item} isCurrent={item.number === currentNumber} />}
        initialScrollIndex={currentNumber - 1}
        initialScrollIndexParams={{ viewOffset: -GUTTER }}
        contentContainerStyle={{ ...contentStyle, paddingHorizontal: GUTTER }}
      />
    </View>
  );
}
