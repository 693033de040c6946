import { type SharedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';

import { getTurnAngle } from '@/lib/domain/qibla/degrees';
import { filterHeading, type HeadingVector, toHeading, toHeadingVector } from '@/lib/domain/qibla/heading-filter';

/** A smaller change is not visible, so a stationary dial is not redrawn. */
const MIN_CHANGE_DEGREES = 0.05;

/** Filters on every frame of the UI thread, because Android sends no readings while the device is stationary. */
export function useFilteredHeading(sensorHeading: SharedValue<number | null>): SharedValue<number | null> {
  const filterState = useSharedValue<HeadingVector | null>(null);
  const heading = useSharedValue<number | null>(null);

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const input = sensorHeading.get();
    if (input === null) return;
    const vector = filterHeading(filterState.get() ?? toHeadingVector(input), input, timeSincePreviousFrame ?? 0);
    filterState.set(vector);

    const previous = heading.get();
    const next = toHeading(vector);
    if (previous === null || Math.abs(getTurnAngle(previous, next)) >= MIN_CHANGE_DEGREES) heading.set(next);
  });

  return heading;
}
