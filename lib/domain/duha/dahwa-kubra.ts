import type { DayTimes } from '../prayer/day-times';
import { floorToMinute, type Instant } from '../time/instant';

interface DahwaKubra {
  at: Instant;
  isApproximate: boolean;
  /** True on a day whose morning twilight is longer than its daylight. */
  isBeforeSunrise: boolean;
}

/** The midpoint of true dawn and sunset. Rounded down, because it is a deadline both for prayer and for a fast. */
export function getDahwaKubra({ exact, shown, approximate }: DayTimes): DahwaKubra {
  const at = floorToMinute((exact.fajr + exact.sunset) / 2);
  return { at, isApproximate: approximate.includes('fajr'), isBeforeSunrise: at < shown.sunrise };
}
