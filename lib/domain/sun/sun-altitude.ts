import { clamp } from '../math';
import { DEGREE } from './angle';
import { createEphemeris } from './ephemeris';
import { createObserver, createSunPath, getSinAltitude } from './sun-path';
import type { Coordinates } from '../place/place';
import { DAY_MS, type Instant } from '../time/instant';

const ephemeris = createEphemeris();

/** The altitude of the sun's centre in degrees, without refraction: -0.8333 at sunrise. */
export function getSunAltitude(instant: Instant, coordinates: Coordinates): number {
  const solarDay = Math.floor(instant / DAY_MS + coordinates.lon / 360);
  const sinAltitude = getSinAltitude(createSunPath(createObserver(coordinates, ephemeris), solarDay), instant);
  return Math.asin(clamp(sinAltitude, -1, 1)) / DEGREE;
}
