import { parseIsoDate } from '@/lib/domain/time/civil-date';
import { createFastingFormatter } from '@/lib/i18n/fasting-formatter';
import { createFormatter } from '@/lib/i18n/formatter';
import { readDistrictData } from '@/scripts/data/districts/district-data';

import { createTestTimetable, DHAKA, LONDON } from '../support/calculation';

const dhaka = { ...DHAKA, name: { bn: 'ঢাকা', en: 'Dhaka' }, region: { bn: 'ঢাকা বিভাগ', en: 'Dhaka Division' } };
const london = { ...LONDON, district: null, name: { en: 'London' }, region: { en: 'United Kingdom' } };
const dhakaDistrict = readDistrictData().get('dhaka');

function createTestFormatter({ place = dhaka, settings = {}, language = 'en', district = dhakaDistrict } = {}) {
  return createFastingFormatter(createFormatter(language, place.tz), createTestTimetable(place, settings, district));
}

describe('describeRamadanBasis', () => {
  test('a year without a sheet says so', () => {
    expect(createTestFormatter().describeRamadanBasis(1490)).toContain('no official table for 1490');
  });

  test('a place outside Bangladesh gets only the method and precaution', () => {
    expect(createTestFormatter({ place: london, settings: { precautionMin: 3 } }).describeRamadanBasis(1448)).toBe(
      'These times are computed (method: Muslim World League). Sehri ends 3 min before dawn, and iftar is 3 min after sunset.',
    );
  });

  test('the 30th day of a 29-day sheet is called computed', () => {
    const district = { ...dhakaDistrict, officialRows: dhakaDistrict.officialRows.slice(0, 29) };
    expect(createTestFormatter({ district }).describeRamadanBasis(1447)).toContain('Day 30 is computed');
  });
});

describe('formatDayShareText', () => {
  test('names the place, the date, the times and their basis', () => {
    expect(createTestFormatter().formatDayShareText(parseIsoDate('2026-02-19')).split('\n')).toEqual([
      'Sehri and iftar: Dhaka (Dhaka Division)',
      'Thursday, 19 February 2026',
      'Fast 1',
      '',
      'End of sehri: 5:12 AM',
      'Iftar: 5:58 PM',
      '',
      "The Islamic Foundation's published times for this district, with no precaution added.",
    ]);
  });

  test('says that fasting is forbidden on Eid', () => {
    expect(createTestFormatter().formatDayShareText(parseIsoDate('2027-05-17'))).toContain(
      'Eid al-Adha: fasting is forbidden',
    );
  });

  test('gives the cautious time where sehri is approximate', () => {
    expect(createTestFormatter({ place: london }).formatDayShareText(parseIsoDate('2027-06-21'))).toMatch(
      /cautious time 1:0\d AM/,
    );
  });
});

describe('formatRamadanShareText', () => {
  test('has a line for each of the 30 days', () => {
    expect(
      createTestFormatter()
        .formatRamadanShareText(1447)
        .match(/^\d+\. .+ \| \d:\d\d \| \d:\d\d$/gm),
    ).toHaveLength(30);
  });

  test('qualifies a provisional 30th day', () => {
    expect(createTestFormatter({ place: london }).formatRamadanShareText(1448)).toContain(
      'Eid if the moon is sighted, otherwise the 30th fast',
    );
  });

  test('has no Latin letters or digits in Bangla', () => {
    expect(createTestFormatter({ language: 'bn' }).formatRamadanShareText(1448)).not.toMatch(/[a-z0-9]/i);
  });
});
