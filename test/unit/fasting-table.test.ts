import { createCivilMonth, listYearMonths } from '@/lib/domain/calendar/civil-month';
import {
  countDaysUntilRamadan,
  getDefaultRamadanYear,
  listMonthRows,
  listRamadanRows,
} from '@/lib/domain/fasting/fasting-table';
import { createRange } from '@/lib/domain/math';
import { formatIsoDate, parseIsoDate } from '@/lib/domain/time/civil-date';
import { readDistrictData } from '@/scripts/data/districts/district-data';
import { findDistrict } from '@/scripts/data/districts/district-lookup';
import { readCsv } from '@/scripts/data/read-csv';
import { formatClockTime } from '@/scripts/format-clock-time';

import { createTestTimetable, DHAKA } from '../support/calculation';

const districts = readDistrictData();
const timetable = createTestTimetable(DHAKA);

test('the Ramadan tables equal all 1,920 official rows, whatever the precaution and Hijri offset', () => {
  const expectedRows = readCsv('ramadan/1447.csv');
  const districtIds = [...new Set(expectedRows.map((row) => row.district))];

  const actualRows = districtIds.flatMap((id) => {
    const districtTimetable = createTestTimetable(
      findDistrict(id),
      { precautionMin: 10, hijriOffset: 2 },
      districts.get(id),
    );
    return listRamadanRows(districtTimetable, 1447).map(({ dayNumber, day }) => ({
      district: id,
      day: String(dayNumber),
      date: formatIsoDate(day.date),
      sehri_end: formatClockTime(day.shown.sehriEnd, DHAKA.tz),
      iftar: formatClockTime(day.shown.iftar, DHAKA.tz),
    }));
  });

  expect(actualRows).toEqual(expectedRows);
});

test('a leap year has rows 1 to 366', () => {
  const rows = listYearMonths(2028).flatMap((month) => listMonthRows(timetable, month));
  expect(rows.map((row) => row.dayNumber)).toEqual(createRange(1, 366));
});

test('a row outside the Hijri table has no Hijri date', () => {
  expect(listMonthRows(timetable, createCivilMonth(2090, 1))[0].hijriDate).toBeNull();
});

test.each([
  ['1990-01-01', 1420],
  ['2030-01-01', 1451],
  ['2030-06-01', 1452],
  ['2077-11-01', 1500],
  ['2090-01-01', 1500],
])('on %s the default Ramadan is %i', (isoDate, expected) => {
  expect(getDefaultRamadanYear(timetable, parseIsoDate(isoDate))).toBe(expected);
});

test.each([
  ['2027-01-15', 1448, 25],
  ['2027-02-08', 1448, 1],
  ['2027-02-09', 1448, null],
  ['2027-01-15', 1449, null],
])('on %s the day count until Ramadan %i is %p', (isoDate, hijriYear, expected) => {
  expect(countDaysUntilRamadan(timetable, hijriYear, parseIsoDate(isoDate))).toBe(expected);
});
