import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { addMinutes } from '@/lib/domain/time/instant';
import { useCurrentMinute } from '@/lib/hooks/use-clock';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useTimelineState, useTimetable } from '@/lib/hooks/use-timetable';

const NOTICE_DURATION_MIN = 30;

/** Says that iftar has come, since the times around it have already moved on to tomorrow's. */
export function IftarNotice() {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatter();
  const { nextFastingEvent } = useTimelineState();
  const lastFast = useTimetable().getDay(nextFastingEvent.date - 1);
  if (useCurrentMinute() >= addMinutes(lastFast.shown.iftar, NOTICE_DURATION_MIN)) return null;

  return (
    <Notice icon="restaurant-outline" message={t('times.iftarHasCome', { time: formatDayTime(lastFast, 'iftar') })} />
  );
}
