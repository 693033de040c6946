import { getTurnAngle } from './degrees';
import { getBearing, KAABA } from './qibla';
import type { Coordinates } from '../place/place';
import type { DayTimes } from '../prayer/day-times';
import { DEGREE } from '../sun/angle';
import { getSunAltitude } from '../sun/sun-altitude';
import { computeSunPosition } from '../sun/sun-position';
import { DAY_MS, type Instant } from '../time/instant';

/** Above this altitude, a person cannot tell which way the sun lies. */
const MAX_SUN_ALTITUDE = 65;

/** A position of the sun from which the qibla can be found without a compass. */
export interface SunReference {
  kind: 'now' | 'sunset';
  /** Whole degrees from the sun's azimuth to the qibla. Positive is to the right. */
  turnAngle: number;
}

/** The sun's azimuth is the bearing to the subsolar point. */
function getSunAzimuth(instant: Instant, coordinates: Coordinates): number {
  const { sinDeclination, equationOfTimeMs } = computeSunPosition(instant);
  const dayFraction = ((instant + equationOfTimeMs) % DAY_MS) / DAY_MS;
  return getBearing(coordinates, { lat: Math.asin(sinDeclination) / DEGREE, lon: 180 - 360 * dayFraction });
}

export function getSunReferences(coordinates: Coordinates, today: DayTimes, now: Instant): SunReference[] {
  function createReference(kind: SunReference['kind'], instant: Instant): SunReference {
    const turnAngle = getTurnAngle(getSunAzimuth(instant, coordinates), getBearing(coordinates, KAABA));
    return { kind, turnAngle: Math.round(turnAngle) };
  }

  const references: SunReference[] = [];
  const altitude = getSunAltitude(now, coordinates);
  if (altitude > 0 && altitude <= MAX_SUN_ALTITUDE) references.push(createReference('now', now));
  if (!today.approximate.includes('sunset')) references.push(createReference('sunset', today.exact.sunset));
  return references;
}
