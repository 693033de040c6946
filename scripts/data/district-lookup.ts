import type { Place } from '@/lib/domain/place/place';
import { foldText } from '@/lib/domain/search/fold';

import { splitAliases } from './places-record';
import { readCsv } from './read-csv';

type DistrictRecord = Record<
  'id' | 'name_en' | 'aliases_en' | 'name_bn' | 'aliases_bn' | 'division_en' | 'division_bn' | 'lat' | 'lon',
  string
>;

const DISTRICT_SUFFIXES = ['district', 'zila', 'জেলা'].map(foldText);

function toLookupKey(name: string): string {
  return foldText(name)
    .split(' ')
    .filter((word) => !DISTRICT_SUFFIXES.includes(word))
    .join('');
}

type DistrictPlace = Place & { district: string };

function toDistrictPlace(record: DistrictRecord): DistrictPlace {
  return {
    id: `district:${record.id}`,
    name: { bn: record.name_bn, en: record.name_en },
    region: { bn: record.division_bn, en: record.division_en },
    country: 'BD',
    district: record.id,
    lat: Number(record.lat),
    lon: Number(record.lon),
    tz: 'Asia/Dhaka',
    source: 'district',
  };
}

const districtsByKey = new Map(
  readCsv<DistrictRecord>('places/districts.csv').flatMap((record) => {
    const names = [
      record.id,
      record.name_en,
      record.name_bn,
      ...splitAliases(record.aliases_en),
      ...splitAliases(record.aliases_bn),
    ];
    const place = toDistrictPlace(record);
    return names.filter(Boolean).map((name) => [toLookupKey(name), place] as const);
  }),
);

/** Finds a district by its id, its Bangla or English name, or an alias. */
export function findDistrict(name: string): DistrictPlace | null {
  return districtsByKey.get(toLookupKey(name)) ?? null;
}
