import type { AsrSchool, Method, Settings } from './settings';
import type { Place } from '../place/place';

/** Minutes, or the Islamic Foundation's rule: dawn on the district's east edge and sunset on its west edge. */
export type Precaution = number | 'district';

interface AutomaticSettings {
  method: Method;
  asrSchool: AsrSchool;
  hijriOffset: number;
  precaution: Precaution;
}

type ManualSettings = Pick<Settings, 'hijriAtSunset' | 'useOfficialCalendar' | 'ishraqWaitMin'>;

/** Every stored setting that affects a time or a date. */
export type CalculationSettings = ManualSettings &
  Pick<Settings, 'method' | 'asrSchool' | 'hijriOffset' | 'precautionMin'>;

export type ResolvedSettings = AutomaticSettings & ManualSettings;

const WORLD_DEFAULTS: AutomaticSettings = { method: 'mwl', asrSchool: 'standard', hijriOffset: 0, precaution: 0 };

const COUNTRY_DEFAULTS: { countries: string[]; values: Partial<AutomaticSettings> }[] = [
  { countries: ['BD'], values: { method: 'karachi', asrSchool: 'hanafi', hijriOffset: -1, precaution: 'district' } },
  { countries: ['IN', 'PK', 'NP'], values: { method: 'karachi', asrSchool: 'hanafi', hijriOffset: -1 } },
  { countries: ['AF'], values: { method: 'karachi', asrSchool: 'hanafi' } },
  { countries: ['BT', 'LK', 'MV', 'AE', 'BH', 'KW', 'OM', 'QA'], values: { method: 'karachi' } },
  { countries: ['SA'], values: { method: 'ummAlQura' } },
  { countries: ['EG', 'SD', 'LY', 'MY', 'SG', 'ID', 'BN'], values: { method: 'egypt' } },
  { countries: ['US', 'CA'], values: { method: 'isna' } },
];

/** What "automatic" gives in `country`, an ISO 3166-1 alpha-2 code. */
export function getAutomaticSettings(country: string): AutomaticSettings {
  return { ...WORLD_DEFAULTS, ...COUNTRY_DEFAULTS.find(({ countries }) => countries.includes(country))?.values };
}

export function resolveSettings(settings: CalculationSettings, place: Pick<Place, 'country'>): ResolvedSettings {
  const automatic = getAutomaticSettings(place.country);
  return {
    method: settings.method ?? automatic.method,
    asrSchool: settings.asrSchool ?? automatic.asrSchool,
    hijriOffset: settings.hijriOffset ?? automatic.hijriOffset,
    precaution: settings.precautionMin ?? automatic.precaution,
    hijriAtSunset: settings.hijriAtSunset,
    useOfficialCalendar: settings.useOfficialCalendar,
    ishraqWaitMin: settings.ishraqWaitMin,
  };
}
