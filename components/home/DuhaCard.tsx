import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DUHA_PHASE_APPEARANCES } from '@/components/times/duha-phases';
import { EventTiles } from '@/components/times/EventTiles';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getDuhaState } from '@/lib/domain/duha/duha-state';
import { useCurrentMinute } from '@/lib/hooks/use-clock';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useTimetable, useToday } from '@/lib/hooks/use-timetable';

import { CountdownLine } from './CountdownLine';

export function DuhaCard() {
  const { t } = useTranslation();
  const { formatDayTime, formatRelativeDate } = useFormatter();
  const timetable = useTimetable();
  const today = useToday();
  const { phase, date, countdownTarget } = getDuhaState(timetable, useCurrentMinute());
  const { icon, tone } = DUHA_PHASE_APPEARANCES[phase];
  const day = timetable.getDay(date);

  return (
    <Card testID="duha-card" className="gap-2 p-3">
      <Touchable role="link" onPress={() => router.navigate('/duha')} className="flex-row items-center gap-3 px-1">
        <Icon name={icon} size={28} tone={tone} />
        <View className="flex-1">
          <Text variant="caption" tone="muted">
            {t('navigation.duha')}
          </Text>
          <Text variant="large" weight="bold" tone={tone}>
            {t(`times.duha.${phase}.title`)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Touchable>
      {date !== today && (
        <Text weight="semibold" tone="muted" className="-mb-1 px-1">
          {formatRelativeDate(date, today)}
        </Text>
      )}
      <EventTiles
        day={day}
        kinds={['ishraq', 'chasht']}
        detail={t('times.endsAt', { time: formatDayTime(day, 'duhaEnd') })}
      />
      <CountdownLine label={t(`times.duha.${phase}.countdown`)} target={countdownTarget} />
    </Card>
  );
}
