import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';

import { BookmarkButton } from '@/components/reader/BookmarkButton';
import { ArabicText, ReaderText } from '@/components/reader/ReaderText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import type { Surah } from '@/lib/domain/quran/surah';
import { typesetVerse } from '@/lib/domain/quran/typeset-verse';
import { formatVerseKey, type Verse } from '@/lib/domain/quran/verse';
import { useBookmark } from '@/lib/hooks/use-bookmarks';
import { useServices } from '@/lib/hooks/use-services';
import { useShare } from '@/lib/hooks/use-share';
import { useSetting } from '@/lib/hooks/use-store';
import { formatSharedVerse } from '@/lib/i18n/verses';
import { mergeClasses } from '@/lib/theme/merge-classes';

interface VerseCardProps {
  surah: Surah;
  verse: Verse;
  isHighlighted: boolean;
}

export const VerseCard = memo(function VerseCard({ surah, verse, isHighlighted }: VerseCardProps) {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  const { haptics } = useServices();
  const shareText = useShare();
  const verseKey = formatVerseKey(verse);
  const label = t('quran.verse', { number: verse.verse });
  const { toggleBookmark } = useBookmark('verse', verseKey);
  const longPress = useLongPressGesture({
    runOnJS: true,
    onActivate: () => {
      haptics.vibrateLightly();
      toggleBookmark();
    },
  });

  return (
    <Card
      role="group"
      aria-label={label}
      testID={`verse-${verseKey}`}
      className={mergeClasses('p-0', isHighlighted ? 'border-brand' : 'border-line')}
    >
      <View className="flex-row items-center pl-3 pr-1 pt-1">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          <Pill tone="brand" label={label} />
          {verse.sajda && <Pill tone="accent" label={t('quran.sajda')} />}
        </View>
        <IconButton
          icon="share-social-outline"
          label={t('common.share')}
          onPress={() => shareText(formatSharedVerse(surah, verse, language))}
        />
        <BookmarkButton type="verse" refId={verseKey} />
      </View>
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <View className="gap-2 px-3 pb-4">
          <ArabicText testID="arabic">{typesetVerse(verse)}</ArabicText>
          <ReaderText testID="translation" accessibilityLanguage="bn" className="px-1">
            {verse.bangla}
          </ReaderText>
          {verse.sajda && <Notice message={t(`quran.sajdaNotes.${verse.sajda}`)} />}
        </View>
      </GestureDetector>
    </Card>
  );
});
