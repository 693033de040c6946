import { createPlaceDirectory } from '@/lib/adapters/sqlite/place-directory';

import { openBuiltContentDatabase } from '../stand-ins/node-database';

const database = openBuiltContentDatabase();
const directory = createPlaceDirectory(database);

afterAll(() => database.closeAsync());

test('lists 64 districts', async () => {
  expect(await directory.listDistricts()).toHaveLength(64);
});

test('groups the districts by division, each led by its seat', async () => {
  const districts = await directory.listDistricts();
  const firstDistricts = districts.filter((place, index) => place.region.en !== districts[index - 1]?.region.en);
  expect(firstDistricts.map((place) => place.name.en).join(' ')).toBe(
    'Dhaka Chattogram Rajshahi Rangpur Khulna Mymensingh Sylhet Barishal',
  );
});

test('suggests cities in the countries where Bangla speakers live', async () => {
  const countries = (await directory.listSuggestedCities()).map((place) => place.country);
  expect(countries).toEqual(expect.arrayContaining(['IN', 'SA', 'AE', 'QA', 'MY', 'GB', 'IT', 'US', 'CA']));
});

test('suggested cities have no Latin text in Bangla', async () => {
  for (const { name, region } of await directory.listSuggestedCities()) {
    expect(name.bn + region.bn).not.toMatch(/[a-z]/i);
  }
});

describe('describeFix', () => {
  test('keeps the coordinates of the fix and the zone of the device', async () => {
    expect(await directory.describeFix({ lat: 23.8, lon: 90.4 }, 'Asia/Dacca')).toEqual({
      id: 'gps:district:dhaka',
      name: { bn: 'ঢাকা', en: 'Dhaka' },
      region: { bn: 'ঢাকা বিভাগ', en: 'Dhaka Division' },
      country: 'BD',
      district: 'dhaka',
      lat: 23.8,
      lon: 90.4,
      tz: 'Asia/Dacca',
      source: 'gps',
    });
  });

  test('names a rural fix after the nearest upazila', async () => {
    expect(await directory.describeFix({ lat: 20.87, lon: 92.3 }, 'Asia/Dhaka')).toMatchObject({
      name: { bn: 'টেকনাফ' },
      region: { bn: 'কক্সবাজার জেলা' },
    });
  });

  test.each([
    ['Benapole', 23.04, 88.89, 'Asia/Dhaka', 'BD', 'jashore'],
    ['Benapole', 23.04, 88.89, 'Asia/Dacca', 'BD', 'jashore'],
    ['Petrapole', 23.04, 88.87, 'Asia/Kolkata', 'IN', null],
    ['Banglabandha', 26.62, 88.41, 'Asia/Dhaka', 'BD', 'panchagarh'],
    ['Banglabandha', 26.62, 88.41, 'Asia/Dacca', 'BD', 'panchagarh'],
    ['Dawki', 25.19, 92.02, 'Asia/Calcutta', 'IN', null],
    ['Sabroom', 23.0, 91.73, 'Asia/Kolkata', 'IN', null],
    ["Saint Martin's", 20.62, 92.32, 'Asia/Dhaka', 'BD', 'coxs-bazar'],
    ['Woodlands', 1.445, 103.77, 'Asia/Singapore', 'SG', null],
    ['Windsor', 42.318, -83.04, 'America/Toronto', 'CA', null],
  ])('near a border, %s (%d, %d) in %s is in %s', async (_, lat, lon, timeZone, country, district) => {
    expect(await directory.describeFix({ lat, lon }, timeZone)).toMatchObject({ country, district });
  });

  test.each([
    ['UTC', 'Dhaka', 23.75, 90.39, 'BD'],
    ['Asia/Kolkata', 'Dhaka', 23.75, 90.39, 'BD'],
    ['Asia/Dhaka', 'Kolkata', 22.57, 88.36, 'IN'],
    ['Asia/Dhaka', 'Makkah', 21.42, 39.83, 'SA'],
    ['Asia/Riyadh', 'Doha', 25.29, 51.53, 'QA'],
    ['Etc/GMT+5', 'New York', 40.713, -74.006, 'US'],
  ])('ignores the device zone %s when naming a fix in %s', async (timeZone, name, lat, lon, country) => {
    expect(await directory.describeFix({ lat, lon }, timeZone)).toMatchObject({ name: { en: name }, country });
  });

  test('measures distance across the antimeridian', async () => {
    expect((await directory.describeFix({ lat: -16.8, lon: -179.99 }, 'UTC')).name.en).toBe('Labasa');
  });

  test('gives a fix in any bundled country that country', async () => {
    const rows = await database.getAllAsync(
      'SELECT country, lat, lon, boundary_tz, min(id) FROM place_details GROUP BY country',
      [],
    );
    expect(rows.length).toBeGreaterThan(240);
    for (const { country, lat, lon, boundary_tz } of rows) {
      expect((await directory.describeFix({ lat: lat + 0.003, lon }, boundary_tz)).country).toBe(country);
    }
  });
});
