import { fireEvent, screen, within } from '@testing-library/react-native';

import * as textModule from '@/components/ui/Text';

import { advanceClock } from '../support/advance-clock';
import { renderApp } from '../support/render-app';

afterEach(() => jest.restoreAllMocks());

test('a tick renders the countdown and no table row', async () => {
  const renderText = jest.spyOn(textModule, 'Text');
  const runtime = await renderApp('/fasting');
  await advanceClock(runtime, 1000);
  renderText.mockClear();

  await advanceClock(runtime, 1000);

  expect(renderText.mock.calls.map(([props]) => props.role)).toEqual(['timer']);
});

test('the sehri countdown on the eve of Eid says that fasting is forbidden', async () => {
  await renderApp('/fasting', { now: '2026-03-20T21:00:00+06:00' });
  expect(screen.getByTestId('fasting-hero')).toHaveTextContent(/Eid al-Fitr: fasting is forbidden/);
});

test('the year stepper reaches both Ramadans of 2030', async () => {
  await renderApp('/fasting', { place: 'riyadh', now: '2030-01-01T10:00:00Z' });
  expect(screen.getByLabelText(/^Day 1,.* 5 January 2030/)).toBeOnTheScreen();

  await fireEvent.press(screen.getByLabelText('Increase year'));

  expect(screen.getByLabelText(/^Day 1,.* 26 December 2030/)).toBeOnTheScreen();
});

test('London in June has approximate and cautious sehri times', async () => {
  await renderApp('/fasting', { place: 'london', now: '2027-06-21T10:00:00Z' });
  await fireEvent.press(screen.getByText('Full year'));
  expect(screen.getByTestId('today-row')).toHaveTextContent(/Sehri is approximate · cautious time 1:0\d AM/);
});

test('the intention and both iftar duas are shown with their sources', async () => {
  await renderApp('/fasting');
  expect(await screen.findAllByText('Source')).toHaveLength(3);
});

test('a failed read of the duas leaves the table on screen', async () => {
  await renderApp('/fasting', { duas: { getDua: () => Promise.reject(new Error('disk I/O error')) } });

  expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
  expect(screen.getByText('9 Feb')).toBeOnTheScreen();
});

test("tapping a day of a published Ramadan in the calendar shows the sheet's iftar", async () => {
  await renderApp('/calendar', { now: '2026-02-01T10:00:00+06:00' });

  await fireEvent.press(screen.getByLabelText(/19 February 2026/));

  expect(within(screen.getByTestId('time-iftar')).getByText('5:58 PM')).toBeOnTheScreen();
});
