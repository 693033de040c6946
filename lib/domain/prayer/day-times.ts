import type { Daylight } from './daylight';
import { computeAsr, computeIsha, type PrayerEvent } from './prayer-events';
import type { FastingTimes } from '../fasting/fasting-times';
import type { Coordinates } from '../place/place';
import type { ResolvedSettings } from '../settings/automatic-settings';
import type { CivilDate } from '../time/civil-date';
import { addMinutes, ceilToMinute, floorToMinute, type Instant } from '../time/instant';

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

export const TIME_FIELDS = [
  'fajr',
  'sunrise',
  'ishraqStart',
  'chashtStart',
  'zawalStart',
  'dhuhr',
  'asr',
  'sunset',
  'maghrib',
  'isha',
  'tahajjudStart',
  'sehriEnd',
  'iftar',
] as const;
export type TimeField = (typeof TIME_FIELDS)[number];

export const ZAWAL_DURATION_MIN = 5;

/** JSON-serializable. `sehriEnd` is on the morning of `date`; `tahajjudStart` is in the night that follows it. */
export interface DayTimes {
  date: CivilDate;
  /** Rounded to the safe minute. Screens, countdowns and alarms use only these. */
  shown: Record<TimeField, Instant>;
  exact: Record<'fajr' | 'sunrise' | 'dhuhr' | 'asr' | 'sunset' | 'isha', Instant>;
  /** Each prayer's exact end, rounded down. */
  printedEnds: Record<Prayer, Instant>;
  /** The next day's shown Fajr, where this day's night ends. */
  nextFajr: Instant;
  isNextFajrApproximate: boolean;
  /** The middle of the preceding night, if Fajr comes from the one-seventh rule. */
  cautiousSehriEnd: Instant | null;
  approximate: TimeField[];
  /** Whether `sehriEnd` and `iftar` come from a published sheet. */
  isOfficial: boolean;
  /** The place's coordinates, or latitude ±45° at its longitude during polar day and night. */
  sunCoordinates: Coordinates;
}

/** The part of a day that does not depend on the following day's Fajr. */
export interface DayBasis {
  date: CivilDate;
  daylight: Daylight;
  fajr: PrayerEvent;
  fasting: FastingTimes;
}

export function computeDayTimes(today: DayBasis, tomorrow: DayBasis, settings: ResolvedSettings): DayTimes {
  const { date, daylight, fajr, fasting } = today;
  const { path, previousSunset, sunrise, sunset } = daylight;
  const asr = computeAsr(daylight, settings);
  const isha = computeIsha(daylight, settings, date, tomorrow.fasting.sehriEnd);
  const exact = { fajr: fajr.at, sunrise, dhuhr: path.transit, asr: asr.at, sunset, isha: isha.at };
  const shown = computeShownTimes(exact, tomorrow.fajr.at, fasting, settings.ishraqWaitMin);

  const isNextFajrApproximate = tomorrow.fajr.isFallback || tomorrow.daylight.usesFallbackLatitude;
  const isTahajjudApproximate = isNextFajrApproximate || (isha.isFallback && shown.tahajjudStart === shown.isha);

  return {
    date,
    shown,
    exact,
    printedEnds: {
      fajr: shown.sunrise,
      dhuhr: floorToMinute(asr.at),
      asr: floorToMinute(sunset),
      maghrib: floorToMinute(isha.at),
      isha: floorToMinute(tomorrow.fajr.at),
    },
    nextFajr: ceilToMinute(tomorrow.fajr.at),
    isNextFajrApproximate,
    cautiousSehriEnd: fajr.isFallback ? floorToMinute((previousSunset + sunrise) / 2) : null,
    approximate: listApproximateFields(today, asr, isha, isTahajjudApproximate),
    isOfficial: fasting.isOfficial,
    sunCoordinates: path.observer.coordinates,
  };
}

function computeShownTimes(
  exact: DayTimes['exact'],
  nextDawn: Instant,
  fasting: FastingTimes,
  ishraqWaitMin: number,
): DayTimes['shown'] {
  const sunrise = floorToMinute(exact.sunrise);
  const dhuhr = ceilToMinute(exact.dhuhr);
  const sunset = ceilToMinute(exact.sunset);
  const isha = ceilToMinute(exact.isha);
  const zawalStart = addMinutes(dhuhr, -ZAWAL_DURATION_MIN);
  // On a day barely an hour long, the wait can reach past the start of zawal.
  const ishraqStart = Math.min(addMinutes(sunrise, ishraqWaitMin), zawalStart);
  const firstQuarterEnd = ceilToMinute(exact.sunrise + (exact.sunset - exact.sunrise) / 4);
  const lastThirdStart = ceilToMinute(nextDawn - (nextDawn - exact.sunset) / 3);

  return {
    fajr: ceilToMinute(exact.fajr),
    sunrise,
    ishraqStart,
    chashtStart: Math.max(firstQuarterEnd, ishraqStart),
    zawalStart,
    dhuhr,
    asr: ceilToMinute(exact.asr),
    sunset,
    maghrib: sunset,
    isha,
    tahajjudStart: Math.max(lastThirdStart, isha),
    sehriEnd: fasting.sehriEnd,
    iftar: fasting.iftar,
  };
}

function listApproximateFields(
  { daylight, fajr }: DayBasis,
  asr: PrayerEvent,
  isha: PrayerEvent,
  isTahajjudApproximate: boolean,
): TimeField[] {
  if (daylight.usesFallbackLatitude) return [...TIME_FIELDS];
  const fields: TimeField[] = [];
  if (fajr.isFallback) fields.push('fajr', 'sehriEnd');
  if (asr.isFallback) fields.push('asr');
  if (isha.isFallback) fields.push('isha');
  if (isTahajjudApproximate) fields.push('tahajjudStart');
  return fields;
}
