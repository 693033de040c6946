import path from 'node:path';

import { createUserRepositories } from '@/lib/adapters/sqlite/repositories';
import { NewerDatabaseError } from '@/lib/ports/storage-errors';
import { choosePlace, deleteSavedPlace } from '@/lib/store/places';
import { updateSettings } from '@/lib/store/settings';
import { selectTimetable } from '@/lib/store/timetable';
import { retryFailedWrites } from '@/lib/store/writes';

import { openDatabaseCopy, openNodeDatabase } from '../stand-ins/node-database';
import { createRuntimeWithAlarms } from '../support/alarms';
import { createTestRuntime, findPlace } from '../support/test-runtime';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('a fresh install holds no user records', async () => {
  const { userDatabase } = await createTestRuntime({ place: null, language: null });
  const tables = await userDatabase.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const rows = await Promise.all(tables.map(({ name }) => userDatabase.getAllAsync(`SELECT * FROM ${name}`)));
  expect(rows).toEqual(Array(7).fill([]));
});

test('an unknown stored method returns to automatic, and the other settings are kept', async () => {
  const { services, userDatabase } = await createTestRuntime();
  await userDatabase.execAsync("UPDATE settings SET method = 'tehran', asrSchool = 'standard', hijriOffset = 0");
  const expected = { method: null, asrSchool: 'standard', hijriOffset: 0, language: 'en' };
  expect(await services.settings.loadSettings()).toMatchObject(expected);
});

test('a deleted saved place stays deleted', async () => {
  const { services, store } = await createTestRuntime();
  await store.dispatch(choosePlace(await findPlace('london')));
  await store.dispatch(deleteSavedPlace('district:dhaka'));
  const { saved } = await services.places.loadPlaces();
  expect(saved.map(({ name }) => name.en)).toEqual(['London']);
});

describe('a database from a newer release', () => {
  async function createNewerDatabase() {
    const { userDatabase } = await createTestRuntime();
    await userDatabase.execAsync('PRAGMA user_version = 99');
    return userDatabase;
  }

  test('is refused', async () => {
    await expect(createUserRepositories(await createNewerDatabase(), 'test')).rejects.toThrow(NewerDatabaseError);
  });

  test('keeps its records', async () => {
    const database = await createNewerDatabase();
    await createUserRepositories(database, 'test').catch(() => {});
    expect(await database.getAllAsync('SELECT id FROM locations')).toEqual([{ id: 'district:dhaka' }]);
  });
});

test('a failed migration is rolled back', async () => {
  const database = openNodeDatabase();
  await database.execAsync('CREATE TABLE bookmarks (conflicting)');
  await createUserRepositories(database, 'test').catch(() => {});
  expect(await database.getAllAsync('SELECT name FROM sqlite_schema')).toEqual([{ name: 'bookmarks' }]);
});

describe('a failed write', () => {
  async function failSettingsWrite() {
    const runtime = await createTestRuntime();
    await runtime.userDatabase.execAsync('PRAGMA query_only = ON');
    await runtime.store.dispatch(updateSettings({ precautionMin: 3 }));
    await runtime.userDatabase.execAsync('PRAGMA query_only = OFF');
    return runtime;
  }

  test('is reported, and the value stays in memory', async () => {
    const { store } = await failSettingsWrite();
    expect(store.getState()).toMatchObject({ settings: { precautionMin: 3 }, writes: { failedKeys: ['settings'] } });
  });

  test('is stored by a retry', async () => {
    const { store, services } = await failSettingsWrite();
    await store.dispatch(retryFailedWrites());
    expect((await services.settings.loadSettings()).precautionMin).toBe(3);
  });

  test('is no longer reported after a later write of the same record', async () => {
    const { store } = await failSettingsWrite();
    await store.dispatch(updateSettings({ theme: 'dark' }));
    expect(store.getState().writes.failedKeys).toEqual([]);
  });
});

describe('the DayTimes cache', () => {
  async function fillCache() {
    const runtime = await createRuntimeWithAlarms({ fajr: {} });
    return { ...runtime, cache: runtime.services.dayTimesCache, timetable: selectTimetable(runtime.store.getState()) };
  }

  test('holds the days that the planner read, unchanged', async () => {
    const { cache, timetable } = await fillCache();
    const [firstDay] = await cache.loadDays(timetable);
    expect(firstDay).toEqual(timetable.getDay(firstDay.date));
  });

  test('has nothing for other settings', async () => {
    const { cache, timetable } = await fillCache();
    expect(await cache.loadDays({ ...timetable, settings: { ...timetable.settings, ishraqWaitMin: 20 } })).toEqual([]);
  });

  test('has nothing for other coordinates under the same place id', async () => {
    const { cache, timetable } = await fillCache();
    expect(await cache.loadDays({ ...timetable, place: { ...timetable.place, lon: 90.5 } })).toEqual([]);
  });

  test('has nothing for another build', async () => {
    const { userDatabase, timetable } = await fillCache();
    const { dayTimesCache } = await createUserRepositories(userDatabase, 'next build');
    expect(await dayTimesCache.loadDays(timetable)).toEqual([]);
  });
});

describe('the user database of release 1.0.0', () => {
  function openFixture() {
    return createUserRepositories(openDatabaseCopy(path.join(__dirname, '../fixtures/user-1.0.0.db')), 'test');
  }

  test('keeps its settings', async () => {
    expect(await (await openFixture()).settings.loadSettings()).toMatchObject({
      method: 'mwl',
      asrSchool: 'standard',
      hijriOffset: 1,
      precautionMin: null,
      hijriAtSunset: true,
      useOfficialCalendar: false,
      ishraqWaitMin: 20,
      alarmSound: 'beep',
      alarmsPausedUntil: 1800000000000,
      language: 'en',
      theme: 'dark',
      readerScalePercent: 140,
    });
  });

  test('keeps its places', async () => {
    expect(await (await openFixture()).places.loadPlaces()).toMatchObject({
      current: { source: 'gps', lat: 24.9, lon: 91.87, tz: 'Asia/Dhaka', district: 'sylhet', name: { bn: 'সিলেট' } },
      saved: [{ source: 'gps' }, { id: 'city:2643743', tz: 'Europe/London' }, { id: 'district:dhaka' }],
    });
  });

  test('keeps its alarms', async () => {
    expect(await (await openFixture()).alarms.loadAlarms()).toMatchObject({
      fajr: { enabled: true, offsetMin: -10, sound: 'adhan' },
      chasht: { enabled: true, clockMinute: 630, weekdays: [0, 1, 2, 3, 4] },
      sehri: { enabled: false, offsetMin: -30, sound: 'silent' },
    });
  });

  test('keeps its tasbih counters', async () => {
    expect(await (await openFixture()).tasbih.listCounters()).toMatchObject([
      { name: 'দরুদ', count: 1234, target: 100 },
      { name: null, count: 7, target: 33 },
    ]);
  });

  test('keeps its bookmarks', async () => {
    expect(await (await openFixture()).bookmarks.listBookmarks()).toMatchObject([
      { type: 'article', refId: 'duha' },
      { type: 'dua', refId: 'before-sleep' },
      { type: 'verse', refId: '2:255' },
    ]);
  });

  test('keeps its reading position', async () => {
    expect(await (await openFixture()).bookmarks.loadReadingPosition()).toEqual({ surah: 18, verse: 10 });
  });
});
