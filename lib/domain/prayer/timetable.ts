import { computeDayTimes, type DayBasis, type DayTimes } from './day-times';
import { createDaylightResolver } from './daylight';
import { computeFajr } from './prayer-events';
import { type HijriDate, toHijriDate } from '../calendar/hijri-date';
import type { DistrictData, OfficialRamadanRow } from '../fasting/district-data';
import { computeFastingTimes } from '../fasting/fasting-times';
import { memoize } from '../memoize';
import type { Place } from '../place/place';
import { type CalculationSettings, type ResolvedSettings, resolveSettings } from '../settings/automatic-settings';
import { createSolarDayResolver } from '../sun/solar-day';
import { createObserver } from '../sun/sun-path';
import type { CivilDate } from '../time/civil-date';
import type { Instant } from '../time/instant';
import { getCivilDate } from '../time/time-zone';

interface TimetableInput {
  place: Place;
  settings: CalculationSettings;
  /** The data of `place.district`. Null outside Bangladesh. Another district's data is ignored. */
  district: DistrictData | null;
}

export interface Timetable {
  place: Place;
  settings: ResolvedSettings;
  /** The published rows in use: none outside Bangladesh or with the official calendar switched off. */
  officialRows: OfficialRamadanRow[];
  /** Memoized: the same `date` returns the same object. */
  getDay(date: CivilDate): DayTimes;
  /** For table rows and calendar cells, which ignore the sunset option. Null outside the Umm al-Qura table. */
  getHijriDate(date: CivilDate): HijriDate | null;
  /** With the sunset option, the date steps at the shown sunset instead of at midnight. */
  getHijriDateAt(instant: Instant): HijriDate | null;
}

export function createTimetable(input: TimetableInput): Timetable {
  const { place } = input;
  const settings = resolveSettings(input.settings, place);
  const district = input.district?.id === place.district ? input.district : null;
  const officialRows = district && settings.useOfficialCalendar ? district.officialRows : [];
  const officialRowsByDate = new Map(officialRows.map((row) => [row.date, row]));
  const observer = createObserver(place);
  const fastingContext = { settings, district, officialRowsByDate, ephemeris: observer.ephemeris };
  const getSolarDay = createSolarDayResolver(place.lon, place.tz);
  const getDaylight = createDaylightResolver(observer);

  const getDayBasis = memoize((date): DayBasis => {
    const daylight = getDaylight(getSolarDay(date));
    const fajr = computeFajr(daylight, settings);
    return { date, daylight, fajr, fasting: computeFastingTimes(fastingContext, date, fajr.at, daylight.sunset) };
  });
  const getDay = memoize((date) => computeDayTimes(getDayBasis(date), getDayBasis(date + 1), settings));

  function getHijriDate(date: CivilDate): HijriDate | null {
    return toHijriDate(date, settings.hijriOffset);
  }

  function getHijriDateAt(instant: Instant): HijriDate | null {
    const date = getCivilDate(instant, place.tz);
    if (!settings.hijriAtSunset) return getHijriDate(date);
    if (instant >= getDay(date).shown.sunset) return getHijriDate(date + 1);
    // At high latitudes the previous day's sunset can fall after midnight.
    return getHijriDate(instant < getDay(date - 1).shown.sunset ? date - 1 : date);
  }

  return { place, settings, officialRows, getDay, getHijriDate, getHijriDateAt };
}
