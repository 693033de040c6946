import { getDahwaKubra } from '@/lib/domain/duha/dahwa-kubra';
import { listMorningEvents, listMorningSegments, usesFallbackLatitude } from '@/lib/domain/duha/morning';
import { formatClockTime } from '@/scripts/format-clock-time';

import { computeDay, DHAKA, LONDON, TROMSO } from '../support/calculation';

const listKinds = (items) => items.map(({ kind }) => kind);

describe('dahwa kubra', () => {
  test('is 11:27 in Dhaka on 2027-01-15', () => {
    expect(formatClockTime(getDahwaKubra(computeDay(DHAKA, '2027-01-15')).at, DHAKA.tz)).toBe('11:27');
  });

  test('is rounded down to the minute', () => {
    const exact = { fajr: Date.parse('2027-01-15T05:00:59Z'), sunset: Date.parse('2027-01-15T17:00:59Z') };
    expect(getDahwaKubra({ ...computeDay(LONDON, '2027-01-15'), exact }).at).toBe(Date.parse('2027-01-15T11:00:00Z'));
  });

  test.each([
    ['2027-06-21', true],
    ['2027-12-21', false],
  ])('in London on %s has isApproximate %s, like Fajr', (isoDate, expected) => {
    expect(getDahwaKubra(computeDay(LONDON, isoDate)).isApproximate).toBe(expected);
  });
});

describe('morning events', () => {
  test('dahwa kubra follows Chasht in Dhaka', () => {
    const events = listMorningEvents(computeDay(DHAKA, '2027-01-15'));
    expect(listKinds(events)).toEqual(['sunrise', 'ishraq', 'chasht', 'dahwaKubra', 'duhaEnd']);
  });

  test('dahwa kubra precedes sunrise in Tromsø on 2027-01-20', () => {
    const events = listMorningEvents(computeDay(TROMSO, '2027-01-20'));
    expect(listKinds(events)).toEqual(['dahwaKubra', 'sunrise', 'ishraq', 'chasht', 'duhaEnd']);
  });
});

test.each([
  ['2027-01-20', ['forbiddenSunrise', 'ishraq', 'chasht', 'forbiddenZawal']],
  ['2027-01-17', ['forbiddenSunrise', 'chasht', 'forbiddenZawal']],
  ['2028-01-16', ['forbiddenSunrise', 'forbiddenZawal']],
])('with a wait of 30 minutes, the segments in Tromsø on %s are %j', (isoDate, expectedKinds) => {
  expect(listKinds(listMorningSegments(computeDay(TROMSO, isoDate, { ishraqWaitMin: 30 })))).toEqual(expectedKinds);
});

test.each([
  ['2027-01-20', false],
  ['2027-06-21', true],
  ['2027-12-21', true],
])('usesFallbackLatitude in Tromsø on %s is %s', (isoDate, expected) => {
  expect(usesFallbackLatitude(computeDay(TROMSO, isoDate))).toBe(expected);
});
