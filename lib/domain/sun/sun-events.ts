import { DEGREE } from './angle';
import { getEquationOfTimeMs, getSinDeclination } from './ephemeris';
import { getParallaxCorrection, getSinAltitude, type SunPath } from './sun-path';
import { MS_PER_RADIAN } from './sun-position';
import { HOUR_MS, type Instant, SECOND_MS } from '../time/instant';

/** The sign of the hour angle. */
type Direction = typeof RISING | typeof SETTING;
const RISING = -1;
const SETTING = 1;

/** 34 arcminutes of refraction plus the sun's radius of 16. */
const SIN_HORIZON_ALTITUDE = Math.sin(-0.8333 * DEGREE);

/** Beyond this the event is within an hour of transit or solar midnight, where iteration converges badly. */
const GRAZING_COS_HOUR_ANGLE = 0.97;
const INITIAL_HOUR_ANGLE_MS = 6 * HOUR_MS;
const MAX_ITERATIONS = 6;
/** Outside the polar regions each step is about 1% of the last or less, so this limit leaves under 0.2 s. */
const CONVERGED_STEP_MS = 20 * SECOND_MS;
const BISECTION_TOLERANCE_MS = 50;
/** Stops short of solar midnight, so that one night's dusk and dawn never round to the same minute. */
const SEARCH_RANGE_MS = 12 * HOUR_MS - 90 * SECOND_MS;

function bisectCrossing(path: SunPath, sinAltitude: number, direction: Direction): Instant | null {
  let above = path.transit;
  let below = path.transit + direction * SEARCH_RANGE_MS;
  if (getSinAltitude(path, below) > sinAltitude || getSinAltitude(path, above) < sinAltitude) return null;

  while (Math.abs(above - below) > BISECTION_TOLERANCE_MS) {
    const middle = (above + below) / 2;
    if (getSinAltitude(path, middle) > sinAltitude) above = middle;
    else below = middle;
  }
  return (above + below) / 2;
}

/** Iterates the hour angle at which the sun's altitude has the sine `sinAltitude`. Null if it never does. */
function findCrossing(path: SunPath, sinAltitude: number, direction: Direction): Instant | null {
  const { observer, segment, meanNoon } = path;
  const sinGeocentricAltitude = sinAltitude + getParallaxCorrection(sinAltitude);
  let estimate = path.transit + direction * INITIAL_HOUR_ANGLE_MS;

  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const sinDeclination = getSinDeclination(segment, estimate);
    const cosDeclination = Math.sqrt(1 - sinDeclination * sinDeclination);
    const cosHourAngle =
      (sinGeocentricAltitude - observer.sinLatitude * sinDeclination) / (observer.cosLatitude * cosDeclination);
    if (Math.abs(cosHourAngle) > GRAZING_COS_HOUR_ANGLE) break;

    const refined =
      meanNoon - getEquationOfTimeMs(segment, estimate) + direction * Math.acos(cosHourAngle) * MS_PER_RADIAN;
    if (Math.abs(refined - estimate) < CONVERGED_STEP_MS) return refined;
    estimate = refined;
  }
  return bisectCrossing(path, sinAltitude, direction);
}

export function findSunrise(path: SunPath): Instant | null {
  return findCrossing(path, SIN_HORIZON_ALTITUDE, RISING);
}

export function findSunset(path: SunPath): Instant | null {
  return findCrossing(path, SIN_HORIZON_ALTITUDE, SETTING);
}

/** `depression` is in degrees below the horizon. */
export function findDawn(path: SunPath, depression: number): Instant | null {
  return findCrossing(path, -Math.sin(depression * DEGREE), RISING);
}

/** `depression` is in degrees below the horizon. */
export function findDusk(path: SunPath, depression: number): Instant | null {
  return findCrossing(path, -Math.sin(depression * DEGREE), SETTING);
}

/** When an object's shadow exceeds its noon shadow by `shadowFactor` times its height. Null without a noon shadow. */
export function findAsr(path: SunPath, shadowFactor: number): Instant | null {
  const { sinLatitude, cosLatitude } = path.observer;
  const sinDeclination = getSinDeclination(path.segment, path.transit);
  const cosDeclination = Math.sqrt(1 - sinDeclination * sinDeclination);
  // The noon shadow is the tangent of the zenith distance, latitude minus declination.
  const sinZenithDistance = Math.abs(sinLatitude * cosDeclination - cosLatitude * sinDeclination);
  const cosZenithDistance = cosLatitude * cosDeclination + sinLatitude * sinDeclination;
  if (cosZenithDistance <= 0) return null;

  const shadow = sinZenithDistance / cosZenithDistance + shadowFactor;
  return findCrossing(path, 1 / Math.sqrt(1 + shadow * shadow), SETTING);
}
