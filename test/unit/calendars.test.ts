import { toBanglaDate } from '@/lib/domain/calendar/bangla-date';
import { fromHijriDate, getHijriMonthLength, getHijriTableRange, toHijriDate } from '@/lib/domain/calendar/hijri-date';
import { createRange } from '@/lib/domain/math';
import { formatIsoDate, parseIsoDate } from '@/lib/domain/time/civil-date';

import { createTestTimetable, DHAKA, REYKJAVIK } from '../support/calculation';
import { readCsvFixture } from '../support/read-csv-fixture';

test('every Hijri month has the start and length of the Umm al-Qura table', () => {
  for (const row of readCsvFixture('umm-al-qura-months.csv')) {
    const [year, month] = [Number(row.hijri_year), Number(row.hijri_month)];
    expect(formatIsoDate(fromHijriDate({ year, month, day: 1 }, 0))).toBe(row.first_day);
    expect(getHijriMonthLength(year, month)).toBe(Number(row.length));
  }
});

test('every date in the table converts to Hijri and back', () => {
  const { min, max } = getHijriTableRange(-1);
  expect(createRange(min, max - min + 1).filter((date) => fromHijriDate(toHijriDate(date, -1), -1) !== date)).toEqual(
    [],
  );
});

test.each(['1999-04-16', '2077-11-17'])('%s is outside the Hijri table', (isoDate) => {
  expect(toHijriDate(parseIsoDate(isoDate), 0)).toBeNull();
});

test.each([
  { year: 1501, month: 1, day: 1 },
  { year: 1448, month: 13, day: 1 },
  { year: 1448, month: 9, day: 30 },
])('the Hijri date %j has no civil date', (hijriDate) => {
  expect(fromHijriDate(hijriDate, 0)).toBeNull();
});

test('an offset of +1 moves the Hijri date forward', () => {
  expect(toHijriDate(parseIsoDate('2027-02-08'), 1)).toEqual({ year: 1448, month: 9, day: 2 });
});

test('noon on 2026-02-19 in Dhaka is 1 Ramadan 1447', () => {
  expect(createTestTimetable(DHAKA).getHijriDateAt(Date.parse('2026-02-19T12:00+06:00'))).toEqual({
    year: 1447,
    month: 9,
    day: 1,
  });
});

test.each([
  [true, '2027-02-08T17:48', 8, 30],
  [true, '2027-02-08T17:51', 9, 1],
  [true, '2027-02-09T00:01', 9, 1],
  [false, '2027-02-08T23:59', 8, 30],
])('with hijriAtSunset %s, %s in Dhaka is month %i, day %i', (hijriAtSunset, localTime, month, day) => {
  const timetable = createTestTimetable(DHAKA, { hijriAtSunset });
  expect(timetable.getHijriDateAt(Date.parse(`${localTime}+06:00`))).toEqual({ year: 1448, month, day });
});

test('the Hijri date waits for a sunset that falls after midnight', () => {
  const timetable = createTestTimetable(REYKJAVIK, { hijriAtSunset: true });
  expect(timetable.getHijriDateAt(Date.parse('2027-06-22T00:01Z'))).toEqual(
    timetable.getHijriDate(parseIsoDate('2027-06-21')),
  );
});

test.each(readCsvFixture('bangla-dates.csv'))('$gregorian is $bangla_day $month_name $bangla_year', (row) => {
  expect(toBanglaDate(parseIsoDate(row.gregorian))).toEqual({
    year: Number(row.bangla_year),
    month: Number(row.bangla_month),
    day: Number(row.bangla_day),
  });
});

test('Pohela Boishakh is 14 April', () => {
  expect(toBanglaDate(parseIsoDate('2028-04-14'))).toEqual({ year: 1435, month: 1, day: 1 });
});
