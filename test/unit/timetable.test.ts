import { createRange } from '@/lib/domain/math';
import { getAutomaticSettings, resolveSettings } from '@/lib/domain/settings/automatic-settings';
import { DEFAULT_SETTINGS } from '@/lib/domain/settings/settings';
import { parseIsoDate } from '@/lib/domain/time/civil-date';
import { MINUTE_MS } from '@/lib/domain/time/instant';
import { getCivilDate } from '@/lib/domain/time/time-zone';

import {
  APIA,
  computeClockTimes,
  computeDay,
  createTestTimetable,
  DHAKA,
  KIRITIMATI,
  LONDON,
  RIYADH,
} from '../support/calculation';

const DHAKA_DISTRICT = {
  id: 'dhaka',
  eastEdge: { lat: 23.7092, lon: 90.5125 },
  westEdge: { lat: 24.0177, lon: 90.0052 },
  officialRows: [],
};

test('Dhaka on 2027-01-15 is rounded to the safe minutes', () => {
  expect(computeClockTimes(DHAKA, '2027-01-15')).toMatchObject({
    fajr: '05:24',
    sunrise: '06:42',
    ishraqStart: '06:57',
    chashtStart: '09:26',
    zawalStart: '12:03',
    dhuhr: '12:08',
    asr: '15:57',
    sunset: '17:33',
    maghrib: '17:33',
    tahajjudStart: '01:27',
  });
});

test('the standard school has an earlier Asr', () => {
  expect(computeClockTimes(DHAKA, '2027-01-15', { asrSchool: 'standard' }).asr).toBe('15:12');
});

test.each([
  [0, '05:23', '17:33'],
  [3, '05:20', '17:36'],
  [null, '05:22', '17:34'],
])('precautionMin %p gives sehri end %s and iftar %s', (precautionMin, sehriEnd, iftar) => {
  expect(computeClockTimes(DHAKA, '2027-01-15', { precautionMin }, DHAKA_DISTRICT)).toMatchObject({ sehriEnd, iftar });
});

test("another district's data is ignored", () => {
  const place = { ...DHAKA, district: 'narayanganj' };
  expect(computeDay(place, '2027-01-15', {}, DHAKA_DISTRICT)).toEqual(computeDay(place, '2027-01-15'));
});

test('the district rule keeps the earlier dawn of a place east of the district', () => {
  const { shown, exact } = computeDay({ ...DHAKA, lon: 91.5 }, '2027-01-15', {}, DHAKA_DISTRICT);
  expect(shown.sehriEnd).toBeLessThanOrEqual(exact.fajr);
});

test('the district rule keeps the later sunset of a place west of the district', () => {
  const { shown, exact } = computeDay({ ...DHAKA, lon: 89 }, '2027-01-15', {}, DHAKA_DISTRICT);
  expect(shown.iftar).toBeGreaterThanOrEqual(exact.sunset);
});

test.each([
  ['2027-02-06', 90],
  ['2027-02-07', 120],
  ['2027-02-15', 120],
  ['2027-03-08', 90],
  ['2027-03-20', 90],
])('in Riyadh on %s, Isha is %i minutes after Maghrib', (isoDate, expected) => {
  const { shown } = computeDay(RIYADH, isoDate);
  expect((shown.isha - shown.maghrib) / MINUTE_MS).toBe(expected);
});

test('Dhuhr in London moves by an hour with the clock change', () => {
  expect(computeClockTimes(LONDON, '2027-03-27').dhuhr).toBe('12:06');
  expect(computeClockTimes(LONDON, '2027-03-28').dhuhr).toBe('13:06');
});

test('Tahajjud divides elapsed time on the night of a clock change', () => {
  const { shown, nextFajr } = computeDay(LONDON, '2027-03-27');
  expect((shown.tahajjudStart - shown.sunset) / (nextFajr - shown.sunset)).toBeCloseTo(2 / 3, 2);
});

test.each([
  ['Apia', APIA, '2027-01-01'],
  ['Apia before it crossed the date line', APIA, '2010-12-30'],
  ['Apia just after it crossed the date line', APIA, '2011-12-31'],
  ['Kiritimati', KIRITIMATI, '2027-01-01'],
])('Dhuhr falls on the requested date for a year in %s', (_, place, firstIsoDate) => {
  const timetable = createTestTimetable(place);
  const dates = createRange(parseIsoDate(firstIsoDate), 365);
  expect(dates.map((date) => getCivilDate(timetable.getDay(date).shown.dhuhr, place.tz))).toEqual(dates);
});

test('a day survives a JSON round trip', () => {
  const day = computeDay(LONDON, '2027-06-21');
  expect(JSON.parse(JSON.stringify(day))).toEqual(day);
});

test('getDay returns the same object for the same date', () => {
  const timetable = createTestTimetable(DHAKA);
  const date = parseIsoDate('2027-01-15');
  expect(timetable.getDay(date)).toBe(timetable.getDay(date));
});

test('a day does not depend on which days were read before it', () => {
  const timetable = createTestTimetable(DHAKA);
  for (const isoDate of ['2027-01-20', '2027-01-25', '2060-01-01']) timetable.getDay(parseIsoDate(isoDate));
  expect(timetable.getDay(parseIsoDate('2027-01-15'))).toEqual(computeDay(DHAKA, '2027-01-15'));
});

test('a date outside the Hijri table still has times', () => {
  const { shown } = computeDay(RIYADH, '2090-01-01');
  expect(shown.isha - shown.maghrib).toBe(90 * MINUTE_MS);
});

test.each([
  ['BD', 'karachi', 'hanafi', -1, 'district'],
  ['PK', 'karachi', 'hanafi', -1, 0],
  ['AF', 'karachi', 'hanafi', 0, 0],
  ['AE', 'karachi', 'standard', 0, 0],
  ['SA', 'ummAlQura', 'standard', 0, 0],
  ['MY', 'egypt', 'standard', 0, 0],
  ['CA', 'isna', 'standard', 0, 0],
  ['GB', 'mwl', 'standard', 0, 0],
])('automatic settings in %s are %s, %s, %i and %s', (country, method, asrSchool, hijriOffset, precaution) => {
  expect(getAutomaticSettings(country)).toEqual({ method, asrSchool, hijriOffset, precaution });
});

test('a stored zero overrides the automatic value', () => {
  const settings = { ...DEFAULT_SETTINGS, hijriOffset: 0, precautionMin: 0 };
  expect(resolveSettings(settings, DHAKA)).toMatchObject({ hijriOffset: 0, precaution: 0 });
});
