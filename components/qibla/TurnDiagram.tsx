import { View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { createRange } from '@/lib/domain/math';
import { DEGREE } from '@/lib/domain/sun/angle';
import { useColors } from '@/lib/theme/theme-context';

const RADIUS = 26;
const RAY_ANGLES = createRange(0, 8).map((index) => index * 45);

/** A view from above: the sun straight ahead, and an arrow `turnAngle` degrees clockwise from it. */
export function TurnDiagram({ turnAngle }: { turnAngle: number }) {
  const colors = useColors();
  const endX = RADIUS * Math.sin(turnAngle * DEGREE);
  const endY = -RADIUS * Math.cos(turnAngle * DEGREE);
  const sweepFlag = turnAngle > 0 ? 1 : 0;
  const sectorPath = `M0 0 V${-RADIUS} A${RADIUS} ${RADIUS} 0 0 ${sweepFlag} ${endX.toFixed(2)} ${endY.toFixed(2)} Z`;
  return (
    <View aria-hidden>
      <Svg width={60} height={76} viewBox="-30 -48 60 76">
        <Circle r={RADIUS} fill={colors.inset} stroke={colors.line} />
        <Path d={sectorPath} fill={colors['brand-line']} fillOpacity={0.5} />
        <Line y2={-RADIUS} stroke={colors.muted} strokeDasharray="2 3" />
        <G transform="translate(0 -37)" stroke={colors.sun} strokeWidth={1.5} strokeLinecap="round">
          <Circle r={3.5} fill={colors.sun} />
          {RAY_ANGLES.map((angle) => (
            <Line key={angle} y1={6.5} y2={8.5} transform={`rotate(${angle})`} />
          ))}
        </G>
        <Path d="M-1.5 0 V-16 H-6 L0 -26 L6 -16 H1.5 V0 Z" fill={colors.brand} transform={`rotate(${turnAngle})`} />
        <Circle r={4} fill={colors.brand} />
      </Svg>
    </View>
  );
}
