import { createScriptedCompass } from '@/dev/stand-ins/scripted-compass';
import { createContentRepositories, createUserRepositories } from '@/lib/adapters/sqlite/repositories';
import { loadStore } from '@/lib/store/store';

import { createFakeScheduler } from '../stand-ins/fake-scheduler';
import { openBuiltContentDatabase, openNodeDatabase } from '../stand-ins/node-database';

const contentRepositories = createContentRepositories(openBuiltContentDatabase());

export async function findPlace(query) {
  const [place] = await contentRepositories.placeSearch.search(query);
  return place;
}

/**
 * The app's services and store on real SQLite, with stand-ins for the device. `place` is a search query, or null for a
 * fresh install. Pass an earlier runtime's `userDatabase` with `place: null` and `language: null` to restart the app.
 */
export async function createTestRuntime({
  now = '2027-01-15T10:00:00+06:00',
  place = 'dhaka',
  language = 'en',
  userDatabase = openNodeDatabase(),
  ...serviceOverrides
} = {}) {
  const clock = {
    now: Date.parse(now),
    timeZone: 'Asia/Dhaka',
    getNow: () => clock.now,
    getTimeZone: () => clock.timeZone,
  };
  const services = {
    ...(await createUserRepositories(userDatabase, 'test')),
    ...contentRepositories,
    clock,
    location: { requestPermission: async () => false, getFix: jest.fn() },
    compass: createScriptedCompass(),
    scheduler: createFakeScheduler(),
    soundPlayer: { hasAdhan: true, playSound: jest.fn(() => () => {}) },
    haptics: { vibrateLightly: jest.fn(), vibrateForSuccess: jest.fn() },
    sharing: { shareText: jest.fn(async () => {}) },
    wakeLock: { acquire: jest.fn(() => () => {}) },
    ...serviceOverrides,
  };
  if (language) await services.settings.saveSettings({ ...(await services.settings.loadSettings()), language });
  if (place) await services.places.saveCurrentPlace(await findPlace(place), clock.now);
  return { services, userDatabase, store: await loadStore(services) };
}
