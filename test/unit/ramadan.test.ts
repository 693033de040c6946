import { getCurrentOrNextRamadan, getRamadan, isRamadanDay } from '@/lib/domain/fasting/ramadan';
import { formatIsoDate, parseIsoDate } from '@/lib/domain/time/civil-date';
import { readDistrictData } from '@/scripts/data/districts/district-data';

import { computeClockTimes, createTestTimetable, DHAKA, RIYADH } from '../support/calculation';

const dhakaDistrict = readDistrictData().get('dhaka');
const dhakaTimetable = createTestTimetable(DHAKA);

test.each([
  [1448, 'Dhaka', '2027-02-09', DHAKA],
  [1448, 'Riyadh', '2027-02-08', RIYADH],
  [1451, 'Riyadh', '2030-01-05', RIYADH],
  [1452, 'Riyadh', '2030-12-26', RIYADH],
])('Ramadan %i in %s starts on %s', (hijriYear, _, expected, place) => {
  expect(formatIsoDate(getRamadan(createTestTimetable(place), hijriYear).days[0].date)).toBe(expected);
});

test("Dhaka's first computed fast of 1448 runs from 05:18 to 17:52", () => {
  expect(computeClockTimes(DHAKA, '2027-02-09', { useOfficialCalendar: false }, dhakaDistrict)).toMatchObject({
    sehriEnd: '05:18',
    iftar: '17:52',
  });
});

test('a 29-day Ramadan gets a provisional 30th day', () => {
  expect(getRamadan(dhakaTimetable, 1448).days.filter((day) => day.isProvisional)).toEqual([
    { dayNumber: 30, date: parseIsoDate('2027-03-10'), isProvisional: true },
  ]);
});

test.each([
  ['2027-02-08', false],
  ['2027-02-09', true],
  ['2027-03-10', true],
  ['2027-03-11', false],
])('isRamadanDay on %s in Dhaka is %s', (isoDate, expected) => {
  expect(isRamadanDay(dhakaTimetable, parseIsoDate(isoDate))).toBe(expected);
});

test.each([
  ['2027-01-15', 1448],
  ['2027-03-10', 1448],
  ['2027-03-11', 1449],
])('on %s the current or next Ramadan is %i', (isoDate, expected) => {
  expect(getCurrentOrNextRamadan(dhakaTimetable, parseIsoDate(isoDate)).hijriYear).toBe(expected);
});

test.each([-2, 0, 2])("a published Ramadan keeps the sheet's days with Hijri offset %i", (hijriOffset) => {
  const { days, isOfficial } = getRamadan(createTestTimetable(DHAKA, { hijriOffset }, dhakaDistrict), 1447);
  expect(isOfficial).toBe(true);
  expect([days[0].date, days[29].date].map(formatIsoDate)).toEqual(['2026-02-19', '2026-03-20']);
});

test('a year without a sheet is not official', () => {
  expect(getRamadan(createTestTimetable(DHAKA, {}, dhakaDistrict), 1490).isOfficial).toBe(false);
});

test('there is no Ramadan outside the Hijri table', () => {
  expect(getRamadan(dhakaTimetable, 1501)).toBeNull();
});
