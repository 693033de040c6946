import * as v from 'valibot';

import { OFFICIAL_CALENDAR_TZ, type OfficialRamadanRow } from '@/lib/domain/fasting/district-data';
import { MAX_RAMADAN_DAYS } from '@/lib/domain/fasting/ramadan';
import { createTimetable } from '@/lib/domain/prayer/timetable';
import { DEFAULT_SETTINGS } from '@/lib/domain/settings/settings';
import { parseWholeNumberInRange } from '@/lib/domain/text/digits';
import { type CivilDate, formatIsoDate } from '@/lib/domain/time/civil-date';
import { type Instant, MINUTE_MS } from '@/lib/domain/time/instant';
import { getInstantAt } from '@/lib/domain/time/time-zone';

import { parseClockTime, parseDateCandidates } from './sheet-cells';
import type { SheetRecord } from './sheet-csv';
import { formatClockTime } from '../../format-clock-time';
import { createParserSchema } from '../../parser-schema';
import { findDistrict } from '../districts/district-lookup';

const MAX_SUN_DEVIATION_MIN = 10;
const MAX_DATE_DEVIATION_DAYS = 2;

export interface SheetRow extends Omit<OfficialRamadanRow, 'hijriYear'> {
  districtId: string;
  lineNumber: number;
}

function parseDayNumber(text: string): number | null {
  return parseWholeNumberInRange(text.replace(/\.0+$/, ''), { min: 1, max: MAX_RAMADAN_DAYS });
}

const cellsSchema = v.object({
  district: createParserSchema(findDistrict, 'a known district'),
  day: createParserSchema(parseDayNumber, `a number from 1 to ${MAX_RAMADAN_DAYS}`),
  date: v.string(),
  sehri_end: createParserSchema((text) => parseClockTime(text, 'a'), 'a time such as 05:12'),
  iftar: createParserSchema((text) => parseClockTime(text, 'p'), 'a time such as 17:58'),
});

/** Day-first and month-first readings are weeks apart, so at most one is near `tableDate`. */
function resolveDate(text: string, tableDate: CivilDate): CivilDate {
  const date = parseDateCandidates(text).find(
    (candidate) => Math.abs(candidate - tableDate) <= MAX_DATE_DEVIATION_DAYS,
  );
  if (date === undefined) {
    throw new Error(
      `date "${text}" is not within ${MAX_DATE_DEVIATION_DAYS} days of ${formatIsoDate(tableDate)}, this day's Umm al-Qura date`,
    );
  }
  return date;
}

function assertNearSunEvent(column: string, date: CivilDate, minuteOfDay: number, sunEvent: Instant): void {
  const instant = getInstantAt(date, minuteOfDay, OFFICIAL_CALENDAR_TZ);
  if (Math.abs(instant - sunEvent) <= MAX_SUN_DEVIATION_MIN * MINUTE_MS) return;
  const actual = formatClockTime(instant, OFFICIAL_CALENDAR_TZ);
  const expected = formatClockTime(sunEvent, OFFICIAL_CALENDAR_TZ);
  throw new Error(`${column} ${actual} is over ${MAX_SUN_DEVIATION_MIN} minutes from the computed ${expected}`);
}

/** Validates one record. `tableStart` is 1 Ramadan in the Umm al-Qura table. */
export function parseSheetRow({ lineNumber, cells }: SheetRecord, tableStart: CivilDate): SheetRow {
  const result = v.safeParse(cellsSchema, cells);
  if (!result.success) throw new Error(`${v.getDotPath(result.issues[0])} ${result.issues[0].message}`);

  const { district, day: dayNumber, sehri_end: sehriEndMinute, iftar: iftarMinute } = result.output;
  const date = resolveDate(result.output.date, tableStart + dayNumber - 1);
  const { exact } = createTimetable({ place: district, settings: DEFAULT_SETTINGS, district: null }).getDay(date);
  assertNearSunEvent('sehri_end', date, sehriEndMinute, exact.fajr);
  assertNearSunEvent('iftar', date, iftarMinute, exact.sunset);
  return { districtId: district.district, lineNumber, dayNumber, date, sehriEndMinute, iftarMinute };
}
