import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { roundBearing } from '@/lib/domain/qibla/degrees';
import { GUTTER } from '@/lib/theme/layout';

import { DialFace } from './DialFace';
import { useFilteredHeading } from './use-filtered-heading';
import { useGuidance } from './use-guidance';

const MAX_DIAL_SIZE = 420;
const DIAL_MARGIN = 14;
const GUIDANCE_ICONS = { left: 'arrow-undo', right: 'arrow-redo', facing: 'checkmark-circle' } as const;

interface CompassHeroProps {
  bearing: number;
  sensorHeading: SharedValue<number | null>;
}

export function CompassHero({ bearing, sensorHeading }: CompassHeroProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const heading = useFilteredHeading(sensorHeading);
  const guidance = useGuidance(heading, bearing);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-(heading.get() ?? 0)}deg` }] }));
  const isFacing = guidance === 'facing';
  const tone = isFacing ? 'on-hero-accent' : 'on-hero';

  return (
    <HeroCard tone={isFacing ? 'success' : 'brand'} className="items-center gap-0 overflow-hidden px-3 py-4">
      <View className="max-w-full flex-row items-center gap-2">
        {guidance && <Icon name={GUIDANCE_ICONS[guidance]} size={26} tone={tone} />}
        <LiveText isFixedSize variant="figure" weight="bold" tone={tone} className="shrink text-center">
          {t(`qibla.guidance.${guidance ?? 'starting'}`)}
        </LiveText>
      </View>
      <Icon name="caret-down" size={26} tone={tone} />
      <View
        accessible
        role="img"
        aria-label={t('qibla.dial', { degrees: roundBearing(bearing) })}
        className={guidance ? 'opacity-100' : 'opacity-30'}
      >
        <Animated.View testID="qibla-dial" style={rotationStyle}>
          <DialFace bearing={bearing} size={Math.min(MAX_DIAL_SIZE, width - 2 * (GUTTER + DIAL_MARGIN))} />
        </Animated.View>
      </View>
      <Text tone="on-hero-muted" className="mt-3 text-center">
        {t('qibla.holdFlat')}
      </Text>
    </HeroCard>
  );
}
