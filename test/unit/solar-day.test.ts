import { createRange } from '@/lib/domain/math';
import { createSolarDayResolver } from '@/lib/domain/sun/solar-day';
import { parseIsoDate } from '@/lib/domain/time/civil-date';
import { getUtcOffsetMinutes } from '@/lib/domain/time/time-zone';
import { getUtcOffsetRange } from '@/lib/domain/time/utc-offset-range';

test('every zone stays within its offset range, sampled each decade from 1900 to 2080', () => {
  const instants = createRange(190, 19).flatMap((decade) => [
    Date.UTC(decade * 10, 0, 15),
    Date.UTC(decade * 10, 6, 15),
  ]);
  const zonesOutOfRange = Intl.supportedValuesOf('timeZone').filter((tz) => {
    const { minHours, maxHours } = getUtcOffsetRange(tz);
    const offsetHours = instants.map((instant) => getUtcOffsetMinutes(instant, tz) / 60);
    return Math.min(...offsetHours) < minHours || Math.max(...offsetHours) > maxHours;
  });
  expect(zonesOutOfRange).toEqual([]);
});

test.each([
  [90.4, 'Asia/Dhaka', '2027-01-15'],
  [-171.8, 'Pacific/Apia', '2027-01-14'],
  [-118.2, 'Asia/Dhaka', '2027-01-14'],
  [139.7, 'America/Los_Angeles', '2027-01-16'],
])('at longitude %d in %s, the solar day of 2027-01-15 is %s', (lon, tz, expected) => {
  expect(createSolarDayResolver(lon, tz)(parseIsoDate('2027-01-15'))).toBe(parseIsoDate(expected));
});
