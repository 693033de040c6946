import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContentStyle } from '@/components/shell/use-content-style';
import { QueryView } from '@/components/ui/QueryView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Para } from '@/lib/domain/quran/para';
import type { Surah } from '@/lib/domain/quran/surah';
import { useReadingPosition } from '@/lib/hooks/use-reading-position';
import { useWindowClass } from '@/lib/hooks/use-window-class';

import { ContinueReadingCard } from './ContinueReadingCard';
import { ParaCard, SurahCard } from './IndexCards';

const INDEX_KINDS = ['surahs', 'paras'] as const;
/** Half of the gap between cards. */
const CELL_PADDING = 4;

export function QuranIndex({ surahs, paras }: { surahs: Surah[]; paras: Para[] }) {
  const { t } = useTranslation();
  const { isTablet } = useWindowClass();
  const { paddingHorizontal, paddingBottom } = useContentStyle('wide');
  const { positionQuery } = useReadingPosition();
  const [indexKind, setIndexKind] = useState<(typeof INDEX_KINDS)[number]>('surahs');

  const header = (
    <View className="mb-1 gap-4" style={{ padding: CELL_PADDING }}>
      <QueryView query={positionQuery}>
        {(position) => <ContinueReadingCard surahs={surahs} position={position} />}
      </QueryView>
      <SegmentedControl
        label={t('quran.index')}
        options={INDEX_KINDS.map((value) => ({ value, label: t(`quran.${value}`) }))}
        value={indexKind}
        onChange={setIndexKind}
      />
    </View>
  );

  return (
    <FlashList<Surah | Para>
      data={indexKind === 'surahs' ? surahs : paras}
      numColumns={isTablet ? 2 : 1}
      renderItem={({ item }) => (
        <View className="grow" style={{ padding: CELL_PADDING }}>
          {'first' in item ? (
            <ParaCard para={item} firstSurah={surahs[item.first.surah - 1]} />
          ) : (
            <SurahCard surah={item} />
          )}
        </View>
      )}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingHorizontal: paddingHorizontal - CELL_PADDING, paddingBottom }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
