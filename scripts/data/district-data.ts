import type { DistrictData } from '@/lib/domain/fasting/district-data';

import { readDistrictEdges } from './district-edges';
import { readOfficialRamadanRows } from './official-ramadan';

/** Each district's data by id, read from the source files without building the content database. */
export function readDistrictData(): Map<string, DistrictData> {
  const rows = readOfficialRamadanRows();
  return new Map(
    readDistrictEdges().map((edges) => {
      const officialRows = rows.filter((row) => row.districtId === edges.id).map(({ districtId, ...row }) => row);
      return [edges.id, { ...edges, officialRows }];
    }),
  );
}
