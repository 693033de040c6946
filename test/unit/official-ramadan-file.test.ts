import { readFileSync } from 'node:fs';
import path from 'node:path';

import { localizeDigits } from '@/lib/domain/text/digits';
import { parseIsoDate } from '@/lib/domain/time/civil-date';
import { findDistrict } from '@/scripts/data/districts/district-lookup';
import { parseOfficialRamadanFile } from '@/scripts/data/ramadan/sheet-file';
import { readCsv } from '@/scripts/data/read-csv';
import { DATA_DIRECTORY } from '@/scripts/paths';

const ISO_DATE = /(\d{4})-(\d\d)-(\d\d)/g;
const SAMPLE = readFileSync(path.join(DATA_DIRECTORY, 'ramadan/1447.csv'), 'utf8')
  .split('\n')
  .filter((line) => /^(district|bagerhat|bogura),/.test(line))
  .join('\n');
const [HEADER] = SAMPLE.split('\n');

function parseSample(text) {
  return parseOfficialRamadanFile('1447.csv', text);
}

test('a row becomes a date and two minutes of the day', () => {
  expect(parseSample(SAMPLE)[0]).toEqual({
    hijriYear: 1447,
    districtId: 'bagerhat',
    dayNumber: 1,
    date: parseIsoDate('2026-02-19'),
    sehriEndMinute: 5 * 60 + 14,
    iftarMinute: 18 * 60 + 1,
  });
});

test.each([
  ['Bangla digits', localizeDigits(SAMPLE, 'bn')],
  ['a Bangla district name', SAMPLE.replaceAll('bogura', 'বগুড়া জেলা')],
  ['an old district spelling', SAMPLE.replaceAll('bogura', 'Bogra')],
  ['Bangla headers', SAMPLE.replace(HEADER, 'জেলা,রমজান,তারিখ,সাহরীর শেষ সময়,ইফতারের সময়')],
  ['semicolons', SAMPLE.replaceAll(',', ';')],
  ['tabs', SAMPLE.replaceAll(',', '\t')],
  ['blank rows', SAMPLE.replaceAll('\n', '\n\n,,,,\n')],
  ['a byte order mark and CRLF', `\uFEFF${SAMPLE.replaceAll('\n', '\r\n')}`],
  ['a title row', `Ramadan 1447\n${SAMPLE}`],
  ['a repeated header', SAMPLE.replace('bogura,1,', `${HEADER}\nbogura,1,`)],
  ['an extra column', SAMPLE.replace(/^/gm, 'note,')],
  ['day-first dates', SAMPLE.replace(ISO_DATE, '$3/$2/$1')],
  ['month-first dates', SAMPLE.replace(ISO_DATE, '$2/$3/$1')],
  ['month names', SAMPLE.replace('2026-02-19', '19-Feb-26').replace('2026-02-20', '২০ ফেব্রুয়ারি ২০২৬')],
  ['a 12-hour clock', SAMPLE.replaceAll(',18:', ',6:')],
  ['seconds and PM', SAMPLE.replace(/,18:(\d\d)/g, ',6:$1:00 PM')],
])('reads a file with %s', (_, text) => {
  expect(parseSample(text)).toEqual(parseSample(SAMPLE));
});

test.each([
  [
    'an unknown district',
    SAMPLE.replace('bagerhat', 'Atlantis'),
    'line 2: district "Atlantis" is not a known district',
  ],
  ['a missing day', SAMPLE.replace(/^bogura,7,.*\n/m, ''), 'day 7 of bogura is missing'],
  ['a missing last day', SAMPLE.replace(/^bagerhat,30,.*\n/m, ''), 'day 30 of bagerhat is missing'],
  ['a repeated day', SAMPLE.replace(/^bagerhat,1,.*\n/m, '$&$&'), 'line 3: day 1 of bagerhat repeats line 2'],
  ['a sehri end far from dawn', SAMPLE.replace('05:14', '05:41'), 'line 2: sehri_end 05:41 is over 10 minutes'],
  ['an iftar far from sunset', SAMPLE.replace('18:01', '17:01'), 'line 2: iftar 17:01 is over 10 minutes'],
  ['an empty time', SAMPLE.replace('05:14', ''), 'line 2: sehri_end "" is not a time'],
  ['a date in another year', SAMPLE.replace('2026', '2027'), 'line 2: date "2027-02-19" is not within 2 days'],
  ['a date out of sequence', SAMPLE.replace('2026-02-20', '2026-02-21'), 'line 3: date is 2026-02-21'],
  ['a missing column', SAMPLE.replace('iftar', 'sunset'), 'one header cell for each of'],
  ['only a header', HEADER, 'no rows follow the header'],
])('refuses a file with %s', (_, text, expected) => {
  expect(() => parseSample(text)).toThrow(expected);
});

test('refuses a file named after a Gregorian year', () => {
  expect(() => parseOfficialRamadanFile('2026.csv', SAMPLE)).toThrow('2026.csv must be named after its Hijri year');
});

test('every district is found by its id and by both names', () => {
  for (const { id, name_en, name_bn } of readCsv('places/districts.csv')) {
    expect([id, name_en, name_bn].map((name) => findDistrict(name).district)).toEqual([id, id, id]);
  }
});
