import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { DayTimes } from '@/lib/domain/prayer/day-times';
import { useFormatter } from '@/lib/hooks/use-formatter';

/** Gives an earlier time to stop eating, on the days that have one. */
export function SehriNotices({ day }: { day: DayTimes }) {
  const { t } = useTranslation();
  const { formatTime, formatDayTime } = useFormatter();
  return (
    <>
      {day.cautiousSehriEnd !== null && (
        <Notice severity="warning" message={t('times.cautiousSehri', { time: formatTime(day.cautiousSehriEnd) })} />
      )}
      {day.shown.sehriEnd > day.shown.fajr && (
        <Notice severity="warning" message={t('times.sehriAfterFajr', { time: formatDayTime(day, 'fajr') })} />
      )}
    </>
  );
}
