import { find as findBoundaryTimeZones } from 'geo-tz/all';

import type { GeoNamesCity } from './geonames';

/** Ids that Android 7's zone data lacks, where `Intl` throws, each mapped to an older id with the same offsets. */
const OLDER_EQUIVALENTS: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Argentina/Rio_Gallegos',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'America/Argentina/Rio_Gallegos',
  'Asia/Atyrau': 'Asia/Aqtau',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Europe/Samara',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

export function toPortableTimeZoneId(timeZone: string): string {
  return OLDER_EQUIVALENTS[timeZone] ?? timeZone;
}

/** The boundary table's zone. GeoNames decides where boundaries overlap or the point lies at sea. */
export function findTimeZone(city: GeoNamesCity): string {
  const landZones = findBoundaryTimeZones(city.lat, city.lon).filter((zone) => !zone.startsWith('Etc/'));
  // Xinjiang is also in the unofficial Asia/Urumqi, which GeoNames prefers.
  if (landZones.includes('Asia/Shanghai')) return 'Asia/Shanghai';
  return landZones.length === 0 || landZones.includes(city.timeZone) ? city.timeZone : landZones[0];
}
