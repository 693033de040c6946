import { useTranslation } from 'react-i18next';

import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { planAlarms } from '@/lib/domain/alarms/planner';
import { useAlarmContext } from '@/lib/hooks/use-alarms';
import { useCurrentMinute } from '@/lib/hooks/use-clock';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useAppSelector } from '@/lib/hooks/use-store';
import { useToday } from '@/lib/hooks/use-timetable';
import { selectAreNotificationsDenied } from '@/lib/store/alarms/delivery';

export function NextAlarmHero() {
  const { t } = useTranslation();
  const { getEventName, formatRelativeTime } = useFormatter();
  const alarms = useAppSelector((state) => state.alarms);
  const scheduledUntil = useAppSelector((state) => state.delivery.scheduledUntil);
  const areNotificationsDenied = useAppSelector(selectAreNotificationsDenied);
  const today = useToday();
  const [nextAlarm] = planAlarms(Object.values(alarms), useAlarmContext(), useCurrentMinute(), 1);

  if (!nextAlarm) {
    return (
      <HeroCard className="gap-1">
        <Text variant="title" weight="bold" tone="on-hero">
          {t('alarms.noneEnabled')}
        </Text>
        <Text tone="on-hero-muted">{t('alarms.noneEnabledHint')}</Text>
      </HeroCard>
    );
  }
  // Nothing will ring, and `DeliveryNotice` says so.
  if (areNotificationsDenied) return null;

  return (
    <HeroCard testID="next-alarm" className="gap-1">
      <Text tone="on-hero-muted">{t('alarms.nextAlarm')}</Text>
      <Text variant="heading" weight="bold" tone="on-hero-accent">
        {nextAlarm.occurrences.map(({ kind }) => getEventName(kind)).join(' · ')}
      </Text>
      <Text variant="figure" weight="bold" tone="on-hero">
        {formatRelativeTime(nextAlarm.at, today, nextAlarm.occurrences[0].kind)}
      </Text>
      {scheduledUntil !== null && (
        <Text tone="on-hero-muted">{t('alarms.setUntil', { time: formatRelativeTime(scheduledUntil, today) })}</Text>
      )}
    </HeroCard>
  );
}
