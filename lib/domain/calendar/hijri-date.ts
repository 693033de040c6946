import { FIRST_DATE, FIRST_YEAR, LONG_MONTH_FLAGS } from './umm-al-qura-table';
import type { CivilDate, DateParts } from '../time/civil-date';

/** Month 1 is Muharram. */
export type HijriDate = DateParts;

export const RAMADAN_MONTH = 9;
export const HIJRI_YEAR_RANGE = { min: FIRST_YEAR, max: FIRST_YEAR + LONG_MONTH_FLAGS.length - 1 };

/** The first date of each month, then the date after the table's last. */
const MONTH_STARTS = listMonthStarts();

function listMonthStarts(): CivilDate[] {
  const starts = [FIRST_DATE];
  for (const flag of LONG_MONTH_FLAGS.join('')) starts.push(starts[starts.length - 1] + 29 + Number(flag));
  return starts;
}

function getMonthIndex(year: number, month: number): number | null {
  const isInTable = year >= HIJRI_YEAR_RANGE.min && year <= HIJRI_YEAR_RANGE.max && month >= 1 && month <= 12;
  return isInTable ? (year - FIRST_YEAR) * 12 + month - 1 : null;
}

/** The first and last dates, inclusive, that have a Hijri date. */
export function getHijriTableRange(hijriOffset: number): { min: CivilDate; max: CivilDate } {
  return { min: FIRST_DATE - hijriOffset, max: MONTH_STARTS[MONTH_STARTS.length - 1] - 1 - hijriOffset };
}

/** The Umm al-Qura date moved forward by `hijriOffset` days. Null outside the table. */
export function toHijriDate(date: CivilDate, hijriOffset: number): HijriDate | null {
  const tableDate = date + hijriOffset;
  let low = 0;
  let high = MONTH_STARTS.length - 1;
  if (tableDate < MONTH_STARTS[low] || tableDate >= MONTH_STARTS[high]) return null;

  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (MONTH_STARTS[middle] <= tableDate) low = middle;
    else high = middle;
  }
  return { year: FIRST_YEAR + Math.floor(low / 12), month: (low % 12) + 1, day: tableDate - MONTH_STARTS[low] + 1 };
}

/** 29 or 30. Null outside the table. */
export function getHijriMonthLength(year: number, month: number): number | null {
  const index = getMonthIndex(year, month);
  return index === null ? null : MONTH_STARTS[index + 1] - MONTH_STARTS[index];
}

/** The inverse of `toHijriDate`. Null outside the table, or if the month has no such `day`. */
export function fromHijriDate({ year, month, day }: HijriDate, hijriOffset: number): CivilDate | null {
  const index = getMonthIndex(year, month);
  if (index === null) return null;
  const tableDate = MONTH_STARTS[index] + day - 1;
  return day >= 1 && tableDate < MONTH_STARTS[index + 1] ? tableDate - hijriOffset : null;
}
