import { importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';
import { copyFileSync, rmSync, statSync, truncateSync } from 'node:fs';

import contentManifest from '@/assets/generated/content.json';
import { createContentDatabase } from '@/lib/adapters/sqlite/content-database';
import { createQuranRepository } from '@/lib/adapters/sqlite/quran-repository';
import { CONTENT_DATABASE_PATH } from '@/scripts/paths';

import { getTemporaryPath } from '../support/temporary-files';

jest.mock('expo-sqlite', () => jest.requireActual('../stand-ins/fake-expo-sqlite'));

const INSTALLED_PATH = getTemporaryPath('content.db');

function launchQuranRepository() {
  const asset = { assetId: CONTENT_DATABASE_PATH, version: contentManifest.version };
  return createQuranRepository(createContentDatabase(asset));
}

beforeEach(() => {
  rmSync(INSTALLED_PATH, { force: true });
  importDatabaseFromAssetAsync.mockClear();
});

test('the first launch copies the asset once, however many queries wait for it', async () => {
  const quran = launchQuranRepository();
  await Promise.all([quran.listSurahs(), quran.listParas()]);
  expect(importDatabaseFromAssetAsync).toHaveBeenCalledTimes(1);
});

test('a later launch copies nothing', async () => {
  copyFileSync(CONTENT_DATABASE_PATH, INSTALLED_PATH);
  await launchQuranRepository().listSurahs();
  expect(importDatabaseFromAssetAsync).not.toHaveBeenCalled();
});

test('a half-copied file is replaced by a whole one', async () => {
  const { size } = statSync(CONTENT_DATABASE_PATH);
  copyFileSync(CONTENT_DATABASE_PATH, INSTALLED_PATH);
  truncateSync(INSTALLED_PATH, size / 2);
  await launchQuranRepository().listSurahs();
  expect(statSync(INSTALLED_PATH).size).toBe(size);
});

test("another version's file is replaced", async () => {
  const oldDatabase = await openDatabaseAsync('content.db');
  await oldDatabase.execAsync(`PRAGMA user_version = ${contentManifest.version - 1}`);
  expect(await launchQuranRepository().listSurahs()).toHaveLength(114);
});

test('after a failed copy, the next query tries again', async () => {
  importDatabaseFromAssetAsync.mockRejectedValueOnce(new Error('No space left on device'));
  const quran = launchQuranRepository();
  await expect(quran.listSurahs()).rejects.toThrow('No space');
  expect(await quran.listSurahs()).toHaveLength(114);
});
