import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { usesFallbackLatitude } from '@/lib/domain/duha/morning';
import { getSunStatus } from '@/lib/domain/duha/sun-status';
import type { DayTimes } from '@/lib/domain/prayer/day-times';

/** Renders nothing unless `day` is in polar day or night, or its sun stays on the horizon. */
export function HighLatitudeNotice({ day }: { day: DayTimes }) {
  const { t } = useTranslation();
  if (usesFallbackLatitude(day)) {
    return <Notice message={t('duha.chart.fallbackLatitude', { latitude: Math.abs(day.sunCoordinates.lat) })} />;
  }
  if (getSunStatus(day, day.exact.dhuhr).position === 'onHorizon') return <Notice message={t('duha.chart.lowSun')} />;
  return null;
}
