import type { AlarmSound } from '@/lib/domain/settings/settings';
import type { Instant } from '@/lib/domain/time/instant';

export interface AlarmNotification {
  id: string;
  at: Instant;
  title: string;
  body: string;
  sound: AlarmSound;
  /** The route that a tap opens. */
  path: string;
}

export type PendingNotification = Pick<AlarmNotification, 'id' | 'at'>;

export interface DeliveryPermissions {
  canNotify: boolean;
  /** False once only the system settings can grant `canNotify`. */
  canPrompt: boolean;
  canScheduleExact: boolean;
  /** Sounds that the user has muted or switched off in the system settings. */
  blockedSounds: AlarmSound[];
  isDoNotDisturbOn: boolean;
}

export interface AlarmScheduler {
  /** Creates or renames one Android channel per sound. Must precede the permission prompt and scheduling. */
  createChannels(channelNames: Record<AlarmSound, string>): Promise<void>;
  getPermissions(): Promise<DeliveryPermissions>;
  requestNotificationPermission(): Promise<void>;
  /** Opens the system page and resolves when the user returns. */
  requestExactPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Includes notifications that are due but not yet delivered. */
  listPending(): Promise<PendingNotification[]>;
  /** Replaces a pending notification with the same id. */
  scheduleNotification(notification: AlarmNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Reports each tap's `path`, including the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
