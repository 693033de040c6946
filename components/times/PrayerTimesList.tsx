import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlarmBell } from '@/components/alarm-editor/AlarmBell';
import { AlarmTouchable } from '@/components/alarm-editor/AlarmTouchable';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import type { DayTimes, Prayer } from '@/lib/domain/prayer/day-times';
import { getPeriods, isPeriodRunning, type Period } from '@/lib/domain/prayer/timeline';
import { useCurrentMinute } from '@/lib/hooks/use-clock';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { EVENT_ICONS } from './event-icons';
import { TIME_ROW_CLASSES, TimeRowContent } from './TimeRowContent';

function PrayerRow({ period }: { period: Period<Prayer> }) {
  const { t } = useTranslation();
  const { getEventName, formatTime, formatPeriodEnd, markApproximate } = useFormatter();
  const isRunning = isPeriodRunning(period, useCurrentMinute());
  const { kind } = period;
  return (
    <AlarmTouchable
      kind={kind}
      testID={`time-${kind}`}
      className={mergeClasses(TIME_ROW_CLASSES, isRunning ? 'bg-brand-tint' : 'bg-card')}
    >
      <TimeRowContent
        icon={EVENT_ICONS[kind]}
        name={getEventName(kind, period.date)}
        time={markApproximate(formatTime(period.start, kind), period.isApproximate)}
        detail={t('times.endsAt', { time: markApproximate(formatPeriodEnd(period), period.isEndApproximate) })}
        isRunning={isRunning}
      />
      <AlarmBell kind={kind} />
    </AlarmTouchable>
  );
}

export function PrayerTimesList({ day }: { day: DayTimes }) {
  const { t } = useTranslation();
  const { getEventName, formatDayTime } = useFormatter();
  const periods = getPeriods(day);
  return (
    <>
      <ListGroup>
        <PrayerRow period={periods.fajr} />
        <View accessible testID="time-sunrise" className={mergeClasses(TIME_ROW_CLASSES, 'min-h-11 bg-zebra pr-12')}>
          <TimeRowContent
            icon={EVENT_ICONS.sunrise}
            name={getEventName('sunrise')}
            time={formatDayTime(day, 'sunrise')}
          />
        </View>
        <PrayerRow period={periods.dhuhr} />
        <PrayerRow period={periods.asr} />
        <PrayerRow period={periods.maghrib} />
        <PrayerRow period={periods.isha} />
      </ListGroup>
      {day.approximate.length > 0 && <Notice message={t('times.approximateNotice')} />}
    </>
  );
}
