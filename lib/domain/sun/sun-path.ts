import { ARCSECOND, DEGREE } from './angle';
import {
  createEphemeris,
  type Ephemeris,
  type EphemerisSegment,
  getEquationOfTimeMs,
  getSinDeclination,
} from './ephemeris';
import type { SolarDay } from './solar-day';
import { MS_PER_RADIAN } from './sun-position';
import type { Coordinates } from '../place/place';
import { DAY_MS, type Instant } from '../time/instant';

const SOLAR_PARALLAX = 8.794 * ARCSECOND;

export interface Observer {
  coordinates: Coordinates;
  sinLatitude: number;
  cosLatitude: number;
  ephemeris: Ephemeris;
}

/** The sun's motion over one solar day, as one observer sees it. */
export interface SunPath {
  observer: Observer;
  segment: EphemerisSegment;
  meanNoon: Instant;
  transit: Instant;
}

export function createObserver({ lat, lon }: Coordinates, ephemeris: Ephemeris = createEphemeris()): Observer {
  return {
    coordinates: { lat, lon },
    sinLatitude: Math.sin(lat * DEGREE),
    cosLatitude: Math.cos(lat * DEGREE),
    ephemeris,
  };
}

export function createSunPath(observer: Observer, solarDay: SolarDay): SunPath {
  const meanNoon = (solarDay + 0.5 - observer.coordinates.lon / 360) * DAY_MS;
  const segment = observer.ephemeris.getSegment(meanNoon);
  const transitEstimate = meanNoon - getEquationOfTimeMs(segment, meanNoon);
  return { observer, segment, meanNoon, transit: meanNoon - getEquationOfTimeMs(segment, transitEstimate) };
}

/** How much smaller the sine of the sun's altitude is at the Earth's surface than at its centre. */
export function getParallaxCorrection(sinAltitude: number): number {
  return SOLAR_PARALLAX * (1 - sinAltitude * sinAltitude);
}

/** The sine of the altitude of the sun's centre, from sea level and without refraction. */
export function getSinAltitude({ observer, segment, meanNoon }: SunPath, instant: Instant): number {
  const sinDeclination = getSinDeclination(segment, instant);
  const cosDeclination = Math.sqrt(1 - sinDeclination * sinDeclination);
  const hourAngle = (instant + getEquationOfTimeMs(segment, instant) - meanNoon) / MS_PER_RADIAN;
  const geocentric =
    observer.sinLatitude * sinDeclination + observer.cosLatitude * cosDeclination * Math.cos(hourAngle);
  return geocentric - getParallaxCorrection(geocentric);
}
