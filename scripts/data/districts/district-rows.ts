import { readCsv, splitAliases } from '../read-csv';

export type DistrictRow = Record<
  'id' | 'name_en' | 'aliases_en' | 'name_bn' | 'aliases_bn' | 'division_en' | 'division_bn' | 'lat' | 'lon',
  string
>;

export function readDistrictRows(): DistrictRow[] {
  return readCsv<DistrictRow>('places/districts.csv');
}

export function listDistrictNames(row: DistrictRow): string[] {
  return [row.name_en, row.name_bn, ...splitAliases(row.aliases_en), ...splitAliases(row.aliases_bn)];
}
