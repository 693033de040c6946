import type { Alarm, AlarmKind } from './alarm';
import { getSelectedSound, isAdhanSafe, type SoundContext } from './sound';
import { isRamadanDay } from '../fasting/ramadan';
import type { DayTimes, TimeField } from '../prayer/day-times';
import type { Timetable } from '../prayer/timetable';
import type { AlarmSound } from '../settings/settings';
import { type CivilDate, getWeekday } from '../time/civil-date';
import { addMinutes, type Instant } from '../time/instant';
import { getInstantAt } from '../time/time-zone';

/** How long before the end of Duha a clock time rings when it has to be moved back into the window. */
const LATE_CLOCK_TIME_MARGIN_MIN = 15;

export const ALARM_TIME_FIELDS: Record<AlarmKind, TimeField> = {
  sehri: 'sehriEnd',
  fajr: 'fajr',
  ishraq: 'ishraqStart',
  chasht: 'chashtStart',
  duhaEnd: 'zawalStart',
  dhuhr: 'dhuhr',
  asr: 'asr',
  iftar: 'iftar',
  maghrib: 'maghrib',
  awwabin: 'maghrib',
  isha: 'isha',
  tahajjud: 'tahajjudStart',
};

export interface AlarmContext extends SoundContext {
  timetable: Timetable;
  pausedUntil: Instant | null;
}

/** One alarm on one day. */
export interface Occurrence {
  kind: AlarmKind;
  date: CivilDate;
  /** When it rings. */
  at: Instant;
  /** The shown time of the prayer or event. */
  eventAt: Instant;
  /** What the offset counts from: `eventAt`, or iftar for Maghrib and Awwabin in Ramadan. */
  offsetBase: Instant;
  sound: AlarmSound;
  isAdhanReplaced: boolean;
  isMovedIntoWindow: boolean;
}

function moveIntoDuhaWindow(instant: Instant, { shown }: DayTimes): Instant {
  const beforeEnd = instant < shown.zawalStart ? instant : addMinutes(shown.zawalStart, -LATE_CLOCK_TIME_MARGIN_MIN);
  return Math.max(beforeEnd, shown.ishraqStart);
}

/** Tahajjud counts as the morning on which it ends. Every other kind counts as its timetable date. */
export function isActiveOnDate({ kind, weekdays }: Alarm, date: CivilDate): boolean {
  return weekdays.includes(getWeekday(kind === 'tahajjud' ? date + 1 : date));
}

/** People break their fast at the first sound after sunset, so these kinds count their offset from iftar. */
export function followsIftarInRamadan(kind: AlarmKind): boolean {
  return kind === 'maghrib' || kind === 'awwabin';
}

export function getOccurrence(alarm: Alarm, date: CivilDate, context: AlarmContext): Occurrence {
  const { kind, offsetMin, clockMinute } = alarm;
  const { timetable } = context;
  const day = timetable.getDay(date);
  const eventAt = day.shown[ALARM_TIME_FIELDS[kind]];

  const offsetBase = followsIftarInRamadan(kind) && isRamadanDay(timetable, date) ? day.shown.iftar : eventAt;
  const usesClockTime = kind === 'chasht' && clockMinute !== null;
  const requestedAt = usesClockTime
    ? getInstantAt(date, clockMinute, timetable.place.tz)
    : addMinutes(offsetBase, offsetMin);
  const at = usesClockTime ? moveIntoDuhaWindow(requestedAt, day) : requestedAt;

  const selectedSound = getSelectedSound(alarm, context);
  const isAdhanReplaced = selectedSound === 'adhan' && !isAdhanSafe({ kind, date, at }, timetable);
  const sound = isAdhanReplaced ? 'beep' : selectedSound;
  return { kind, date, at, eventAt, offsetBase, sound, isAdhanReplaced, isMovedIntoWindow: at !== requestedAt };
}
