import { padToTwoDigits } from '@/lib/domain/text/digits';
import type { Instant } from '@/lib/domain/time/instant';
import { getMinuteOfDay } from '@/lib/domain/time/time-zone';

/** HH:mm on the 24-hour clock of `tz`. */
export function formatClockTime(instant: Instant, tz: string): string {
  const minuteOfDay = getMinuteOfDay(instant, tz);
  return `${padToTwoDigits(Math.floor(minuteOfDay / 60))}:${padToTwoDigits(minuteOfDay % 60)}`;
}
