import { use, useState } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { getSunLabelOrigin, type SunChart } from '@/lib/domain/duha/sun-chart';
import type { SunStatus } from '@/lib/domain/duha/sun-status';
import type { Instant } from '@/lib/domain/time/instant';
import { ColorSchemeContext } from '@/lib/theme/theme-context';

import { AltitudeCurve } from './AltitudeCurve';
import { CHART_COLORS, SKY_STYLES } from './chart-colors';
import { Sky } from './Sky';
import { SunDisc, SunGlow } from './Sun';

const LABEL_HEIGHT = 26;
const CORNER_LABEL_ORIGIN = { x: 10, y: 10 };
/** How far beyond the right edge the afternoon sun is centered. */
const AFTERNOON_SUN_OFFSET = 12;

interface SkyPanelProps {
  chart: SunChart;
  now: Instant;
  sunStatus: SunStatus;
  sunLabel: string;
}

/** The part of the chart above the horizon. */
export function SkyPanel({ chart, now, sunStatus: { position, isMorning }, sunLabel }: SkyPanelProps) {
  const colorScheme = use(ColorSchemeContext);
  const [labelWidth, setLabelWidth] = useState(0);
  const skyStyle = SKY_STYLES[position === 'belowHorizon' ? 'night' : colorScheme];
  const sun = chart.getPoint(now);
  const glowCenter = position === 'afterNoon' ? { x: chart.width + AFTERNOON_SUN_OFFSET, y: sun.y } : sun;
  const labelOrigin = isMorning
    ? getSunLabelOrigin(chart, sun, { width: labelWidth, height: LABEL_HEIGHT })
    : CORNER_LABEL_ORIGIN;

  return (
    <View className="overflow-hidden">
      <Svg width={chart.width} height={chart.horizonY}>
        <Sky chart={chart} skyStyle={skyStyle} />
        <SunGlow center={glowCenter} />
        <AltitudeCurve chart={chart} palette={skyStyle.palette} />
        {isMorning && (
          <>
            <Line
              x1={sun.x}
              x2={sun.x}
              y1={labelOrigin.y + LABEL_HEIGHT}
              y2={chart.horizonY}
              stroke={CHART_COLORS.sun}
              strokeWidth={1.5}
            />
            <SunDisc center={sun} />
          </>
        )}
      </Svg>
      <View
        className="absolute left-0 top-0 justify-center rounded-full bg-card px-2.5"
        // A transform, unlike `left`, does not affect the measured width.
        style={{
          height: LABEL_HEIGHT,
          opacity: labelWidth > 0 ? 1 : 0,
          transform: [{ translateX: labelOrigin.x }, { translateY: labelOrigin.y }],
        }}
        onLayout={(event) => setLabelWidth(event.nativeEvent.layout.width)}
      >
        <Text isFixedSize variant="caption" weight="bold">
          {sunLabel}
        </Text>
      </View>
    </View>
  );
}
