import { act, screen, within } from '@testing-library/react-native';

import * as textModule from '@/components/ui/Text';

import { renderApp } from '../support/render-app';

async function advanceClock({ services }, durationMs) {
  services.clock.now += durationMs;
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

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
