import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContentStyle } from '@/components/shell/use-content-style';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import type { Surah } from '@/lib/domain/quran/surah';
import { MAX_VERSE_RESULTS, type QuranSearchResult } from '@/lib/ports/quran-repository';

import { SurahCard } from './IndexCards';
import { VerseResultCard } from './VerseResultCard';

interface SearchResultsProps {
  /** All 114, for the names of the matching verses' surahs. */
  surahs: Surah[];
  queryText: string;
  result: QuranSearchResult;
}

export function SearchResults({ surahs, queryText, result }: SearchResultsProps) {
  const { t } = useTranslation();
  const { paddingHorizontal, paddingBottom } = useContentStyle('wide');
  const limitNotice = <Notice message={t('quran.moreResults', { limit: MAX_VERSE_RESULTS })} className="mt-1" />;
  return (
    <FlashList
      data={[...result.surahs, ...result.verses]}
      getItemType={(item) => ('verse' in item ? 'verse' : 'surah')}
      renderItem={({ item }) => (
        <View className="py-1">
          {'verse' in item ? (
            <VerseResultCard surah={surahs[item.surah - 1]} verse={item} queryText={queryText} />
          ) : (
            <SurahCard surah={item} />
          )}
        </View>
      )}
      ListEmptyComponent={
        <EmptyState icon="search-outline" title={t('reader.noResults')} message={t('quran.noResultsMessage')} />
      }
      ListFooterComponent={result.hasMoreVerses ? limitNotice : null}
      contentContainerStyle={{ paddingHorizontal, paddingBottom }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
