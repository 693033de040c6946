import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UserRepositories } from '@/lib/ports/services';

import type { AppThunk } from './store';

export type Write = (repositories: UserRepositories) => Promise<void>;

export const writesSlice = createSlice({
  name: 'writes',
  initialState: { failedKeys: [] as string[] },
  reducers: {
    addFailedKey(state, { payload: key }: PayloadAction<string>) {
      if (!state.failedKeys.includes(key)) state.failedKeys.push(key);
    },
    removeFailedKey(state, { payload: key }: PayloadAction<string>) {
      state.failedKeys = state.failedKeys.filter((failedKey) => failedKey !== key);
    },
  },
});

const { addFailedKey, removeFailedKey } = writesSlice.actions;

/**
 * Runs `write` at once and never rejects. A failure shows the error banner until a retry, or a later write with the
 * same `recordKey`, succeeds. `write` must therefore store the record's whole value, not a difference.
 */
export function persistRecord(recordKey: string, write: Write): AppThunk {
  return async (dispatch, getState, { services, unsavedWrites }) => {
    unsavedWrites.set(recordKey, write);
    try {
      await write(services);
    } catch (error) {
      console.warn(`Writing record "${recordKey}" failed.`, error);
      dispatch(addFailedKey(recordKey));
      return;
    }
    if (unsavedWrites.get(recordKey) === write) unsavedWrites.delete(recordKey);
    if (getState().writes.failedKeys.includes(recordKey)) dispatch(removeFailedKey(recordKey));
  };
}

export function retryFailedWrites(): AppThunk {
  return async (dispatch, _getState, { unsavedWrites }) => {
    await Promise.all([...unsavedWrites].map(([recordKey, write]) => dispatch(persistRecord(recordKey, write))));
  };
}
