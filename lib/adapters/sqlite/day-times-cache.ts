import { formatIsoDate } from '@/lib/domain/time/civil-date';
import type { CalculationInputs, DayTimesCache } from '@/lib/ports/day-times-cache';

import { buildUpsert, type UserDatabase } from './user-database';

/** `buildVersion` must change whenever the calculation or the bundled district data does. */
export function createDayTimesCache(database: UserDatabase, buildVersion: string): DayTimesCache {
  function getInputKey({ place, settings }: CalculationInputs): string {
    return JSON.stringify([buildVersion, place.lat, place.lon, place.tz, place.district, settings]);
  }

  return {
    async loadDays(inputs) {
      const sql = 'SELECT times FROM day_times WHERE inputKey = ?';
      const rows = await database.readRows<{ times: string }>(sql, [getInputKey(inputs)]);
      return rows.map((row) => JSON.parse(row.times));
    },
    replaceDays(inputs, days) {
      const keyColumns = { locationId: inputs.place.id, inputKey: getInputKey(inputs) };
      const rows = days.map((day) => ({ ...keyColumns, date: formatIsoDate(day.date), times: JSON.stringify(day) }));
      return database.commitStatements(
        { sql: 'DELETE FROM day_times', parameters: [] },
        buildUpsert('day_times', ...rows),
      );
    },
  };
}
