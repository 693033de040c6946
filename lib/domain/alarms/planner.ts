import type { Alarm } from './alarm';
import { type AlarmContext, getOccurrence, isActiveOnDate, type Occurrence } from './occurrence';
import { getHighestPrioritySound } from './sound';
import type { AlarmSound } from '../settings/settings';
import { formatIsoDate } from '../time/civil-date';
import type { Instant } from '../time/instant';
import { getCivilDate } from '../time/time-zone';

/** iOS keeps 64 pending notifications. One slot is the test alarm's, and one the notice to open the app. */
export const ALARM_SLOT_COUNT = 62;

/** One notification: every occurrence that rings in the same minute. */
export interface PlannedAlarm {
  /** Stable across runs, such as `fajr-2027-02-08`. */
  id: string;
  at: Instant;
  sound: AlarmSound;
  occurrences: Occurrence[];
}

function mergeOccurrences(occurrences: Occurrence[]): PlannedAlarm {
  const [{ kind, date, at }] = occurrences;
  const sound = getHighestPrioritySound(occurrences.map((occurrence) => occurrence.sound));
  return { id: `${kind}-${formatIsoDate(date)}`, at, sound, occurrences };
}

/** The first `slotCount` rings after `now` and outside a pause, in order. */
export function planAlarms(
  alarms: Alarm[],
  context: AlarmContext,
  now: Instant,
  slotCount = ALARM_SLOT_COUNT,
): PlannedAlarm[] {
  const activeAlarms = alarms.filter((alarm) => alarm.enabled && alarm.weekdays.length > 0);
  if (activeAlarms.length === 0) return [];

  const earliestRing = Math.max(now + 1, context.pausedUntil ?? now);
  const occurrencesByMinute = new Map<Instant, Occurrence[]>();

  function addOccurrences(date: number): void {
    for (const alarm of activeAlarms.filter((candidate) => isActiveOnDate(candidate, date))) {
      const occurrence = getOccurrence(alarm, date, context);
      if (occurrence.at < earliestRing) continue;
      occurrencesByMinute.set(occurrence.at, [...(occurrencesByMinute.get(occurrence.at) ?? []), occurrence]);
    }
  }

  // A day's alarms overlap its neighbors' (Tahajjud with sehri), so start a day early and end a day late.
  let date = getCivilDate(earliestRing, context.timetable.place.tz) - 1;
  for (; occurrencesByMinute.size < slotCount; date++) addOccurrences(date);
  addOccurrences(date);

  return Array.from(occurrencesByMinute.values(), mergeOccurrences)
    .sort((first, second) => first.at - second.at)
    .slice(0, slotCount);
}

/** The next ring that `alarm` has, or would have if it were enabled. */
export function getNextOccurrence(alarm: Alarm, context: AlarmContext, now: Instant): Occurrence {
  const [nextAlarm] = planAlarms([{ ...alarm, enabled: true }], context, now, 1);
  return nextAlarm.occurrences[0];
}
