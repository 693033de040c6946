import type { Instant } from '@/lib/domain/time/instant';

export interface Clock {
  getNow(): Instant;
  /** The device's current IANA time zone. */
  getTimeZone(): string;
}
