/** Radians in one degree. */
export const DEGREE = Math.PI / 180;
export const ARCSECOND = DEGREE / 3600;
export const FULL_TURN = 2 * Math.PI;

/** Reduces `radians` to the range -π to π. */
export function normalizeAngle(radians: number): number {
  return radians - FULL_TURN * Math.round(radians / FULL_TURN);
}
