import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';

import type { ChartSegment, SunChart } from '@/lib/domain/duha/sun-chart';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useColors } from '@/lib/theme/theme-context';

import { CHART_COLORS } from './chart-colors';
import { LabelRow } from './LabelRow';

export const GROUND_HEIGHT = 104;
const BAND_TOP = 8;
const BAND_GAP = 2;
const BAND_HEIGHT = 28;
const NAME_TOP = 12;
const TIME_TOP = 43;
const BRACKET_TOP = 67;
const BRACKET_BOTTOM = 73;
const DURATION_TOP = 78;
const NAME_WIDTH = 50;
const TIME_WIDTH = 86;
const DURATION_WIDTH = 184;

function isPrayerSegment({ kind }: ChartSegment): boolean {
  return kind === 'ishraq' || kind === 'chasht';
}

/** The part of the chart below the horizon: the segments' names, their times and a bracket under the Duha window. */
export function GroundPanel({ chart: { width, segments, duhaWindow } }: { chart: SunChart }) {
  const { t } = useTranslation();
  const { getEventName, formatTime, formatDuration } = useFormatter();
  const { danger } = useColors();
  const bandColors = {
    forbiddenSunrise: danger,
    ishraq: CHART_COLORS.ishraq,
    chasht: CHART_COLORS.chasht,
    forbiddenZawal: danger,
  };
  const segmentsAfterSunrise = segments.slice(1);

  const nameLabels = segments
    .filter((segment) => isPrayerSegment(segment) && segment.right - segment.left >= NAME_WIDTH)
    .map(({ kind, left, right }) => ({ text: getEventName(kind), center: (left + right) / 2, width: right - left }));
  const timeLabels = segmentsAfterSunrise.map(({ kind, start, left }) => ({
    text: formatTime(start, kind),
    center: left,
    width: TIME_WIDTH,
  }));
  const durationLabel = duhaWindow && {
    text: t('duha.chart.window', { duration: formatDuration(duhaWindow.durationMs) }),
    center: (duhaWindow.left + duhaWindow.right) / 2,
    width: DURATION_WIDTH,
  };

  return (
    <View style={{ backgroundColor: CHART_COLORS.ground }}>
      <Svg width={width} height={GROUND_HEIGHT}>
        {segments.map(({ kind, left, right }) => (
          <Rect
            key={kind}
            x={left + BAND_GAP / 2}
            y={BAND_TOP}
            rx={4}
            width={Math.max(BAND_GAP, right - left - BAND_GAP)}
            height={BAND_HEIGHT}
            fill={bandColors[kind]}
          />
        ))}
        <G fill="none" stroke={CHART_COLORS.groundLine}>
          {segmentsAfterSunrise.map(({ kind, left }) => (
            <Line key={kind} x1={left} x2={left} y1={BAND_TOP + BAND_HEIGHT} y2={TIME_TOP} />
          ))}
          {duhaWindow && (
            <Path d={`M${duhaWindow.left} ${BRACKET_TOP}V${BRACKET_BOTTOM}H${duhaWindow.right}V${BRACKET_TOP}`} />
          )}
        </G>
      </Svg>
      <LabelRow
        labels={nameLabels}
        top={NAME_TOP}
        rowWidth={width}
        weight="bold"
        style={{ color: CHART_COLORS.ground }}
      />
      <LabelRow labels={timeLabels} top={TIME_TOP} rowWidth={width} weight="semibold" tone="on-hero" />
      {durationLabel && (
        <LabelRow
          labels={[durationLabel]}
          top={DURATION_TOP}
          rowWidth={width}
          variant="caption"
          weight="semibold"
          tone="on-hero-accent"
        />
      )}
    </View>
  );
}
