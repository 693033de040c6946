import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { ALARM_SOUNDS, type AlarmSound } from '@/lib/domain/settings/settings';
import type { AlarmScheduler } from '@/lib/ports/alarm-scheduler';

/** Android fixes a channel's sound when it is created. Increase this when a sound file or a channel option changes. */
const CHANNEL_VERSION = 1;

/** Android's NotificationManager.INTERRUPTION_FILTER_ALL. Higher values are Do Not Disturb modes. */
const INTERRUPTION_FILTER_ALL = 1;

/** The file name of each sound in the native bundle. A sound that the build lacks is absent. */
export type SoundFileNames = Partial<Record<AlarmSound, string>>;

function getChannelId(sound: AlarmSound): string {
  return `${sound}_v${CHANNEL_VERSION}`;
}

function isChannelBlocked(sound: AlarmSound, channels: Notifications.NotificationChannel[]): boolean {
  const channel = channels.find(({ id }) => id === getChannelId(sound));
  if (!channel) return false;
  if (sound === 'silent') return channel.importance === Notifications.AndroidImportance.NONE;
  return channel.importance < Notifications.AndroidImportance.DEFAULT || channel.sound === null;
}

/** Call at module scope of the entry, so that an alarm also shows and sounds while the app is open. */
export function enableForegroundAlarms(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

export function createAlarmScheduler(soundFileNames: SoundFileNames): AlarmScheduler {
  // A channel created for a missing file would keep the system's default sound in every later build.
  const availableSounds = ALARM_SOUNDS.filter((sound) => sound === 'silent' || soundFileNames[sound]);

  return {
    async createChannels(channelNames) {
      for (const sound of availableSounds) {
        await Notifications.setNotificationChannelAsync(getChannelId(sound), {
          name: channelNames[sound],
          importance: Notifications.AndroidImportance.HIGH,
          sound: soundFileNames[sound] ?? null,
          enableVibrate: sound !== 'silent',
          audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
        });
      }
    },

    async getPermissions() {
      const [permission, exactPermission, channels] = await Promise.all([
        Notifications.getPermissionsAsync(),
        Notifications.getExactAlarmPermissionsAsync(),
        Notifications.getNotificationChannelsAsync(),
      ]);
      return {
        // On Android `granted` can stay true while notifications are switched off; `status` does not.
        canNotify: permission.status === 'granted',
        canPrompt: permission.canAskAgain && !permission.granted,
        canScheduleExact: exactPermission.granted,
        blockedSounds: availableSounds.filter(
          (sound) => isChannelBlocked(sound, channels) || (sound !== 'silent' && permission.ios?.allowsSound === false),
        ),
        isDoNotDisturbOn: (permission.android?.interruptionFilter ?? 0) > INTERRUPTION_FILTER_ALL,
      };
    },

    async requestNotificationPermission() {
      await Notifications.requestPermissionsAsync();
    },

    async requestExactPermission() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },

    openSystemSettings: () => Linking.openSettings(),

    async listPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({ id: identifier, at: Number(content.data?.at) }));
    },

    async scheduleNotification({ id, at, title, body, sound, path }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          // `at` is repeated here because iOS reports a date trigger back as an interval.
          data: { path, at },
          sound: soundFileNames[sound] ?? false,
          priority: Notifications.AndroidNotificationPriority.HIGH,
          interruptionLevel: 'timeSensitive',
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: getChannelId(sound),
          delivery: 'alarmClock',
        },
      });
    },

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(path);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
