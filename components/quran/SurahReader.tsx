import { useState } from 'react';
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

interface SurahReaderProps {
  contents: QuranContents;
  surah: Surah;
  initialVerse: number;
}

export function SurahReader({ contents, surah, initialVerse }: SurahReaderProps) {
  const { savePosition } = useReadingPosition();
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
            onTopVerseChange={recordVerse}
          />
        )}
      </QueryView>
    </View>
  );
}
