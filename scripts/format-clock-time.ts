import type { Instant } from '@/lib/domain/time/instant';
import { getMinuteOfDay } from '@/lib/domain/time/time-zone';

/** HH:mm on the 24-hour clock of `tz`. */
export function formatClockTime(instant: Instant, tz: string): string {
  const minuteOfDay = getMinuteOfDay(instant, tz);
  const hours = String(Math.floor(minuteOfDay / 60)).padStart(2, '0');
  const minutes = String(minuteOfDay % 60).padStart(2, '0');
  return `${hours}:${minutes}`;
}
