import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { SunChart } from '@/lib/domain/duha/sun-chart';

import { CHART_COLORS, type SkyStyle } from './chart-colors';

// Each shape's origin is the center of its base.
const CLOUD_PATH = 'M-22 0a6 6 0 0 1 0-12h2a11 11 0 0 1 20-5a8 8 0 0 1 13 6h6a5.5 5.5 0 0 1 0 11z';
const MOSQUE_PATH =
  'M-27 0v-23h-1v-2h1v-5l2-6l2 6v5h1v2h-1v14h3q-1-5 4.5-8q5.5 3 4.5 8h2v-4c-5-9 4-12 8.4-16v-4h1.2v4' +
  'c4.4 4 13.4 7 8.4 16v4h2q-1-5 4.5-8q5.5 3 4.5 8h3v-14h-1v-2h1v-5l2-6l2 6v5h1v2h-1v23z';
const TREES_PATH = 'M-19 0a5 5 0 0 1 6-6a7 7 0 0 1 13-3a5.5 5.5 0 0 1 9 4a5 5 0 0 1 8 5z';

// `x` and `y` are fractions of the sky's width and height.
const CLOUDS = [
  { x: 0.17, y: 0.33, scale: 1 },
  { x: 0.35, y: 0.22, scale: 0.6 },
  { x: 0.88, y: 0.17, scale: 0.75 },
];
const STARS = [
  { x: 0.05, y: 0.42, radius: 1 },
  { x: 0.15, y: 0.28, radius: 1.4 },
  { x: 0.2, y: 0.55, radius: 0.8 },
  { x: 0.31, y: 0.38, radius: 1 },
  { x: 0.44, y: 0.25, radius: 0.8 },
  { x: 0.56, y: 0.32, radius: 1.3 },
  { x: 0.69, y: 0.21, radius: 0.8 },
  { x: 0.78, y: 0.08, radius: 1.1 },
  { x: 0.85, y: 0.26, radius: 0.9 },
  { x: 0.94, y: 0.14, radius: 1.5 },
];
const SKYLINE = [
  { path: TREES_PATH, x: 0.4, scale: 0.7 },
  { path: TREES_PATH, x: 0.57, scale: 0.8 },
  { path: MOSQUE_PATH, x: 0.68, scale: 1 },
  { path: TREES_PATH, x: 0.98, scale: 0.9 },
];

/** The decorative background, down to the horizon. */
export function Sky({ chart: { width, horizonY }, skyStyle }: { chart: SunChart; skyStyle: SkyStyle }) {
  const tintId = useId();
  const hazeId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={tintId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={CHART_COLORS.skyTint} stopOpacity={skyStyle.tintOpacity.top} />
          <Stop offset={1} stopColor={CHART_COLORS.skyTint} stopOpacity={skyStyle.tintOpacity.horizon} />
        </LinearGradient>
        <LinearGradient id={hazeId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0.5} stopColor={CHART_COLORS.sunlight} stopOpacity={0} />
          <Stop offset={1} stopColor={CHART_COLORS.sunlight} stopOpacity={skyStyle.hazeOpacity} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={horizonY} fill={skyStyle.baseColor} />
      <Rect width={width} height={horizonY} fill={`url(#${tintId})`} />
      <Rect width={width} height={horizonY} fill={`url(#${hazeId})`} />
      <G fill={CHART_COLORS.highlight} fillOpacity={skyStyle.starOpacity}>
        {STARS.map(({ x, y, radius }) => (
          <Circle key={x} cx={x * width} cy={y * horizonY} r={radius} />
        ))}
      </G>
      <G fill={CHART_COLORS.highlight} fillOpacity={skyStyle.cloudOpacity}>
        {CLOUDS.map(({ x, y, scale }) => (
          <Path key={x} d={CLOUD_PATH} transform={`translate(${x * width} ${y * horizonY}) scale(${scale})`} />
        ))}
      </G>
      <G fill={CHART_COLORS.ground} opacity={0.45}>
        {SKYLINE.map(({ path, x, scale }) => (
          <Path key={x} d={path} transform={`translate(${x * width} ${horizonY}) scale(${scale})`} />
        ))}
      </G>
    </G>
  );
}
