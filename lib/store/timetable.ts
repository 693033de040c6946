import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { Place } from '@/lib/domain/place/place';
import { createTimetable } from '@/lib/domain/prayer/timetable';
import type { CalculationSettings } from '@/lib/domain/settings/automatic-settings';

import type { RootState } from './store';

/** For screens behind onboarding, which guarantees a place. */
export function selectCurrentPlace(state: RootState): Place {
  if (!state.places.current) throw new Error('places.current is null: onboarding has not set a place.');
  return state.places.current;
}

/** Keeps its identity when an unrelated setting changes, and with it the timetable's memoized days. */
const selectCalculationSettings = createSelector(
  [(state: RootState) => state.settings],
  (settings): CalculationSettings => ({
    method: settings.method,
    asrSchool: settings.asrSchool,
    hijriOffset: settings.hijriOffset,
    precautionMin: settings.precautionMin,
    hijriAtSunset: settings.hijriAtSunset,
    useOfficialCalendar: settings.useOfficialCalendar,
    ishraqWaitMin: settings.ishraqWaitMin,
  }),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectTimetableInput = createSelector(
  [selectCurrentPlace, selectCalculationSettings, (state: RootState) => state.places.district],
  (place, settings, district) => ({ place, settings, district }),
);

export const selectTimetable = createSelector([selectTimetableInput], createTimetable);
