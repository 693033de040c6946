import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { Coordinates } from '@/lib/domain/place/place';
import { getMagneticDeclination } from '@/lib/domain/qibla/declination';
import { useServices } from '@/lib/hooks/use-services';

type CompassStatus = 'starting' | 'ready' | 'needsCalibration' | 'unavailable';

/** Runs the sensors while the screen has focus. `sensorHeading` is from true north, and null before a reading. */
export function useCompass(coordinates: Coordinates) {
  const { compass, clock } = useServices();
  const [status, setStatus] = useState<CompassStatus>('starting');
  const sensorHeading = useSharedValue<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      const declination = getMagneticDeclination(coordinates, clock.getNow());
      return compass.subscribeToHeading((reading) => {
        if (!reading) return setStatus('unavailable');
        sensorHeading.set(reading.magneticHeading + declination);
        setStatus(reading.needsCalibration ? 'needsCalibration' : 'ready');
      });
    }, [clock, compass, coordinates, sensorHeading]),
  );

  return { status, sensorHeading };
}
