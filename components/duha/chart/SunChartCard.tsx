import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getDahwaKubra } from '@/lib/domain/duha/dahwa-kubra';
import { usesFallbackLatitude } from '@/lib/domain/duha/morning';
import { createSunChart } from '@/lib/domain/duha/sun-chart';
import { getSunStatus } from '@/lib/domain/duha/sun-status';
import type { DayTimes } from '@/lib/domain/prayer/day-times';
import { useCurrentMinute } from '@/lib/hooks/use-clock';
import { useToday } from '@/lib/hooks/use-timetable';
import { useWindowClass } from '@/lib/hooks/use-window-class';

import { Marker, type MarkerVariant } from '../Marker';
import { useDuhaText } from '../use-duha-text';
import { GROUND_HEIGHT, GroundPanel } from './GroundPanel';
import { SkyPanel } from './SkyPanel';

const PHONE_SKY_HEIGHT = 200;
const TABLET_SKY_HEIGHT = 240;

function LegendItem({ variant, label }: { variant: MarkerVariant; label: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Marker variant={variant} />
      <Text variant="caption" tone="muted" className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** The sun's path on the morning of `day`, which is today or tomorrow, and its current altitude. */
export function SunChartCard({ day }: { day: DayTimes }) {
  const { t } = useTranslation();
  const { timeLines, dahwaKubraTime } = useDuhaText(day);
  const now = useCurrentMinute();
  const isToday = day.date === useToday();
  const skyHeight = useWindowClass().isTablet ? TABLET_SKY_HEIGHT : PHONE_SKY_HEIGHT;
  const [width, setWidth] = useState(0);
  const chart = useMemo(() => (width > 0 ? createSunChart(day, width, skyHeight) : null), [day, width, skyHeight]);

  const sunStatus = getSunStatus(day, now);
  const noonStatus = getSunStatus(day, day.exact.dhuhr);
  const sunName = t(usesFallbackLatitude(day) ? 'duha.chart.referenceSun' : 'duha.chart.sun');
  const sunLabel = t(`duha.chart.positions.${sunStatus.position}`, { sun: sunName, degrees: sunStatus.degrees });
  const title = t(isToday ? 'duha.chart.today' : 'duha.chart.tomorrow');

  return (
    <Card testID="sun-chart" className="overflow-hidden p-0">
      <View
        accessible
        role="img"
        aria-label={[title, ...timeLines, `${t('common.now')}: ${sunLabel}`].join('; ')}
        style={{ height: skyHeight + GROUND_HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {chart && (
          <>
            <SkyPanel chart={chart} now={now} sunStatus={sunStatus} sunLabel={sunLabel} />
            <GroundPanel chart={chart} />
          </>
        )}
      </View>
      <View className="gap-1 border-t border-line px-4 py-2.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" tone="muted">
            {noonStatus.position === 'onHorizon'
              ? t('duha.chart.peakOnHorizon')
              : t('duha.chart.peak', { degrees: noonStatus.degrees })}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-x-4">
          <LegendItem variant="forbidden" label={t('duha.noPrayer')} />
          {!getDahwaKubra(day).isBeforeSunrise && (
            <LegendItem variant="dahwaKubra" label={`${t('duha.dahwaKubra')} ${dahwaKubraTime}`} />
          )}
        </View>
      </View>
    </Card>
  );
}
