import { getDahwaKubra } from './dahwa-kubra';
import type { DayTimes } from '../prayer/day-times';
import type { Instant } from '../time/instant';

/** Includes `start` and excludes `end`. */
export interface MorningSegment {
  kind: 'forbiddenSunrise' | 'ishraq' | 'chasht' | 'forbiddenZawal';
  start: Instant;
  end: Instant;
}

export interface MorningEvent {
  kind: 'sunrise' | 'ishraq' | 'chasht' | 'dahwaKubra' | 'duhaEnd';
  at: Instant;
}

/** False on a day so short that the wait after sunrise reaches zawal. */
export function hasDuhaWindow({ shown }: DayTimes): boolean {
  return shown.ishraqStart < shown.zawalStart;
}

/** True in polar day and night, when `day.sunCoordinates` are not the place's own. */
export function usesFallbackLatitude(day: DayTimes): boolean {
  return day.approximate.includes('sunrise');
}

/** Partitions sunrise to Dhuhr, so the Ishraq segment ends where Chasht starts. Empty segments are omitted. */
export function listMorningSegments({ shown }: DayTimes): MorningSegment[] {
  const segments: MorningSegment[] = [
    { kind: 'forbiddenSunrise', start: shown.sunrise, end: shown.ishraqStart },
    { kind: 'ishraq', start: shown.ishraqStart, end: shown.chashtStart },
    { kind: 'chasht', start: shown.chashtStart, end: shown.zawalStart },
    { kind: 'forbiddenZawal', start: shown.zawalStart, end: shown.dhuhr },
  ];
  return segments.filter(({ start, end }) => start < end);
}

/** In chronological order. The index of dahwa kubra depends on latitude and season. */
export function listMorningEvents(day: DayTimes): MorningEvent[] {
  const events: MorningEvent[] = [
    { kind: 'sunrise', at: day.shown.sunrise },
    { kind: 'ishraq', at: day.shown.ishraqStart },
    { kind: 'chasht', at: day.shown.chashtStart },
    { kind: 'dahwaKubra', at: getDahwaKubra(day).at },
    { kind: 'duhaEnd', at: day.shown.zawalStart },
  ];
  return events.sort((first, second) => first.at - second.at);
}
