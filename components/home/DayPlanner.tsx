import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EVENT_ICONS } from '@/components/times/event-icons';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { TileGrid } from '@/components/ui/TileGrid';
import { FORBIDDEN_PERIODS, getPeriods } from '@/lib/domain/prayer/timeline';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useTimelineState, useTimetable } from '@/lib/hooks/use-timetable';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { BAND_CLASSES, Timeline } from './Timeline';

const LEGEND = ['fard', 'voluntary', 'forbidden'] as const;
const SUN_EVENTS = ['sunrise', 'sunset'] as const;

/** The running day from Fajr to Fajr, as a day timeline and a night timeline. */
export function DayPlanner() {
  const { t } = useTranslation();
  const { getEventName, formatDayTime, formatShortDate } = useFormatter();
  const timetable = useTimetable();
  const { date, currentPrayer } = useTimelineState();
  const runningDate = currentPrayer?.date ?? date;
  const periods = getPeriods(timetable.getDay(runningDate));

  return (
    <Section title={t('home.planner.title')}>
      <Card className="gap-3">
        {runningDate !== date && (
          <Text tone="muted">{`${formatShortDate(runningDate)} – ${formatShortDate(runningDate + 1)}`}</Text>
        )}
        <Timeline
          prayers={[periods.fajr, periods.dhuhr, periods.asr]}
          voluntary={[{ ...periods.ishraq, end: periods.chasht.start }, periods.chasht]}
          forbidden={FORBIDDEN_PERIODS.map((kind) => periods[kind])}
        />
        <View className="border-t border-line" />
        <Timeline
          prayers={[periods.maghrib, periods.isha]}
          voluntary={[periods.awwabin, periods.tahajjud]}
          forbidden={[]}
        />
        <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 border-t border-line pt-3">
          {LEGEND.map((track) => (
            <View key={track} className="flex-row items-center gap-1.5">
              <View className={mergeClasses('h-3 w-3 rounded', BAND_CLASSES[track])} />
              <Text variant="caption" tone="muted">
                {t(`home.planner.${track}`)}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      <TileGrid>
        {SUN_EVENTS.map((event) => (
          <StatTile
            key={event}
            icon={EVENT_ICONS[event]}
            label={getEventName(event)}
            value={formatDayTime(timetable.getDay(date), event)}
          />
        ))}
      </TileGrid>
    </Section>
  );
}
