export interface Sharing {
  shareText(text: string): Promise<void>;
}

/** Feedback is best effort: these never throw. */
export interface Haptics {
  vibrateLightly(): void;
  vibrateForSuccess(): void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire(): () => void;
}
