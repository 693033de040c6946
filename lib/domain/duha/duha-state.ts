import { hasDuhaWindow } from './morning';
import type { Timetable } from '../prayer/timetable';
import type { CivilDate } from '../time/civil-date';
import { addMinutes, type Instant } from '../time/instant';
import { getCivilDate } from '../time/time-zone';

const DUHA_LAST_CALL_MIN = 15;

export type DuhaPhase = 'night' | 'waiting' | 'sunrise' | 'ishraq' | 'chasht' | 'lastCall' | 'midday' | 'over';

interface DuhaState {
  phase: DuhaPhase;
  /** The day whose times to show: tomorrow once today's Duha is over. */
  date: CivilDate;
  countdownTarget: Instant;
}

/** Skips days without a Duha window, so that no countdown to Ishraq ends in a forbidden period. */
function findIshraqStart(timetable: Timetable, firstDate: CivilDate): Instant {
  let date = firstDate;
  while (!hasDuhaWindow(timetable.getDay(date))) date++;
  return timetable.getDay(date).shown.ishraqStart;
}

export function getDuhaState(timetable: Timetable, now: Instant): DuhaState {
  const today = getCivilDate(now, timetable.place.tz);
  // At high latitudes tomorrow's Fajr can begin before midnight.
  const date = now >= timetable.getDay(today).nextFajr ? today + 1 : today;
  const { fajr, sunrise, ishraqStart, chashtStart, zawalStart, dhuhr } = timetable.getDay(date).shown;

  if (now >= dhuhr) return { phase: 'over', date: date + 1, countdownTarget: findIshraqStart(timetable, date + 1) };
  if (now >= zawalStart) return { phase: 'midday', date, countdownTarget: dhuhr };
  if (now < fajr) return { phase: 'night', date, countdownTarget: findIshraqStart(timetable, date) };
  if (now < sunrise) return { phase: 'waiting', date, countdownTarget: findIshraqStart(timetable, date) };
  if (now < ishraqStart) return { phase: 'sunrise', date, countdownTarget: findIshraqStart(timetable, date) };
  if (now >= addMinutes(zawalStart, -DUHA_LAST_CALL_MIN)) {
    return { phase: 'lastCall', date, countdownTarget: zawalStart };
  }
  if (now < chashtStart) return { phase: 'ishraq', date, countdownTarget: chashtStart };
  return { phase: 'chasht', date, countdownTarget: zawalStart };
}
