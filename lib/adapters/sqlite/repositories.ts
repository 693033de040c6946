import type { ContentRepositories, UserRepositories } from '@/lib/ports/services';

import { createAlarmRepository } from './alarm-repository';
import { createArticleRepository } from './article-repository';
import { createBookmarkRepository } from './bookmark-repository';
import { createDayTimesCache } from './day-times-cache';
import { createDistrictRepository } from './district-repository';
import { createDuaRepository } from './dua-repository';
import { createPlaceDirectory } from './place-directory';
import { createPlaceRepository } from './place-repository';
import { createPlaceSearch } from './place-search';
import { createQuranRepository } from './quran-repository';
import { createSettingsRepository } from './settings-repository';
import type { ReadonlySqlDatabase, SqlDatabase } from './sql-database';
import { createTasbihRepository } from './tasbih-repository';
import { createUserDatabase } from './user-database';

export async function createUserRepositories(connection: SqlDatabase, buildVersion: string): Promise<UserRepositories> {
  const database = await createUserDatabase(connection);
  return {
    settings: createSettingsRepository(database),
    places: createPlaceRepository(database),
    alarms: createAlarmRepository(database),
    dayTimesCache: createDayTimesCache(database, buildVersion),
    tasbih: createTasbihRepository(database),
    bookmarks: createBookmarkRepository(database),
  };
}

export function createContentRepositories(database: ReadonlySqlDatabase): ContentRepositories {
  return {
    placeSearch: createPlaceSearch(database),
    placeDirectory: createPlaceDirectory(database),
    districts: createDistrictRepository(database),
    quran: createQuranRepository(database),
    duas: createDuaRepository(database),
    articles: createArticleRepository(database),
  };
}
