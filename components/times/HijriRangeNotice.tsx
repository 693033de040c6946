import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useTimetable, useToday } from '@/lib/hooks/use-timetable';

/** A current date outside the Hijri table usually means that the device's clock is wrong. */
export function HijriRangeNotice() {
  const { t } = useTranslation();
  const hijriDate = useTimetable().getHijriDate(useToday());
  if (hijriDate) return null;

  return <Notice severity="warning" message={t('calendar.clockOutOfRange')} />;
}
