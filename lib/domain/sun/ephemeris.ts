import { memoize } from '../memoize';
import { computeSunPosition } from './sun-position';
import { DAY_MS, type Instant } from '../time/instant';

/** A cubic through positions this far apart stays within 0.1 arcseconds of the series. */
const NODE_INTERVAL_MS = 4 * DAY_MS;

interface Cubic {
  constant: number;
  linear: number;
  quadratic: number;
  cubic: number;
}

/** The sun's position between two nodes. Also valid for a day on either side. */
export interface EphemerisSegment {
  start: Instant;
  sinDeclination: Cubic;
  equationOfTimeMs: Cubic;
}

export interface Ephemeris {
  getSegment(instant: Instant): EphemerisSegment;
}

/** The cubic through four values at x = -1, 0, 1 and 2. */
function fitCubic(previous: number, start: number, end: number, next: number): Cubic {
  const quadratic = (previous + end) / 2 - start;
  const cubic = (next - previous) / 6 + (start - end) / 2;
  return { constant: start, linear: end - start - quadratic - cubic, quadratic, cubic };
}

function evaluateCubic({ constant, linear, quadratic, cubic }: Cubic, x: number): number {
  return constant + x * (linear + x * (quadratic + x * cubic));
}

export function getSinDeclination(segment: EphemerisSegment, instant: Instant): number {
  return evaluateCubic(segment.sinDeclination, (instant - segment.start) / NODE_INTERVAL_MS);
}

export function getEquationOfTimeMs(segment: EphemerisSegment, instant: Instant): number {
  return evaluateCubic(segment.equationOfTimeMs, (instant - segment.start) / NODE_INTERVAL_MS);
}

/** Evaluates the series at regular nodes on demand, and interpolates between them. */
export function createEphemeris(): Ephemeris {
  const getNode = memoize((index) => computeSunPosition(index * NODE_INTERVAL_MS));
  const getSegmentByIndex = memoize((index): EphemerisSegment => {
    const previous = getNode(index - 1);
    const start = getNode(index);
    const end = getNode(index + 1);
    const next = getNode(index + 2);
    return {
      start: index * NODE_INTERVAL_MS,
      sinDeclination: fitCubic(previous.sinDeclination, start.sinDeclination, end.sinDeclination, next.sinDeclination),
      equationOfTimeMs: fitCubic(
        previous.equationOfTimeMs,
        start.equationOfTimeMs,
        end.equationOfTimeMs,
        next.equationOfTimeMs,
      ),
    };
  });
  return { getSegment: (instant) => getSegmentByIndex(Math.floor(instant / NODE_INTERVAL_MS)) };
}
