/** Reduces `degrees` to the range 0 to 360. */
export function normalizeDegrees(degrees: number): number {
  'worklet';
  return ((degrees % 360) + 360) % 360;
}

/** The shortest rotation from `fromBearing` to `toBearing`, from -180 to 180. Positive is clockwise. */
export function getTurnAngle(fromBearing: number, toBearing: number): number {
  'worklet';
  return normalizeDegrees(toBearing - fromBearing + 180) - 180;
}

/** Whole degrees from 0 to 359. */
export function roundBearing(bearing: number): number {
  return normalizeDegrees(Math.round(bearing));
}
