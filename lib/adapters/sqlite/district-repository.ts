import type { OfficialRamadanRow } from '@/lib/domain/fasting/district-data';
import type { DistrictRepository } from '@/lib/ports/district-repository';

import type { ReadonlySqlDatabase } from './sql-database';

interface EdgeRow {
  east_lat: number;
  east_lon: number;
  west_lat: number;
  west_lon: number;
}

const SELECT_EDGES = 'SELECT east_lat, east_lon, west_lat, west_lon FROM district_edges WHERE district = ?';
const SELECT_OFFICIAL_ROWS = `
  SELECT hijri_year AS hijriYear, day_number AS dayNumber, date,
    sehri_end_minute AS sehriEndMinute, iftar_minute AS iftarMinute
  FROM official_ramadan WHERE district = ? ORDER BY date`;

export function createDistrictRepository(database: ReadonlySqlDatabase): DistrictRepository {
  return {
    async getDistrictData(districtId) {
      const edges = await database.getFirstAsync<EdgeRow>(SELECT_EDGES, [districtId]);
      if (!edges) return null;
      return {
        id: districtId,
        eastEdge: { lat: edges.east_lat, lon: edges.east_lon },
        westEdge: { lat: edges.west_lat, lon: edges.west_lon },
        officialRows: await database.getAllAsync<OfficialRamadanRow>(SELECT_OFFICIAL_ROWS, [districtId]),
      };
    },
  };
}
