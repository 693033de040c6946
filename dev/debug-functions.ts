import { router } from 'expo-router';
import { openDatabaseAsync } from 'expo-sqlite';

import { USER_DATABASE_NAME } from '@/lib/adapters/sqlite/open-repositories';
import type { AlarmNotification } from '@/lib/ports/alarm-scheduler';
import type { Services } from '@/lib/ports/services';

/** Adds functions to `window`, for the browser console, tests and benchmarks. */
export function exposeDebugFunctions(services: Services, getPendingAlarms: () => AlarmNotification[]): void {
  Object.assign(window, {
    pendingAlarms: () => getPendingAlarms().map(({ at, title, body, sound }) => ({ at, title, body, sound })),
    openRoute: (path: string) => router.replace(path),
    async waitForWrites() {
      // This read is queued behind every earlier write, batched tasbih writes included.
      await services.tasbih.listCounters();
    },
    async runSql(sql: string, databaseName = USER_DATABASE_NAME) {
      const database = await openDatabaseAsync(databaseName);
      return database.getAllAsync(sql);
    },
  });
}
