import { DEFAULT_SETTINGS, parseSettings } from '@/lib/domain/settings/settings';
import type { SettingsRepository } from '@/lib/ports/settings-repository';

import type { SqlValue } from './sql-database';
import { buildUpsert, type UserDatabase } from './user-database';

export function createSettingsRepository(database: UserDatabase): SettingsRepository {
  return {
    async loadSettings() {
      const [row] = await database.readRows<Record<string, SqlValue>>('SELECT * FROM settings');
      if (!row) return DEFAULT_SETTINGS;
      return parseSettings({
        ...row,
        hijriAtSunset: row.hijriAtSunset === 1,
        useOfficialCalendar: row.useOfficialCalendar !== 0,
      });
    },
    saveSettings: (settings) => database.commitStatements(buildUpsert('settings', { id: 1, ...settings })),
  };
}
