import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { Place } from '@/lib/domain/place/place';
import { useAppDispatch, useAppSelector, useSetting } from '@/lib/hooks/use-store';
import { deleteSavedPlace } from '@/lib/store/places';

interface PlaceRowProps {
  place: Place;
  isSaved: boolean;
  onSelect: (place: Place) => void;
}

export const PlaceRow = memo(function PlaceRow({ place, isSaved, onSelect }: PlaceRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [language] = useSetting('language');
  const isCurrent = useAppSelector((state) => state.places.current?.id === place.id);
  const name = place.name[language];
  return (
    <View className="flex-row items-center border-b border-line">
      <ListRow
        testID="place-row"
        icon={place.source === 'gps' ? 'navigate-outline' : 'location-outline'}
        title={name}
        description={place.region[language]}
        trailing={isCurrent && <Icon name="checkmark-circle" size={24} />}
        onPress={() => onSelect(place)}
        className="flex-1 py-2"
      />
      {isSaved && !isCurrent && (
        <IconButton
          icon="trash-outline"
          tone="muted"
          label={t('common.deleteItem', { name })}
          onPress={() => dispatch(deleteSavedPlace(place.id))}
          className="mr-1.5"
        />
      )}
    </View>
  );
});
