import { useTranslation } from 'react-i18next';

import { DeliveryNotice } from '@/components/alarm-editor/DeliveryNotice';
import { PauseNotice } from '@/components/alarm-editor/PauseNotice';
import { GpsFailureNotice } from '@/components/pickers/GpsFailureNotice';
import { TabScreen } from '@/components/shell/Screen';
import { ScrollContent } from '@/components/shell/ScrollContent';
import { Pane, SplitPanes } from '@/components/shell/SplitPanes';
import { ForbiddenPeriodCard, VoluntaryPeriodCard } from '@/components/times/PeriodCards';
import { PrayerTimesList } from '@/components/times/PrayerTimesList';
import { Section } from '@/components/ui/Section';
import { isRamadanDay } from '@/lib/domain/fasting/ramadan';
import { FORBIDDEN_PERIODS, getPeriods } from '@/lib/domain/prayer/timeline';
import { useCurrentMinute } from '@/lib/hooks/use-clock';
import { useTimelineState, useTimetable } from '@/lib/hooks/use-timetable';

import { DayPlanner } from './DayPlanner';
import { DuhaCard } from './DuhaCard';
import { FastingCard } from './FastingCard';
import { HomeHero } from './HomeHero';
import { TimeZoneNotice } from './TimeZoneNotice';

export function HomeScreen() {
  const { t } = useTranslation();
  const timetable = useTimetable();
  const now = useCurrentMinute();
  const { date, nextFastingEvent } = useTimelineState();
  const todayPeriods = getPeriods(timetable.getDay(date));
  const yesterdayPeriods = getPeriods(timetable.getDay(date - 1));
  const isRamadan = isRamadanDay(timetable, nextFastingEvent.date);

  /** After midnight, last night's period is shown until it ends. */
  function getShownPeriod<Kind extends keyof typeof todayPeriods>(kind: Kind) {
    return now < yesterdayPeriods[kind].end ? yesterdayPeriods[kind] : todayPeriods[kind];
  }

  return (
    <TabScreen title={t('common.appName')}>
      <ScrollContent maxWidth="wide">
        <SplitPanes>
          <Pane>
            <HomeHero />
            <GpsFailureNotice isDismissible />
            <TimeZoneNotice />
            <DeliveryNotice />
            <PauseNotice />
            {isRamadan && <FastingCard event={nextFastingEvent} />}
            <DuhaCard />
            <Section title={t('times.prayerTimes')}>
              <PrayerTimesList day={timetable.getDay(date)} />
            </Section>
          </Pane>
          <Pane>
            {!isRamadan && <FastingCard event={nextFastingEvent} />}
            <DayPlanner />
            <Section title={t('times.voluntaryPrayers')}>
              <VoluntaryPeriodCard period={getShownPeriod('awwabin')} />
              <VoluntaryPeriodCard period={getShownPeriod('tahajjud')} />
            </Section>
            <Section title={t('times.forbiddenTimes')}>
              {FORBIDDEN_PERIODS.map((kind) => (
                <ForbiddenPeriodCard key={kind} period={getShownPeriod(kind)} />
              ))}
            </Section>
          </Pane>
        </SplitPanes>
      </ScrollContent>
    </TabScreen>
  );
}
