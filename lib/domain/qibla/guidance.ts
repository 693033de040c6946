export type Guidance = 'left' | 'right' | 'facing';

const FACING_ENTER_DEGREES = 3;
const FACING_EXIT_DEGREES = 6;
const OPPOSITE_DEGREES = 175;

/** Uses `previous` for hysteresis, so that sensor noise neither repeats the vibration nor alternates left and right. */
export function getGuidance(turnAngle: number, previous: Guidance | null): Guidance {
  'worklet';
  const absoluteAngle = Math.abs(turnAngle);
  const tolerance = previous === 'facing' ? FACING_EXIT_DEGREES : FACING_ENTER_DEGREES;
  if (absoluteAngle <= tolerance) return 'facing';
  if (absoluteAngle >= OPPOSITE_DEGREES && (previous === 'left' || previous === 'right')) return previous;
  return turnAngle > 0 ? 'right' : 'left';
}
