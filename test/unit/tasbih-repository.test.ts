import { setTimeout as sleep } from 'node:timers/promises';

import { createTasbihRepository } from '@/lib/adapters/sqlite/tasbih-repository';
import { createUserDatabase } from '@/lib/adapters/sqlite/user-database';

import { openNodeDatabase } from '../stand-ins/node-database';

const COMMIT_DELAY_MS = 100;
const COUNTER = { id: 'counter:1', name: null, count: 0, target: 33, updatedAt: 1 };

async function openRepository(connection = openNodeDatabase()) {
  return createTasbihRepository(await createUserDatabase(connection));
}

function openSlowConnection() {
  const connection = openNodeDatabase();
  const withTransactionAsync = jest.fn(async (task) => {
    await sleep(COMMIT_DELAY_MS);
    await connection.withTransactionAsync(task);
  });
  return { ...connection, withTransactionAsync };
}

/** Saves counts 1 to `tapCount`, each in a microtask of its own, and waits only for the last write. */
async function saveTaps(repository, tapCount) {
  let lastWrite;
  for (let count = 1; count <= tapCount; count++) {
    lastWrite = repository.saveCounter({ ...COUNTER, count });
    await Promise.resolve();
  }
  await lastWrite;
}

test('1,000 fast taps against a slow store are restored after a restart', async () => {
  const connection = openSlowConnection();
  await saveTaps(await openRepository(connection), 1000);

  const restartedRepository = await openRepository(connection);

  expect(await restartedRepository.listCounters()).toEqual([{ ...COUNTER, count: 1000 }]);
});

test('taps during a commit share the next commit', async () => {
  const connection = openSlowConnection();
  const repository = await openRepository(connection);
  connection.withTransactionAsync.mockClear();

  await saveTaps(repository, 1000);

  expect(connection.withTransactionAsync).toHaveBeenCalledTimes(2);
});

test('a read sees earlier writes, the most recently updated first', async () => {
  const repository = await openRepository(openSlowConnection());
  const laterCounter = { ...COUNTER, id: 'counter:2', name: "দরুদ '%", updatedAt: 2 };
  repository.saveCounter(COUNTER);
  repository.saveCounter(laterCounter);
  expect(await repository.listCounters()).toEqual([laterCounter, COUNTER]);
});

test('a pending save does not restore a deleted counter', async () => {
  const repository = await openRepository();
  await Promise.all([repository.saveCounter(COUNTER), repository.deleteCounter(COUNTER.id)]);
  expect(await repository.listCounters()).toEqual([]);
});

test('a failed commit does not block later writes', async () => {
  const connection = openNodeDatabase();
  const repository = await openRepository(connection);
  await connection.execAsync('PRAGMA query_only = ON');
  await expect(repository.saveCounter({ ...COUNTER, count: 1 })).rejects.toThrow();
  await connection.execAsync('PRAGMA query_only = OFF');

  await repository.saveCounter({ ...COUNTER, count: 2 });

  expect(await repository.listCounters()).toMatchObject([{ count: 2 }]);
});
