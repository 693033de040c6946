export interface CompassReading {
  /** Where the device's top edge points, in degrees clockwise from magnetic north. */
  magneticHeading: number;
  needsCalibration: boolean;
}

/** Receives null if the device has no magnetometer or the first reading times out. Readings may still follow. */
export type CompassListener = (reading: CompassReading | null) => void;

export interface Compass {
  /** Never requests a permission. The returned function stops the sensors. */
  subscribeToHeading(listener: CompassListener): () => void;
}
