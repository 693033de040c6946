import { getUtcOffsetMinutes } from '@/lib/domain/time/time-zone';

import { useCurrentMinute } from './use-clock';
import { useServices } from './use-services';
import { useTimetable } from './use-timetable';

/** Whether the device's clock shows a different time from the place's. Checked every minute. */
export function useTimeZoneMismatch(): boolean {
  const { clock } = useServices();
  const { place } = useTimetable();
  const now = useCurrentMinute();
  return getUtcOffsetMinutes(now, clock.getTimeZone()) !== getUtcOffsetMinutes(now, place.tz);
}
