import { act, fireEvent, screen, within } from '@testing-library/react-native';

import * as textModule from '@/components/ui/Text';
import { updateSettings } from '@/lib/store/settings';

import { advanceClock } from '../support/advance-clock';
import { renderApp } from '../support/render-app';

/** The test renderer has no layout engine, so this dispatches the chart's layout event. */
async function renderDuhaScreen(options) {
  const runtime = await renderApp('/duha', options);
  await fireEvent(screen.getByLabelText(/^The sun/), 'layout', { nativeEvent: { layout: { width: 326 } } });
  return runtime;
}

afterEach(() => jest.restoreAllMocks());

test('a tick renders countdowns and no other text', async () => {
  const renderText = jest.spyOn(textModule, 'Text');
  const runtime = await renderDuhaScreen();
  await advanceClock(runtime, 1000);
  renderText.mockClear();

  await advanceClock(runtime, 1000);

  const renderedRoles = new Set(renderText.mock.calls.map(([props]) => props.role));
  expect(renderedRoles).toEqual(new Set(['timer']));
});

test("the chart's accessible name has its times and the sun's altitude", async () => {
  await renderDuhaScreen();
  expect(screen.getByLabelText(/^The sun/)).toHaveAccessibleName(
    'The sun this morning; No prayer: 6:42 AM – 6:57 AM; Ishraq: 6:57 AM – 12:03 PM; Chasht: 9:26 AM – 12:03 PM; ' +
      'Dahwa kubra: 11:27 AM; No prayer: 12:03 PM – 12:08 PM; Now: Sun 35° high',
  );
});

test("tomorrow's times replace today's at Dhuhr", async () => {
  const runtime = await renderDuhaScreen({ now: '2027-01-15T12:07:59+06:00' });
  await advanceClock(runtime, 1000);
  expect(screen.getByText("Tomorrow's times")).toBeOnTheScreen();
});

test('a day without a Duha window shows a notice instead of times', async () => {
  const { store } = await renderDuhaScreen({ place: 'tromso', now: '2028-01-16T11:30:00+01:00' });
  await act(() => store.dispatch(updateSettings({ ishraqWaitMin: 30 })));
  expect(screen.getByText(/leaves no time for Duha/)).toBeOnTheScreen();
  expect(screen.queryByTestId('duha-ishraq')).toBeNull();
});

test('times in polar night are marked approximate', async () => {
  await renderDuhaScreen({ place: 'tromso', now: '2027-12-21T10:00:00+01:00' });
  expect(within(screen.getByTestId('duha-chasht')).getByText('Approximate')).toBeOnTheScreen();
  expect(screen.getByText('Today*')).toBeOnTheScreen();
});
