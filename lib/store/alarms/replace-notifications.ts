import { HOUR_MS, type Instant, MINUTE_MS, SECOND_MS } from '@/lib/domain/time/instant';
import { TEST_ALARM_ID } from '@/lib/i18n/notifications';
import type { AlarmNotification, DeliveryPermissions, PendingNotification } from '@/lib/ports/alarm-scheduler';
import type { Services } from '@/lib/ports/services';

/** A date that has passed when the system receives it removes the pending notification of that id. */
const MIN_SCHEDULING_LEAD_MS = 5 * SECOND_MS;

/** Whether a pending notification that was due at `at` can still arrive. Android defers inexact alarms up to an hour. */
export function isAwaitingDelivery(at: Instant, now: Instant, { canScheduleExact }: DeliveryPermissions): boolean {
  const maxDelayMs = canScheduleExact ? MINUTE_MS : HOUR_MS;
  return at <= now && now - at < maxDelayMs;
}

/** Replaces `pending` with `notifications`, and keeps a test alarm. Returns the ids that the scheduler rejected. */
export async function replaceNotifications(
  pending: PendingNotification[],
  notifications: AlarmNotification[],
  { scheduler, clock }: Services,
): Promise<Set<string>> {
  const failedIds = new Set<string>();
  function recordFailure(id: string, error: unknown): void {
    console.warn(`Updating notification "${id}" failed.`, error);
    failedIds.add(id);
  }

  // Cancel first, so that the pending count never passes the system's limit.
  const expectedTimes = new Map(notifications.map(({ id, at }) => [id, at]));
  for (const { id, at } of pending) {
    if (id === TEST_ALARM_ID || at === expectedTimes.get(id)) continue;
    await scheduler.cancelNotification(id).catch((error) => recordFailure(id, error));
  }
  // Pending ids are scheduled again too, because Android still lists the alarms that a force-stop wiped.
  for (const notification of notifications) {
    if (notification.at < clock.getNow() + MIN_SCHEDULING_LEAD_MS) continue;
    await scheduler.scheduleNotification(notification).catch((error) => recordFailure(notification.id, error));
  }
  return failedIds;
}
