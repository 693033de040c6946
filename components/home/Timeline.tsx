import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spreadLabels } from '@/components/ui/spread-labels';
import { Text } from '@/components/ui/Text';
import type { Period } from '@/lib/domain/prayer/timeline';
import type { Instant } from '@/lib/domain/time/instant';
import { useCurrentMinute } from '@/lib/hooks/use-clock';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { mergeClasses } from '@/lib/theme/merge-classes';

export const BAND_CLASSES = { fard: 'bg-brand', voluntary: 'bg-success', forbidden: 'bg-danger' };

const LABEL_WIDTH = 58;
/** Five minutes is about 2 points on a phone. */
const MIN_BAND_WIDTH = 5;
const BAND_GAP = 2;

interface TimelineProps {
  /** In order. The timeline runs from the start of the first to the end of the last. */
  prayers: Period[];
  voluntary: Period[];
  forbidden: Period[];
}

/** Two tracks of bands, with the forbidden periods across both and a marker at the current time. */
export function Timeline({ prayers, voluntary, forbidden }: TimelineProps) {
  const { t } = useTranslation();
  const { getEventName, formatClock, formatTime, formatPeriod, formatPeriodEnd } = useFormatter();
  const now = useCurrentMinute();
  const [width, setWidth] = useState(0);
  const first = prayers[0];
  const last = prayers[prayers.length - 1];
  const containsNow = first.start <= now && now < last.end;
  const getX = (instant: Instant) => ((instant - first.start) / (last.end - first.start)) * width;

  function renderBands(periods: Period[], className: string) {
    return periods.map(({ kind, start, end }) => {
      const bandWidth = Math.max(MIN_BAND_WIDTH, getX(end) - getX(start) - BAND_GAP);
      const style = { left: getX((start + end) / 2) - bandWidth / 2, width: bandWidth };
      return <View key={kind} className={mergeClasses('absolute rounded', className)} style={style} />;
    });
  }

  function renderLabels(periods: Period[]) {
    const boxes = periods.map(({ start, end }) => ({ center: getX((start + end) / 2), width: LABEL_WIDTH }));
    const leftEdges = spreadLabels(boxes, width);
    return (
      <View className="h-5">
        {periods.map(({ kind }, index) => (
          <Text
            key={kind}
            isFixedSize
            variant="caption"
            weight="semibold"
            className={leftEdges[index] === 0 ? 'absolute' : 'absolute text-center'}
            style={{ left: leftEdges[index], width: LABEL_WIDTH }}
          >
            {getEventName(kind)}
          </Text>
        ))}
      </View>
    );
  }

  const describePeriod = (period: Period) => `${getEventName(period.kind)} ${formatPeriod(period)}`;
  const descriptions = [
    ...[...prayers, ...voluntary].map(describePeriod),
    ...forbidden.map((period) => `${t('home.planner.forbidden')}: ${describePeriod(period)}`),
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={descriptions.join('; ')}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View className="mb-1 flex-row justify-between">
        <Text isFixedSize variant="caption" tone="muted">
          {formatTime(first.start, first.kind)}
        </Text>
        {containsNow && (
          <Text isFixedSize variant="caption" weight="bold" tone="accent">
            {t('common.now')} {formatClock(now)}
          </Text>
        )}
        <Text isFixedSize variant="caption" tone="muted">
          {formatPeriodEnd(last)}
        </Text>
      </View>
      {renderLabels(prayers)}
      <View className="mb-1 h-10 rounded bg-inset">
        {renderBands(prayers, `top-0 h-[22px] ${BAND_CLASSES.fard}`)}
        {renderBands(voluntary, `bottom-0 h-4 ${BAND_CLASSES.voluntary}`)}
        {renderBands(forbidden, `h-10 ${BAND_CLASSES.forbidden}`)}
        {containsNow && (
          <View
            className="absolute -top-1 h-12 w-[7px] rounded-full border-2 border-card bg-ink"
            style={{ left: getX(now) - 3.5 }}
          />
        )}
      </View>
      {renderLabels(voluntary)}
    </View>
  );
}
