import type { AlarmKind } from '@/lib/domain/alarms/alarm';
import { getChannelNames } from '@/lib/i18n/notifications';

import type { AppThunk } from '../store';
import { selectHasEnabledAlarm, updateAlarm } from './alarms';
import type { DeliveryProblem } from './delivery';
import { rescheduleAlarms } from './reschedule';

/** A failed request is only logged: the reschedule reads the permissions again, and the interface reports those. */
function requestThenReschedule(request: AppThunk): AppThunk {
  return async (dispatch) => {
    await dispatch(request).catch(console.warn);
    await dispatch(rescheduleAlarms());
  };
}

const promptForNotifications: AppThunk = async (_dispatch, getState, { services: { scheduler } }) => {
  await scheduler.createChannels(getChannelNames(getState().settings.language));
  const { canPrompt } = await scheduler.getPermissions();
  if (canPrompt) await scheduler.requestNotificationPermission();
};

export function requestNotificationPermission(): AppThunk {
  return requestThenReschedule(promptForNotifications);
}

/** Asks for notifications and then, if those are allowed, for exact alarms. */
export function requestAlarmPermissions(): AppThunk {
  return requestThenReschedule(async (dispatch, _getState, { services: { scheduler } }) => {
    await dispatch(promptForNotifications);
    const { canNotify, canScheduleExact } = await scheduler.getPermissions();
    if (canNotify && !canScheduleExact) await scheduler.requestExactPermission();
  });
}

/** Enabling the first alarm also asks for the permissions that alarms need. */
export function setAlarmEnabled(kind: AlarmKind, enabled: boolean): AppThunk {
  return async (dispatch, getState) => {
    const isFirstAlarm = enabled && !selectHasEnabledAlarm(getState());
    await dispatch(updateAlarm(kind, { enabled }));
    if (isFirstAlarm) await dispatch(requestAlarmPermissions());
  };
}

export function fixDeliveryProblem(problem: DeliveryProblem): AppThunk {
  return (dispatch, getState, { services: { scheduler } }) => {
    if (problem === 'schedulingFailed') return dispatch(rescheduleAlarms());
    const canAskInApp = problem === 'inexact' || getState().delivery.permissions?.canPrompt;
    return dispatch(
      canAskInApp ? requestAlarmPermissions() : requestThenReschedule(() => scheduler.openSystemSettings()),
    );
  };
}
