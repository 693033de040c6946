import { type CivilMonth, listMonthDates } from './civil-month';
import { type HijriDate, RAMADAN_MONTH } from './hijri-date';
import { getRamadan, MAX_RAMADAN_DAYS, type Ramadan } from '../fasting/ramadan';
import type { Timetable } from '../prayer/timetable';
import type { CivilDate } from '../time/civil-date';

export type DayMark =
  | 'ashura'
  | 'mirajNight'
  | 'baratNight'
  | 'ramadan'
  | 'qadrNight'
  | 'eidAlFitr'
  // A 29-day Ramadan has these two consecutive marks instead of `eidAlFitr`.
  | 'eidOrThirtiethFast'
  | 'eidAfterThirtiethFast'
  | 'arafah'
  | 'eidAlAdha'
  | 'tashriq'
  | 'whiteDays';

/** Consecutive dates with the same mark. Both ends are inclusive. */
export interface MarkedRange {
  mark: DayMark;
  firstDate: CivilDate;
  lastDate: CivilDate;
}

// A Hijri night precedes its day, so the night of the 27th is marked on the 26th, in whose evening it begins.
const FIXED_MARKS: { mark: DayMark; month: number; days: number[] }[] = [
  { mark: 'ashura', month: 1, days: [10] },
  { mark: 'mirajNight', month: 7, days: [26] },
  { mark: 'baratNight', month: 8, days: [14] },
  { mark: 'arafah', month: 12, days: [9] },
  { mark: 'eidAlAdha', month: 12, days: [10] },
  { mark: 'tashriq', month: 12, days: [11, 12, 13] },
];
const QADR_EVE_DAY_NUMBER = 26;
const WHITE_DAYS = [13, 14, 15];
const NIGHT_MARKS: DayMark[] = ['mirajNight', 'baratNight', 'qadrNight'];
const EID_MARKS: DayMark[] = ['eidAlFitr', 'eidOrThirtiethFast', 'eidAfterThirtiethFast', 'eidAlAdha'];

export function isEidMark(mark: DayMark): boolean {
  return EID_MARKS.includes(mark);
}

export function isNightMark(mark: DayMark): boolean {
  return NIGHT_MARKS.includes(mark);
}

function listRamadanMarks({ days }: Ramadan, date: CivilDate): DayMark[] {
  const lastDay = days[MAX_RAMADAN_DAYS - 1];
  if (date === lastDay.date + 1) return [lastDay.isProvisional ? 'eidAfterThirtiethFast' : 'eidAlFitr'];

  const day = days.find((candidate) => candidate.date === date);
  if (!day) return [];
  if (day.isProvisional) return ['eidOrThirtiethFast'];
  return day.dayNumber === QADR_EVE_DAY_NUMBER ? ['qadrNight', 'ramadan'] : ['ramadan'];
}

function listHijriMarks({ month, day }: HijriDate): DayMark[] {
  const marks = FIXED_MARKS.filter((entry) => entry.month === month && entry.days.includes(day)).map(
    ({ mark }) => mark,
  );
  // The white days are voluntary fasts, which are not kept in Ramadan or on a day of Tashriq.
  const isWhiteDay = WHITE_DAYS.includes(day) && month !== RAMADAN_MONTH && !marks.includes('tashriq');
  return isWhiteDay ? [...marks, 'whiteDays'] : marks;
}

/**
 * The most specific mark comes first. Ramadan and Eid al-Fitr follow a published sheet where there is one.
 * Empty outside the Hijri table.
 */
export function listDayMarks(timetable: Timetable, date: CivilDate): DayMark[] {
  const hijriDate = timetable.getHijriDate(date);
  const ramadan = hijriDate && getRamadan(timetable, hijriDate.year);
  return ramadan ? [...listRamadanMarks(ramadan, date), ...listHijriMarks(hijriDate)] : [];
}

function findMarkedRange(timetable: Timetable, mark: DayMark, date: CivilDate): MarkedRange {
  let firstDate = date;
  let lastDate = date;
  while (listDayMarks(timetable, firstDate - 1).includes(mark)) firstDate -= 1;
  while (listDayMarks(timetable, lastDate + 1).includes(mark)) lastDate += 1;
  return { mark, firstDate, lastDate };
}

/** The ranges that overlap `month`, in date order. They are not clipped to the month. */
export function listMarkedRanges(timetable: Timetable, month: CivilMonth): MarkedRange[] {
  const ranges: MarkedRange[] = [];
  for (const date of listMonthDates(month)) {
    for (const mark of listDayMarks(timetable, date)) {
      const isListed = ranges.some((range) => range.mark === mark && range.lastDate >= date);
      if (!isListed) ranges.push(findMarkedRange(timetable, mark, date));
    }
  }
  return ranges;
}
