import { getDuhaState } from '@/lib/domain/duha/duha-state';
import { formatIsoDate, parseIsoDate } from '@/lib/domain/time/civil-date';

import { createTestTimetable, DHAKA, TROMSO } from '../support/calculation';

const parseDhakaTime = (time, isoDate = '2027-01-15') => Date.parse(`${isoDate}T${time}+06:00`);

function getDhakaState(time, settings = {}) {
  return getDuhaState(createTestTimetable(DHAKA, settings), parseDhakaTime(time));
}

describe('Dhaka on 2027-01-15', () => {
  test.each([
    ['00:00:00', 'night'],
    ['05:23:59', 'night'],
    ['05:24:00', 'waiting'],
    ['06:41:59', 'waiting'],
    ['06:42:00', 'sunrise'],
    ['06:56:59', 'sunrise'],
    ['06:57:00', 'ishraq'],
    ['09:25:59', 'ishraq'],
    ['09:26:00', 'chasht'],
    ['11:47:59', 'chasht'],
    ['11:48:00', 'lastCall'],
    ['12:02:59', 'lastCall'],
    ['12:03:00', 'midday'],
    ['12:07:59', 'midday'],
    ['12:08:00', 'over'],
    ['23:59:59', 'over'],
  ])('at %s the phase is %s', (time, expectedPhase) => {
    expect(getDhakaState(time).phase).toBe(expectedPhase);
  });

  test.each([
    ['02:00', '06:57'],
    ['06:00', '06:57'],
    ['06:47', '06:57'],
    ['08:00', '09:26'],
    ['10:00', '12:03'],
    ['11:55', '12:03'],
    ['12:05', '12:08'],
  ])('at %s the countdown targets %s', (time, expectedTarget) => {
    expect(getDhakaState(time).countdownTarget).toBe(parseDhakaTime(expectedTarget));
  });

  test.each([
    ['12:07:59', '2027-01-15'],
    ['12:08:00', '2027-01-16'],
  ])('at %s the shown date is %s', (time, expectedDate) => {
    expect(formatIsoDate(getDhakaState(time).date)).toBe(expectedDate);
  });

  test("after Dhuhr the countdown targets tomorrow's Ishraq", () => {
    expect(getDhakaState('15:00').countdownTarget).toBe(parseDhakaTime('06:57', '2027-01-16'));
  });

  test.each([
    [10, '06:51:59', 'sunrise'],
    [10, '06:52:00', 'ishraq'],
    [30, '07:11:59', 'sunrise'],
    [30, '07:12:00', 'ishraq'],
    [30, '09:26:00', 'chasht'],
  ])('with a wait of %i minutes, at %s the phase is %s', (ishraqWaitMin, time, expectedPhase) => {
    expect(getDhakaState(time, { ishraqWaitMin }).phase).toBe(expectedPhase);
  });
});

describe('Tromsø with a wait of 30 minutes', () => {
  test('Chasht follows sunrise directly when the Ishraq segment is empty', () => {
    const timetable = createTestTimetable(TROMSO, { ishraqWaitMin: 30 });
    const { ishraqStart } = timetable.getDay(parseIsoDate('2027-01-17')).shown;
    expect(getDuhaState(timetable, ishraqStart).phase).toBe('chasht');
  });

  test("a day without a Duha window counts down to the next day's Ishraq", () => {
    const timetable = createTestTimetable(TROMSO, { ishraqWaitMin: 30 });
    const date = parseIsoDate('2028-01-16');
    const { countdownTarget } = getDuhaState(timetable, timetable.getDay(date).shown.sunrise);
    expect(countdownTarget).toBe(timetable.getDay(date + 1).shown.ishraqStart);
  });
});
