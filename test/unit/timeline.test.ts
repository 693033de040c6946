import { getPeriods, getTimelineState } from '@/lib/domain/prayer/timeline';
import { parseIsoDate } from '@/lib/domain/time/civil-date';
import { formatClockTime } from '@/scripts/format-clock-time';

import { computeDay, createTestTimetable, DHAKA, KASHGAR, LONDON, REYKJAVIK } from '../support/calculation';

function parseDhakaTime(localTime) {
  return Date.parse(`${localTime}+06:00`);
}

function getDhakaState(localTime) {
  return getTimelineState(createTestTimetable(DHAKA), parseDhakaTime(localTime));
}

test.each([
  ['fajr', '05:24', '06:42'],
  ['forbiddenSunrise', '06:42', '06:57'],
  ['ishraq', '06:57', '12:03'],
  ['chasht', '09:26', '12:03'],
  ['forbiddenZawal', '12:03', '12:08'],
  ['dhuhr', '12:08', '15:56'],
  ['asr', '15:57', '17:32'],
  ['forbiddenSunset', '17:18', '17:33'],
  ['maghrib', '17:33', '18:52'],
  ['awwabin', '17:33', '18:52'],
  ['isha', '18:53', '05:23'],
  ['tahajjud', '01:27', '05:23'],
])('in Dhaka on 2027-01-15, %s is printed as %s to %s', (kind, expectedStart, expectedEnd) => {
  const { start, printedEnd } = getPeriods(computeDay(DHAKA, '2027-01-15'))[kind];
  expect([start, printedEnd].map((instant) => formatClockTime(instant, DHAKA.tz))).toEqual([
    expectedStart,
    expectedEnd,
  ]);
});

test('the wait moves Ishraq and the end of the forbidden period together', () => {
  const { ishraq, forbiddenSunrise } = getPeriods(computeDay(DHAKA, '2027-01-15', { ishraqWaitMin: 23 }));
  expect(ishraq.start).toBe(parseDhakaTime('2027-01-15T07:05'));
  expect(forbiddenSunrise.end).toBe(ishraq.start);
});

test.each([
  ['02:00:00', 'isha', 'tahajjud', undefined],
  ['05:23:59', 'isha', 'tahajjud', undefined],
  ['05:24:00', 'fajr', undefined, undefined],
  ['06:42:00', undefined, undefined, 'forbiddenSunrise'],
  ['06:57:00', undefined, 'ishraq', undefined],
  ['09:26:00', undefined, 'chasht', undefined],
  ['12:03:00', undefined, undefined, 'forbiddenZawal'],
  ['12:08:00', 'dhuhr', undefined, undefined],
  ['17:18:00', 'asr', undefined, 'forbiddenSunset'],
  ['17:33:00', 'maghrib', 'awwabin', undefined],
])(
  'at %s the prayer is %s, the voluntary prayer %s and the forbidden period %s',
  (time, prayer, voluntary, forbidden) => {
    const { currentPrayer, currentVoluntary, currentForbidden } = getDhakaState(`2027-01-15T${time}`);
    expect([currentPrayer?.kind, currentVoluntary?.kind, currentForbidden?.kind]).toEqual([
      prayer,
      voluntary,
      forbidden,
    ]);
  },
);

test('after sunrise the next prayer is Dhuhr', () => {
  expect(getDhakaState('2027-01-15T06:47').nextPrayer.kind).toBe('dhuhr');
});

test.each(['2027-01-15T23:00', '2027-01-16T02:00'])('at %s the next prayer is Fajr on the 16th', (localTime) => {
  expect(getDhakaState(localTime).nextPrayer).toMatchObject({
    kind: 'fajr',
    start: parseDhakaTime('2027-01-16T05:24'),
  });
});

test.each([
  ['2027-01-15T05:22', 'sehriEnd', '2027-01-15T05:23'],
  ['2027-01-15T05:23', 'iftar', '2027-01-15T17:33'],
  ['2027-01-15T17:33', 'sehriEnd', '2027-01-16T05:23'],
])('at %s the next fasting event is %s at %s', (localTime, kind, expected) => {
  expect(getDhakaState(localTime).nextFastingEvent).toMatchObject({ kind, at: parseDhakaTime(expected) });
});

test.each([
  ['2027-01-15T06:47', '2027-01-15T06:57'],
  ['2027-01-15T23:00', '2027-01-16T00:00'],
])('the state at %s is valid until %s', (localTime, expected) => {
  const stateBeforeChange = getTimelineState(createTestTimetable(DHAKA), parseDhakaTime(expected) - 1);

  expect(stateBeforeChange).toEqual(getDhakaState(localTime));
  expect(getDhakaState(expected)).not.toEqual(stateBeforeChange);
});

test("just after midnight in Kashgar, yesterday's Isha is still to come", () => {
  const { nextPrayer } = getTimelineState(createTestTimetable(KASHGAR), Date.parse('2027-06-22T00:01+08:00'));
  expect(nextPrayer).toMatchObject({ kind: 'isha', date: parseIsoDate('2027-06-21') });
});

test("just after midnight in Reykjavik, yesterday's iftar is still to come", () => {
  const { nextFastingEvent } = getTimelineState(createTestTimetable(REYKJAVIK), Date.parse('2027-06-22T00:01Z'));
  expect(nextFastingEvent).toMatchObject({ kind: 'iftar', date: parseIsoDate('2027-06-21') });
});

test('a one-seventh Isha makes only the end of Maghrib approximate', () => {
  expect(getPeriods(computeDay(LONDON, '2027-06-21')).maghrib).toMatchObject({
    isApproximate: false,
    isEndApproximate: true,
  });
});
