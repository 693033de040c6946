import about from './about.json';
import alarms from './alarms.json';
import bookmarks from './bookmarks.json';
import calendar from './calendar.json';
import common from './common.json';
import duas from './duas.json';
import duha from './duha.json';
import errors from './errors.json';
import fasting from './fasting.json';
import format from './format.json';
import home from './home.json';
import learn from './learn.json';
import more from './more.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import places from './places.json';
import qibla from './qibla.json';
import quran from './quran.json';
import reader from './reader.json';
import settings from './settings.json';
import tasbih from './tasbih.json';
import times from './times.json';

export const en = {
  about,
  alarms,
  bookmarks,
  calendar,
  common,
  duas,
  duha,
  errors,
  fasting,
  format,
  home,
  learn,
  more,
  navigation,
  notifications,
  onboarding,
  places,
  qibla,
  quran,
  reader,
  settings,
  tasbih,
  times,
};
