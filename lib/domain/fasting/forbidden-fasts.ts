import { type DayMark, listDayMarks } from '../calendar/day-marks';
import type { Timetable } from '../prayer/timetable';
import type { CivilDate } from '../time/civil-date';

export interface ForbiddenFast {
  mark: DayMark;
  /** True on the two dates after a 29-day Ramadan, of which only one will be Eid. */
  isConditional: boolean;
}

const FORBIDDEN_MARKS: DayMark[] = ['eidAlFitr', 'eidAlAdha', 'tashriq'];
const CONDITIONAL_MARKS: DayMark[] = ['eidOrThirtiethFast', 'eidAfterThirtiethFast'];

/** Fasting is forbidden on both Eids and the three days of Tashriq. Null on any other `date`. */
export function getForbiddenFast(timetable: Timetable, date: CivilDate): ForbiddenFast | null {
  for (const mark of listDayMarks(timetable, date)) {
    if (FORBIDDEN_MARKS.includes(mark)) return { mark, isConditional: false };
    if (CONDITIONAL_MARKS.includes(mark)) return { mark, isConditional: true };
  }
  return null;
}

/** Counts Eid al-Fitr once, on the earlier of its two possible dates. */
export function countForbiddenFasts(timetable: Timetable, dates: CivilDate[]): number {
  return dates
    .map((date) => getForbiddenFast(timetable, date))
    .filter((forbiddenFast) => forbiddenFast !== null && forbiddenFast.mark !== 'eidAfterThirtiethFast').length;
}
