import {
  createListenerMiddleware,
  isAnyOf,
  type Middleware,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { placesSlice } from '../places';
import { settingsSlice } from '../settings';
import type { RootState, ThunkExtra } from '../store';
import { alarmsSlice } from './alarms';
import { rescheduleAlarms } from './reschedule';

/** Reschedules after every change of a setting, an alarm or the place. */
export function createRescheduleListener(): Middleware {
  const listener = createListenerMiddleware<RootState, ThunkDispatch<RootState, ThunkExtra, UnknownAction>>();
  listener.startListening({
    matcher: isAnyOf(
      settingsSlice.actions.mergeSettings,
      alarmsSlice.actions.setAlarm,
      placesSlice.actions.setCurrentPlace,
    ),
    effect: (_action, { dispatch }) => dispatch(rescheduleAlarms()),
  });
  return listener.middleware as Middleware;
}
