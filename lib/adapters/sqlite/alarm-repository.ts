import { completeAlarms } from '@/lib/domain/alarms/alarm';
import type { AlarmRepository } from '@/lib/ports/alarm-repository';

import { buildUpsert, type UserDatabase } from './user-database';

interface AlarmRow {
  kind: string;
  enabled: number;
  /** One digit per weekday, such as `0123456`. */
  weekdays: string;
}

export function createAlarmRepository(database: UserDatabase): AlarmRepository {
  return {
    async loadAlarms() {
      const rows = await database.readRows<AlarmRow>('SELECT * FROM alarms');
      return completeAlarms(
        rows.map((row) => ({ ...row, enabled: row.enabled === 1, weekdays: Array.from(row.weekdays, Number) })),
      );
    },
    saveAlarm: (alarm) =>
      database.commitStatements(buildUpsert('alarms', { ...alarm, weekdays: alarm.weekdays.join('') })),
    saveScheduledIds: (idsByKind) =>
      database.commitStatements(
        { sql: `UPDATE alarms SET scheduledIds = '[]'`, parameters: [] },
        ...Array.from(idsByKind, ([kind, ids]) => ({
          sql: 'UPDATE alarms SET scheduledIds = ? WHERE kind = ?',
          parameters: [JSON.stringify(ids), kind],
        })),
      ),
  };
}
