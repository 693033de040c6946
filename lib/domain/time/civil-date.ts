import { DAY_MS } from './instant';

/** A Gregorian date without a time zone, as an integer count of days since 1970-01-01. Add or subtract to step. */
export type CivilDate = number;

/** `month` and `day` start at 1. */
export interface DateParts {
  year: number;
  month: number;
  day: number;
}

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const FRIDAY = 5;
const EPOCH_WEEKDAY = 4;

/** An out-of-range `month` or `day` carries over: month 13 is January of the next year. */
export function createCivilDate(year: number, month: number, day: number): CivilDate {
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

export function getDateParts(date: CivilDate): DateParts {
  const utcMidnight = new Date(date * DAY_MS);
  return { year: utcMidnight.getUTCFullYear(), month: utcMidnight.getUTCMonth() + 1, day: utcMidnight.getUTCDate() };
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekday(date: CivilDate): number {
  return (((date + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

export function formatIsoDate(date: CivilDate): string {
  return new Date(date * DAY_MS).toISOString().slice(0, 10);
}

/** Returns null unless `text` is an existing date written as YYYY-MM-DD. */
export function parseIsoDate(text: string): CivilDate | null {
  const match = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text);
  if (!match) return null;
  const date = createCivilDate(Number(match[1]), Number(match[2]), Number(match[3]));
  return formatIsoDate(date) === text ? date : null;
}
