import { type ForbiddenFast, getForbiddenFast } from './forbidden-fasts';
import { getCurrentOrNextRamadan, getRamadan } from './ramadan';
import { type CivilMonth, getMonthParts, listMonthDates } from '../calendar/civil-month';
import { getHijriTableRange, HIJRI_YEAR_RANGE, type HijriDate, RAMADAN_MONTH } from '../calendar/hijri-date';
import type { DayTimes } from '../prayer/day-times';
import type { Timetable } from '../prayer/timetable';
import { type CivilDate, createCivilDate } from '../time/civil-date';

export interface FastingRow {
  /** The day of Ramadan, or of the Gregorian year. */
  dayNumber: number;
  /** Null outside the Hijri table. */
  hijriDate: HijriDate | null;
  day: DayTimes;
  forbiddenFast: ForbiddenFast | null;
}

/** The Hijri year of the current or next Ramadan, or the nearest end of the Hijri table if it has neither. */
export function getDefaultRamadanYear(timetable: Timetable, today: CivilDate): number {
  const ramadan = getCurrentOrNextRamadan(timetable, today);
  if (ramadan) return ramadan.hijriYear;
  return today < getHijriTableRange(timetable.settings.hijriOffset).min ? HIJRI_YEAR_RANGE.min : HIJRI_YEAR_RANGE.max;
}

/** Null unless the Ramadan of `hijriYear` is the next one and has not begun. */
export function countDaysUntilRamadan(timetable: Timetable, hijriYear: number, today: CivilDate): number | null {
  const ramadan = getCurrentOrNextRamadan(timetable, today);
  if (ramadan?.hijriYear !== hijriYear) return null;
  const dayCount = ramadan.days[0].date - today;
  return dayCount > 0 ? dayCount : null;
}

/** Each Hijri date is the row's day number, so a published sheet keeps its own dates. Empty outside the Hijri table. */
export function listRamadanRows(timetable: Timetable, hijriYear: number): FastingRow[] {
  const days = getRamadan(timetable, hijriYear)?.days ?? [];
  return days.map(({ dayNumber, date }) => ({
    dayNumber,
    hijriDate: { year: hijriYear, month: RAMADAN_MONTH, day: dayNumber },
    day: timetable.getDay(date),
    forbiddenFast: getForbiddenFast(timetable, date),
  }));
}

export function listMonthRows(timetable: Timetable, month: CivilMonth): FastingRow[] {
  const firstDateOfYear = createCivilDate(getMonthParts(month).year, 1, 1);
  return listMonthDates(month).map((date) => ({
    dayNumber: date - firstDateOfYear + 1,
    hijriDate: timetable.getHijriDate(date),
    day: timetable.getDay(date),
    forbiddenFast: getForbiddenFast(timetable, date),
  }));
}
