import { parseIsoDate } from '@/lib/domain/time/civil-date';
import { getCivilDate, getInstantAt, getMinuteOfDay, getUtcOffsetMinutes } from '@/lib/domain/time/time-zone';

test.each([
  ['Asia/Dhaka', '2027-01-15T00:00Z', 360],
  ['Asia/Kathmandu', '2027-01-15T00:00Z', 345],
  ['America/St_Johns', '2027-01-15T00:00Z', -210],
  ['Pacific/Kiritimati', '2027-01-15T00:00Z', 840],
  ['Europe/London', '2027-03-28T00:59:59.999Z', 0],
  ['Europe/London', '2027-03-28T01:00Z', 60],
  ['Australia/Lord_Howe', '2027-10-02T15:29Z', 630],
  ['Australia/Lord_Howe', '2027-10-02T15:30Z', 660],
])('the offset of %s at %s is %i minutes', (tz, timestamp, expected) => {
  expect(getUtcOffsetMinutes(Date.parse(timestamp), tz)).toBe(expected);
});

test.each([
  ['2027-01-15T17:59:59Z', '2027-01-15', 1439],
  ['2027-01-15T18:00:00Z', '2027-01-16', 0],
])('in Dhaka, %s is %s at minute %i', (timestamp, isoDate, minuteOfDay) => {
  expect(getCivilDate(Date.parse(timestamp), 'Asia/Dhaka')).toBe(parseIsoDate(isoDate));
  expect(getMinuteOfDay(Date.parse(timestamp), 'Asia/Dhaka')).toBe(minuteOfDay);
});

test.each([
  ['a time after the clock change uses the new offset', '2027-03-28', 720, '2027-03-28T12:00+01:00'],
  ['a skipped time moves forward', '2027-03-28', 90, '2027-03-28T02:30+01:00'],
  ['a repeated time gives its first occurrence', '2027-10-31', 90, '2027-10-31T01:30+01:00'],
])('%s', (_, isoDate, minuteOfDay, expected) => {
  expect(getInstantAt(parseIsoDate(isoDate), minuteOfDay, 'Europe/London')).toBe(Date.parse(expected));
});
