import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PagerLinks, type PagerTarget } from '@/components/reader/PagerLinks';
import { Text } from '@/components/ui/Text';
import type { Surah } from '@/lib/domain/quran/surah';
import { useSetting } from '@/lib/hooks/use-store';

export function SurahFooter({ surahs, currentNumber }: { surahs: Surah[]; currentNumber: number }) {
  const { t } = useTranslation();
  const [language] = useSetting('language');

  function findTarget(surahNumber: number): PagerTarget | undefined {
    const surah = surahs.find(({ number }) => number === surahNumber);
    return surah && { title: surah.name[language], href: `/quran/${surahNumber}` };
  }

  return (
    <View className="gap-4 pt-5">
      <PagerLinks previous={findTarget(currentNumber - 1)} next={findTarget(currentNumber + 1)} />
      <Text variant="caption" tone="muted" className="text-center">
        {t('quran.translationCredit')}
      </Text>
    </View>
  );
}
