import { type DistrictData, OFFICIAL_CALENDAR_TZ, type OfficialRamadanRow } from './district-data';
import { METHOD_ANGLES } from '../prayer/methods';
import type { ResolvedSettings } from '../settings/automatic-settings';
import type { Ephemeris } from '../sun/ephemeris';
import { findDawn, findSunset } from '../sun/sun-events';
import { createObserver, createSunPath } from '../sun/sun-path';
import type { CivilDate } from '../time/civil-date';
import { addMinutes, ceilToMinute, floorToMinute, type Instant } from '../time/instant';
import { getInstantAt } from '../time/time-zone';

/** Whole minutes. */
export interface FastingTimes {
  sehriEnd: Instant;
  iftar: Instant;
  isOfficial: boolean;
}

interface FastingContext {
  settings: ResolvedSettings;
  district: DistrictData | null;
  officialRowsByDate: Map<CivilDate, OfficialRamadanRow>;
  ephemeris: Ephemeris;
}

function getOfficialTimes({ date, sehriEndMinute, iftarMinute }: OfficialRamadanRow): FastingTimes {
  return {
    sehriEnd: getInstantAt(date, sehriEndMinute, OFFICIAL_CALENDAR_TZ),
    iftar: getInstantAt(date, iftarMinute, OFFICIAL_CALENDAR_TZ),
    isOfficial: true,
  };
}

/** Rounds outwards, so that nobody eats after dawn or before sunset. */
function roundFastingTimes(start: Instant, end: Instant): FastingTimes {
  return { sehriEnd: floorToMinute(start), iftar: ceilToMinute(end), isOfficial: false };
}

/** `dawn` and `sunset` are the unrounded instants at the place's own coordinates. */
export function computeFastingTimes(
  context: FastingContext,
  date: CivilDate,
  dawn: Instant,
  sunset: Instant,
): FastingTimes {
  const { settings, district, officialRowsByDate, ephemeris } = context;
  const officialRow = officialRowsByDate.get(date);
  if (officialRow) return getOfficialTimes(officialRow);

  if (settings.precaution !== 'district') {
    return roundFastingTimes(addMinutes(dawn, -settings.precaution), addMinutes(sunset, settings.precaution));
  }
  if (!district) return roundFastingTimes(dawn, sunset);

  // In Bangladesh the solar day equals the civil date.
  const eastPath = createSunPath(createObserver(district.eastEdge, ephemeris), date);
  const westPath = createSunPath(createObserver(district.westEdge, ephemeris), date);
  const eastDawn = findDawn(eastPath, METHOD_ANGLES[settings.method].fajr) ?? dawn;
  const westSunset = findSunset(westPath) ?? sunset;
  return roundFastingTimes(Math.min(dawn, eastDawn), Math.max(sunset, westSunset));
}
