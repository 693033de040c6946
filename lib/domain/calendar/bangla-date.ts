import { type CivilDate, createCivilDate, type DateParts, getDateParts } from '../time/civil-date';

/** Month 1 is Boishakh. */
type BanglaDate = DateParts;

const GREGORIAN_YEAR_OFFSET = 593;

function getPohelaBoishakh(gregorianYear: number): CivilDate {
  return createCivilDate(gregorianYear, 4, 14);
}

/** Bangladesh's civil calendar, as revised in 2019. */
export function toBanglaDate(date: CivilDate): BanglaDate {
  const { year } = getDateParts(date);
  const startYear = date >= getPohelaBoishakh(year) ? year : year - 1;
  const isLeapYear = getPohelaBoishakh(startYear + 1) - getPohelaBoishakh(startYear) === 366;
  const monthLengths = [31, 31, 31, 31, 31, 31, 30, 30, 30, 30, isLeapYear ? 30 : 29, 30];

  let dayIndex = date - getPohelaBoishakh(startYear);
  let monthIndex = 0;
  while (dayIndex >= monthLengths[monthIndex]) {
    dayIndex -= monthLengths[monthIndex];
    monthIndex += 1;
  }
  return { year: startYear - GREGORIAN_YEAR_OFFSET, month: monthIndex + 1, day: dayIndex + 1 };
}
