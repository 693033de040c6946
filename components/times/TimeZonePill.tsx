import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { useCurrentMinute } from '@/lib/hooks/use-clock';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useTimeZoneMismatch } from '@/lib/hooks/use-time-zone-mismatch';
import { useTimetable } from '@/lib/hooks/use-timetable';

/** For a `HeroCard`. Shows the place's UTC offset if it differs from the device's. */
export function TimeZonePill({ className }: { className: string }) {
  const { t } = useTranslation();
  const { language, formatUtcOffset } = useFormatter();
  const { place } = useTimetable();
  const now = useCurrentMinute();
  if (!useTimeZoneMismatch()) return null;

  const label = t('times.placeTime', { place: place.name[language], offset: formatUtcOffset(now) });
  return <Pill tone="on-hero" icon="globe-outline" label={label} className={className} />;
}
