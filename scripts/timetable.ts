import { toBanglaDate } from '@/lib/domain/calendar/bangla-date';
import { createRange } from '@/lib/domain/math';
import type { DayTimes, TimeField } from '@/lib/domain/prayer/day-times';
import { createTimetable, type Timetable } from '@/lib/domain/prayer/timetable';
import { type CivilDate, formatIsoDate } from '@/lib/domain/time/civil-date';

import { readDistrictData } from './data/districts/district-data';
import { formatClockTime } from './format-clock-time';
import { runScript } from './run-script';
import { parseTimetableOptions, USAGE } from './timetable-options';

const FIELDS_BY_HEADING: Record<string, TimeField> = {
  Sehri: 'sehriEnd',
  Fajr: 'fajr',
  Sunrise: 'sunrise',
  Ishraq: 'ishraqStart',
  Chasht: 'chashtStart',
  Zawal: 'zawalStart',
  Dhuhr: 'dhuhr',
  Asr: 'asr',
  Maghrib: 'maghrib',
  Iftar: 'iftar',
  Isha: 'isha',
  Tahajjud: 'tahajjudStart',
};

function formatJson(timetable: Timetable, dates: CivilDate[]): string {
  const entries = dates.map((date) => {
    const { exact, shown, approximate, isOfficial } = timetable.getDay(date);
    return {
      date: formatIsoDate(date),
      hijri: timetable.getHijriDate(date),
      bangla: toBanglaDate(date),
      exact,
      shown,
      approximate,
      official: isOfficial,
    };
  });
  return JSON.stringify(entries);
}

function formatTimeCell(day: DayTimes, field: TimeField, tz: string): string {
  return `${day.approximate.includes(field) ? '~' : ''}${formatClockTime(day.shown[field], tz)}`;
}

function listCells(timetable: Timetable, date: CivilDate): string[] {
  const day = timetable.getDay(date);
  const hijri = timetable.getHijriDate(date);
  return [
    formatIsoDate(date),
    hijri ? `${hijri.year}/${hijri.month}/${hijri.day}` : '-',
    ...Object.values(FIELDS_BY_HEADING).map((field) => formatTimeCell(day, field, timetable.place.tz)),
    day.isOfficial ? 'official' : 'computed',
  ];
}

function formatTable(timetable: Timetable, dates: CivilDate[]): string {
  const { place, settings } = timetable;
  const headings = ['Date', 'Hijri', ...Object.keys(FIELDS_BY_HEADING), 'Fasting times'];
  const rows = [headings, ...dates.map((date) => listCells(timetable, date))];
  const widths = headings.map((_, index) => Math.max(...rows.map((cells) => cells[index].length)));
  return [
    `${place.name.en} (${place.tz}). ~ marks an approximate time.`,
    `Method: ${settings.method}. Asr: ${settings.asrSchool}. Precaution: ${settings.precaution}. Hijri offset: ${settings.hijriOffset}.`,
    '',
    ...rows.map((cells) =>
      cells
        .map((cell, index) => cell.padEnd(widths[index]))
        .join('  ')
        .trimEnd(),
    ),
  ].join('\n');
}

runScript(async () => {
  const args = process.argv.slice(2);
  if (args.includes('--help')) {
    console.log(USAGE);
    return;
  }

  const { place, settings, firstDate, dayCount, isJson } = parseTimetableOptions(args);
  const district = place.district === null ? null : (readDistrictData(place.district).get(place.district) ?? null);
  const timetable = createTimetable({ place, settings, district });
  const dates = createRange(firstDate, dayCount);
  console.log(isJson ? formatJson(timetable, dates) : formatTable(timetable, dates));
});
