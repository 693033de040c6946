import {
  createCivilMonth,
  getBrowsableMonthRange,
  getMonthParts,
  listMonthDates,
  listMonthWeeks,
} from '@/lib/domain/calendar/civil-month';
import { formatIsoDate } from '@/lib/domain/time/civil-date';

test('the month after December is January of the next year', () => {
  expect(getMonthParts(createCivilMonth(2027, 12) + 1)).toEqual({ year: 2028, month: 1 });
});

test('February of a leap year has 29 dates', () => {
  expect(listMonthDates(createCivilMonth(2028, 2))).toHaveLength(29);
});

test.each([
  [2026, 2, '2026-02-01', '2026-02-28'],
  [2027, 1, '2026-12-27', '2027-02-06'],
  [2027, 3, '2027-02-28', '2027-04-03'],
])('the grid of %i-%i runs from Sunday %s to Saturday %s', (year, month, firstDate, lastDate) => {
  const dates = listMonthWeeks(createCivilMonth(year, month)).flat().map(formatIsoDate);
  expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
});

test('the browsable months are those of the Hijri table', () => {
  expect(getBrowsableMonthRange(0)).toEqual({ min: createCivilMonth(1999, 4), max: createCivilMonth(2077, 11) });
});
