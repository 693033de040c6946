import { useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { QueryView } from '@/components/ui/QueryView';
import { findPara } from '@/lib/domain/quran/para';
import type { Surah } from '@/lib/domain/quran/surah';
import { type QuranContents, useSurahText } from '@/lib/hooks/use-quran';
import { useReadingPosition } from '@/lib/hooks/use-reading-position';
import { useSetting } from '@/lib/hooks/use-store';

import { PositionBar } from './PositionBar';
import { SurahFooter } from './SurahFooter';
import { SurahHeading } from './SurahHeading';
import { VerseList } from './VerseList';

/** A shorter visit with no scrolling does not replace the saved reading position. */
const MIN_READING_TIME_MS = 10_000;

interface SurahReaderProps {
  contents: QuranContents;
  surah: Surah;
  initialVerse: number;
}

export function SurahReader({ contents, surah, initialVerse }: SurahReaderProps) {
  const { positionQuery, savePosition } = useReadingPosition();
  const [scalePercent] = useSetting('readerScalePercent');
  const { width } = useWindowDimensions();
  const [currentVerse, setCurrentVerse] = useState(initialVerse);
  const [jumpCount, setJumpCount] = useState(0);
  const textQuery = useSurahText(surah, currentVerse);

  // A new text size or width invalidates every measured height. Like a jump, it remounts the list at `currentVerse`.
  const listKey = [jumpCount, scalePercent, width].join();

  function recordVerse(verse: number): void {
    setCurrentVerse(verse);
    savePosition({ surah: surah.number, verse });
  }

  function handleTopVerse(verse: number): void {
    const hasSavedPosition = positionQuery.data !== null;
    if (verse !== currentVerse || !hasSavedPosition) recordVerse(verse);
  }

  const recordCurrentVerse = useEffectEvent(() => recordVerse(currentVerse));
  useEffect(() => {
    const timeoutId = setTimeout(recordCurrentVerse, MIN_READING_TIME_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  function jumpToVerse(verse: number): void {
    recordVerse(verse);
    setJumpCount(jumpCount + 1);
  }

  return (
    <View className="flex-1">
      <PositionBar
        para={findPara(contents.paras, { surah: surah.number, verse: currentVerse })}
        verse={currentVerse}
        verseCount={surah.verseCount}
        onJump={jumpToVerse}
      />
      <QueryView query={textQuery}>
        {({ basmala, verses }) => (
          <VerseList
            key={listKey}
            surah={surah}
            verses={verses}
            initialVerse={currentVerse}
            header={<SurahHeading surah={surah} basmala={basmala} />}
            footer={<SurahFooter surahs={contents.surahs} currentNumber={surah.number} />}
            onTopVerseChange={handleTopVerse}
          />
        )}
      </QueryView>
    </View>
  );
}
