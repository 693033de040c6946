import { AppState } from 'react-native';

import { type Instant, SECOND_MS } from '@/lib/domain/time/instant';
import type { Clock } from '@/lib/ports/clock';

export interface Ticker {
  subscribe(listener: () => void): () => void;
  /** The time of the latest tick, in whole seconds. */
  getSnapshot(): Instant;
  /** Ticks on each second boundary, except in the background, until the returned function is called. */
  start(): () => void;
}

export function createTicker(clock: Clock): Ticker {
  const readSecond = () => Math.floor(clock.getNow() / SECOND_MS) * SECOND_MS;
  const listeners = new Set<() => void>();
  let currentSecond = readSecond();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function emitTick(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(emitTick, SECOND_MS - (clock.getNow() % SECOND_MS));
    currentSecond = readSecond();
    listeners.forEach((listener) => listener());
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getSnapshot: () => currentSecond,
    start() {
      emitTick();
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') clearTimeout(timeoutId);
        else emitTick();
      });
      return () => {
        subscription.remove();
        clearTimeout(timeoutId);
      };
    },
  };
}
