import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as textModule from '@/components/ui/Text';
import { createScriptedCompass } from '@/dev/stand-ins/scripted-compass';

import { renderApp } from '../support/render-app';

// expo-router's test library installs Reanimated's mock, which runs no frame callback or reaction.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

const FILTER_SETTLING_MS = 2000;

function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

afterEach(async () => {
  // Reanimated stops its frame loop on a timer, which must run before the next test replaces the fake timers.
  await cleanup();
  await jest.runOnlyPendingTimersAsync();
  jest.restoreAllMocks();
});

describe('Qibla', () => {
  async function emitHeadings(compass, headings) {
    for (const heading of headings) {
      await act(() => compass.setHeading(heading));
      await advanceTimers(FILTER_SETTLING_MS);
    }
  }

  test('turning the device renders no text while the guidance is unchanged', async () => {
    const renderText = jest.spyOn(textModule, 'Text');
    const compass = createScriptedCompass([150]);
    await renderApp('/qibla', { compass });
    await advanceTimers(FILTER_SETTLING_MS);
    expect(screen.getByText('Turn right')).toBeOnTheScreen();
    renderText.mockClear();

    await emitHeadings(compass, [170, 200, 230]);

    expect(renderText).not.toHaveBeenCalled();
  });

  test('sensor noise around the qibla vibrates once', async () => {
    const compass = createScriptedCompass([200]);
    const { services } = await renderApp('/qibla', { compass });
    await emitHeadings(compass, [278, 282, 274, 278]);
    expect(services.haptics.vibrateLightly).toHaveBeenCalledTimes(1);
  });

  test('the sensors stop when another screen covers the compass', async () => {
    const stopSensors = jest.fn();
    await renderApp('/qibla', { compass: { subscribeToHeading: () => stopSensors } });
    await act(() => router.push('/tasbih'));
    expect(stopSensors).toHaveBeenCalledTimes(1);
  });
});

describe('Tasbih', () => {
  test('overlapping taps of two fingers both count', async () => {
    await renderApp('/tasbih');
    const tapTarget = await screen.findByTestId('tasbih-tap-target');

    await fireEvent(tapTarget, 'touchEnd', { nativeEvent: { target: 1, touches: [{ target: 1 }] } });
    await fireEvent(tapTarget, 'touchEnd', { nativeEvent: { target: 1, touches: [] } });
    await fireEvent.press(tapTarget);
    await advanceTimers(1);

    expect(screen.getByTestId('tasbih-count')).toHaveTextContent('2');
  });

  test('the wake lock is held until the screen is left', async () => {
    const releaseWakeLock = jest.fn();
    await renderApp('/tasbih', { wakeLock: { acquire: () => releaseWakeLock } });
    expect(releaseWakeLock).not.toHaveBeenCalled();

    await act(() => router.push('/qibla'));

    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  });
});
