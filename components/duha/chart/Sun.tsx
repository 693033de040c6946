import { useId } from 'react';
import { Circle, Defs, G, Line, RadialGradient, Stop } from 'react-native-svg';

import type { Point } from '@/lib/domain/duha/sun-chart';
import { createRange } from '@/lib/domain/math';

import { CHART_COLORS } from './chart-colors';

const GLOW_RADIUS = 96;
const DISC_RADIUS = 12;
const RAY_ANGLES = createRange(0, 12).map((index) => index * 30);

/** Also drawn for a sun outside the chart, whose glow lights the horizon or the right edge. */
export function SunGlow({ center }: { center: Point }) {
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={CHART_COLORS.highlight} stopOpacity={0.95} />
          <Stop offset={0.22} stopColor={CHART_COLORS.sunlight} stopOpacity={0.55} />
          <Stop offset={0.55} stopColor={CHART_COLORS.sunlight} stopOpacity={0.17} />
          <Stop offset={1} stopColor={CHART_COLORS.sunlight} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={center.x} cy={center.y} r={GLOW_RADIUS} fill={`url(#${gradientId})`} />
    </G>
  );
}

export function SunDisc({ center }: { center: Point }) {
  const gradientId = useId();
  return (
    <G testID="sun-disc" transform={`translate(${center.x} ${center.y})`}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.2} stopColor={CHART_COLORS.sunlight} />
          <Stop offset={1} stopColor={CHART_COLORS.sun} />
        </RadialGradient>
      </Defs>
      <G stroke={CHART_COLORS.sun} strokeWidth={2} strokeLinecap="round">
        {RAY_ANGLES.map((angle) => (
          <Line key={angle} y1={DISC_RADIUS + 4} y2={DISC_RADIUS + 8} transform={`rotate(${angle})`} />
        ))}
      </G>
      <Circle r={DISC_RADIUS} fill={`url(#${gradientId})`} stroke={CHART_COLORS.highlight} strokeWidth={1.5} />
    </G>
  );
}
