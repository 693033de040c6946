import { isInRange } from '../integer-range';
import { parseWholeNumberInRange } from '../text/digits';
import type { Instant } from '../time/instant';

export interface TasbihCounter {
  id: string;
  /** Null for the one count that has not been saved under a name. */
  name: string | null;
  count: number;
  target: number;
  updatedAt: Instant;
}

export const DEFAULT_TARGET = 33;
export const PRESET_TARGETS = [DEFAULT_TARGET, 99, 100];
export const TARGET_RANGE = { min: 1, max: 9999 };
export const NAME_LENGTH_RANGE = { min: 1, max: 40 };

interface RoundProgress {
  completedRounds: number;
  /** From 0 to the target. It stays at the target until the next tap starts a new round. */
  countInRound: number;
  isTargetReached: boolean;
}

export function getRoundProgress({ count, target }: TasbihCounter): RoundProgress {
  const isTargetReached = count > 0 && count % target === 0;
  return {
    completedRounds: Math.floor(count / target),
    countInRound: isTargetReached ? target : count % target,
    isTargetReached,
  };
}

/** Accepts Bangla or Latin digits. Returns null unless `text` is a whole number in `TARGET_RANGE`. */
export function parseTarget(text: string): number | null {
  return parseWholeNumberInRange(text, TARGET_RANGE);
}

/** Returns the trimmed name, or null if its length is outside `NAME_LENGTH_RANGE`. Vowel signs and joiners do not count. */
export function parseCounterName(text: string): string | null {
  const name = text.trim();
  return isInRange([...name.replace(/[\p{M}\p{Cf}]/gu, '')].length, NAME_LENGTH_RANGE) ? name : null;
}
