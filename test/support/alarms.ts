import { formatIsoDate } from '@/lib/domain/time/civil-date';
import { getCivilDate } from '@/lib/domain/time/time-zone';
import { updateAlarm } from '@/lib/store/alarms/alarms';
import { formatClockTime } from '@/scripts/format-clock-time';

import { createTestRuntime } from './test-runtime';

/** Resolves once every queued reschedule has run. It starts none itself. */
export function waitForScheduler({ store }) {
  return store.dispatch(async (_dispatch, _getState, { schedulerQueue }) => {
    do await new Promise((resolve) => setImmediate(resolve));
    while (schedulerQueue.activeCount + schedulerQueue.pendingCount > 0);
  });
}

export async function dispatchAndWait(runtime, action) {
  await runtime.store.dispatch(action);
  await waitForScheduler(runtime);
}

/** A runtime with the alarms in `changesByKind` enabled and scheduled. */
export async function createRuntimeWithAlarms(changesByKind, options) {
  const runtime = await createTestRuntime(options);
  for (const [kind, changes] of Object.entries(changesByKind)) {
    await runtime.store.dispatch(updateAlarm(kind, { enabled: true, ...changes }));
  }
  await waitForScheduler(runtime);
  return runtime;
}

/** The pending notifications, each with `localTime` as `YYYY-MM-DD HH:mm` in the current place's zone. */
export function listPending({ services, store }) {
  const { tz } = store.getState().places.current;
  return services.scheduler.getPendingAlarms().map((notification) => {
    const clockTime = formatClockTime(notification.at, tz);
    return { ...notification, localTime: `${formatIsoDate(getCivilDate(notification.at, tz))} ${clockTime}` };
  });
}

export async function getFirstNotification(changesByKind, options) {
  return listPending(await createRuntimeWithAlarms(changesByKind, options))[0];
}
