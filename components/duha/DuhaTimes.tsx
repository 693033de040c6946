import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DUHA_PHASE_APPEARANCES } from '@/components/times/duha-phases';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { hasDuhaWindow } from '@/lib/domain/duha/morning';
import type { DayTimes } from '@/lib/domain/prayer/day-times';
import { getPeriods, type Period } from '@/lib/domain/prayer/timeline';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useShare } from '@/lib/hooks/use-share';
import { useTimelineState, useTimetable, useToday } from '@/lib/hooks/use-timetable';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { useDuhaText } from './use-duha-text';

function PrayerCard({ period }: { period: Period<'ishraq' | 'chasht'> }) {
  const { t } = useTranslation();
  const { getEventName, formatTime, formatPeriodEnd, formatDuration } = useFormatter();
  const { kind, start, end } = period;
  const isRunning = useTimelineState().currentVoluntary?.kind === kind;
  const fields = [
    { label: t('duha.times.start'), value: formatTime(start, kind) },
    { label: t('duha.times.end'), value: formatPeriodEnd(period) },
    { label: t('duha.times.duration'), value: formatDuration(end - start) },
  ];

  return (
    <Card
      accessible
      testID={`duha-${kind}`}
      className={mergeClasses('gap-2 py-3', isRunning ? 'border-success bg-success-tint' : 'border-success-line')}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Icon name={DUHA_PHASE_APPEARANCES[kind].icon} tone="success" />
        <Text variant="heading" weight="bold">
          {getEventName(kind)}
        </Text>
        <Text tone="muted" className="grow">
          {t(`duha.times.${kind}`)}
        </Text>
        {isRunning && <Pill tone="success" label={t('common.now')} />}
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {fields.map(({ label, value }) => (
          <View key={label} className="min-w-[27%] max-w-full">
            <Text variant="caption" tone="muted">
              {label}
            </Text>
            <Text weight="bold">{value}</Text>
          </View>
        ))}
      </View>
      {period.isApproximate && <Pill tone="accent" label={t('common.approximate')} className="self-start" />}
    </Card>
  );
}

/** The start, end and duration of Ishraq and Chasht on `day`, which is today or tomorrow. */
export function DuhaTimes({ day }: { day: DayTimes }) {
  const { t } = useTranslation();
  const { language, formatDate } = useFormatter();
  const { place } = useTimetable();
  const { timeLines } = useDuhaText(day);
  const shareText = useShare();
  const isToday = day.date === useToday();
  const { ishraq, chasht } = getPeriods(day);

  function shareTimes(): void {
    const heading = `${t('navigation.duha')} · ${place.name[language]}`;
    shareText([heading, formatDate(day.date), '', ...timeLines, '', t('common.appName')].join('\n'));
  }

  return (
    <Section
      title={t(isToday ? 'duha.times.today' : 'duha.times.tomorrow')}
      action={<Button variant="link" icon="share-social-outline" label={t('common.share')} onPress={shareTimes} />}
    >
      {hasDuhaWindow(day) ? (
        [ishraq, chasht].map((period) => <PrayerCard key={period.kind} period={period} />)
      ) : (
        <Notice message={t('duha.noWindow')} />
      )}
    </Section>
  );
}
