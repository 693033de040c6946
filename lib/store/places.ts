import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DistrictData } from '@/lib/domain/fasting/district-data';
import type { Place } from '@/lib/domain/place/place';

import type { AppThunk } from './store';
import { persistRecord } from './writes';

export type GpsFailure = 'denied' | 'timeout' | 'inaccurate' | 'unavailable';

interface PlacesState {
  current: Place | null;
  /** The edges and official rows of `current.district`. */
  district: DistrictData | null;
  /** The most recently used first. */
  saved: Place[];
  gpsFailure: GpsFailure | null;
}

const initialState: PlacesState = { current: null, district: null, saved: [], gpsFailure: null };

export const placesSlice = createSlice({
  name: 'places',
  initialState,
  reducers: {
    setCurrentPlace(state, { payload }: PayloadAction<{ place: Place; district: DistrictData | null }>) {
      const { place, district } = payload;
      const otherPlaces = state.saved.filter(({ id }) => id !== place.id);
      return { current: place, district, saved: [place, ...otherPlaces], gpsFailure: null };
    },
    removeSavedPlace(state, { payload: placeId }: PayloadAction<string>) {
      state.saved = state.saved.filter(({ id }) => id !== placeId);
    },
    setGpsFailure(state, action: PayloadAction<GpsFailure | null>) {
      state.gpsFailure = action.payload;
    },
  },
});

export const { setGpsFailure } = placesSlice.actions;

/** Rejects, and keeps the current place, if the district's data cannot be read. */
export function choosePlace(place: Place): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const district = place.district ? await services.districts.getDistrictData(place.district) : null;
    const now = services.clock.getNow();
    dispatch(placesSlice.actions.setCurrentPlace({ place, district }));
    await dispatch(persistRecord('currentPlace', ({ places }) => places.saveCurrentPlace(place, now)));
  };
}

export function deleteSavedPlace(placeId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(placesSlice.actions.removeSavedPlace(placeId));
    return dispatch(
      persistRecord(`place:${placeId}`, async ({ places }) => {
        // A retry can run after the user has chosen the place again.
        if (!getState().places.saved.some(({ id }) => id === placeId)) await places.deletePlace(placeId);
      }),
    );
  };
}
