import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookmarksLink } from '@/components/reader/BookmarksLink';
import { TabScreen } from '@/components/shell/Screen';
import { useContentStyle } from '@/components/shell/use-content-style';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { useQuranContents } from '@/lib/hooks/use-quran';
import { useSearch } from '@/lib/hooks/use-search';
import { useServices } from '@/lib/hooks/use-services';

import { QuranIndex } from './QuranIndex';
import { SearchResults } from './SearchResults';

export function QuranScreen() {
  const { t } = useTranslation();
  const { quran } = useServices();
  const { paddingHorizontal } = useContentStyle('wide');
  const [searchText, setSearchText] = useState('');
  const contentsQuery = useQuranContents();
  const searchQuery = useSearch('quranSearch', searchText, async (queryText) => ({
    queryText,
    result: await quran.search(queryText),
  }));

  return (
    <TabScreen title={t('navigation.quran')} actions={<BookmarksLink />}>
      <View className="pb-2 pt-4" style={{ paddingHorizontal }}>
        <SearchField label={t('quran.search')} value={searchText} onChange={setSearchText} />
      </View>
      <QueryView query={contentsQuery}>
        {({ surahs, paras }) => (
          <QueryView query={searchQuery}>
            {(search) =>
              search ? (
                <SearchResults key={search.queryText} surahs={surahs} {...search} />
              ) : (
                <QuranIndex surahs={surahs} paras={paras} />
              )
            }
          </QueryView>
        )}
      </QueryView>
    </TabScreen>
  );
}
