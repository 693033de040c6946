import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import type { Place } from '@/lib/domain/place/place';
import { useAppDispatch, useAppSelector, useSetting } from '@/lib/hooks/use-store';
import { choosePlace } from '@/lib/store/places';

import { GpsButton } from './GpsButton';
import { GpsFailureNotice } from './GpsFailureNotice';
import { type PlaceGroup, PlaceList } from './PlaceList';
import { usePlaceDirectory } from './use-place-directory';
import { usePlaceSearch } from './use-place-search';

const SCOPES = ['districts', 'abroad'] as const;

export function PlaceSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [language] = useSetting('language');
  const savedPlaces = useAppSelector((state) => state.places.saved);
  const [searchText, setSearchText] = useState('');
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('districts');
  const directoryQuery = usePlaceDirectory();
  // On first launch the directory waits for the content database to be copied, which must not time a search out.
  const search = usePlaceSearch(directoryQuery.isSuccess ? searchText : '');
  const selection = useMutation({ mutationFn: (place: Place) => dispatch(choosePlace(place)), onSuccess: onClose });

  function listGroups(districts: Place[], cities: Place[]): PlaceGroup[] {
    if (search.results) return [{ heading: null, places: search.results }];
    const savedGroup = { heading: t('places.saved'), places: savedPlaces, isSaved: true };
    if (scope === 'abroad' && !search.hasFailed)
      return [savedGroup, { heading: t('places.suggested'), places: cities }];

    const divisions = new Set(districts.map(({ region }) => region[language]));
    const divisionGroups = Array.from(divisions, (heading) => ({
      heading,
      places: districts.filter(({ region }) => region[language] === heading),
    }));
    return [savedGroup, ...divisionGroups];
  }

  const header = (
    <View className="gap-3 px-4 pb-3">
      {!search.results?.length && <GpsButton variant="secondary" onLocated={onClose} />}
      {!search.results?.length && <GpsFailureNotice />}
      {search.hasFailed && <Notice severity="error" message={t('places.searchFailed')} />}
      {!search.results && !search.hasFailed && (
        <SegmentedControl
          label={t('places.scope')}
          options={SCOPES.map((value) => ({ value, label: t(`places.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      )}
    </View>
  );

  return (
    <Sheet hasList title={t('places.title')} onClose={onClose}>
      <View className="gap-3 px-4 py-3">
        <SearchField label={t('places.search')} value={searchText} onChange={setSearchText} />
        {selection.isError && <Notice severity="error" message={t('places.chooseFailed')} />}
      </View>
      <QueryView query={directoryQuery}>
        {([districts, cities]) => (
          <PlaceList
            searchText={searchText}
            groups={listGroups(districts, cities)}
            header={header}
            onSelect={selection.mutate}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
