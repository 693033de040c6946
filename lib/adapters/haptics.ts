import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '@/lib/ports/device';

export const haptics: Haptics = {
  vibrateLightly() {
    impactAsync(ImpactFeedbackStyle.Light).catch(console.warn);
  },
  vibrateForSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(console.warn);
  },
};
