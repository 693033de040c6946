import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Alarm, type AlarmKind, completeAlarms, parseAlarm } from '@/lib/domain/alarms/alarm';
import type { AlarmContext } from '@/lib/domain/alarms/occurrence';

import type { AppThunk, RootState } from '../store';
import { selectTimetable } from '../timetable';
import { persistRecord } from '../writes';

export const alarmsSlice = createSlice({
  name: 'alarms',
  initialState: completeAlarms([]),
  reducers: {
    setAlarm(state, { payload: alarm }: PayloadAction<Alarm>) {
      state[alarm.kind] = alarm;
    },
  },
});

export function selectHasEnabledAlarm(state: RootState): boolean {
  return Object.values(state.alarms).some((alarm) => alarm.enabled);
}

export const selectAlarmContext = createSelector(
  [
    selectTimetable,
    (state: RootState) => state.settings.alarmSound,
    (state: RootState) => state.settings.alarmsPausedUntil,
    (_state: RootState, hasAdhan: boolean) => hasAdhan,
  ],
  (timetable, settingsSound, pausedUntil, hasAdhan): AlarmContext => ({
    timetable,
    settingsSound,
    pausedUntil,
    hasAdhan,
  }),
);

export function updateAlarm(kind: AlarmKind, changes: Partial<Alarm>): AppThunk {
  return (dispatch, getState) => {
    const alarm = parseAlarm(kind, { ...getState().alarms[kind], ...changes });
    dispatch(alarmsSlice.actions.setAlarm(alarm));
    return dispatch(persistRecord(`alarm:${kind}`, ({ alarms }) => alarms.saveAlarm(alarm)));
  };
}
