import type { AlarmKind } from '@/lib/domain/alarms/alarm';
import type { PlannedAlarm } from '@/lib/domain/alarms/planner';
import { SECOND_MS } from '@/lib/domain/time/instant';
import { buildNotifications, getChannelNames, TEST_ALARM_ID } from '@/lib/i18n/notifications';
import type { AlarmNotification } from '@/lib/ports/alarm-scheduler';
import type { Services } from '@/lib/ports/services';

import type { AppThunk } from '../store';
import { selectAlarmContext } from './alarms';
import { planAlarmsWithCache } from './cached-plan';
import { mergeDelivery } from './delivery';

/** A notification this close to now may be firing. Cancelling or replacing it could lose it, so it is left alone. */
const FIRING_MARGIN_MS = 5 * SECOND_MS;

function groupIdsByKind(plan: PlannedAlarm[]): Map<AlarmKind, string[]> {
  const idsByKind = new Map<AlarmKind, string[]>();
  for (const { id, occurrences } of plan) {
    for (const { kind } of occurrences) idsByKind.set(kind, [...(idsByKind.get(kind) ?? []), id]);
  }
  return idsByKind;
}

/** Makes the pending set equal `notifications`. Returns the ids that could not be cancelled or scheduled. */
async function syncNotifications(notifications: AlarmNotification[], { scheduler, clock }: Services) {
  const failedIds = new Set<string>();
  function recordFailure(id: string, error: unknown): void {
    console.warn(`Updating notification "${id}" failed.`, error);
    failedIds.add(id);
  }

  // Cancel first, so that the pending count never passes the system's limit.
  const expectedIds = new Set([TEST_ALARM_ID, ...notifications.map(({ id }) => id)]);
  for (const id of await scheduler.listPendingIds()) {
    if (!expectedIds.has(id)) await scheduler.cancelNotification(id).catch((error) => recordFailure(id, error));
  }
  // Ids that are listed as pending are scheduled again too: Android still lists the alarms that a force-stop wiped.
  for (const notification of notifications) {
    if (notification.at < clock.getNow() + FIRING_MARGIN_MS) continue;
    await scheduler.scheduleNotification(notification).catch((error) => recordFailure(notification.id, error));
  }
  return failedIds;
}

function runReschedule(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { scheduler, clock, soundPlayer, dayTimesCache } = services;
    const state = getState();
    const { language } = state.settings;
    await scheduler.createChannels(getChannelNames(language));
    dispatch(mergeDelivery({ permissions: await scheduler.getPermissions() }));
    if (!state.places.current) return;

    const context = selectAlarmContext(state, soundPlayer.hasAdhan);
    const planStart = clock.getNow() - FIRING_MARGIN_MS;
    const plan = await planAlarmsWithCache(Object.values(state.alarms), context, planStart, dayTimesCache);
    const failedIds = await syncNotifications(buildNotifications(plan, context.timetable, language), services);

    const scheduledAlarms = plan.filter(({ id }) => !failedIds.has(id));
    dispatch(
      mergeDelivery({
        scheduledUntil: scheduledAlarms.at(-1)?.at ?? null,
        scheduledSounds: [...new Set(scheduledAlarms.map(({ sound }) => sound))],
        hasSchedulingError: failedIds.size > 0,
      }),
    );
    // Delivery never depends on the stored ids, because a restored backup makes them wrong.
    await services.alarms.saveScheduledIds(groupIdsByKind(scheduledAlarms)).catch(console.warn);
  };
}

/** Schedules every alarm again from the current state. Runs do not overlap, and only the latest queued one runs. */
export function rescheduleAlarms(): AppThunk {
  return (dispatch, _getState, { schedulerQueue }) =>
    schedulerQueue(async () => {
      if (schedulerQueue.pendingCount > 0) return;
      try {
        await dispatch(runReschedule());
      } catch (error) {
        console.warn('Rescheduling failed.', error);
        dispatch(mergeDelivery({ hasSchedulingError: true }));
      }
    });
}
