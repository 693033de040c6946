import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getVerseHref } from '@/components/reader/verse-href';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Para } from '@/lib/domain/quran/para';
import type { Surah } from '@/lib/domain/quran/surah';
import { useSetting } from '@/lib/hooks/use-store';

import { ArabicName } from './ArabicName';
import { NumberBadge } from './NumberBadge';

interface IndexCardProps {
  number: number;
  href: Href;
  testID: string;
  children: ReactNode;
}

function IndexCard({ number, href, testID, children }: IndexCardProps) {
  return (
    <Touchable
      role="link"
      testID={testID}
      onPress={() => router.navigate(href)}
      className="grow flex-row items-center gap-3 rounded-xl border border-line bg-card px-3 py-2.5 active:bg-pressed"
    >
      <NumberBadge value={number} />
      <View className="flex-1">{children}</View>
    </Touchable>
  );
}

export function SurahCard({ surah }: { surah: Surah }) {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  return (
    <IndexCard number={surah.number} href={`/quran/${surah.number}`} testID={`surah-${surah.number}`}>
      <View className="flex-row flex-wrap items-center justify-between gap-y-3">
        <Text variant="large" weight="semibold">
          {surah.name[language]}
        </Text>
        <View className="-mb-1 -mt-4 ml-auto">
          <ArabicName surah={surah} />
        </View>
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text tone="muted">{surah.meaning[language]}</Text>
        <Text variant="caption" tone="muted" className="pr-1">
          {t(`quran.revelations.${surah.revelation}`)} · {t('quran.verseCount', { verseCount: surah.verseCount })}
        </Text>
      </View>
    </IndexCard>
  );
}

export function ParaCard({ para, firstSurah }: { para: Para; firstSurah: Surah }) {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  return (
    <IndexCard number={para.number} href={getVerseHref(para.first)} testID={`para-${para.number}`}>
      <Text variant="large" weight="semibold">
        {t('quran.para', { number: para.number })}
      </Text>
      <Text tone="muted">{t('quran.paraStart', { name: firstSurah.name[language], ...para.first })}</Text>
    </IndexCard>
  );
}
