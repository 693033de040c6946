import { ARCSECOND, DEGREE, FULL_TURN, normalizeAngle } from './angle';
import { computeEarthLongitude } from './earth-longitude';
import { DAY_MS, type Instant, SECOND_MS } from '../time/instant';

/** The sun's apparent geocentric position. */
interface SunPosition {
  sinDeclination: number;
  /** Apparent minus mean solar time. */
  equationOfTimeMs: number;
}

/** The time in which the mean sun's hour angle grows by one radian. */
export const MS_PER_RADIAN = DAY_MS / FULL_TURN;

const J2000: Instant = Date.UTC(2000, 0, 1, 12);
const JULIAN_CENTURY_MS = 36525 * DAY_MS;
const ORBIT_ECCENTRICITY = 0.0167;

/** Terrestrial Time minus Universal Time, by Espenak and Meeus's polynomial. */
function estimateDeltaTMs(instant: Instant): number {
  const centuries = (instant - J2000) / JULIAN_CENTURY_MS;
  return (62.92 + (32.217 + 55.89 * centuries) * centuries) * SECOND_MS;
}

export function computeSunPosition(instant: Instant): SunPosition {
  const centuries = (instant + estimateDeltaTMs(instant) - J2000) / JULIAN_CENTURY_MS;

  const lunarNode = (125.04452 - 1934.136261 * centuries) * DEGREE;
  const meanLongitude = (280.4665 + 36000.7698 * centuries) * DEGREE;
  const meanAnomaly = (357.52911 + 35999.05029 * centuries) * DEGREE;
  const longitudeNutation = (-17.2 * Math.sin(lunarNode) - 1.32 * Math.sin(2 * meanLongitude)) * ARCSECOND;
  const obliquityNutation = (9.2 * Math.cos(lunarNode) + 0.57 * Math.cos(2 * meanLongitude)) * ARCSECOND;
  const aberration = -20.4898 * (1 + ORBIT_ECCENTRICITY * Math.cos(meanAnomaly)) * ARCSECOND;

  const longitude = computeEarthLongitude(centuries / 10) + Math.PI + longitudeNutation + aberration;
  const obliquity = (84381.448 - 46.815 * centuries) * ARCSECOND + obliquityNutation;
  const rightAscension = Math.atan2(Math.cos(obliquity) * Math.sin(longitude), Math.cos(longitude));

  // Greenwich sidereal time without the Earth's whole turns, so it runs on Universal Time.
  const meanSunRightAscension = (280.46061837 + (0.98564736629 * (instant - J2000)) / DAY_MS) * DEGREE;
  const equationOfEquinoxes = longitudeNutation * Math.cos(obliquity);

  return {
    sinDeclination: Math.sin(obliquity) * Math.sin(longitude),
    equationOfTimeMs: normalizeAngle(meanSunRightAscension + equationOfEquinoxes - rightAscension) * MS_PER_RADIAN,
  };
}
