import type { DayTimes } from '../prayer/day-times';
import { getSunAltitude } from '../sun/sun-altitude';
import type { Instant } from '../time/instant';

export interface SunStatus {
  position: 'belowHorizon' | 'onHorizon' | 'beforeNoon' | 'afterNoon';
  /** The absolute altitude of the sun's center, in whole degrees. */
  degrees: number;
  /** Whether the instant is between the day's shown sunrise and Dhuhr. */
  isMorning: boolean;
}

/** The sun at `day.sunCoordinates`. `instant` must precede the day's shown Dhuhr, and may be on the previous day. */
export function getSunStatus(day: DayTimes, instant: Instant): SunStatus {
  const altitude = getSunAltitude(instant, day.sunCoordinates);
  const degrees = Math.round(Math.abs(altitude));
  const isMorning = day.shown.sunrise <= instant && instant < day.shown.dhuhr;

  // The shown sunrise is rounded down, so the morning starts up to a minute before the sun reaches the horizon.
  if (!isMorning && altitude < getHorizonAltitude(day)) return { position: 'belowHorizon', degrees, isMorning };
  if (Math.round(altitude) <= 0) return { position: 'onHorizon', degrees, isMorning };
  return { position: isMorning ? 'beforeNoon' : 'afterNoon', degrees, isMorning };
}

/** The altitude of the sun's center at sunrise, in degrees. Negative, because of refraction and the sun's radius. */
export function getHorizonAltitude(day: DayTimes): number {
  return getSunAltitude(day.exact.sunrise, day.sunCoordinates);
}
