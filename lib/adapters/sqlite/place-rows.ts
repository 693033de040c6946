import type { Place } from '@/lib/domain/place/place';

/** A row of the content database's `place_details` view. */
export interface PlaceRow {
  code: string;
  name_en: string;
  name_bn: string;
  region_en: string;
  region_bn: string;
  country: string;
  district: string | null;
  lat: number;
  lon: number;
  tz: string;
}

export function toPlace(row: PlaceRow): Place {
  return {
    id: row.code,
    name: { bn: row.name_bn, en: row.name_en },
    region: { bn: row.region_bn, en: row.region_en },
    country: row.country,
    district: row.district,
    lat: row.lat,
    lon: row.lon,
    tz: row.tz,
    source: row.district === null ? 'search' : 'district',
  };
}
