export interface CompassReading {
  /** Degrees clockwise from magnetic north. */
  magneticHeading: number;
  needsCalibration: boolean;
}

export interface Compass {
  isAvailable(): Promise<boolean>;
  /** The returned function stops the sensors. */
  subscribeToHeading(listener: (reading: CompassReading) => void): () => void;
}
