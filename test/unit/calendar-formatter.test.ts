import { toBanglaDate } from '@/lib/domain/calendar/bangla-date';
import { createCivilMonth, listMonthDates } from '@/lib/domain/calendar/civil-month';
import { toHijriDate } from '@/lib/domain/calendar/hijri-date';
import { parseIsoDate } from '@/lib/domain/time/civil-date';
import { createCalendarFormatter } from '@/lib/i18n/calendar-formatter';
import { createFormatter } from '@/lib/i18n/formatter';

const { formatMonthSpan, formatDateRange } = createCalendarFormatter(createFormatter('en', 'Asia/Dhaka'));

test('a month span across a new year names both years', () => {
  const dates = listMonthDates(createCivilMonth(2027, 4)).map(toBanglaDate);
  expect(formatMonthSpan('bangla', dates)).toBe('Chaitra 1433 – Boishakh 1434');
});

test('a month span names all three Hijri months that a Gregorian month touches', () => {
  const dates = listMonthDates(createCivilMonth(2025, 3)).map((date) => toHijriDate(date, -1));
  expect(formatMonthSpan('hijri', dates)).toBe("Sha'ban – Ramadan – Shawwal 1446");
});

test('a date range across a new year names both years', () => {
  expect(formatDateRange(parseIsoDate('2030-12-26'), parseIsoDate('2031-01-24'))).toBe('26 Dec 2030 – 24 Jan 2031');
});
