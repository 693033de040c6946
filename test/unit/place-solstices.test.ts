import { toPlace } from '@/lib/adapters/sqlite/place-rows';
import type { Place } from '@/lib/domain/place/place';
import { createTimetable } from '@/lib/domain/prayer/timetable';
import { DEFAULT_SETTINGS } from '@/lib/domain/settings/settings';
import { parseIsoDate, type CivilDate } from '@/lib/domain/time/civil-date';

import { openBuiltContentDatabase } from '../stand-ins/node-database';

const FIELD_ORDER = [
  'sehriEnd',
  'fajr',
  'sunrise',
  'ishraqStart',
  'chashtStart',
  'zawalStart',
  'dhuhr',
  'asr',
  'maghrib',
  'isha',
  'tahajjudStart',
];

const database = openBuiltContentDatabase();

afterAll(() => database.closeAsync());

function hasOrderedTimes(place: Place, date: CivilDate): boolean {
  const day = createTimetable({ place, settings: DEFAULT_SETTINGS, district: null }).getDay(date);
  const instants = [...FIELD_ORDER.map((field) => day.shown[field]), day.nextFajr];
  return instants.slice(1).every((instant, index) => instants[index] <= instant);
}

test.each(['2027-06-21', '2027-12-22'])('every bundled place has ordered times on %s', async (isoDate) => {
  const places = (await database.getAllAsync('SELECT * FROM place_details', [])).map(toPlace);

  expect(places.length).toBeGreaterThan(26_000);
  expect(places.filter((place) => !hasOrderedTimes(place, parseIsoDate(isoDate)))).toEqual([]);
});
