import { getForegroundPermissionsAsync, watchHeadingAsync } from 'expo-location';
import { Magnetometer } from 'expo-sensors';

import { normalizeDegrees } from '@/lib/domain/qibla/degrees';
import { DEGREE } from '@/lib/domain/sun/angle';
import type { Compass, CompassReading } from '@/lib/ports/compass';

const FIRST_READING_TIMEOUT_MS = 2000;
const MAGNETOMETER_INTERVAL_MS = 50;
/** On expo-location's scale of 0 to 3. */
const MIN_HEADING_ACCURACY = 2;
/** The Earth's field is 22 to 67 µT. A strength outside this range means interference or a bad calibration. */
const FIELD_RANGE_MICROTESLA = { min: 20, max: 70 };

type ReadingListener = (reading: CompassReading) => void;

interface Subscription {
  remove(): void;
}

/** The system's tilt-compensated heading. Resolves to null without location permission, or if it fails to start. */
async function watchSystemHeading(listener: ReadingListener): Promise<Subscription | null> {
  try {
    const permission = await getForegroundPermissionsAsync();
    if (!permission.granted) return null;
    // `trueHeading` is not used, because it is -1 until the device has a location fix.
    return await watchHeadingAsync(({ magHeading, accuracy }) =>
      listener({ magneticHeading: magHeading, needsCalibration: accuracy < MIN_HEADING_ACCURACY }),
    );
  } catch (error) {
    console.warn('Starting the system heading failed.', error);
    return null;
  }
}

/** Needs no permission, but is correct only while the device is level. */
function watchMagnetometer(listener: ReadingListener): Subscription {
  Magnetometer.setUpdateInterval(MAGNETOMETER_INTERVAL_MS);
  return Magnetometer.addListener(({ x, y, z }) => {
    const fieldStrength = Math.hypot(x, y, z);
    // An uncalibrated sensor can report a zero vector, which has no direction.
    if (fieldStrength === 0) return;
    listener({
      // The x axis points to the device's right edge and the y axis to its top edge.
      magneticHeading: normalizeDegrees(Math.atan2(-x, y) / DEGREE),
      needsCalibration: fieldStrength < FIELD_RANGE_MICROTESLA.min || fieldStrength > FIELD_RANGE_MICROTESLA.max,
    });
  });
}

export const compass: Compass = {
  subscribeToHeading(listener) {
    let isSubscribed = true;
    let hasReading = false;
    let subscription: Subscription | null = null;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function emitReading(reading: CompassReading | null): void {
      hasReading = reading !== null;
      if (isSubscribed) listener(reading);
    }

    function setFirstReadingTimeout(onTimeout: () => void): void {
      timeoutId = setTimeout(() => {
        if (!hasReading) onTimeout();
      }, FIRST_READING_TIMEOUT_MS);
    }

    function stopSensor(): void {
      clearTimeout(timeoutId);
      subscription?.remove();
      subscription = null;
    }

    function switchToMagnetometer(): void {
      stopSensor();
      subscription = watchMagnetometer(emitReading);
      setFirstReadingTimeout(() => emitReading(null));
    }

    async function startSensor(): Promise<void> {
      if (!(await Magnetometer.isAvailableAsync())) return emitReading(null);
      subscription = await watchSystemHeading(emitReading);
      if (!isSubscribed) return stopSensor();
      if (!subscription) return switchToMagnetometer();
      // `watchHeadingAsync` also resolves when it will never report a heading.
      setFirstReadingTimeout(switchToMagnetometer);
    }

    startSensor().catch((error: unknown) => {
      console.warn('Starting the compass failed.', error);
      emitReading(null);
    });

    return () => {
      isSubscribed = false;
      stopSensor();
    };
  },
};
