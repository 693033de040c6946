import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FastingBasisPill } from '@/components/times/FastingBasisPill';
import { FastingTiles } from '@/components/times/FastingTiles';
import { ForbiddenFastNotice } from '@/components/times/ForbiddenFastNotice';
import { IftarNotice } from '@/components/times/IftarNotice';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getRamadanDay } from '@/lib/domain/fasting/ramadan';
import type { FastingEvent } from '@/lib/domain/prayer/timeline';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useTimetable, useToday } from '@/lib/hooks/use-timetable';

import { CountdownLine } from './CountdownLine';

/** Shows the day of the next fasting event, which is tomorrow after iftar. */
export function FastingCard({ event }: { event: FastingEvent }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const timetable = useTimetable();
  const today = useToday();
  const ramadanDay = getRamadanDay(timetable, event.date);

  const captions = [formatRelativeDate(event.date, today)];
  if (ramadanDay && !ramadanDay.isProvisional) {
    captions.push(t('home.ramadanDay', { day: ramadanDay.dayNumber }));
    if (!event.isOfficial) captions.push(t('common.subjectToSighting'));
  }

  return (
    <Card testID="fasting-card" className="gap-2 p-3">
      <IftarNotice />
      <View className="px-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" aria-level={2} variant="large" weight="bold">
            {t('times.sehriAndIftar')}
          </Text>
          <FastingBasisPill isOfficial={event.isOfficial} />
        </View>
        <Text tone="muted">{captions.join(' · ')}</Text>
      </View>
      <ForbiddenFastNotice date={event.date} />
      <FastingTiles day={timetable.getDay(event.date)} />
      <CountdownLine label={t(event.kind === 'iftar' ? 'times.untilIftar' : 'times.untilSehriEnd')} target={event.at} />
    </Card>
  );
}
