import { type DayTimes, type Prayer, PRAYERS, type TimeField } from './day-times';
import type { Timetable } from './timetable';
import type { CivilDate } from '../time/civil-date';
import { addMinutes, type Instant } from '../time/instant';
import { getCivilDate } from '../time/time-zone';

export const VOLUNTARY_PRAYERS = ['ishraq', 'chasht', 'awwabin', 'tahajjud'] as const;
export const FORBIDDEN_PERIODS = ['forbiddenSunrise', 'forbiddenZawal', 'forbiddenSunset'] as const;

export type VoluntaryPrayer = (typeof VOLUNTARY_PRAYERS)[number];
export type ForbiddenPeriod = (typeof FORBIDDEN_PERIODS)[number];
export type PeriodKind = Prayer | VoluntaryPrayer | ForbiddenPeriod;

export const FORBIDDEN_SUNSET_DURATION_MIN = 15;

/** Includes `start` and excludes `end`. Ishraq and Chasht can be empty on a day barely an hour long. */
export interface Period<Kind extends PeriodKind = PeriodKind> {
  kind: Kind;
  /** The day that the period belongs to: the evening's date for Isha and Tahajjud. */
  date: CivilDate;
  start: Instant;
  end: Instant;
  /** The end to display: `end`, or the minute before it. */
  printedEnd: Instant;
  /** Whether `start` is approximate. */
  isApproximate: boolean;
  isEndApproximate: boolean;
}

type DayPeriods = { [Kind in PeriodKind]: Period<Kind> };

export interface FastingEvent {
  kind: 'sehriEnd' | 'iftar';
  date: CivilDate;
  at: Instant;
  isOfficial: boolean;
}

export interface TimelineState {
  /** The civil date in the place's time zone. */
  date: CivilDate;
  /** Null from sunrise to Dhuhr. */
  currentPrayer: Period<Prayer> | null;
  /** Chasht once it has begun, although Ishraq also lasts until zawal. */
  currentVoluntary: Period<VoluntaryPrayer> | null;
  currentForbidden: Period<ForbiddenPeriod> | null;
  nextPrayer: Period<Prayer>;
  nextFastingEvent: FastingEvent;
}

interface Boundary {
  at: Instant;
  isApproximate: boolean;
}

function getBoundary(day: DayTimes, field: TimeField): Boundary {
  return { at: day.shown[field], isApproximate: day.approximate.includes(field) };
}

export function getPeriods(day: DayTimes): DayPeriods {
  function createPeriod<Kind extends PeriodKind>(
    kind: Kind,
    start: Boundary,
    end: Boundary,
    printedEnd = end.at,
  ): Period<Kind> {
    return {
      kind,
      date: day.date,
      start: start.at,
      end: end.at,
      printedEnd,
      isApproximate: start.isApproximate,
      isEndApproximate: end.isApproximate,
    };
  }

  const { printedEnds } = day;
  const sunrise = getBoundary(day, 'sunrise');
  const ishraq = getBoundary(day, 'ishraqStart');
  const zawal = getBoundary(day, 'zawalStart');
  const dhuhr = getBoundary(day, 'dhuhr');
  const asr = getBoundary(day, 'asr');
  const sunset = getBoundary(day, 'sunset');
  const beforeSunset = { ...sunset, at: addMinutes(sunset.at, -FORBIDDEN_SUNSET_DURATION_MIN) };
  const isha = getBoundary(day, 'isha');
  const nextFajr = { at: day.nextFajr, isApproximate: day.isNextFajrApproximate };

  return {
    fajr: createPeriod('fajr', getBoundary(day, 'fajr'), sunrise, printedEnds.fajr),
    forbiddenSunrise: createPeriod('forbiddenSunrise', sunrise, ishraq),
    ishraq: createPeriod('ishraq', ishraq, zawal),
    chasht: createPeriod('chasht', getBoundary(day, 'chashtStart'), zawal),
    forbiddenZawal: createPeriod('forbiddenZawal', zawal, dhuhr),
    dhuhr: createPeriod('dhuhr', dhuhr, asr, printedEnds.dhuhr),
    asr: createPeriod('asr', asr, sunset, printedEnds.asr),
    forbiddenSunset: createPeriod('forbiddenSunset', beforeSunset, sunset),
    maghrib: createPeriod('maghrib', sunset, isha, printedEnds.maghrib),
    awwabin: createPeriod('awwabin', sunset, isha, printedEnds.maghrib),
    isha: createPeriod('isha', isha, nextFajr, printedEnds.isha),
    tahajjud: createPeriod('tahajjud', getBoundary(day, 'tahajjudStart'), nextFajr, printedEnds.isha),
  };
}

function listFastingEvents(day: DayTimes): FastingEvent[] {
  const kinds = ['sehriEnd', 'iftar'] as const;
  return kinds.map((kind) => ({ kind, date: day.date, at: day.shown[kind], isOfficial: day.isOfficial }));
}

function selectPeriods<Kind extends PeriodKind>(days: DayPeriods[], kinds: readonly Kind[]): Period<Kind>[] {
  return days.flatMap((periods) => kinds.map((kind): Period<Kind> => periods[kind]));
}

export function isPeriodRunning({ start, end }: Period, instant: Instant): boolean {
  return start <= instant && instant < end;
}

/** Reads yesterday, today and tomorrow as one timeline, because Isha and even sunset can fall after midnight. */
export function getTimelineState(timetable: Timetable, instant: Instant): TimelineState {
  const { tz } = timetable.place;
  const date = getCivilDate(instant, tz);
  const days = [timetable.getDay(date - 1), timetable.getDay(date), timetable.getDay(date + 1)];
  const dayPeriods = days.map(getPeriods);
  const prayers = selectPeriods(dayPeriods, PRAYERS);
  const voluntary = selectPeriods(dayPeriods, VOLUNTARY_PRAYERS);
  const forbidden = selectPeriods(dayPeriods, FORBIDDEN_PERIODS);
  const isRunning = (period: Period) => isPeriodRunning(period, instant);

  const [nextPrayer] = prayers.filter(({ start }) => start > instant);
  const [nextFastingEvent] = days.flatMap(listFastingEvents).filter(({ at }) => at > instant);

  return {
    date,
    currentPrayer: prayers.find(isRunning) ?? null,
    currentVoluntary: voluntary.findLast(isRunning) ?? null,
    currentForbidden: forbidden.find(isRunning) ?? null,
    nextPrayer,
    nextFastingEvent,
  };
}
