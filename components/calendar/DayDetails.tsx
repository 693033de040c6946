import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FastingBasisPill } from '@/components/times/FastingBasisPill';
import { FastingTiles } from '@/components/times/FastingTiles';
import { ForbiddenFastNotice } from '@/components/times/ForbiddenFastNotice';
import { ForbiddenPeriodCard, VoluntaryPeriodCard } from '@/components/times/PeriodCards';
import { PrayerTimesList } from '@/components/times/PrayerTimesList';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { isNightMark, listDayMarks } from '@/lib/domain/calendar/day-marks';
import type { DayTimes } from '@/lib/domain/prayer/day-times';
import { FORBIDDEN_PERIODS, getPeriods, VOLUNTARY_PRAYERS } from '@/lib/domain/prayer/timeline';
import type { CivilDate } from '@/lib/domain/time/civil-date';
import { useCalendarFormatter } from '@/lib/hooks/use-calendar-formatter';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useTimeZoneMismatch } from '@/lib/hooks/use-time-zone-mismatch';
import { useTimetable } from '@/lib/hooks/use-timetable';

import { MARK_ICONS } from './mark-icons';

function DayHero({ day: { date, shown } }: { day: DayTimes }) {
  const { t } = useTranslation();
  const { language, formatDate, formatHijriDate, formatBanglaDate, formatUtcOffset } = useFormatter();
  const { getMarkName } = useCalendarFormatter();
  const timetable = useTimetable();
  const hasZoneMismatch = useTimeZoneMismatch();
  const marks = listDayMarks(timetable, date);
  return (
    <HeroCard className="gap-2 p-4">
      <View>
        <Text variant="heading" weight="bold" tone="on-hero">
          {formatDate(date)}
        </Text>
        <Text weight="semibold" tone="on-hero-accent">
          {formatHijriDate(timetable.getHijriDate(date))}
        </Text>
        <Text tone="on-hero-muted">{formatBanglaDate(date, timetable.place.country)}</Text>
        {hasZoneMismatch && (
          <Text tone="on-hero-muted">
            {t('times.placeTime', { place: timetable.place.name[language], offset: formatUtcOffset(shown.dhuhr) })}
          </Text>
        )}
      </View>
      {marks.length > 0 && (
        <View className="flex-row flex-wrap items-center gap-2">
          {marks.map((mark) => (
            <Pill
              key={mark}
              tone="on-hero"
              icon={MARK_ICONS[mark]}
              label={isNightMark(mark) ? t('calendar.nightBegins', { name: getMarkName(mark) }) : getMarkName(mark)}
            />
          ))}
          <Text variant="caption" tone="on-hero-muted">
            {t('common.subjectToSighting')}
          </Text>
        </View>
      )}
    </HeroCard>
  );
}

/** A date in all three calendars, with all of its times. */
export function DayDetails({ date }: { date: CivilDate }) {
  const { t } = useTranslation();
  const day = useTimetable().getDay(date);
  const periods = getPeriods(day);
  return (
    <View testID="day-details" className="gap-5">
      <DayHero day={day} />
      <Section title={t('times.sehriAndIftar')} action={<FastingBasisPill isOfficial={day.isOfficial} />}>
        <ForbiddenFastNotice date={date} />
        <Card className="gap-2 p-2">
          <FastingTiles day={day} />
        </Card>
      </Section>
      <Section title={t('times.prayerTimes')}>
        <PrayerTimesList day={day} />
      </Section>
      <Section title={t('times.voluntaryPrayers')}>
        {VOLUNTARY_PRAYERS.map((kind) => (
          <VoluntaryPeriodCard key={kind} period={periods[kind]} />
        ))}
      </Section>
      <Section title={t('times.forbiddenTimes')}>
        {FORBIDDEN_PERIODS.map((kind) => (
          <ForbiddenPeriodCard key={kind} period={periods[kind]} />
        ))}
      </Section>
    </View>
  );
}
