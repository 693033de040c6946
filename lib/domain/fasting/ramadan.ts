import { fromHijriDate, getHijriMonthLength, RAMADAN_MONTH } from '../calendar/hijri-date';
import type { Timetable } from '../prayer/timetable';
import type { CivilDate } from '../time/civil-date';

export const MAX_RAMADAN_DAYS = 30;

interface RamadanDay {
  dayNumber: number;
  date: CivilDate;
  /** The 30th day of a 29-day Ramadan: Eid if the moon is sighted, otherwise a fast. */
  isProvisional: boolean;
}

export interface Ramadan {
  hijriYear: number;
  /** Whether the days are those of a published sheet. */
  isOfficial: boolean;
  /** Always 30 consecutive days. */
  days: RamadanDay[];
}

function listDays(firstDate: CivilDate, dayCount: number): RamadanDay[] {
  return Array.from({ length: MAX_RAMADAN_DAYS }, (_, index) => ({
    dayNumber: index + 1,
    date: firstDate + index,
    isProvisional: index >= dayCount,
  }));
}

/** A published sheet keeps its own dates, whatever the Hijri offset. Null outside the Umm al-Qura table. */
export function getRamadan(timetable: Timetable, hijriYear: number): Ramadan | null {
  const sheetRows = timetable.officialRows.filter((row) => row.hijriYear === hijriYear);
  if (sheetRows.length > 0) return { hijriYear, isOfficial: true, days: listDays(sheetRows[0].date, sheetRows.length) };

  const firstDate = fromHijriDate({ year: hijriYear, month: RAMADAN_MONTH, day: 1 }, timetable.settings.hijriOffset);
  const dayCount = getHijriMonthLength(hijriYear, RAMADAN_MONTH);
  if (firstDate === null || dayCount === null) return null;
  return { hijriYear, isOfficial: false, days: listDays(firstDate, dayCount) };
}

/** The Ramadan that contains `date`, or else the next one. Null outside the Umm al-Qura table. */
export function getCurrentOrNextRamadan(timetable: Timetable, date: CivilDate): Ramadan | null {
  const hijriDate = timetable.getHijriDate(date);
  if (!hijriDate) return null;
  const ramadan = getRamadan(timetable, hijriDate.year);
  return ramadan?.days.some((day) => day.date >= date) ? ramadan : getRamadan(timetable, hijriDate.year + 1);
}

export function getRamadanDay(timetable: Timetable, date: CivilDate): RamadanDay | null {
  return getCurrentOrNextRamadan(timetable, date)?.days.find((day) => day.date === date) ?? null;
}

/** True on a provisional 30th day too. */
export function isRamadanDay(timetable: Timetable, date: CivilDate): boolean {
  return getRamadanDay(timetable, date) !== null;
}
