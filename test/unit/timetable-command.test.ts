import { execFileSync } from 'node:child_process';

import { parseIsoDate } from '@/lib/domain/time/civil-date';
import { PROJECT_ROOT } from '@/scripts/paths';
import { parseTimetableOptions } from '@/scripts/timetable-options';

function parseCommandLine(commandLine) {
  return parseTimetableOptions(commandLine.split(' '));
}

test('--json prints only an array of days', () => {
  const args = ['scripts/timetable.ts', '--district', 'dhaka', '--from', '2026-02-19', '--json'];
  const output = execFileSync(process.execPath, ['--import', 'tsx', ...args], { cwd: PROJECT_ROOT, encoding: 'utf8' });
  expect(JSON.parse(output)).toMatchObject([
    {
      date: '2026-02-19',
      hijri: { year: 1447, month: 9, day: 1 },
      bangla: { year: 1432, month: 11, day: 6 },
      shown: { iftar: Date.parse('2026-02-19T17:58+06:00') },
      approximate: [],
      official: true,
    },
  ]);
});

test('accepts a Bangla district name and Bangla digits', () => {
  expect(parseCommandLine('--district ঢাকা --from ২০২৭-০১-১৫ --days ৩০')).toMatchObject({
    place: { district: 'dhaka' },
    firstDate: parseIsoDate('2027-01-15'),
    dayCount: 30,
  });
});

test('accepts zero and negative values', () => {
  expect(parseCommandLine('--lat 0 --lon -78.5 --tz America/Guayaquil --country EC --hijri-offset -1')).toMatchObject({
    place: { lat: 0, lon: -78.5 },
    settings: { hijriOffset: -1 },
  });
});

test.each([
  ['--district Atlantis', '--district "Atlantis" is not a known district.'],
  ['--district dhaka --from 2027-02-30', '--from "2027-02-30" is not an existing date'],
  ['--district dhaka --precaution 11', '--precaution "11" is not an integer from 0 to 10.'],
  ['--district dhaka --method tehran', '--method "tehran" is not one of karachi'],
  ['--district dhaka --lat 23', '--district cannot be combined with --lat.'],
  ['--lat 91 --lon 0 --tz UTC --country GB', '--lat "91" is not a number from -90 to 90.'],
  ['--lat 1 --lon 0 --tz Mars/Gale --country GB', '--tz "Mars/Gale" is not an IANA time zone'],
  ['--lat 1 --lon 0', 'required: --tz, --country.'],
])('rejects %s', (commandLine, expected) => {
  expect(() => parseCommandLine(commandLine)).toThrow(expected);
});
