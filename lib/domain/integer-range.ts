import * as v from 'valibot';

import { createRange } from './math';

/** Both bounds are inclusive. */
export interface IntegerRange {
  min: number;
  max: number;
}

export function isInRange(value: number, { min, max }: IntegerRange): boolean {
  return min <= value && value <= max;
}

export function listRangeValues({ min, max }: IntegerRange): number[] {
  return createRange(min, max - min + 1);
}

export function createIntegerSchema({ min, max }: IntegerRange) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}
