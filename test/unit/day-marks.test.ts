import { createCivilMonth } from '@/lib/domain/calendar/civil-month';
import { listDayMarks, listMarkedRanges } from '@/lib/domain/calendar/day-marks';
import { countForbiddenFasts, getForbiddenFast } from '@/lib/domain/fasting/forbidden-fasts';
import { createRange } from '@/lib/domain/math';
import { createCivilDate, formatIsoDate, parseIsoDate } from '@/lib/domain/time/civil-date';
import { readDistrictData } from '@/scripts/data/districts/district-data';

import { createTestTimetable, DHAKA } from '../support/calculation';

const district = readDistrictData().get('dhaka');
const timetable = createTestTimetable(DHAKA);

test.each([
  ['2026-03-21', ['eidAlFitr']],
  ['2027-01-05', ['mirajNight']],
  ['2027-01-15', []],
  ['2027-01-23', ['baratNight', 'whiteDays']],
  ['2027-02-09', ['ramadan']],
  ['2027-05-16', ['arafah']],
  ['2027-05-17', ['eidAlAdha']],
  ['2027-06-16', ['ashura']],
])("Dhaka's marks on %s are %j", (isoDate, expected) => {
  expect(listDayMarks(timetable, parseIsoDate(isoDate))).toEqual(expected);
});

test.each([
  ['14 Ramadan', '2027-02-22', ['ramadan']],
  ['13 Dhul Hijjah', '2027-05-20', ['tashriq']],
])('%s is not a white day', (_, isoDate, expected) => {
  expect(listDayMarks(timetable, parseIsoDate(isoDate))).toEqual(expected);
});

test('a date outside the Hijri table has no marks', () => {
  expect(listDayMarks(timetable, parseIsoDate('2090-01-01'))).toEqual([]);
});

test('a month lists each marked range once, with its full extent', () => {
  const ranges = listMarkedRanges(timetable, createCivilMonth(2027, 3));
  expect(
    ranges.map(({ mark, firstDate, lastDate }) => [mark, formatIsoDate(firstDate), formatIsoDate(lastDate)]),
  ).toEqual([
    ['ramadan', '2027-02-09', '2027-03-09'],
    ['qadrNight', '2027-03-06', '2027-03-06'],
    ['eidOrThirtiethFast', '2027-03-10', '2027-03-10'],
    ['eidAfterThirtiethFast', '2027-03-11', '2027-03-11'],
    ['whiteDays', '2027-03-22', '2027-03-24'],
  ]);
});

test.each([2026, 2027, 2028])('%i has five forbidden fasts', (year) => {
  expect(countForbiddenFasts(timetable, createRange(createCivilDate(year, 1, 1), 365))).toBe(5);
});

test.each(['2027-03-10', '2027-03-11'])(
  'after a 29-day Ramadan, fasting on %s is conditionally forbidden',
  (isoDate) => {
    expect(getForbiddenFast(timetable, parseIsoDate(isoDate)).isConditional).toBe(true);
  },
);

test.each([-2, 0, 2])('with Hijri offset %i, Eid is the day after the published sheet ends', (hijriOffset) => {
  const officialTimetable = createTestTimetable(DHAKA, { hijriOffset }, district);
  const forbiddenDates = createRange(parseIsoDate('2026-03-01'), 31).filter((date) =>
    getForbiddenFast(officialTimetable, date),
  );
  expect(forbiddenDates.map(formatIsoDate)).toEqual(['2026-03-21']);
});
