import { openDatabaseAsync } from 'expo-sqlite';

import contentManifest from '@/assets/generated/content.json';
import type { ContentRepositories, UserRepositories } from '@/lib/ports/services';
import packageManifest from '@/package.json';

import { createContentDatabase } from './content-database';
import { createContentRepositories, createUserRepositories } from './repositories';

export const USER_DATABASE_NAME = 'user.db';

export async function openRepositories(): Promise<UserRepositories & ContentRepositories> {
  const buildVersion = `${packageManifest.version}+${contentManifest.version}`;
  const userRepositories = await createUserRepositories(await openDatabaseAsync(USER_DATABASE_NAME), buildVersion);
  const contentDatabase = createContentDatabase({
    assetId: require('@/assets/generated/content.db'),
    version: contentManifest.version,
  });
  return { ...userRepositories, ...createContentRepositories(contentDatabase) };
}
