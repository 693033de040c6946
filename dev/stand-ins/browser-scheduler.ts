import type { AlarmNotification, AlarmScheduler } from '@/lib/ports/alarm-scheduler';
import type { Clock } from '@/lib/ports/clock';
import type { SoundPlayer } from '@/lib/ports/sound-player';

import type { Scenario } from '../scenario';
import { showToast } from '../toast';

const POLL_INTERVAL_MS = 250;
const PERMISSION_STORAGE_KEY = 'notificationsAllowed';

interface BrowserScheduler extends AlarmScheduler {
  getPendingAlarms(): AlarmNotification[];
}

/** Shows and sounds alarms while the page is open. `confirm` dialogs stand in for the system's settings pages. */
export function createBrowserScheduler(scenario: Scenario, clock: Clock, soundPlayer: SoundPlayer): BrowserScheduler {
  const pendingById = new Map<string, AlarmNotification>();
  const tapListeners = new Set<(path: string) => void>();
  const isDenied = scenario.notifications === 'denied';
  const wasAllowed = scenario.place !== undefined || localStorage.getItem(PERMISSION_STORAGE_KEY) !== null;
  let canNotify = wasAllowed && !isDenied;
  let canScheduleExact = scenario.notifications !== 'inexact';

  function allowNotifications(): void {
    canNotify = true;
    localStorage.setItem(PERMISSION_STORAGE_KEY, 'true');
  }

  function presentNotification({ title, body, sound, path }: AlarmNotification): void {
    const stopSound = sound === 'silent' ? undefined : soundPlayer.playSound(sound, () => {});
    function handleClick(): void {
      stopSound?.();
      tapListeners.forEach((listener) => listener(path));
    }
    showToast({ title, body, testId: 'notification', onClick: handleClick });
  }

  if (canNotify) allowNotifications();
  setInterval(() => {
    for (const notification of pendingById.values()) {
      if (notification.at > clock.getNow()) continue;
      pendingById.delete(notification.id);
      if (canNotify) presentNotification(notification);
    }
  }, POLL_INTERVAL_MS);

  return {
    createChannels: async () => {},
    getPermissions: async () => ({
      canNotify,
      canPrompt: !canNotify && !isDenied,
      canScheduleExact,
      blockedSounds: [],
      isDoNotDisturbOn: false,
    }),
    requestNotificationPermission: async () => allowNotifications(),
    async requestExactPermission() {
      canScheduleExact = confirm('System settings: allow exact alarms?');
    },
    async openSystemSettings() {
      if (confirm('System settings: allow notifications?')) allowNotifications();
    },
    getPendingAlarms: () => [...pendingById.values()].sort((first, second) => first.at - second.at),
    listPending: async () => [...pendingById.values()],
    async scheduleNotification(notification) {
      pendingById.set(notification.id, notification);
    },
    async cancelNotification(id) {
      pendingById.delete(id);
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
