import { createTimetable } from '@/lib/domain/prayer/timetable';
import { DEFAULT_SETTINGS } from '@/lib/domain/settings/settings';
import { parseIsoDate } from '@/lib/domain/time/civil-date';
import { formatClockTime } from '@/scripts/format-clock-time';

export const DHAKA = { lat: 23.7231, lon: 90.4086, tz: 'Asia/Dhaka', country: 'BD', district: 'dhaka' };
export const RIYADH = { lat: 24.7136, lon: 46.6753, tz: 'Asia/Riyadh', country: 'SA' };
export const LONDON = { lat: 51.5074, lon: -0.1278, tz: 'Europe/London', country: 'GB' };
export const REYKJAVIK = { lat: 64.1466, lon: -21.9426, tz: 'Atlantic/Reykjavik', country: 'IS' };
export const TROMSO = { lat: 69.6492, lon: 18.9553, tz: 'Europe/Oslo', country: 'NO' };
export const KASHGAR = { lat: 39.4704, lon: 75.9898, tz: 'Asia/Shanghai', country: 'CN' };
export const APIA = { lat: -13.8333, lon: -171.7667, tz: 'Pacific/Apia', country: 'WS' };
export const KIRITIMATI = { lat: 1.8721, lon: -157.4278, tz: 'Pacific/Kiritimati', country: 'KI' };

export function createTestTimetable(place, settings = {}, district = null) {
  return createTimetable({ place, settings: { ...DEFAULT_SETTINGS, ...settings }, district });
}

export function computeDay(place, isoDate, settings = {}, district = null) {
  return createTestTimetable(place, settings, district).getDay(parseIsoDate(isoDate));
}

/** The shown times as HH:mm in the place's time zone. */
export function computeClockTimes(place, isoDate, settings = {}, district = null) {
  const { shown } = computeDay(place, isoDate, settings, district);
  return Object.fromEntries(
    Object.entries(shown).map(([field, instant]) => [field, formatClockTime(instant, place.tz)]),
  );
}

/** Describes each ordering rule that `day` breaks. */
export function findOrderViolations(day) {
  const times = { ...day.shown, ishaPrintedEnd: day.printedEnds.isha, nextFajr: day.nextFajr };
  const rules = [
    ['sehriEnd', '<=', 'fajr'],
    ['fajr', '<', 'sunrise'],
    ['sunrise', '<', 'ishraqStart'],
    ['ishraqStart', '<=', 'chashtStart'],
    ['chashtStart', '<=', 'zawalStart'],
    ['zawalStart', '<', 'dhuhr'],
    ['dhuhr', '<', 'asr'],
    ['asr', '<', 'maghrib'],
    ['maghrib', '<=', 'iftar'],
    ['maghrib', '<', 'isha'],
    ['isha', '<=', 'tahajjudStart'],
    ['tahajjudStart', '<', 'ishaPrintedEnd'],
    ['ishaPrintedEnd', '<=', 'nextFajr'],
  ];
  return rules
    .filter(([left, operator, right]) => !(operator === '<' ? times[left] < times[right] : times[left] <= times[right]))
    .map((rule) => rule.join(' '));
}
