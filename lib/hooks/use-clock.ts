import { createContext, use, useSyncExternalStore } from 'react';

import { floorToMinute, type Instant } from '@/lib/domain/time/instant';

import type { Ticker } from './ticker';

export const TickerContext = createContext<Ticker | null>(null);

export function useTicker(): Ticker {
  const ticker = use(TickerContext);
  if (!ticker) throw new Error('useTicker was called outside TickerContext.');
  return ticker;
}

/** Renders again only when the number that `select` derives from the current time changes. */
export function useClockSelector(select: (now: Instant) => number): number {
  const ticker = useTicker();
  return useSyncExternalStore(ticker.subscribe, () => select(ticker.getSnapshot()));
}

/** Every shown time is a whole minute, so this resolution is exact for everything but countdowns. */
export function useCurrentMinute(): Instant {
  return useClockSelector(floorToMinute);
}
