import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import type { Place } from '@/lib/domain/place/place';

import { PlaceRow } from './PlaceRow';

export interface PlaceGroup {
  heading: string | null;
  places: Place[];
  isSaved?: boolean;
}

type ListItem = { type: 'heading'; heading: string } | { type: 'place'; place: Place; isSaved: boolean };

function toListItems({ heading, places, isSaved = false }: PlaceGroup): ListItem[] {
  const placeItems = places.map((place): ListItem => ({ type: 'place', place, isSaved }));
  return heading && places.length > 0 ? [{ type: 'heading', heading }, ...placeItems] : placeItems;
}

interface PlaceListProps {
  /** A change scrolls the list to its top. */
  searchText: string;
  groups: PlaceGroup[];
  header: ReactElement;
  onSelect: (place: Place) => void;
}

export function PlaceList({ searchText, groups, header, onSelect }: PlaceListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [searchText]);

  return (
    <FlashList
      ref={listRef}
      data={groups.flatMap(toListItems)}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === 'place' ? (
          <PlaceRow place={item.place} isSaved={item.isSaved} onSelect={onSelect} />
        ) : (
          <Text role="heading" aria-level={3} weight="bold" tone="muted" className="bg-inset px-4 py-1.5">
            {item.heading}
          </Text>
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState icon="search-outline" title={t('places.noResultsTitle')} message={t('places.noResultsMessage')} />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
