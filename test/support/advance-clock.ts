import { act } from '@testing-library/react-native';

/** Moves the runtime's clock forward by `durationMs`, then runs one tick so that the screens read it. */
export async function advanceClock({ services }, durationMs) {
  services.clock.now += durationMs;
  await act(() => jest.advanceTimersByTimeAsync(1000));
}
