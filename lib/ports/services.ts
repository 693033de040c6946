import type { AlarmRepository } from './alarm-repository';
import type { AlarmScheduler } from './alarm-scheduler';
import type { ArticleRepository } from './article-repository';
import type { BookmarkRepository } from './bookmark-repository';
import type { Clock } from './clock';
import type { Compass } from './compass';
import type { DayTimesCache } from './day-times-cache';
import type { Haptics, Sharing, WakeLock } from './device';
import type { DistrictRepository } from './district-repository';
import type { DuaRepository } from './dua-repository';
import type { LocationService } from './location-service';
import type { PlaceDirectory } from './place-directory';
import type { PlaceRepository } from './place-repository';
import type { PlaceSearch } from './place-search';
import type { QuranRepository } from './quran-repository';
import type { SettingsRepository } from './settings-repository';
import type { SoundPlayer } from './sound-player';
import type { TasbihRepository } from './tasbih-repository';

export interface UserRepositories {
  settings: SettingsRepository;
  places: PlaceRepository;
  alarms: AlarmRepository;
  dayTimesCache: DayTimesCache;
  tasbih: TasbihRepository;
  bookmarks: BookmarkRepository;
}

export interface ContentRepositories {
  placeSearch: PlaceSearch;
  placeDirectory: PlaceDirectory;
  districts: DistrictRepository;
  quran: QuranRepository;
  duas: DuaRepository;
  articles: ArticleRepository;
}

/** Everything that the app needs from the device. An entry point builds it. */
export interface Services extends UserRepositories, ContentRepositories {
  clock: Clock;
  location: LocationService;
  compass: Compass;
  scheduler: AlarmScheduler;
  soundPlayer: SoundPlayer;
  haptics: Haptics;
  sharing: Sharing;
  wakeLock: WakeLock;
}
