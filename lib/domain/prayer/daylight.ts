import { memoize } from '../memoize';
import type { SolarDay } from '../sun/solar-day';
import { findSunrise, findSunset } from '../sun/sun-events';
import { createObserver, createSunPath, type Observer, type SunPath } from '../sun/sun-path';
import { HOUR_MS, type Instant } from '../time/instant';

const FALLBACK_LATITUDE = 45;
const MIN_DAY_OR_NIGHT_MS = HOUR_MS;

/** A day that has a sunrise, a sunset and a night on either side. */
export interface Daylight {
  path: SunPath;
  previousSunset: Instant;
  sunrise: Instant;
  sunset: Instant;
  nextSunrise: Instant;
  usesFallbackLatitude: boolean;
}

function createDaylightFinder(observer: Observer, usesFallbackLatitude: boolean) {
  const getHorizonEvents = memoize((solarDay) => {
    const path = createSunPath(observer, solarDay);
    return { path, sunrise: findSunrise(path), sunset: findSunset(path) };
  });

  return (solarDay: SolarDay): Daylight | null => {
    const previousSunset = getHorizonEvents(solarDay - 1).sunset;
    const { path, sunrise, sunset } = getHorizonEvents(solarDay);
    const nextSunrise = getHorizonEvents(solarDay + 1).sunrise;
    if (previousSunset === null || sunrise === null || sunset === null || nextSunrise === null) return null;
    if (Math.min(sunrise - previousSunset, sunset - sunrise, nextSunrise - sunset) < MIN_DAY_OR_NIGHT_MS) return null;
    return { path, previousSunset, sunrise, sunset, nextSunrise, usesFallbackLatitude };
  };
}

/** Returns a function that gives the daylight at `observer`, or at latitude 45° during polar day and night. */
export function createDaylightResolver(observer: Observer): (solarDay: SolarDay) => Daylight {
  const { lat, lon } = observer.coordinates;
  const fallbackObserver = createObserver({ lat: Math.sign(lat) * FALLBACK_LATITUDE, lon }, observer.ephemeris);
  const findLocalDaylight = createDaylightFinder(observer, false);
  const findFallbackDaylight = createDaylightFinder(fallbackObserver, true);

  return (solarDay) => {
    const daylight = findLocalDaylight(solarDay) ?? findFallbackDaylight(solarDay);
    if (!daylight) throw new RangeError(`No daylight for lat ${lat}, lon ${lon} and solarDay ${solarDay}.`);
    return daylight;
  };
}
