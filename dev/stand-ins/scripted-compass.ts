import type { Compass, CompassListener, CompassReading } from '@/lib/ports/compass';

const MAX_ACCURACY = 3;
const MIN_CALIBRATED_ACCURACY = 2;

interface ScriptedCompass extends Compass {
  /** `accuracy` is on expo-location's scale of 0 to 3. */
  setHeading(magneticHeading: number, accuracy?: number): void;
}

/** `initialHeading` is `[magneticHeading, accuracy?]`. Without it, the device has no magnetometer. */
export function createScriptedCompass(initialHeading?: number[]): ScriptedCompass {
  const listeners = new Set<CompassListener>();
  let reading: CompassReading | null = null;

  function setHeading(magneticHeading: number, accuracy = MAX_ACCURACY): void {
    reading = { magneticHeading, needsCalibration: accuracy < MIN_CALIBRATED_ACCURACY };
    listeners.forEach((listener) => listener(reading));
  }

  if (initialHeading) setHeading(initialHeading[0], initialHeading[1]);

  return {
    setHeading,
    subscribeToHeading(listener) {
      listeners.add(listener);
      listener(reading);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
