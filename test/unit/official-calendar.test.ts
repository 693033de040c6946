import { createDistrictRepository } from '@/lib/adapters/sqlite/district-repository';
import { parseIsoDate } from '@/lib/domain/time/civil-date';
import { MINUTE_MS } from '@/lib/domain/time/instant';
import { findDistrict } from '@/scripts/data/districts/district-lookup';
import { groupBy } from '@/scripts/data/group-by';
import { readCsv } from '@/scripts/data/read-csv';

import { openBuiltContentDatabase } from '../stand-ins/node-database';
import { computeDay, createTestTimetable } from '../support/calculation';

const DISTRICT_SHEETS = groupBy(readCsv('ramadan/1447.csv'), (row) => row.district);
const database = openBuiltContentDatabase();
const repository = createDistrictRepository(database);

afterAll(() => database.closeAsync());

/** `deviations` holds the absolute difference in minutes for each sehri and iftar cell of the sheets. */
async function compareWithSheets(settings) {
  const deviations = [];
  let officialRowCount = 0;
  for (const rows of DISTRICT_SHEETS) {
    const districtId = rows[0].district;
    const timetable = createTestTimetable(
      findDistrict(districtId),
      settings,
      await repository.getDistrictData(districtId),
    );
    for (const row of rows) {
      const { shown, isOfficial } = timetable.getDay(parseIsoDate(row.date));
      deviations.push(Math.abs(shown.sehriEnd - Date.parse(`${row.date}T${row.sehri_end}+06:00`)) / MINUTE_MS);
      deviations.push(Math.abs(shown.iftar - Date.parse(`${row.date}T${row.iftar}+06:00`)) / MINUTE_MS);
      if (isOfficial) officialRowCount += 1;
    }
  }
  return { deviations, officialRowCount };
}

test.each([null, 0, 10])('all 1,920 official rows appear unchanged with precautionMin %p', async (precautionMin) => {
  const { deviations, officialRowCount } = await compareWithSheets({ precautionMin });
  expect(officialRowCount).toBe(1920);
  expect(Math.max(...deviations)).toBe(0);
});

describe('with the official calendar off', () => {
  let comparison;

  beforeAll(async () => {
    comparison = await compareWithSheets({ useOfficialCalendar: false });
  });

  test('computed times equal at least 85% of the cells', () => {
    const matchCount = comparison.deviations.filter((deviation) => deviation === 0).length;
    expect(matchCount / comparison.deviations.length).toBeGreaterThanOrEqual(0.85);
  });

  test('no computed time is over a minute off', () => {
    expect(Math.max(...comparison.deviations)).toBeLessThanOrEqual(1);
  });

  test('no day is called official', () => {
    expect(comparison.officialRowCount).toBe(0);
  });
});

test('the day after a sheet ends is not official', async () => {
  const district = await repository.getDistrictData('dhaka');
  expect(computeDay(findDistrict('dhaka'), '2026-03-21', {}, district).isOfficial).toBe(false);
});

test('an unknown district has no data', async () => {
  expect(await repository.getDistrictData('atlantis')).toBeNull();
});
