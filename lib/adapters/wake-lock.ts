import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '@/lib/ports/device';

const WAKE_LOCK_TAG = 'prohor';

export const wakeLock: WakeLock = {
  acquire() {
    activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(console.warn);
    return () => {
      deactivateKeepAwake(WAKE_LOCK_TAG).catch(console.warn);
    };
  },
};
