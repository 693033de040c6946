import { systemClock } from '@/lib/adapters/system-clock';
import type { Instant } from '@/lib/domain/time/instant';
import type { Clock } from '@/lib/ports/clock';

/** Starts at `startInstant` and runs at normal speed. */
export function createOffsetClock(startInstant: Instant): Clock {
  const offsetMs = startInstant - systemClock.getNow();
  return { ...systemClock, getNow: () => systemClock.getNow() + offsetMs };
}
