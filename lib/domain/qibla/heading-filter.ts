import { normalizeDegrees } from './degrees';
import { DEGREE } from '../sun/angle';

/** Android reports a heading about every 200 ms, so a shorter constant would show each step. */
const TIME_CONSTANT_MS = 200;

/** The filter's state. Filtering the angle itself would swing through south between 359° and 1°. */
export interface HeadingVector {
  sine: number;
  cosine: number;
}

export function toHeadingVector(heading: number): HeadingVector {
  'worklet';
  return { sine: Math.sin(heading * DEGREE), cosine: Math.cos(heading * DEGREE) };
}

export function toHeading({ sine, cosine }: HeadingVector): number {
  'worklet';
  return normalizeDegrees(Math.atan2(sine, cosine) / DEGREE);
}

/** Advances a first-order low-pass filter by `elapsedMs` toward `sensorHeading`. */
export function filterHeading(previous: HeadingVector, sensorHeading: number, elapsedMs: number): HeadingVector {
  'worklet';
  const input = toHeadingVector(sensorHeading);
  const gain = 1 - Math.exp(-elapsedMs / TIME_CONSTANT_MS);
  return {
    sine: previous.sine + gain * (input.sine - previous.sine),
    cosine: previous.cosine + gain * (input.cosine - previous.cosine),
  };
}
