import type { IntegerRange } from '../integer-range';
import { createRange } from '../math';
import { getHijriTableRange } from './hijri-date';
import { type CivilDate, createCivilDate, getDateParts, getWeekday } from '../time/civil-date';

/** A Gregorian month, as an integer count of months since January of year 0. Add or subtract to step. */
export type CivilMonth = number;

const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

/** `month` 1 is January. */
export function createCivilMonth(year: number, month: number): CivilMonth {
  return year * MONTHS_PER_YEAR + month - 1;
}

export function getCivilMonth(date: CivilDate): CivilMonth {
  const { year, month } = getDateParts(date);
  return createCivilMonth(year, month);
}

export function getMonthParts(civilMonth: CivilMonth): { year: number; month: number } {
  return { year: Math.floor(civilMonth / MONTHS_PER_YEAR), month: (civilMonth % MONTHS_PER_YEAR) + 1 };
}

export function getFirstDate(civilMonth: CivilMonth): CivilDate {
  const { year, month } = getMonthParts(civilMonth);
  return createCivilDate(year, month, 1);
}

export function listYearMonths(year: number): CivilMonth[] {
  return createRange(createCivilMonth(year, 1), MONTHS_PER_YEAR);
}

export function listMonthDates(month: CivilMonth): CivilDate[] {
  const firstDate = getFirstDate(month);
  return createRange(firstDate, getFirstDate(month + 1) - firstDate);
}

/** Whole weeks from Sunday, padded with dates of the adjacent months. */
export function listMonthWeeks(month: CivilMonth): CivilDate[][] {
  const firstDate = getFirstDate(month);
  const firstSunday = firstDate - getWeekday(firstDate);
  const weekCount = Math.ceil((getFirstDate(month + 1) - firstSunday) / DAYS_PER_WEEK);
  return createRange(0, weekCount).map((index) => createRange(firstSunday + index * DAYS_PER_WEEK, DAYS_PER_WEEK));
}

/** The first and last months, inclusive, that overlap the Hijri table. */
export function getBrowsableMonthRange(hijriOffset: number): { min: CivilMonth; max: CivilMonth } {
  const { min, max } = getHijriTableRange(hijriOffset);
  return { min: getCivilMonth(min), max: getCivilMonth(max) };
}

/** The first and last Gregorian years, inclusive, that overlap the Hijri table. */
export function getBrowsableYearRange(hijriOffset: number): IntegerRange {
  const { min, max } = getHijriTableRange(hijriOffset);
  return { min: getDateParts(min).year, max: getDateParts(max).year };
}
