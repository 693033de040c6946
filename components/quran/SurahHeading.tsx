import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArabicText } from '@/components/reader/ReaderText';
import { HeroCard } from '@/components/ui/HeroCard';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { Surah } from '@/lib/domain/quran/surah';
import { useSetting } from '@/lib/hooks/use-store';

import { ArabicName } from './ArabicName';

export function SurahHeading({ surah, basmala }: { surah: Surah; basmala: string | null }) {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  return (
    <View className="gap-2 pt-3">
      <HeroCard className="items-center gap-2 pb-4 pt-0">
        <ArabicName surah={surah} size="large" tone="on-hero-accent" />
        <Text variant="heading" weight="bold" tone="on-hero" className="text-center">
          {surah.meaning[language]}
        </Text>
        <View className="max-w-full flex-row flex-wrap justify-center gap-2">
          <Pill tone="on-hero" label={t('reader.surah', { name: surah.number })} />
          <Pill tone="on-hero" label={t(`quran.revelations.${surah.revelation}`)} />
          <Pill tone="on-hero" label={t('quran.verseCount', { verseCount: surah.verseCount })} />
        </View>
        <Text variant="caption" tone="on-hero-muted" className="text-center">
          {t('quran.translator')}
        </Text>
      </HeroCard>
      {basmala !== null && (
        <ArabicText isCentered testID="basmala" tone="brand">
          {basmala}
        </ArabicText>
      )}
    </View>
  );
}
