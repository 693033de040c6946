import type { AlarmKind } from '@/lib/domain/alarms/alarm';
import type { PeriodKind } from '@/lib/domain/prayer/timeline';

/** Everything with a name under `times.names`. */
export type EventKind = PeriodKind | AlarmKind | 'sunrise' | 'sunset';

type DayPart = 'dawn' | 'morning' | 'noon' | 'afternoon' | 'evening' | 'night';

/** Bangla speakers name these by the event, whatever the hour: Dhuhr at 11:47 is still দুপুর. */
const EVENT_DAY_PARTS: Partial<Record<EventKind, DayPart>> = {
  sehri: 'dawn',
  fajr: 'dawn',
  duhaEnd: 'noon',
  forbiddenZawal: 'noon',
  dhuhr: 'noon',
  asr: 'afternoon',
  sunset: 'evening',
  maghrib: 'evening',
  iftar: 'evening',
  awwabin: 'evening',
};

export function getDayPart(minuteOfDay: number, event?: EventKind): DayPart {
  const hour = minuteOfDay / 60;
  const eventDayPart = event && EVENT_DAY_PARTS[event];
  // At high latitudes the sun can set around midnight.
  if (eventDayPart === 'evening' && (hour >= 23 || hour < 4)) return 'night';
  if (eventDayPart) return eventDayPart;

  const isSunUp = event === 'sunrise' || event === 'forbiddenSunrise' || event === 'ishraq';
  if (!isSunUp && (hour < 4 || hour >= 19.5)) return 'night';
  if (hour < 6) return 'dawn';
  if (hour < 12) return 'morning';
  // Isha follows Maghrib, so it is never afternoon, even at 17:50 in a northern winter.
  if (hour >= 18 || event === 'isha') return 'evening';
  return hour < 15 ? 'noon' : 'afternoon';
}

/** The event at which each period ends. */
export const END_EVENTS: Record<PeriodKind, EventKind> = {
  fajr: 'sunrise',
  forbiddenSunrise: 'ishraq',
  ishraq: 'duhaEnd',
  chasht: 'duhaEnd',
  forbiddenZawal: 'dhuhr',
  dhuhr: 'asr',
  asr: 'sunset',
  forbiddenSunset: 'sunset',
  maghrib: 'isha',
  awwabin: 'isha',
  isha: 'fajr',
  tahajjud: 'fajr',
};
