import type { Place } from '@/lib/domain/place/place';
import { foldText } from '@/lib/domain/search/fold';

import { type DistrictRow, listDistrictNames, readDistrictRows } from './district-rows';

const DISTRICT_SUFFIXES = ['district', 'zila', 'জেলা'].map(foldText);

function toLookupKey(name: string): string {
  return foldText(name)
    .split(' ')
    .filter((word) => !DISTRICT_SUFFIXES.includes(word))
    .join('');
}

type DistrictPlace = Place & { district: string };

function toDistrictPlace(row: DistrictRow): DistrictPlace {
  return {
    id: `district:${row.id}`,
    name: { bn: row.name_bn, en: row.name_en },
    region: { bn: row.division_bn, en: row.division_en },
    country: 'BD',
    district: row.id,
    lat: Number(row.lat),
    lon: Number(row.lon),
    tz: 'Asia/Dhaka',
    source: 'district',
  };
}

const districtsByKey = new Map(
  readDistrictRows().flatMap((row) => {
    const names = [row.id, ...listDistrictNames(row)];
    const place = toDistrictPlace(row);
    return names.filter(Boolean).map((name) => [toLookupKey(name), place] as const);
  }),
);

/** Finds a district by its id, its Bangla or English name, or an alias. */
export function findDistrict(name: string): DistrictPlace | null {
  return districtsByKey.get(toLookupKey(name)) ?? null;
}
