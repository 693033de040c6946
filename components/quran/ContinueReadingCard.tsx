import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getVerseHref } from '@/components/reader/verse-href';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Surah } from '@/lib/domain/quran/surah';
import type { VerseKey } from '@/lib/domain/quran/verse';
import { useSetting } from '@/lib/hooks/use-store';

const FIRST_VERSE: VerseKey = { surah: 1, verse: 1 };

/** Offers the first verse of the Quran while `position` is null. */
export function ContinueReadingCard({ surahs, position }: { surahs: Surah[]; position: VerseKey | null }) {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  const target = position ?? FIRST_VERSE;
  const { name, verseCount } = surahs[target.surah - 1];
  return (
    <Touchable role="link" testID="continue-reading" onPress={() => router.navigate(getVerseHref(target))}>
      <HeroCard className="py-4">
        <View className="flex-row items-center gap-2">
          <Icon name="book-outline" tone="on-hero-accent" />
          <Text weight="semibold" tone="on-hero-accent" className="flex-1">
            {t(position ? 'quran.continueReading' : 'quran.startReading')}
          </Text>
          <View className="rounded-full border border-hero-line bg-hero-fill p-2">
            <Icon name="arrow-forward" tone="on-hero" />
          </View>
        </View>
        <View className="-mt-2 flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="title" weight="bold" tone="on-hero">
            {t('reader.surah', { name: name[language] })}
          </Text>
          <Text tone="on-hero-muted">
            {position ? t('quran.versePosition', { verse: position.verse, verseCount }) : t('quran.startHint')}
          </Text>
        </View>
        {position && <ProgressBar label={t('quran.surahProgress')} fraction={position.verse / verseCount} />}
      </HeroCard>
    </Touchable>
  );
}
