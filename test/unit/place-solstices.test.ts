import { toPlace } from '@/lib/adapters/sqlite/place-rows';
import type { Place } from '@/lib/domain/place/place';
import { createTimetable } from '@/lib/domain/prayer/timetable';
import { DEFAULT_SETTINGS } from '@/lib/domain/settings/settings';
import { parseIsoDate, type CivilDate } from '@/lib/domain/time/civil-date';

import { openBuiltContentDatabase } from '../stand-ins/node-database';
import { findOrderViolations } from '../support/calculation';

const database = openBuiltContentDatabase();

afterAll(() => database.closeAsync());

function hasOrderedTimes(place: Place, date: CivilDate): boolean {
  const day = createTimetable({ place, settings: DEFAULT_SETTINGS, district: null }).getDay(date);
  return findOrderViolations(day).length === 0;
}

test.each(['2027-06-21', '2027-12-22'])('every bundled place has ordered times on %s', async (isoDate) => {
  const places = (await database.getAllAsync('SELECT * FROM place_details', [])).map(toPlace);

  expect(places.length).toBeGreaterThan(26_000);
  expect(places.filter((place) => !hasOrderedTimes(place, parseIsoDate(isoDate)))).toEqual([]);
});
