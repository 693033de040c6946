import type { TasbihRepository } from '@/lib/ports/tasbih-repository';

import { buildDelete, buildUpsert, type UserDatabase } from './user-database';

export function createTasbihRepository(database: UserDatabase): TasbihRepository {
  return {
    listCounters: () => database.readRows('SELECT * FROM tasbih_counters ORDER BY updatedAt DESC'),
    saveCounter: (counter) => database.commitStatements(buildUpsert('tasbih_counters', { ...counter })),
    deleteCounter: (id) => database.commitStatements(buildDelete('tasbih_counters', id)),
  };
}
