import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import pLimit, { type LimitFunction } from 'p-limit';

import type { Services } from '@/lib/ports/services';

import { alarmsSlice } from './alarms/alarms';
import { deliverySlice } from './alarms/delivery';
import { createRescheduleListener } from './alarms/reschedule-listener';
import { placesSlice } from './places';
import { settingsSlice } from './settings';
import { type Write, writesSlice } from './writes';

export interface ThunkExtra {
  services: Services;
  /** The latest write of each record that has not been committed. */
  unsavedWrites: Map<string, Write>;
  /** Serializes scheduler runs. */
  schedulerQueue: LimitFunction;
}

const rootReducer = combineSlices(settingsSlice, placesSlice, alarmsSlice, deliverySlice, writesSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = void> = ThunkAction<Promise<Result>, RootState, ThunkExtra, UnknownAction>;

/** Creates the store from what the user database holds. */
export async function loadStore(services: Services) {
  const settings = await services.settings.loadSettings();
  const alarms = await services.alarms.loadAlarms();
  const { current, saved } = await services.places.loadPlaces();
  const district = current?.district ? await services.districts.getDistrictData(current.district) : null;
  const extraArgument: ThunkExtra = { services, unsavedWrites: new Map(), schedulerQueue: pLimit(1) };

  return configureStore({
    reducer: rootReducer,
    preloadedState: { settings, alarms, places: { current, saved, district, gpsFailure: null } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument } }).prepend(createRescheduleListener()),
  });
}

export type AppStore = Awaited<ReturnType<typeof loadStore>>;
export type AppDispatch = AppStore['dispatch'];
