import type { AlarmKind } from '@/lib/domain/alarms/alarm';
import { ALARM_SLOT_COUNT, type PlannedAlarm } from '@/lib/domain/alarms/planner';
import { buildNotifications, getChannelNames } from '@/lib/i18n/notifications';

import type { AppThunk } from '../store';
import { selectAlarmContext } from './alarms';
import { planAlarmsWithCache } from './cached-plan';
import { mergeDelivery } from './delivery';
import { isAwaitingDelivery, replaceNotifications } from './replace-notifications';

function groupIdsByKind(plan: PlannedAlarm[]): Map<AlarmKind, string[]> {
  const idsByKind = new Map<AlarmKind, string[]>();
  for (const { id, occurrences } of plan) {
    for (const { kind } of occurrences) idsByKind.set(kind, [...(idsByKind.get(kind) ?? []), id]);
  }
  return idsByKind;
}

function runReschedule(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { scheduler, clock, soundPlayer, dayTimesCache } = services;
    const state = getState();
    const { language } = state.settings;
    await scheduler.createChannels(getChannelNames(language));
    const permissions = await scheduler.getPermissions();
    dispatch(mergeDelivery({ permissions }));
    if (!state.places.current) return;

    const context = selectAlarmContext(state, soundPlayer.hasAdhan);
    const pending = await scheduler.listPending();
    const now = clock.getNow();
    // A notification that the system is about to deliver keeps its slot.
    const replaceable = pending.filter(({ at }) => !isAwaitingDelivery(at, now, permissions));
    const slotCount = ALARM_SLOT_COUNT - (pending.length - replaceable.length);
    const plan = await planAlarmsWithCache(Object.values(state.alarms), context, now, slotCount, dayTimesCache);
    const failedIds = await replaceNotifications(
      replaceable,
      buildNotifications(plan, context.timetable, language),
      services,
    );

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
