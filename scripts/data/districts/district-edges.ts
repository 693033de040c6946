import type { Database } from 'node-sqlite3-wasm';

import type { DistrictData } from '@/lib/domain/fasting/district-data';

import { insertRows } from '../insert-rows';
import { readCsv } from '../read-csv';

type EdgeRecord = Record<'id' | 'east_lat' | 'east_lon' | 'west_lat' | 'west_lon', string>;

export function readDistrictEdges(): Omit<DistrictData, 'officialRows'>[] {
  return readCsv<EdgeRecord>('places/district-edges.csv').map((record) => ({
    id: record.id,
    eastEdge: { lat: Number(record.east_lat), lon: Number(record.east_lon) },
    westEdge: { lat: Number(record.west_lat), lon: Number(record.west_lon) },
  }));
}

export function writeDistrictEdges(database: Database): void {
  database.exec(`
    CREATE TABLE district_edges (
      district TEXT PRIMARY KEY,
      east_lat REAL NOT NULL,
      east_lon REAL NOT NULL,
      west_lat REAL NOT NULL,
      west_lon REAL NOT NULL
    ) WITHOUT ROWID`);
  const rows = readDistrictEdges().map(({ id, eastEdge, westEdge }) => ({
    district: id,
    east_lat: eastEdge.lat,
    east_lon: eastEdge.lon,
    west_lat: westEdge.lat,
    west_lon: westEdge.lon,
  }));
  insertRows(database, 'district_edges', rows);
}
