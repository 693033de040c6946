import type { Alarm } from '@/lib/domain/alarms/alarm';
import type { AlarmContext } from '@/lib/domain/alarms/occurrence';
import { planAlarms, type PlannedAlarm } from '@/lib/domain/alarms/planner';
import type { DayTimes } from '@/lib/domain/prayer/day-times';
import type { CivilDate } from '@/lib/domain/time/civil-date';
import type { Instant } from '@/lib/domain/time/instant';
import type { DayTimesCache } from '@/lib/ports/day-times-cache';

/** `planAlarms` with its days read through `cache`. A cache error is only logged, since days can be computed again. */
export async function planAlarmsWithCache(
  alarms: Alarm[],
  context: AlarmContext,
  now: Instant,
  slotCount: number,
  cache: DayTimesCache,
): Promise<PlannedAlarm[]> {
  const { timetable } = context;
  const storedDays = await cache.loadDays(timetable).catch(console.warn);
  const cachedDays = new Map(storedDays?.map((day) => [day.date, day]));
  const usedDays = new Map<CivilDate, DayTimes>();

  function getDay(date: CivilDate): DayTimes {
    const day = cachedDays.get(date) ?? timetable.getDay(date);
    usedDays.set(date, day);
    return day;
  }

  const plan = planAlarms(alarms, { ...context, timetable: { ...timetable, getDay } }, now, slotCount);
  const hadCacheMiss = [...usedDays.keys()].some((date) => !cachedDays.has(date));
  if (hadCacheMiss) cache.replaceDays(timetable, [...usedDays.values()]).catch(console.warn);
  return plan;
}
