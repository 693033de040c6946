import { chooseGpsPlace } from '@/lib/store/gps';
import { choosePlace } from '@/lib/store/places';

import { createTestRuntime, findPlace } from '../support/test-runtime';

const SYLHET_FIX = { lat: 24.9, lon: 91.87, accuracyMeters: 5000 };

async function createStoreWithGps(getFix) {
  const { store } = await createTestRuntime({ location: { requestPermission: async () => true, getFix } });
  return store;
}

afterEach(() => jest.useRealTimers());

test('a fix accurate to 5 km becomes the place, with its district and the device zone', async () => {
  const store = await createStoreWithGps(async () => SYLHET_FIX);
  await store.dispatch(chooseGpsPlace());
  const expected = { source: 'gps', lat: 24.9, lon: 91.87, country: 'BD', district: 'sylhet', tz: 'Asia/Dhaka' };
  expect(store.getState().places.current).toMatchObject(expected);
});

test('a fix worse than 5 km keeps the saved place', async () => {
  const store = await createStoreWithGps(async () => ({ ...SYLHET_FIX, accuracyMeters: 5001 }));
  await store.dispatch(chooseGpsPlace());
  expect(store.getState().places).toMatchObject({ current: { id: 'district:dhaka' }, gpsFailure: 'inaccurate' });
});

test('location switched off keeps the saved place', async () => {
  const store = await createStoreWithGps(() => Promise.reject(new Error('Location services are disabled')));
  await store.dispatch(chooseGpsPlace());
  expect(store.getState().places).toMatchObject({ current: { id: 'district:dhaka' }, gpsFailure: 'unavailable' });
});

test.each([
  [14_999, null],
  [15_000, 'timeout'],
])('after %i ms without a fix, the failure is %s', async (durationMs, expected) => {
  const store = await createStoreWithGps(() => new Promise(() => {}));
  jest.useFakeTimers();
  store.dispatch(chooseGpsPlace());
  await jest.advanceTimersByTimeAsync(durationMs);
  expect(store.getState().places.gpsFailure).toBe(expected);
});

test('a late fix does not replace a place picked in the meantime', async () => {
  const store = await createStoreWithGps(async () => {
    await store.dispatch(choosePlace(await findPlace('rangpur')));
    return SYLHET_FIX;
  });
  await store.dispatch(chooseGpsPlace());
  expect(store.getState().places.current.id).toBe('district:rangpur');
});
