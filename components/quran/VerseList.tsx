import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import type { Surah } from '@/lib/domain/quran/surah';
import { formatVerseKey } from '@/lib/domain/quran/verse';
import type { SurahText } from '@/lib/hooks/use-quran';

import { SurahHeading } from './SurahHeading';
import { useReaderPadding } from './use-reader-padding';
import { VerseCard } from './VerseCard';

/** A verse is viewable when it is wholly visible or covers a fifth of the viewport. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 20, minimumViewTime: 250 };

interface VerseListProps {
  surah: Surah;
  text: SurahText;
  /** The verse at the top on mount. Later values are ignored. */
  initialVerse: number;
  footer: ReactElement;
  onTopVerseChange: (verse: number) => void;
}

export function VerseList({ surah, text, initialVerse, footer, onTopVerseChange }: VerseListProps) {
  const padding = useReaderPadding();
  const [startIndex, setStartIndex] = useState(initialVerse - 1);
  const verses = useMemo(() => text.verses.slice(startIndex), [text, startIndex]);

  return (
    <FlashList
      testID="verse-list"
      data={verses}
      keyExtractor={formatVerseKey}
      getItemType={({ verse }) => (verse === 1 ? 'verseWithHeading' : 'verse')}
      renderItem={({ item }) => (
        <View className="gap-3 pt-3">
          {item.verse === 1 && <SurahHeading surah={surah} basmala={text.basmala} />}
          <VerseCard surah={surah} verse={item} />
        </View>
      )}
      ListFooterComponent={footer}
      contentContainerStyle={padding}
      onLoad={() => setStartIndex(0)}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems: [topItem] }) => topItem && onTopVerseChange(topItem.item.verse)}
    />
  );
}
