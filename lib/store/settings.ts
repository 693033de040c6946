import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '@/lib/domain/settings/settings';

import type { AppThunk } from './store';
import { persistRecord } from './writes';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    mergeSettings: (state, action: PayloadAction<Partial<Settings>>) => ({ ...state, ...action.payload }),
  },
});

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return (dispatch, getState) => {
    dispatch(settingsSlice.actions.mergeSettings(changes));
    return dispatch(persistRecord('settings', ({ settings }) => settings.saveSettings(getState().settings)));
  };
}
