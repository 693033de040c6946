/**
 * The public functions of expo-notifications that the adapter calls, behaving as the library's Kotlin and Swift source
 * does. `device` is the system behind them.
 */

export const AndroidImportance = { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6 };
export const AndroidAudioUsage = { ALARM: 4 };
export const AndroidNotificationPriority = { HIGH: 'high' };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const IOS_PENDING_LIMIT = 64;
const INEXACT_DELAY_MS = 40 * 60_000;

export const device = {
  reset(platform, now) {
    Object.assign(device, {
      platform,
      now,
      permission: { status: 'denied', granted: false, canAskAgain: true },
      canScheduleExact: true,
      grantsExactOnRequest: false,
      channels: new Map(),
      /** The library's own record. On Android it outlives the system's alarms. */
      storedRequests: new Map(),
      systemAlarms: new Map(),
      delivered: [],
      lastResponse: null,
      responseListeners: new Set(),
    });
  },

  forceStop: () => device.systemAlarms.clear(),

  /** Delivers every alarm up to `instant` without running any app code. */
  advanceTo(instant) {
    device.now = instant;
    for (const [id, alarm] of device.systemAlarms) {
      if (alarm.at > instant) continue;
      const { content, trigger } = device.storedRequests.get(id);
      removeRequest(id);
      const sound = device.platform === 'android' ? device.channels.get(trigger.channelId)?.soundFile : content.sound;
      if (device.permission.status === 'granted') device.delivered.push({ ...content, ...alarm, sound });
    }
  },

  tapNotification(content) {
    device.lastResponse = { notification: { request: { content } } };
    device.responseListeners.forEach((listener) => listener(device.lastResponse));
  },
};

function removeRequest(id) {
  device.storedRequests.delete(id);
  device.systemAlarms.delete(id);
}

export async function scheduleNotificationAsync(request) {
  const { identifier, trigger } = request;
  if (trigger.date <= device.now && device.platform === 'ios') throw new Error('time interval must be greater than 0');
  removeRequest(identifier);
  if (trigger.date <= device.now) return;

  // ExpoSchedulingDelegate.setupAlarm falls back to an inexact alarm without an error.
  const isExact = device.platform === 'ios' || device.canScheduleExact;
  device.storedRequests.set(identifier, request);
  device.systemAlarms.set(identifier, {
    at: isExact ? trigger.date : trigger.date + INEXACT_DELAY_MS,
    isAlarmClock: isExact && trigger.delivery === 'alarmClock',
  });
  if (device.platform === 'ios' && device.storedRequests.size > IOS_PENDING_LIMIT) {
    removeRequest(device.storedRequests.keys().next().value);
  }
}

export async function cancelScheduledNotificationAsync(id) {
  removeRequest(id);
}

export async function getAllScheduledNotificationsAsync() {
  return [...device.storedRequests.values()];
}

/** Only the name of an existing channel can change. */
export async function setNotificationChannelAsync(id, { name, importance, sound }) {
  if (device.platform !== 'android') return;
  device.channels.set(id, {
    id,
    importance,
    soundFile: sound,
    sound: sound && 'custom',
    ...device.channels.get(id),
    name,
  });
}

export async function getNotificationChannelsAsync() {
  return [...device.channels.values()];
}

export async function getPermissionsAsync() {
  return device.permission;
}

/** Android 13 shows no prompt until a channel exists. */
export async function requestPermissionsAsync() {
  if (device.platform === 'android' && device.channels.size === 0) return;
  device.permission = { status: 'granted', granted: true, canAskAgain: true };
}

export async function getExactAlarmPermissionsAsync() {
  return { granted: device.platform === 'ios' || device.canScheduleExact };
}

export async function requestExactAlarmPermissionsAsync() {
  device.canScheduleExact = device.grantsExactOnRequest;
}

export function addNotificationResponseReceivedListener(listener) {
  device.responseListeners.add(listener);
  return { remove: () => device.responseListeners.delete(listener) };
}

export function getLastNotificationResponse() {
  return device.lastResponse;
}

export function clearLastNotificationResponse() {
  device.lastResponse = null;
}
