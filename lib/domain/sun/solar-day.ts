import { memoize } from '../memoize';
import type { CivilDate } from '../time/civil-date';
import { DAY_MS } from '../time/instant';
import { getUtcOffsetMinutes, MINUTES_PER_DAY } from '../time/time-zone';
import { getUtcOffsetRange } from '../time/utc-offset-range';

/** Days since 1970-01-01 in local mean solar time. One behind the civil date in Apia and Kiritimati. */
export type SolarDay = number;

const SAMPLE_INTERVAL_DAYS = 365;

/** The civil date minus the solar day. */
function computeDayShift(utcOffsetMinutes: number, lon: number): number {
  return Math.round(utcOffsetMinutes / MINUTES_PER_DAY - lon / 360);
}

/**
 * Returns a function that gives the solar day whose noon falls on `date` in `tz`.
 * The difference changes only when a zone moves across the date line, so it is sampled once a year.
 */
export function createSolarDayResolver(lon: number, tz: string): (date: CivilDate) => SolarDay {
  // Loading a zone's rules costs as much as months of astronomy, so skip it if no possible offset shifts the day.
  const { minHours, maxHours } = getUtcOffsetRange(tz);
  if (computeDayShift(minHours * 60, lon) === 0 && computeDayShift(maxHours * 60, lon) === 0) return (date) => date;

  function getDayShift(date: CivilDate): number {
    return computeDayShift(getUtcOffsetMinutes(date * DAY_MS, tz), lon);
  }

  const getConstantDayShift = memoize((intervalIndex) => {
    const startShift = getDayShift(intervalIndex * SAMPLE_INTERVAL_DAYS);
    return startShift === getDayShift((intervalIndex + 1) * SAMPLE_INTERVAL_DAYS) ? startShift : null;
  });

  return (date) => date - (getConstantDayShift(Math.floor(date / SAMPLE_INTERVAL_DAYS)) ?? getDayShift(date));
}
