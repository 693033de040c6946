import type { Daylight } from './daylight';
import { ASR_SHADOW_FACTORS, ISHA_INTERVAL_MIN, METHOD_ANGLES, RAMADAN_ISHA_INTERVAL_MIN } from './methods';
import { RAMADAN_MONTH, toHijriDate } from '../calendar/hijri-date';
import type { ResolvedSettings } from '../settings/automatic-settings';
import { findAsr, findDawn, findDusk } from '../sun/sun-events';
import type { CivilDate } from '../time/civil-date';
import { addMinutes, ceilToMinute, type Instant, MINUTE_MS } from '../time/instant';

const FALLBACK_NIGHT_FRACTION = 1 / 7;
const MIN_ASR_DELAY_MS = 5 * MINUTE_MS;

/** An unrounded start. `isFallback` is true if a high-latitude rule replaced the method's own. */
export interface PrayerEvent {
  at: Instant;
  isFallback: boolean;
}

export function computeFajr({ path, previousSunset, sunrise }: Daylight, settings: ResolvedSettings): PrayerEvent {
  const dawn = findDawn(path, METHOD_ANGLES[settings.method].fajr);
  if (dawn !== null) return { at: dawn, isFallback: false };
  return { at: sunrise - (sunrise - previousSunset) * FALLBACK_NIGHT_FRACTION, isFallback: true };
}

export function computeAsr({ path, sunset }: Daylight, settings: ResolvedSettings): PrayerEvent {
  const asr = findAsr(path, ASR_SHADOW_FACTORS[settings.asrSchool]);
  if (asr !== null && asr - path.transit > MIN_ASR_DELAY_MS) return { at: asr, isFallback: false };
  return { at: (path.transit + sunset) / 2, isFallback: true };
}

function findIntervalIsha(
  sunset: Instant,
  date: CivilDate,
  hijriOffset: number,
  nextSehriEnd: Instant,
): Instant | null {
  const isRamadanNight = toHijriDate(date + 1, hijriOffset)?.month === RAMADAN_MONTH;
  const isha = addMinutes(sunset, isRamadanNight ? RAMADAN_ISHA_INTERVAL_MIN : ISHA_INTERVAL_MIN);
  return ceilToMinute(isha) < nextSehriEnd ? isha : null;
}

export function computeIsha(
  { path, sunset, nextSunrise }: Daylight,
  settings: ResolvedSettings,
  date: CivilDate,
  nextSehriEnd: Instant,
): PrayerEvent {
  const angle = METHOD_ANGLES[settings.method].isha;
  const isha =
    angle === null ? findIntervalIsha(sunset, date, settings.hijriOffset, nextSehriEnd) : findDusk(path, angle);
  if (isha !== null) return { at: isha, isFallback: false };
  return { at: sunset + (nextSunrise - sunset) * FALLBACK_NIGHT_FRACTION, isFallback: true };
}
