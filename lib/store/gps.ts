import pTimeout, { TimeoutError } from 'p-timeout';

import type { Place } from '@/lib/domain/place/place';
import type { Services } from '@/lib/ports/services';

import { choosePlace, type GpsFailure, setGpsFailure } from './places';
import type { AppThunk } from './store';

const FIX_TIMEOUT_MS = 15_000;
const MAX_FIX_ERROR_METERS = 5000;

async function findGpsPlace({ location, placeDirectory, clock }: Services): Promise<Place | GpsFailure> {
  try {
    if (!(await location.requestPermission())) return 'denied';
    const { lat, lon, accuracyMeters } = await pTimeout(location.getFix(), { milliseconds: FIX_TIMEOUT_MS });
    if (accuracyMeters === null || accuracyMeters > MAX_FIX_ERROR_METERS) return 'inaccurate';
    return await placeDirectory.describeFix({ lat, lon }, clock.getTimeZone());
  } catch (error) {
    return error instanceof TimeoutError ? 'timeout' : 'unavailable';
  }
}

/** Resolves to whether a fix became the current place. A failure keeps the current place and sets `gpsFailure`. */
export function chooseGpsPlace(): AppThunk<boolean> {
  return async (dispatch, getState, { services }) => {
    dispatch(setGpsFailure(null));
    const placeAtStart = getState().places.current;
    const result = await findGpsPlace(services);

    // A place that the user picked while waiting for the fix takes precedence.
    if (getState().places.current !== placeAtStart) return false;
    if (typeof result === 'string') {
      dispatch(setGpsFailure(result));
      return false;
    }
    await dispatch(choosePlace(result));
    return true;
  };
}
