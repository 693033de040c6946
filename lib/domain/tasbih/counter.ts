import type { Instant } from '../time/instant';

export interface TasbihCounter {
  id: string;
  /** Null for the one count that has not been saved under a name. */
  name: string | null;
  count: number;
  target: number;
  updatedAt: Instant;
}
