import type about from '@/lib/i18n/locales/en/about.json';

export interface Topic {
  id: keyof typeof about.topics;
  license?: keyof typeof about.licenses;
}

export const TIME_TOPICS: Topic[] = [
  { id: 'prayers' },
  { id: 'voluntary' },
  { id: 'fasting' },
  { id: 'highLatitudes' },
];

export const PRIVACY_TOPICS: Topic[] = [{ id: 'storage' }, { id: 'permissions' }, { id: 'backup' }];

export const LIMIT_TOPICS: Topic[] = [
  { id: 'rulings' },
  { id: 'translation' },
  { id: 'moon' },
  { id: 'accuracy' },
  { id: 'position' },
];

/** Must list the same sources as docs/sources.md. */
export const SOURCE_TOPICS: Topic[] = [
  { id: 'quranArabic', license: 'ccBySa' },
  { id: 'quranBangla', license: 'nonCommercial' },
  { id: 'duas' },
  { id: 'officialCalendar' },
  { id: 'districts', license: 'ccByIgo' },
  { id: 'cities', license: 'ccBy' },
  { id: 'timeZones', license: 'odbl' },
  { id: 'unicode', license: 'unicode' },
  { id: 'magneticModel', license: 'mit' },
  { id: 'fonts', license: 'ofl' },
  { id: 'adhan', license: 'ccZero' },
  { id: 'software', license: 'mit' },
];
