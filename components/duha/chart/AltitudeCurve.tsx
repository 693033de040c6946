import { G, Line, Polygon, Polyline } from 'react-native-svg';

import type { Point, SunChart } from '@/lib/domain/duha/sun-chart';
import type { Colors } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/theme-context';

const DIAMOND_POINTS = '0,-6 6,0 0,6 -6,0';

function formatPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`).join(' ');
}

/** The sun's path, shaded by segment, with dahwa kubra marked on it. */
export function AltitudeCurve({ chart, palette }: { chart: SunChart; palette: Colors }) {
  const { segments, afternoonCurve, dahwaKubra, horizonY } = chart;
  const forbiddenStyle = { color: useColors().danger, fillOpacity: 0.75 };
  const segmentStyles = {
    forbiddenSunrise: forbiddenStyle,
    ishraq: { color: palette.success, fillOpacity: 0.1 },
    chasht: { color: palette.success, fillOpacity: 0.24 },
    forbiddenZawal: forbiddenStyle,
  };

  return (
    <G>
      <Polyline
        points={formatPoints(afternoonCurve)}
        fill="none"
        stroke={palette.muted}
        strokeWidth={2}
        strokeDasharray="0.1 5"
        strokeLinecap="round"
      />
      {segments.map(({ kind, left, right, curve }) => {
        const { color, fillOpacity } = segmentStyles[kind];
        const area = [{ x: left, y: horizonY }, ...curve, { x: right, y: horizonY }];
        return (
          <G key={kind}>
            <Polygon points={formatPoints(area)} fill={color} fillOpacity={fillOpacity} />
            <Polyline points={formatPoints(curve)} fill="none" stroke={color} strokeWidth={3} />
          </G>
        );
      })}
      {dahwaKubra && (
        <G transform={`translate(${dahwaKubra.x} ${dahwaKubra.y})`} stroke={palette.ink}>
          <Line y2={horizonY - dahwaKubra.y} strokeOpacity={0.5} strokeDasharray="3 4" />
          <Polygon points={DIAMOND_POINTS} fill={palette.card} strokeWidth={2} />
        </G>
      )}
    </G>
  );
}
