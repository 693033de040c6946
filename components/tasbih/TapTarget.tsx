import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { clamp } from '@/lib/domain/math';
import { getRoundProgress, type TasbihCounter } from '@/lib/domain/tasbih/counter';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useTasbihActions } from '@/lib/hooks/use-tasbih';

import { ProgressRing } from './ProgressRing';

const RING_SIZE_RANGE = { min: 200, max: 400 };
/** What the rest of the screen takes. The ring gets the remainder, so that the screen does not scroll under a tap. */
const RESERVED_SIZE = { width: 68, height: 400 };

function useRingSize(): number {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableHeight = height - insets.top - insets.bottom - RESERVED_SIZE.height;
  return clamp(Math.min(width - RESERVED_SIZE.width, availableHeight), RING_SIZE_RANGE.min, RING_SIZE_RANGE.max);
}

/** A quarter of the ring's size, reduced from four digits on so that the count fits inside the ring. */
function getCountTextStyle(count: number, ringSize: number) {
  const fontSize = Math.round(ringSize * Math.min(0.25, 0.9 / String(count).length));
  return { fontSize, lineHeight: fontSize * 1.5, marginBottom: -fontSize / 6 };
}

export function TapTarget({ counter }: { counter: TasbihCounter }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { incrementCount } = useTasbihActions();
  const ringSize = useRingSize();
  const { count, target } = counter;
  const { completedRounds, countInRound, isTargetReached } = getRoundProgress(counter);
  const statusTone = isTargetReached ? 'on-hero-accent' : 'on-hero-muted';

  /** `onPress` fires only when the last finger lifts, so it misses a tap that overlaps the next one. */
  function countOverlappingTap({ nativeEvent }: GestureResponderEvent): void {
    if (Array.from(nativeEvent.touches).some((touch) => touch.target === nativeEvent.target)) incrementCount();
  }

  return (
    <Touchable
      role="button"
      testID="tasbih-tap-target"
      aria-label={t('tasbih.tapTarget', { total: count, target, rounds: completedRounds })}
      android_disableSound
      onPress={incrementCount}
      onTouchEnd={countOverlappingTap}
      className="select-none rounded-2xl active:opacity-90"
    >
      <View className="pointer-events-none">
        <HeroCard tone={isTargetReached ? 'success' : 'brand'} className="items-center p-4">
          <Pill tone="on-hero" icon="repeat" label={t('tasbih.rounds', { rounds: completedRounds })} />
          <View>
            <ProgressRing countInRound={countInRound} target={target} size={ringSize} />
            <View className="absolute inset-0 items-center justify-center">
              <Text
                isFixedSize
                testID="tasbih-count"
                weight="bold"
                tone="on-hero"
                style={getCountTextStyle(count, ringSize)}
              >
                {formatNumber(count)}
              </Text>
              <Text isFixedSize variant="large" weight="semibold" tone="on-hero-accent" className="mb-3">
                {t('tasbih.roundProgress', { countInRound, target })}
              </Text>
            </View>
          </View>
          <View className="max-w-full flex-row items-center gap-1.5">
            <Icon name={isTargetReached ? 'checkmark-circle' : 'finger-print'} tone={statusTone} />
            <Text variant="large" weight="semibold" tone={statusTone} className="shrink text-center">
              {t(isTargetReached ? 'tasbih.targetReached' : 'tasbih.tapHint')}
            </Text>
          </View>
        </HeroCard>
      </View>
    </Touchable>
  );
}
