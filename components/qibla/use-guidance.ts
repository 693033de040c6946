import { useEffect, useState } from 'react';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getTurnAngle } from '@/lib/domain/qibla/degrees';
import { getGuidance, type Guidance } from '@/lib/domain/qibla/guidance';
import { useServices } from '@/lib/hooks/use-services';

/** Renders only when the guidance changes, and vibrates once each time it becomes `facing`. */
export function useGuidance(heading: SharedValue<number | null>, bearing: number): Guidance | null {
  const { haptics } = useServices();
  const [guidance, setGuidance] = useState<Guidance | null>(null);
  const latestGuidance = useSharedValue<Guidance | null>(null);

  useAnimatedReaction(
    () => heading.get(),
    (currentHeading) => {
      if (currentHeading === null) return;
      const nextGuidance = getGuidance(getTurnAngle(currentHeading, bearing), latestGuidance.get());
      if (nextGuidance === latestGuidance.get()) return;
      latestGuidance.set(nextGuidance);
      scheduleOnRN(setGuidance, nextGuidance);
    },
  );

  useEffect(() => {
    if (guidance === 'facing') haptics.vibrateLightly();
  }, [guidance, haptics]);

  return guidance;
}
