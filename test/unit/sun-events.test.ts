import { createSolarDayResolver } from '@/lib/domain/sun/solar-day';
import { getSunAltitude } from '@/lib/domain/sun/sun-altitude';
import { findAsr, findDawn, findDusk, findSunrise, findSunset } from '@/lib/domain/sun/sun-events';
import { createObserver, createSunPath } from '@/lib/domain/sun/sun-path';
import { parseIsoDate } from '@/lib/domain/time/civil-date';
import { HOUR_MS, SECOND_MS } from '@/lib/domain/time/instant';

import { computeDay, DHAKA } from '../support/calculation';
import { readCsvFixture } from '../support/read-csv-fixture';

const REFERENCE_ROWS = readCsvFixture('sun-events.csv');

const EVENT_FINDERS = {
  dawn19_5: (path) => findDawn(path, 19.5),
  dawn18_5: (path) => findDawn(path, 18.5),
  dawn18: (path) => findDawn(path, 18),
  dawn15: (path) => findDawn(path, 15),
  sunrise: findSunrise,
  transit: (path) => path.transit,
  asr1: (path) => findAsr(path, 1),
  asr2: (path) => findAsr(path, 2),
  sunset: findSunset,
  dusk15: (path) => findDusk(path, 15),
  dusk17: (path) => findDusk(path, 17),
  dusk17_5: (path) => findDusk(path, 17.5),
  dusk18: (path) => findDusk(path, 18),
};

function createRowPath(row) {
  const coordinates = { lat: Number(row.lat), lon: Number(row.lon) };
  const solarDay = createSolarDayResolver(coordinates.lon, row.tz)(parseIsoDate(row.date));
  return createSunPath(createObserver(coordinates), solarDay);
}

function matchesReference(row, column, actual) {
  if (row[column] === '') return actual === null;
  const expected = Date.parse(row[column]);
  const isNearSolarMidnight = Math.abs(expected - Date.parse(row.transit)) > 11 * HOUR_MS;
  return actual !== null && Math.abs(actual - expected) <= (isNearSolarMidnight ? 15 : 2) * SECOND_MS;
}

test.each(Object.entries(EVENT_FINDERS))(
  '%s is within 2 s of the reference, or 15 s near solar midnight',
  (column, findEvent) => {
    const mismatches = REFERENCE_ROWS.filter((row) => !matchesReference(row, column, findEvent(createRowPath(row))));
    expect(REFERENCE_ROWS).toHaveLength(1320);
    expect(mismatches.map((row) => `${row.place} ${row.date}`)).toEqual([]);
  },
);

test.each([
  ['fajr', -18],
  ['sunrise', -0.8333],
  ['sunset', -0.8333],
])("the sun's altitude at %s is %d degrees", (field, expected) => {
  expect(getSunAltitude(computeDay(DHAKA, '2027-01-15').exact[field], DHAKA)).toBeCloseTo(expected, 3);
});
