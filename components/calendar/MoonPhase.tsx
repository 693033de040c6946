import Svg, { Circle, Path } from 'react-native-svg';

import { FULL_TURN } from '@/lib/domain/sun/angle';
import { LOGO_COLORS } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/theme-context';

const SIZE = 12;
const RADIUS = 10;
const SYNODIC_MONTH_DAYS = 29.53;

/** The lit area, bounded by the limb and the terminator. A waxing moon is lit on the right. */
function createLitPath(hijriDay: number): string {
  const phaseAngle = (FULL_TURN * hijriDay) / SYNODIC_MONTH_DAYS;
  const isWaxing = phaseAngle < Math.PI;
  const isCrescent = Math.cos(phaseAngle) > 0;
  const terminatorRadius = RADIUS * Math.abs(Math.cos(phaseAngle));
  const limbArc = `A ${RADIUS} ${RADIUS} 0 0 ${isWaxing ? 1 : 0} 0 ${RADIUS}`;
  const terminatorArc = `A ${terminatorRadius} ${RADIUS} 0 0 ${isWaxing === isCrescent ? 0 : 1} 0 ${-RADIUS}`;
  return `M 0 ${-RADIUS} ${limbArc} ${terminatorArc} Z`;
}

/** Decorative. The phase is estimated from the day of the Hijri month. */
export function MoonPhase({ hijriDay }: { hijriDay: number }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="-11 -11 22 22">
      <Circle r={RADIUS} fill={LOGO_COLORS.background} stroke={colors.control} strokeWidth={1.5} />
      <Path d={createLitPath(hijriDay)} fill={LOGO_COLORS.gold} />
    </Svg>
  );
}
