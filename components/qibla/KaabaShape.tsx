import { Circle, G, Path } from 'react-native-svg';

import { LOGO_COLORS, PALETTES } from '@/lib/theme/palette';

const DRAWING_RADIUS = 24;

interface KaabaShapeProps {
  centerY?: number;
  radius: number;
}

/** The Kaaba on a light disc, in the same colors in both themes. For use inside an `Svg`. */
export function KaabaShape({ centerY = 0, radius }: KaabaShapeProps) {
  const { ink, muted } = PALETTES.light;
  const { gold, paper } = LOGO_COLORS;
  return (
    <G transform={`translate(0 ${centerY}) scale(${radius / DRAWING_RADIUS})`}>
      <Circle r={DRAWING_RADIUS - 1} fill={paper} stroke={gold} strokeWidth={2} />
      <Path d="M0 -14 L13 -9 L0 -4 L-13 -9 Z" fill={muted} />
      <Path d="M-13 -9 L0 -4 V15 L-13 9 Z" fill={ink} />
      <Path d="M13 -9 L0 -4 V15 L13 9 Z" fill={ink} fillOpacity={0.86} />
      <Path d="M-13 -5.5 L0 -0.4 L13 -5.5 V-3 L0 2.2 L-13 -3 Z" fill={gold} />
      <Path d="M5 4 L9.5 2.1 V9 L5 11 Z" fill={gold} />
    </G>
  );
}
