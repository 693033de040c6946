import { memo, useEffect } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { createRange } from '@/lib/domain/math';
import { FULL_TURN } from '@/lib/domain/sun/angle';
import { LOGO_COLORS } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/theme-context';

const MAX_BEAD_COUNT = 33;
const BEAD_RING_RADIUS = 138;
const ARC_RADIUS = 112;
const ARC_LENGTH = FULL_TURN * ARC_RADIUS;
const ARC_ANIMATION = { duration: 140 };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** `angle` is in radians, clockwise from the top. Memoized, so that a tap renders one bead. */
const Bead = memo(function Bead({ angle, isCounted }: { angle: number; isCounted: boolean }) {
  const colors = useColors();
  const x = BEAD_RING_RADIUS * Math.sin(angle);
  const y = -BEAD_RING_RADIUS * Math.cos(angle);
  const fill = isCounted ? LOGO_COLORS.gold : LOGO_COLORS.highlight;
  return (
    <>
      <Circle cx={x} cy={y} r={10.5} fill={fill} stroke={colors['hero-line']} />
      <Circle cx={x - 3} cy={y - 3.5} r={3} fill={colors['on-hero']} fillOpacity={isCounted ? 0.6 : 0.15} />
    </>
  );
});

interface ProgressRingProps {
  countInRound: number;
  target: number;
  size: number;
}

/** A string of beads around a progress arc. With a `target` above 33, one bead stands for several taps. */
export function ProgressRing({ countInRound, target, size }: ProgressRingProps) {
  const colors = useColors();
  const beadCount = Math.min(target, MAX_BEAD_COUNT);
  const countedBeadCount = Math.floor((countInRound * beadCount) / target);
  const fraction = countInRound / target;
  const arcFraction = useSharedValue(fraction);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: ARC_LENGTH * (1 - arcFraction.get()) }));

  useEffect(() => {
    // A new round restarts the arc instead of animating it backward.
    arcFraction.set(fraction < arcFraction.get() ? fraction : withTiming(fraction, ARC_ANIMATION));
  }, [arcFraction, fraction]);

  return (
    <Svg width={size} height={size} viewBox="-150 -150 300 300">
      <Circle r={BEAD_RING_RADIUS} fill="none" stroke={colors['hero-line']} strokeWidth={1.5} />
      {createRange(0, beadCount).map((index) => (
        <Bead key={index} angle={(FULL_TURN * (index + 0.5)) / beadCount} isCounted={index < countedBeadCount} />
      ))}
      <Circle r={ARC_RADIUS - 9} fill={colors['hero-fill']} />
      <Circle r={ARC_RADIUS} fill="none" stroke={colors['hero-fill']} strokeWidth={5} />
      <G transform="rotate(-90)">
        <AnimatedCircle
          r={ARC_RADIUS}
          fill="none"
          stroke={colors['on-hero-accent']}
          strokeWidth={5}
          strokeLinecap="round"
          strokeDasharray={[ARC_LENGTH, ARC_LENGTH]}
          animatedProps={arcProps}
        />
      </G>
    </Svg>
  );
}
