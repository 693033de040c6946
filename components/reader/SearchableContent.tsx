import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScrollContent } from '@/components/shell/ScrollContent';
import { useContentStyle } from '@/components/shell/use-content-style';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { useSearch } from '@/lib/hooks/use-search';

interface SearchableContentProps<Result> {
  label: string;
  noResultsMessage: string;
  queryName: string;
  search: (query: string) => Promise<Result[]>;
  renderResult: (result: Result, query: string) => ReactElement;
  /** Shown while the search field is blank. */
  children: ReactNode;
}

/** A screen body under a search field. Search results replace the body. */
export function SearchableContent<Result extends { id: string }>({
  label,
  noResultsMessage,
  queryName,
  search,
  renderResult,
  children,
}: SearchableContentProps<Result>) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useSearch(queryName, searchText, async (query) => ({ query, results: await search(query) }));

  function renderResults({ query, results }: { query: string; results: Result[] }) {
    return (
      <FlashList
        // A new first result starts a new list, scrolled to its top.
        key={results[0]?.id}
        data={results}
        renderItem={({ item }) => renderResult(item, query)}
        ListEmptyComponent={
          <EmptyState icon="search-outline" title={t('reader.noResults')} message={noResultsMessage} />
        }
        contentContainerStyle={contentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    );
  }

  return (
    <>
      <View className="pb-1 pt-4" style={{ paddingHorizontal: contentStyle.paddingHorizontal }}>
        <SearchField label={label} value={searchText} onChange={setSearchText} />
      </View>
      <QueryView query={searchQuery}>
        {(response) => (response ? renderResults(response) : <ScrollContent>{children}</ScrollContent>)}
      </QueryView>
    </>
  );
}
