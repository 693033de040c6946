import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { createRange } from '@/lib/domain/math';
import { CARDINAL_DIRECTIONS } from '@/lib/domain/qibla/cardinal';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { LOGO_COLORS } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/theme-context';

import { KaabaShape } from './KaabaShape';

const TICK_BEARINGS = createRange(0, 72).map((index) => index * 5);
const LABEL_BEARINGS = TICK_BEARINGS.filter((bearing) => bearing % 30 === 0);
/** As a fraction of the dial's size. */
const LABEL_RADIUS = 0.448;

function DialLabel({ bearing, dialSize }: { bearing: number; dialSize: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <View
      className="absolute inset-0 items-center justify-center"
      style={{ transform: [{ rotate: `${bearing}deg` }, { translateY: -dialSize * LABEL_RADIUS }] }}
    >
      {bearing % 90 === 0 ? (
        <Text isFixedSize weight="bold" tone={bearing === 0 ? 'on-hero-accent' : 'on-hero'}>
          {t(`qibla.dialLabels.${CARDINAL_DIRECTIONS[bearing / 90]}`)}
        </Text>
      ) : (
        <Text isFixedSize variant="caption" tone="on-hero-muted">
          {formatNumber(bearing)}
        </Text>
      )}
    </View>
  );
}

/** The compass card with north at the top, and the needle at `bearing`. */
export function DialFace({ bearing, size }: { bearing: number; size: number }) {
  const colors = useColors();
  return (
    <View aria-hidden className="overflow-hidden rounded-full">
      <Svg width={size} height={size} viewBox="-150 -150 300 300">
        <Circle r={149} fill={colors['hero-fill']} stroke={colors['hero-line']} />
        <Circle r={120} fill={LOGO_COLORS.background} fillOpacity={0.7} stroke={colors['hero-line']} />
        {TICK_BEARINGS.map((tickBearing) => {
          const isMajor = LABEL_BEARINGS.includes(tickBearing);
          return (
            <Line
              key={tickBearing}
              y1={-119}
              y2={isMajor ? -108 : -113}
              stroke={colors['on-hero']}
              strokeOpacity={isMajor ? 0.9 : 0.4}
              strokeWidth={isMajor ? 2 : 1}
              transform={`rotate(${tickBearing})`}
            />
          );
        })}
        <G fill="none" stroke={colors['hero-line']}>
          <Rect x={-44} y={-44} width={88} height={88} />
          <Rect x={-44} y={-44} width={88} height={88} transform="rotate(45)" />
          <Circle r={34} fill={colors['hero-fill']} />
        </G>
        <G transform={`rotate(${bearing})`}>
          <Path d="M0 -68 L-10 0 H0 Z" fill={colors['on-hero-accent']} />
          <Path d="M0 -68 L10 0 H0 Z" fill={colors.sun} />
          <Path d="M0 44 L-10 0 H0 Z" fill={colors['on-hero']} fillOpacity={0.5} />
          <Path d="M0 44 L10 0 H0 Z" fill={colors['on-hero']} fillOpacity={0.3} />
          <KaabaShape centerY={-93} radius={23} />
        </G>
        <Circle r={9} fill={LOGO_COLORS.background} stroke={colors['on-hero-accent']} strokeWidth={3} />
      </Svg>
      {LABEL_BEARINGS.map((labelBearing) => (
        <DialLabel key={labelBearing} bearing={labelBearing} dialSize={size} />
      ))}
    </View>
  );
}
