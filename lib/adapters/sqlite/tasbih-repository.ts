import pLimit from 'p-limit';

import type { TasbihCounter } from '@/lib/domain/tasbih/counter';
import type { TasbihRepository } from '@/lib/ports/tasbih-repository';

import { buildDelete, buildUpsert, type SqlStatement, type UserDatabase } from './user-database';

export function createTasbihRepository(database: UserDatabase): TasbihRepository {
  const enqueue = pLimit(1);
  const pendingStatementsById = new Map<string, SqlStatement>();
  let pendingCommit: Promise<void> | null = null;

  function commitPendingStatements(): Promise<void> {
    const statements = [...pendingStatementsById.values()];
    pendingStatementsById.clear();
    pendingCommit = null;
    return database.commitStatements(...statements);
  }

  /** Writes that arrive during a commit share the next one, so fast taps on slow storage build no backlog. */
  function enqueueWrite(id: string, statement: SqlStatement): Promise<void> {
    pendingStatementsById.set(id, statement);
    pendingCommit ??= enqueue(commitPendingStatements);
    return pendingCommit;
  }

  return {
    listCounters: () =>
      enqueue(() => database.readRows<TasbihCounter>('SELECT * FROM tasbih_counters ORDER BY updatedAt DESC')),
    saveCounter: (counter) => enqueueWrite(counter.id, buildUpsert('tasbih_counters', { ...counter })),
    deleteCounter: (id) => enqueueWrite(id, buildDelete('tasbih_counters', id)),
  };
}
