import type { DayTimes } from '../prayer/day-times';
import { floorToMinute, type Instant } from '../time/instant';

export interface DahwaKubra {
  /** Precedes sunrise on a day whose morning twilight is longer than its daylight. */
  at: Instant;
  isApproximate: boolean;
}

/** The midpoint of true dawn and sunset. Rounded down, because it is a deadline both for prayer and for a fast. */
export function getDahwaKubra({ exact, approximate }: DayTimes): DahwaKubra {
  return { at: floorToMinute((exact.fajr + exact.sunset) / 2), isApproximate: approximate.includes('fajr') };
}
