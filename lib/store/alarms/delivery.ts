import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AlarmSound } from '@/lib/domain/settings/settings';
import type { Instant } from '@/lib/domain/time/instant';
import type { DeliveryPermissions } from '@/lib/ports/alarm-scheduler';

import type { RootState } from '../store';
import { selectHasEnabledAlarm } from './alarms';

/** The outcome of the latest reschedule. */
interface DeliveryState {
  /** Null until the first reschedule. */
  permissions: DeliveryPermissions | null;
  scheduledUntil: Instant | null;
  scheduledSounds: AlarmSound[];
  hasSchedulingError: boolean;
}

const initialState: DeliveryState = {
  permissions: null,
  scheduledUntil: null,
  scheduledSounds: [],
  hasSchedulingError: false,
};

export const deliverySlice = createSlice({
  name: 'delivery',
  initialState,
  reducers: {
    mergeDelivery: (state, action: PayloadAction<Partial<DeliveryState>>) => ({ ...state, ...action.payload }),
  },
});

export const { mergeDelivery } = deliverySlice.actions;

export type DeliveryProblem = 'notificationsDenied' | 'schedulingFailed' | 'inexact' | 'soundBlocked';

export function selectAreNotificationsDenied(state: RootState): boolean {
  return state.delivery.permissions?.canNotify === false;
}

/** The most serious reason why an enabled alarm may not ring on time. */
export function selectDeliveryProblem(state: RootState): DeliveryProblem | null {
  const { permissions, scheduledSounds, hasSchedulingError } = state.delivery;
  const hasEnabledAlarm = selectHasEnabledAlarm(state);
  if (hasEnabledAlarm && selectAreNotificationsDenied(state)) return 'notificationsDenied';
  if (hasSchedulingError) return 'schedulingFailed';
  if (!hasEnabledAlarm || !permissions) return null;
  if (!permissions.canScheduleExact) return 'inexact';
  return scheduledSounds.some((sound) => permissions.blockedSounds.includes(sound)) ? 'soundBlocked' : null;
}
