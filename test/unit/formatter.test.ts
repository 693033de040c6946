import { createCivilDate } from '@/lib/domain/time/civil-date';
import { createFormatter } from '@/lib/i18n/formatter';

const bangla = createFormatter('bn', 'Asia/Dhaka');
const english = createFormatter('en', 'Asia/Dhaka');

test.each([
  ['05:24', 'fajr', 'ভোর ৫:২৪'],
  ['03:44', 'fajr', 'ভোর ৩:৪৪'],
  ['02:10', 'ishraq', 'ভোর ২:১০'],
  ['12:08', 'dhuhr', 'দুপুর ১২:০৮'],
  ['11:42', 'dhuhr', 'দুপুর ১১:৪২'],
  ['11:42', undefined, 'সকাল ১১:৪২'],
  ['14:55', 'asr', 'বিকাল ২:৫৫'],
  ['17:15', 'iftar', 'সন্ধ্যা ৫:১৫'],
  ['17:50', 'isha', 'সন্ধ্যা ৫:৫০'],
  ['00:04', 'sunset', 'রাত ১২:০৪'],
  ['00:05', 'tahajjud', 'রাত ১২:০৫'],
])('%s for %s is %s', (time, event, expected) => {
  expect(bangla.formatTime(Date.parse(`2027-01-15T${time}:00+06:00`), event)).toBe(expected);
});

test('English times have AM and PM', () => {
  expect(english.formatTime(Date.parse('2027-01-15T12:08:00+06:00'), 'dhuhr')).toBe('12:08 PM');
});

test.each([
  [3_725_000, '০১:০২:০৫'],
  [1, '০০:০০:০১'],
  [-5000, '০০:০০:০০'],
])('a countdown of %i ms is %s', (durationMs, expected) => {
  expect(bangla.formatCountdown(durationMs)).toBe(expected);
});

test.each([
  ['Asia/Kolkata', 'UTC+5:30'],
  ['America/St_Johns', 'UTC-3:30'],
  ['Europe/London', 'UTC+0'],
])('the January offset of %s is %s', (tz, expected) => {
  expect(createFormatter('en', tz).formatUtcOffset(Date.UTC(2027, 0, 15))).toBe(expected);
});

test("Friday's Dhuhr also names Jumu'ah", () => {
  const names = [15, 16].map((day) => english.getEventName('dhuhr', createCivilDate(2027, 1, day)));
  expect(names).toEqual(["Dhuhr / Jumu'ah", 'Dhuhr']);
});

test("in India the Bangla date is named as Bangladesh's", () => {
  expect(bangla.formatBanglaDate(createCivilDate(2027, 4, 14), 'IN')).toBe('১ বৈশাখ ১৪৩৪ (বাংলাদেশ)');
});
