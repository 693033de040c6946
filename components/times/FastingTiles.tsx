import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { DayTimes } from '@/lib/domain/prayer/day-times';
import { useFormatter } from '@/lib/hooks/use-formatter';

import { EventTiles } from './EventTiles';

/** A day's sehri end and iftar, with the cautious sehri time where dawn is approximate. */
export function FastingTiles({ day }: { day: DayTimes }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  return (
    <>
      <EventTiles day={day} kinds={['sehri', 'iftar']} />
      {day.cautiousSehriEnd !== null && (
        <Notice severity="warning" message={t('times.cautiousSehri', { time: formatTime(day.cautiousSehriEnd) })} />
      )}
    </>
  );
}
