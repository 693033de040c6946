import type { TimelineState } from '../prayer/timeline';

export type DuaOccasion = 'morning' | 'afterPrayer' | 'evening' | 'bedtime';

/** The group of the Masnun category that holds each occasion's duas. */
export const OCCASION_GROUP_IDS: Record<DuaOccasion, string> = {
  morning: 'morning-evening',
  afterPrayer: 'after-prayer',
  evening: 'morning-evening',
  bedtime: 'before-sleep',
};

const OCCASIONS_BY_PRAYER = {
  fajr: 'morning',
  dhuhr: 'afterPrayer',
  asr: 'evening',
  maghrib: 'evening',
  isha: 'bedtime',
} as const;

/** `currentPrayer` is null only between sunrise and Dhuhr. */
export function getDuaOccasion({ currentPrayer }: TimelineState): DuaOccasion {
  return currentPrayer ? OCCASIONS_BY_PRAYER[currentPrayer.kind] : 'morning';
}
