import type { Database } from 'node-sqlite3-wasm';

import { splitFoldedWords } from '@/lib/domain/search/fold';
import { encodeIndexText } from '@/lib/domain/search/index-text';

import { groupBy } from '../group-by';
import { insertRows } from '../insert-rows';
import { readBangladeshRecords } from './bangladesh';
import { CITY_ID_PREFIX, type PlaceRecord } from './place-record';
import { listKeyRows } from './search-keys';
import { toPortableTimeZoneId } from './time-zones';
import { readWorldRecords } from './world';

/** Coordinates are stored as integers of about 11 m, which take 3 bytes against a REAL's 8. */
const UNITS_PER_DEGREE = 10_000;

const SCHEMA = `
  CREATE TABLE place_regions (
    id INTEGER PRIMARY KEY,
    region_en TEXT NOT NULL,
    region_bn TEXT NOT NULL,
    country TEXT NOT NULL,
    district TEXT,
    tz TEXT NOT NULL,
    boundary_tz TEXT, -- NULL if equal to tz.
    qualifiers TEXT NOT NULL -- Folded and encoded words, each preceded by a space.
  );
  CREATE TABLE places (
    id INTEGER PRIMARY KEY,
    code TEXT, -- Place.id, or NULL if geonames_id gives it. Rows that lead to the same district share it.
    geonames_id INTEGER,
    name_en TEXT NOT NULL,
    name_bn TEXT, -- NULL if equal to name_en.
    region_id INTEGER NOT NULL REFERENCES place_regions,
    scaled_lat INTEGER NOT NULL,
    scaled_lon INTEGER NOT NULL,
    can_name_fix INTEGER NOT NULL
  );
  CREATE TABLE place_keys (
    key_type INTEGER NOT NULL,
    key TEXT NOT NULL,
    place_id INTEGER NOT NULL REFERENCES places,
    exact_score INTEGER NOT NULL,
    prefix_score INTEGER,
    PRIMARY KEY (key_type, key, place_id)
  ) WITHOUT ROWID;
  CREATE TABLE place_lists (
    list_name TEXT NOT NULL,
    position INTEGER NOT NULL,
    place_id INTEGER NOT NULL REFERENCES places,
    PRIMARY KEY (list_name, position)
  ) WITHOUT ROWID;
  CREATE VIEW place_details AS
    SELECT places.id, coalesce(code, '${CITY_ID_PREFIX}' || geonames_id) AS code,
           name_en, coalesce(name_bn, name_en) AS name_bn, region_en, region_bn, country, district,
           CAST(scaled_lat AS REAL) / ${UNITS_PER_DEGREE} AS lat, CAST(scaled_lon AS REAL) / ${UNITS_PER_DEGREE} AS lon,
           tz, coalesce(boundary_tz, tz) AS boundary_tz, qualifiers, can_name_fix
    FROM places JOIN place_regions ON place_regions.id = region_id;
`;

function getRegionKey({ region, country, district, tz, qualifiers }: PlaceRecord): string {
  return JSON.stringify([region, country, district, tz, qualifiers]);
}

function toRegionRow({ region, country, district, tz, qualifiers }: PlaceRecord, id: number) {
  const portableTimeZone = toPortableTimeZoneId(tz);
  const qualifierWords = new Set(splitFoldedWords(qualifiers.join(' ')));
  return {
    id,
    region_en: region.en,
    region_bn: region.bn,
    country,
    district,
    tz: portableTimeZone,
    boundary_tz: tz === portableTimeZone ? null : tz,
    qualifiers: encodeIndexText(` ${[...qualifierWords].join(' ')}`),
  };
}

function toPlaceRow(record: PlaceRecord, id: number, regionId: number) {
  return {
    id,
    code: record.geoNamesId === undefined ? record.id : null,
    geonames_id: record.geoNamesId ?? null,
    name_en: record.name.en,
    name_bn: record.name.bn === record.name.en ? null : record.name.bn,
    region_id: regionId,
    scaled_lat: Math.round(record.lat * UNITS_PER_DEGREE),
    scaled_lon: Math.round(record.lon * UNITS_PER_DEGREE),
    can_name_fix: Number(record.canNameFix),
  };
}

export function writePlaceTables(database: Database): void {
  const regions = groupBy([...readBangladeshRecords(), ...readWorldRecords()], getRegionKey);
  const entries = regions.flatMap((members, regionId) => members.map((record) => ({ record, regionId })));
  const records = entries.map(({ record }) => record);

  const regionRows = regions.map(([record], id) => toRegionRow(record, id));
  const placeRows = entries.map(({ record, regionId }, id) => toPlaceRow(record, id, regionId));
  const listRows = records.flatMap(({ list }, id) =>
    list ? { list_name: list.name, position: list.position, place_id: id } : [],
  );

  database.exec(SCHEMA);
  insertRows(database, 'place_regions', regionRows);
  insertRows(database, 'places', placeRows);
  insertRows(database, 'place_lists', listRows);
  insertRows(database, 'place_keys', listKeyRows(records));
}
