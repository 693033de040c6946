import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IshraqWaitRow } from '@/components/times/IshraqWaitRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { getDahwaKubra } from '@/lib/domain/duha/dahwa-kubra';
import { hasDuhaWindow, listMorningEvents, type MorningEvent } from '@/lib/domain/duha/morning';
import { type DayTimes, ZAWAL_DURATION_MIN } from '@/lib/domain/prayer/day-times';
import { useFormatter } from '@/lib/hooks/use-formatter';

import { Marker, type MarkerVariant } from './Marker';
import { useDuhaText } from './use-duha-text';

const EVENT_MARKERS: Record<MorningEvent['kind'], MarkerVariant> = {
  sunrise: 'forbidden',
  ishraq: 'voluntary',
  chasht: 'voluntary',
  dahwaKubra: 'dahwaKubra',
  duhaEnd: 'forbidden',
};

function useExplanations(day: DayTimes): Record<MorningEvent['kind'], string> {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormatter();
  const { fajr, sunrise, ishraqStart, chashtStart, dhuhr, sunset } = day.shown;
  const dayDuration = formatDuration(sunset - sunrise);
  const chashtKey = chashtStart > ishraqStart ? 'chasht' : 'chashtWithIshraq';
  const dahwaKubraKey = getDahwaKubra(day).isBeforeSunrise ? 'dahwaKubraBeforeSunrise' : 'dahwaKubra';
  return {
    sunrise: t('duha.explanations.sunrise'),
    ishraq: t('duha.explanations.ishraq', { wait: formatDuration(ishraqStart - sunrise) }),
    chasht: t(`duha.explanations.${chashtKey}`, { dayDuration }),
    dahwaKubra: t(`duha.explanations.${dahwaKubraKey}`, {
      dawn: formatTime(fajr, 'fajr'),
      sunset: formatTime(sunset, 'sunset'),
    }),
    duhaEnd: t('duha.explanations.duhaEnd', { minutes: ZAWAL_DURATION_MIN, dhuhr: formatTime(dhuhr, 'dhuhr') }),
  };
}

function EventList({ day }: { day: DayTimes }) {
  const { t } = useTranslation();
  const { getEventName, formatDayTime } = useFormatter();
  const { dahwaKubraTime } = useDuhaText(day);
  const explanations = useExplanations(day);
  const events = listMorningEvents(day);

  return (
    <View className="px-4 pt-4">
      {events.map(({ kind }, index) => (
        <View key={kind} accessible testID={`explanation-${kind}`} className="flex-row gap-3">
          <View className="w-3 items-center gap-1.5 pt-1.5">
            <Marker variant={EVENT_MARKERS[kind]} />
            {index < events.length - 1 && <View className="w-0.5 flex-1 rounded-full bg-line" />}
          </View>
          <View className="flex-1 pb-4">
            <View className="flex-row flex-wrap justify-between gap-x-2">
              <Text variant="large" weight="semibold">
                {kind === 'dahwaKubra' ? t('duha.dahwaKubra') : getEventName(kind)}
              </Text>
              <Text variant="large" weight="bold">
                {kind === 'dahwaKubra' ? dahwaKubraTime : formatDayTime(day, kind)}
              </Text>
            </View>
            <Text tone="muted">{explanations[kind]}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

/** How each time of `day` is derived, and the setting that moves Ishraq. */
export function TimeExplanations({ day }: { day: DayTimes }) {
  const { t } = useTranslation();

  return (
    <Section title={t('duha.explanations.title')}>
      <ListGroup>
        {hasDuhaWindow(day) && <EventList day={day} />}
        <IshraqWaitRow />
      </ListGroup>
    </Section>
  );
}
