import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ForbiddenFastNotice } from '@/components/times/ForbiddenFastNotice';
import { TimeZonePill } from '@/components/times/TimeZonePill';
import { Countdown } from '@/components/ui/Countdown';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { getForbiddenFast } from '@/lib/domain/fasting/forbidden-fasts';
import type { FastingEvent } from '@/lib/domain/prayer/timeline';
import type { CivilDate } from '@/lib/domain/time/civil-date';
import { useCurrentMinute } from '@/lib/hooks/use-clock';
import { useFastingFormatter } from '@/lib/hooks/use-fasting-formatter';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useShare } from '@/lib/hooks/use-share';
import { useTimetable, useToday } from '@/lib/hooks/use-timetable';

function FastDate({ date }: { date: CivilDate }) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate } = useFormatter();
  const { formatFastingDay, formatDayShareText } = useFastingFormatter();
  const shareText = useShare();
  const today = useToday();
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="large" weight="bold" tone="on-hero">
          {[formatRelativeDate(date, today), formatFastingDay(date)].filter(Boolean).join(' · ')}
        </Text>
        <Text tone="on-hero-muted">{formatDate(date)}</Text>
      </View>
      <IconButton
        icon="share-social-outline"
        tone="on-hero"
        label={t('fasting.shareDay')}
        onPress={() => shareText(formatDayShareText(date))}
        className="rounded-full border border-hero-line bg-hero-fill"
      />
    </View>
  );
}

function FastProgress({ date }: { date: CivilDate }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { sehriEnd, iftar } = useTimetable().getDay(date).shown;
  const elapsedMs = useCurrentMinute() - sehriEnd;
  const durationMs = iftar - sehriEnd;
  const duration = formatDuration(durationMs);
  const hasStarted = elapsedMs >= 0;
  return (
    <View className="gap-1.5">
      {hasStarted && <ProgressBar label={t('fasting.progress')} fraction={elapsedMs / durationMs} />}
      <Text tone="on-hero-muted" className="text-center">
        {hasStarted
          ? t('fasting.elapsed', { duration, percent: Math.floor((elapsedMs / durationMs) * 100) })
          : t('fasting.duration', { duration })}
      </Text>
    </View>
  );
}

export function FastingHero({ event }: { event: FastingEvent }) {
  const { t } = useTranslation();
  const timetable = useTimetable();
  const forbiddenFast = getForbiddenFast(timetable, event.date);
  const isForbidden = forbiddenFast !== null && !forbiddenFast.isConditional;

  return (
    <HeroCard testID="fasting-hero" tone={isForbidden ? 'danger' : 'brand'} className="py-4">
      <FastDate date={event.date} />
      <TimeZonePill className="self-start" />
      <ForbiddenFastNotice date={event.date} />
      {/* Shown on a forbidden day too, because the local moon sighting can move that day. */}
      <View className="items-center border-t border-hero-line pt-3">
        <Text variant="heading" weight="bold" tone="on-hero-accent" className="text-center">
          {t(event.kind === 'iftar' ? 'times.untilIftar' : 'times.untilSehriEnd')}
        </Text>
        <Countdown
          isFixedSize
          target={event.at}
          variant={isForbidden ? 'figure' : 'clock'}
          tone="on-hero"
          className="-mb-2"
        />
      </View>
      {!isForbidden && <FastProgress date={event.date} />}
    </HeroCard>
  );
}
