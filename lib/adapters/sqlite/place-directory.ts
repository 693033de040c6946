import type { Coordinates } from '@/lib/domain/place/place';
import { toCurrentTimeZoneId } from '@/lib/domain/place/time-zone-aliases';
import { DEGREE } from '@/lib/domain/sun/angle';
import type { PlaceDirectory } from '@/lib/ports/place-directory';

import { toPlace, type PlaceRow } from './place-rows';
import type { ReadonlySqlDatabase } from './sql-database';

const KM_PER_DEGREE = 111.2;

// A place in the device's zone is preferred up to `factor × the nearest place's distance + margin`.
const ZONE_DISTANCE_FACTOR = 3;
const ZONE_DISTANCE_MARGIN_KM = 40;

interface NearestPlace {
  row: PlaceRow;
  distanceKm: number;
}

/** Uses the equirectangular distance, wrapped at the antimeridian. A null `timeZone` matches every zone. */
async function findNearestPlace(
  database: ReadonlySqlDatabase,
  { lat, lon }: Coordinates,
  timeZone: string | null,
): Promise<NearestPlace | null> {
  const row = await database.getFirstAsync<PlaceRow & { north: number; east: number }>(
    `SELECT *, lat - ?1 AS north, min(abs(lon - ?2), 360 - abs(lon - ?2)) * ?3 AS east
     FROM place_details
     WHERE can_name_fix AND (?4 IS NULL OR boundary_tz = ?4)
     ORDER BY north * north + east * east
     LIMIT 1`,
    [lat, lon, Math.cos(lat * DEGREE), timeZone],
  );
  return row && { row, distanceKm: Math.hypot(row.north, row.east) * KM_PER_DEGREE };
}

/** Near a border the device's zone identifies the country. A zone with no place near the fix is ignored. */
async function findPlaceForFix(
  database: ReadonlySqlDatabase,
  coordinates: Coordinates,
  deviceTimeZone: string,
): Promise<PlaceRow> {
  const [nearest, nearestInZone] = await Promise.all([
    findNearestPlace(database, coordinates, null),
    findNearestPlace(database, coordinates, toCurrentTimeZoneId(deviceTimeZone)),
  ]);
  if (!nearest) throw new Error('The places table of the content database is empty.');

  const maxDistanceKm = ZONE_DISTANCE_FACTOR * nearest.distanceKm + ZONE_DISTANCE_MARGIN_KM;
  return nearestInZone && nearestInZone.distanceKm <= maxDistanceKm ? nearestInZone.row : nearest.row;
}

export function createPlaceDirectory(database: ReadonlySqlDatabase): PlaceDirectory {
  async function listPlaces(listName: 'districts' | 'suggested') {
    const rows = await database.getAllAsync<PlaceRow>(
      `SELECT place_details.* FROM place_lists JOIN place_details ON place_details.id = place_id
       WHERE list_name = ? ORDER BY position`,
      [listName],
    );
    return rows.map(toPlace);
  }

  return {
    listDistricts: () => listPlaces('districts'),
    listSuggestedCities: () => listPlaces('suggested'),
    async describeFix({ lat, lon }, deviceTimeZone) {
      const place = toPlace(await findPlaceForFix(database, { lat, lon }, deviceTimeZone));
      return { ...place, id: `gps:${place.id}`, lat, lon, tz: deviceTimeZone, source: 'gps' };
    },
  };
}
