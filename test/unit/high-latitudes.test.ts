import * as fc from 'fast-check';

import { TIME_FIELDS } from '@/lib/domain/prayer/day-times';
import { ASR_SCHOOLS, ISHRAQ_WAIT_RANGE, METHODS, PRECAUTION_RANGE } from '@/lib/domain/settings/settings';
import { parseIsoDate } from '@/lib/domain/time/civil-date';

import { computeDay, createTestTimetable, findOrderViolations, LONDON, TROMSO } from '../support/calculation';

function createDegreesArbitrary(min, max) {
  return fc.noBias(fc.integer({ min: min * 1000, max: max * 1000 })).map((thousandths) => thousandths / 1000);
}

test('times are in order at any latitude, date, method and wait', () => {
  const placeArbitrary = fc.record({
    lat: fc.oneof(createDegreesArbitrary(-90, 90), createDegreesArbitrary(64, 68), fc.constantFrom(-90, 0, 90)),
    lon: createDegreesArbitrary(-180, 180),
    tz: fc.constantFrom('UTC', 'Europe/London', 'America/Anchorage', 'Pacific/Kiritimati'),
    country: fc.constant('GB'),
  });
  const settingsArbitrary = fc.record({
    method: fc.constantFrom(...METHODS),
    asrSchool: fc.constantFrom(...ASR_SCHOOLS),
    precautionMin: fc.integer(PRECAUTION_RANGE),
    ishraqWaitMin: fc.integer(ISHRAQ_WAIT_RANGE),
  });
  const dateArbitrary = fc.integer({ min: parseIsoDate('1995-01-01'), max: parseIsoDate('2085-12-31') });

  fc.assert(
    fc.property(placeArbitrary, settingsArbitrary, dateArbitrary, (place, settings, date) => {
      expect(findOrderViolations(createTestTimetable(place, settings).getDay(date))).toEqual([]);
    }),
    { seed: 1448, numRuns: 5000 },
  );
});

describe.each(['2027-06-21', '2027-12-21'])('Tromsø on %s', (isoDate) => {
  const day = computeDay(TROMSO, isoDate);

  test('takes the times of latitude 45', () => {
    expect(day.shown).toEqual(computeDay({ ...TROMSO, lat: 45 }, isoDate).shown);
    expect(day.sunCoordinates).toEqual({ lat: 45, lon: TROMSO.lon });
  });

  test('marks every time approximate', () => {
    expect(day.approximate).toEqual(TIME_FIELDS);
  });
});

describe('London on 2027-06-21', () => {
  const day = computeDay(LONDON, '2027-06-21');

  test('Fajr starts the last seventh of the night before', () => {
    const nightMs = day.exact.sunrise - computeDay(LONDON, '2027-06-20').exact.sunset;
    expect(day.exact.sunrise - day.exact.fajr).toBeCloseTo(nightMs / 7, 0);
  });

  test('Isha ends the first seventh of the night after', () => {
    const nightMs = computeDay(LONDON, '2027-06-22').exact.sunrise - day.exact.sunset;
    expect(day.exact.isha - day.exact.sunset).toBeCloseTo(nightMs / 7, 0);
  });

  test('only the times that depend on twilight are approximate', () => {
    expect(day.approximate).toEqual(['fajr', 'sehriEnd', 'isha', 'tahajjudStart']);
  });

  test('the cautious sehri end is the middle of the night', () => {
    expect(day.cautiousSehriEnd).toBe(Date.parse('2027-06-21T01:02+01:00'));
  });

  test('ISNA needs no fallback, because the sun reaches 15 degrees', () => {
    expect(computeDay(LONDON, '2027-06-21', { method: 'isna' })).toMatchObject({
      approximate: [],
      cautiousSehriEnd: null,
    });
  });

  test('with ISNA, Tahajjud waits for Isha', () => {
    const { shown } = computeDay(LONDON, '2027-06-21', { method: 'isna' });
    expect(shown.tahajjudStart).toBe(shown.isha);
  });
});

test("Umm al-Qura's Isha falls back when 90 minutes would pass sehri end", () => {
  const day = computeDay({ ...TROMSO, lat: 65.4 }, '2027-06-21', { method: 'ummAlQura' });
  expect(day.approximate).toEqual(['fajr', 'sehriEnd', 'isha', 'tahajjudStart']);
});

test('without a noon shadow, Asr is midway from transit to sunset', () => {
  const { exact, approximate } = computeDay({ ...TROMSO, lat: 66.9 }, '2027-12-21');
  expect(exact.asr).toBe((exact.dhuhr + exact.sunset) / 2);
  expect(approximate).toEqual(['asr']);
});

test('a long wait on a very short day ends at zawal', () => {
  const { shown } = computeDay({ ...TROMSO, lat: 67.2 }, '2027-12-21', { ishraqWaitMin: 30 });
  expect(shown.ishraqStart).toBe(shown.zawalStart);
});
