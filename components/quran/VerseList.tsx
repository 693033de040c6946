import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import type { Surah } from '@/lib/domain/quran/surah';
import { formatVerseKey, type Verse } from '@/lib/domain/quran/verse';

import { useListEstimates } from './use-list-estimates';
import { useReaderPadding } from './use-reader-padding';
import { VerseCard } from './VerseCard';

/** A verse is viewable when it is wholly visible or covers a fifth of the viewport. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 20, minimumViewTime: 250 };

interface VerseListProps {
  surah: Surah;
  verses: Verse[];
  /** The verse at the top on mount. Later values are ignored. */
  initialVerse: number;
  header: ReactElement;
  footer: ReactElement;
  onTopVerseChange: (verse: number) => void;
}

export function VerseList({ surah, verses, initialVerse, header, footer, onTopVerseChange }: VerseListProps) {
  const listRef = useRef<FlashListRef<Verse>>(null);
  const [initialIndex] = useState(initialVerse - 1);
  const hasInitialScroll = initialIndex > 0;
  const [isPositioned, setIsPositioned] = useState(!hasInitialScroll);
  const padding = useReaderPadding();
  const estimates = useListEstimates(verses.slice(0, initialIndex));
  // FlashList has no prop for the estimated height: it uses the first item that it measures.
  const firstItemStyle = { minHeight: isPositioned ? 0 : estimates.itemHeight };

  // `initialScrollIndex` trusts estimated heights and misses by whole verses. `scrollToIndex` measures first.
  async function scrollToInitialVerse(): Promise<void> {
    await listRef.current?.scrollToIndex({ index: initialIndex, animated: false });
    setIsPositioned(true);
    listRef.current?.recomputeViewableItems();
  }

  function reportTopVerse({ viewableItems }: { viewableItems: ViewToken<Verse>[] }): void {
    if (isPositioned && viewableItems.length > 0) onTopVerseChange(viewableItems[0].item.verse);
  }

  return (
    <FlashList
      ref={listRef}
      testID="verse-list"
      data={verses}
      keyExtractor={formatVerseKey}
      renderItem={({ item, index }) => (
        <View className="pt-3" style={index === 0 && firstItemStyle}>
          <VerseCard surah={surah} verse={item} isHighlighted={hasInitialScroll && index === initialIndex} />
          {/* `scrollToIndex` stops at the end of the last item, so it would not reach a `ListFooterComponent`. */}
          {item.verse === surah.verseCount && footer}
        </View>
      )}
      ListHeaderComponent={header}
      style={{ opacity: isPositioned ? 1 : 0 }}
      contentContainerStyle={padding}
      drawDistance={isPositioned ? estimates.drawDistance : undefined}
      onLoad={hasInitialScroll ? scrollToInitialVerse : undefined}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={reportTopVerse}
    />
  );
}
