import { useEffect } from 'react';
import { AppState } from 'react-native';

import { HOUR_MS, MINUTE_MS } from '@/lib/domain/time/instant';
import { rescheduleAlarms } from '@/lib/store/alarms/reschedule';

import { useTicker } from './use-clock';
import { useAppDispatch } from './use-store';

const MAX_SCHEDULE_AGE_MS = 12 * HOUR_MS;

/** Reschedules on launch, on each return to the foreground, after a clock change, and twice a day if left open. */
export function useAlarmRefresh(): void {
  const dispatch = useAppDispatch();
  const ticker = useTicker();

  useEffect(() => {
    let previousTick = ticker.getSnapshot();
    let lastRefresh = previousTick;

    function refreshAlarms(): void {
      lastRefresh = ticker.getSnapshot();
      dispatch(rescheduleAlarms());
    }

    refreshAlarms();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshAlarms();
    });
    const unsubscribeFromTicks = ticker.subscribe(() => {
      const now = ticker.getSnapshot();
      const hasClockJumped = Math.abs(now - previousTick) > MINUTE_MS;
      previousTick = now;
      if (hasClockJumped || now - lastRefresh > MAX_SCHEDULE_AGE_MS) refreshAlarms();
    });

    return () => {
      subscription.remove();
      unsubscribeFromTicks();
    };
  }, [dispatch, ticker]);
}
