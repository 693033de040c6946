import {
  createCivilDate,
  formatIsoDate,
  FRIDAY,
  getDateParts,
  getWeekday,
  parseIsoDate,
} from '@/lib/domain/time/civil-date';

test('day 0 is 1970-01-01', () => {
  expect(formatIsoDate(0)).toBe('1970-01-01');
});

test('adding 1 steps onto a leap day', () => {
  expect(getDateParts(createCivilDate(2028, 2, 28) + 1)).toEqual({ year: 2028, month: 2, day: 29 });
});

test.each(['2027-01-15', '1969-12-19'])('%s is a Friday', (isoDate) => {
  expect(getWeekday(parseIsoDate(isoDate))).toBe(FRIDAY);
});

test.each(['', '2027-02-29', '2027-13-01', '15/01/2027', '2027-1-5'])('parseIsoDate rejects %j', (text) => {
  expect(parseIsoDate(text)).toBeNull();
});
