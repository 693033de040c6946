import type { Alarm, AlarmKind, Alarms } from '@/lib/domain/alarms/alarm';

export interface AlarmRepository {
  loadAlarms(): Promise<Alarms>;
  saveAlarm(alarm: Alarm): Promise<void>;
  /** Replaces the `scheduledIds` of every stored alarm. */
  saveScheduledIds(idsByKind: Map<AlarmKind, string[]>): Promise<void>;
}
