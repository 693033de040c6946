import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppSelector, useSetting } from '@/lib/hooks/use-store';
import { selectCurrentPlace } from '@/lib/store/timetable';

import { PlaceSheet } from './PlaceSheet';

/** A header button that shows the current place and opens the picker. */
export function PlaceChip() {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  const place = useAppSelector(selectCurrentPlace);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Touchable
        role="button"
        testID="place-chip"
        aria-label={t('places.change', { place: place.name[language] })}
        onPress={() => setIsPickerOpen(true)}
        className="max-w-[55%] flex-row items-center gap-1.5 rounded-lg border border-line bg-card px-2.5"
      >
        <Icon name={place.source === 'gps' ? 'navigate-outline' : 'location-outline'} size={16} />
        <Text isFixedSize weight="semibold" numberOfLines={1} className="shrink">
          {place.name[language]}
        </Text>
        <Icon name="chevron-down" size={14} tone="muted" />
      </Touchable>
      {isPickerOpen && <PlaceSheet onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
