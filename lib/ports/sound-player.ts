import type { AlarmSound } from '@/lib/domain/settings/settings';

export interface SoundPlayer {
  /** Whether this build contains the adhan recording. */
  hasAdhan: boolean;
  /** Plays `sound` once and then calls `onEnd`. The returned function stops it and frees the player. */
  playSound(sound: Exclude<AlarmSound, 'silent'>, onEnd: () => void): () => void;
}
