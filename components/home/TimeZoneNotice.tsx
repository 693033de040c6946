import { useTranslation } from 'react-i18next';

import { GpsButton } from '@/components/pickers/GpsButton';
import { Notice } from '@/components/ui/Notice';
import { useSetting } from '@/lib/hooks/use-store';
import { useTimeZoneMismatch } from '@/lib/hooks/use-time-zone-mismatch';
import { useTimetable } from '@/lib/hooks/use-timetable';

/** Offers a new fix when the device has left the time zone of a GPS place. */
export function TimeZoneNotice() {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  const { place } = useTimetable();
  const hasMismatch = useTimeZoneMismatch();
  if (place.source !== 'gps' || !hasMismatch) return null;

  return (
    <Notice severity="warning" icon="airplane-outline" message={t('home.zoneChanged', { place: place.name[language] })}>
      <GpsButton label={t('home.updateLocation')} />
    </Notice>
  );
}
