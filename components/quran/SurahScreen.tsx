import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextSizeButton } from '@/components/reader/TextSizeButton';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { StackScreen } from '@/components/shell/Screen';
import { QueryView } from '@/components/ui/QueryView';
import { formatVerseKey } from '@/lib/domain/quran/verse';
import { parseVerseNumber } from '@/lib/domain/quran/verse-number';
import { useQuranContents } from '@/lib/hooks/use-quran';
import { useSetting } from '@/lib/hooks/use-store';
import { useWindowClass } from '@/lib/hooks/use-window-class';

import { SurahRail } from './SurahRail';
import { SurahReader } from './SurahReader';

export function SurahScreen() {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  const { isSplitPane } = useWindowClass();
  const parameters = useLocalSearchParams();
  const contentsQuery = useQuranContents();

  if (!contentsQuery.isSuccess) {
    return (
      <StackScreen title={t('navigation.quran')}>
        <QueryView query={contentsQuery}>{() => null}</QueryView>
      </StackScreen>
    );
  }

  const contents = contentsQuery.data;
  const surah = contents.surahs.find(({ number }) => String(number) === parameters.surah);
  const verseNumber = surah && parseVerseNumber(String(parameters.verse ?? 1), surah.verseCount);
  if (!surah || !verseNumber) return <NotFoundScreen />;

  return (
    <StackScreen title={surah.name[language]} actions={<TextSizeButton />}>
      <View className="flex-1 flex-row">
        {isSplitPane && <SurahRail surahs={contents.surahs} currentNumber={surah.number} />}
        <SurahReader
          key={formatVerseKey({ surah: surah.number, verse: verseNumber })}
          contents={contents}
          surah={surah}
          initialVerse={verseNumber}
        />
      </View>
    </StackScreen>
  );
}
