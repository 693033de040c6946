import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimeZonePill } from '@/components/times/TimeZonePill';
import { Countdown } from '@/components/ui/Countdown';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getRamadanDay } from '@/lib/domain/fasting/ramadan';
import type { TimelineState } from '@/lib/domain/prayer/timeline';
import type { Instant } from '@/lib/domain/time/instant';
import { useCurrentMinute } from '@/lib/hooks/use-clock';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useTimelineState, useTimetable, useToday } from '@/lib/hooks/use-timetable';

function TodayDates() {
  const { t } = useTranslation();
  const { formatDate, formatHijriDate, formatBanglaDate } = useFormatter();
  const timetable = useTimetable();
  const now = useCurrentMinute();
  const today = useToday();
  return (
    <Touchable role="link" onPress={() => router.navigate('/calendar')} className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text testID="hijri-date" variant="large" weight="bold" tone="on-hero">
          {formatHijriDate(timetable.getHijriDateAt(now))}
        </Text>
        {getRamadanDay(timetable, today)?.isProvisional && (
          <Text weight="semibold" tone="on-hero-accent">
            {t('common.eidOrThirtiethFast')}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-x-4">
          <Text tone="on-hero-muted">{formatDate(today)}</Text>
          <Text tone="on-hero-muted">{formatBanglaDate(today, timetable.place.country)}</Text>
        </View>
      </View>
      <View className="rounded-full border border-hero-line bg-hero-fill p-2">
        <Icon name="calendar-outline" tone="on-hero" />
      </View>
    </Touchable>
  );
}

function SecondaryCountdown({ label, target }: { label: string; target: Instant }) {
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Text weight="semibold" tone="on-hero-accent">
        {label}
      </Text>
      <Countdown target={target} tone="on-hero-accent" />
    </View>
  );
}

function CurrentPeriod({ state }: { state: TimelineState }) {
  const { t } = useTranslation();
  const { getEventName, formatPeriodEnd, markApproximate } = useFormatter();
  const now = useCurrentMinute();
  const { currentForbidden, currentPrayer, currentVoluntary, nextFastingEvent } = state;
  const isWaitingForIftar = currentPrayer?.kind === 'maghrib' && nextFastingEvent.kind === 'iftar';
  const period = currentForbidden ?? currentPrayer ?? currentVoluntary;
  if (!period) return null;

  const name = [currentPrayer, currentVoluntary]
    .filter((running) => running !== null)
    .map(({ kind, date }) => getEventName(kind, date))
    .join(' · ');
  const runningTitle = t(currentPrayer ? 'home.running' : 'home.runningDuha', { name });

  return (
    <View testID="current-period" className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="large" weight="bold" tone="on-hero">
          {currentForbidden ? t('times.forbiddenNow') : runningTitle}
        </Text>
        <Text tone="on-hero-muted">
          {t('times.endsAt', { time: markApproximate(formatPeriodEnd(period), period.isEndApproximate) })}
        </Text>
      </View>
      <ProgressBar label={t('home.periodProgress')} fraction={(now - period.start) / (period.end - period.start)} />
      {period.kind === 'forbiddenSunrise' && (
        <SecondaryCountdown label={t('times.duha.sunrise.countdown')} target={period.end} />
      )}
      {isWaitingForIftar && <SecondaryCountdown label={t('times.untilIftar')} target={nextFastingEvent.at} />}
      {period.kind === 'forbiddenSunset' && (
        <Text weight="semibold" tone="on-hero-accent">
          {t('times.asrException')}
        </Text>
      )}
    </View>
  );
}

export function HomeHero() {
  const { t } = useTranslation();
  const { getEventName, formatDayTime } = useFormatter();
  const timetable = useTimetable();
  const state = useTimelineState();
  const { kind, date, start } = state.nextPrayer;

  return (
    <HeroCard testID="hero" tone={state.currentForbidden ? 'danger' : 'brand'} className="py-4">
      <TodayDates />
      <TimeZonePill className="self-start" />
      <View testID="next-prayer" className="items-center border-t border-hero-line pt-3">
        <Text tone="on-hero-muted">{t('home.nextPrayer')}</Text>
        <Text variant="heading" weight="bold" tone="on-hero-accent" className="text-center">
          {getEventName(kind, date)} · {formatDayTime(timetable.getDay(date), kind)}
        </Text>
        <Countdown isFixedSize target={start} variant="clock" tone="on-hero" className="-mb-2" />
      </View>
      <CurrentPeriod state={state} />
    </HeroCard>
  );
}
