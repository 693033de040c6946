/** Records every call, and keeps the pending set as the system would. */
export function createFakeScheduler(permissions = {}) {
  const pendingById = new Map();
  const tapListeners = new Set();

  const scheduler = {
    calls: [],
    maxPendingCount: 0,
    /** Awaited before each schedule and cancel. Tests replace it to add a delay or a failure. */
    beforeChange: async (_id) => {},
    permissions: {
      canNotify: true,
      canPrompt: false,
      canScheduleExact: true,
      blockedSounds: [],
      isDoNotDisturbOn: false,
      ...permissions,
    },
    getPendingAlarms: () => [...pendingById.values()].sort((first, second) => first.at - second.at),
    tapNotification: (path) => tapListeners.forEach((listener) => listener(path)),

    createChannels: async () => scheduler.calls.push('createChannels'),
    getPermissions: async () => ({ ...scheduler.permissions }),
    requestNotificationPermission: async () => scheduler.calls.push('requestNotificationPermission'),
    requestExactPermission: async () => scheduler.calls.push('requestExactPermission'),
    openSystemSettings: async () => scheduler.calls.push('openSystemSettings'),
    listPending: async () => [...pendingById.values()],
    async scheduleNotification(notification) {
      await scheduler.beforeChange(notification.id);
      scheduler.calls.push(`schedule ${notification.id}`);
      pendingById.set(notification.id, notification);
      scheduler.maxPendingCount = Math.max(scheduler.maxPendingCount, pendingById.size);
    },
    async cancelNotification(id) {
      await scheduler.beforeChange(id);
      scheduler.calls.push(`cancel ${id}`);
      pendingById.delete(id);
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
  return scheduler;
}
