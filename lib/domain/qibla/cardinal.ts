import { getTurnAngle, normalizeDegrees, roundBearing } from './degrees';

/** Clockwise, 90° apart. */
export const CARDINAL_DIRECTIONS = ['north', 'east', 'south', 'west'] as const;
type CardinalDirection = (typeof CARDINAL_DIRECTIONS)[number];

/** A bearing as `degrees` from the `nearest` cardinal direction `toward` an adjacent one. */
interface CardinalOffset {
  nearest: CardinalDirection;
  toward: CardinalDirection;
  degrees: number;
}

function getCardinalDirection(cardinalBearing: number): CardinalDirection {
  return CARDINAL_DIRECTIONS[normalizeDegrees(cardinalBearing) / 90];
}

export function getCardinalOffset(bearing: number): CardinalOffset {
  const cardinalBearing = Math.round(bearing / 90) * 90;
  const turnAngle = getTurnAngle(cardinalBearing, roundBearing(bearing));
  return {
    nearest: getCardinalDirection(cardinalBearing),
    toward: getCardinalDirection(cardinalBearing + Math.sign(turnAngle) * 90),
    degrees: Math.abs(turnAngle),
  };
}
