import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { SEARCH_TIMEOUT_MS } from '@/components/pickers/use-place-search';
import * as textModule from '@/components/ui/Text';
import { setAlarmEnabled } from '@/lib/store/alarms/permissions';
import { chooseGpsPlace } from '@/lib/store/gps';

import { createFakeScheduler } from '../stand-ins/fake-scheduler';
import { createFakePlaceSearch } from '../stand-ins/place-search';
import { advanceClock } from '../support/advance-clock';
import { renderApp } from '../support/render-app';

afterEach(() => jest.restoreAllMocks());

test('a tick renders the countdowns and no other text', async () => {
  const renderText = jest.spyOn(textModule, 'Text');
  const runtime = await renderApp('/');
  await advanceClock(runtime, 1000);
  renderText.mockClear();

  await advanceClock(runtime, 1000);

  expect(renderText.mock.calls.map(([props]) => props.role)).toEqual(['timer', 'timer', 'timer']);
});

test('the date changes at midnight with no touch', async () => {
  const runtime = await renderApp('/', { now: '2027-01-15T23:59:59+06:00' });
  await advanceClock(runtime, 1000);
  expect(screen.getByText('Saturday, 16 January 2027')).toBeOnTheScreen();
});

test('a clock change moves the next prayer', async () => {
  const runtime = await renderApp('/');
  await advanceClock(runtime, 6 * 3600_000);
  expect(within(screen.getByTestId('next-prayer')).getByText('Maghrib · 5:33 PM')).toBeOnTheScreen();
});

test("Home offers to update a GPS place once the device's time zone has changed", async () => {
  const location = {
    requestPermission: async () => true,
    getFix: async () => ({ lat: 23.8, lon: 90.4, accuracyMeters: 9 }),
  };
  const runtime = await renderApp('/', { location });
  await act(() => runtime.store.dispatch(chooseGpsPlace()));
  expect(screen.queryByRole('button', { name: 'Update location' })).toBeNull();

  runtime.services.clock.timeZone = 'Asia/Riyadh';
  await advanceClock(runtime, 60_000);

  expect(screen.getByRole('button', { name: 'Update location' })).toBeOnTheScreen();
});

test('a return to the foreground arms every alarm again', async () => {
  AppState.addEventListener.mockClear();
  const runtime = await renderApp('/');
  await act(() => runtime.store.dispatch(setAlarmEnabled('asr', true)));
  runtime.services.scheduler.calls = [];

  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
    await jest.advanceTimersByTimeAsync(100);
  });

  expect(runtime.services.scheduler.calls).toContain('schedule asr-2027-01-15');
});

test('a tap that launched the app opens its screen', async () => {
  const scheduler = createFakeScheduler();
  jest.spyOn(scheduler, 'subscribeToTaps').mockImplementationOnce((listener) => listener('/alarms'));
  await renderApp('/', { scheduler });
  expect(await screen.findByText('No alarm is on')).toBeOnTheScreen();
});

test('a screen that throws shows an error page, and a retry recovers', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const runtime = await renderApp('/');
  runtime.services.clock.timeZone = 'Not/AZone';
  await advanceClock(runtime, 60_000);
  expect(screen.getByText('This page could not be shown')).toBeOnTheScreen();

  runtime.services.clock.timeZone = 'Asia/Dhaka';
  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Next prayer')).toBeOnTheScreen();
});

test.each(['throw', 'hang'])('a place search that is set to %s offers the districts instead', async (behavior) => {
  const placeSearch = Object.assign(createFakePlaceSearch(), { behavior });
  await renderApp('/', { placeSearch });
  await fireEvent.press(screen.getByRole('button', { name: 'Dhaka, change location' }));
  await fireEvent.changeText(screen.getByLabelText('District or city'), 'london');
  await act(() => jest.advanceTimersByTimeAsync(SEARCH_TIMEOUT_MS + 100));

  expect(screen.getByText('No connection; pick a district instead')).toBeOnTheScreen();
  expect(screen.getByText('Gazipur')).toBeOnTheScreen();
});
