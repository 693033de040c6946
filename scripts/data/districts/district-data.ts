import type { DistrictData } from '@/lib/domain/fasting/district-data';

import { readDistrictEdges } from './district-edges';
import { readOfficialRamadanRows } from '../ramadan/ramadan-table';

/** The data of `districtId`, or else of all districts, by id. Reads the source files, not the content database. */
export function readDistrictData(districtId?: string): Map<string, DistrictData> {
  const rows = readOfficialRamadanRows(districtId);
  const districtEdges = readDistrictEdges().filter(({ id }) => !districtId || id === districtId);
  return new Map(
    districtEdges.map((edges) => {
      const officialRows = rows.filter((row) => row.districtId === edges.id).map(({ districtId, ...row }) => row);
      return [edges.id, { ...edges, officialRows }];
    }),
  );
}
