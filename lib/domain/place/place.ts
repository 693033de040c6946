import type { LocalizedText } from '../text/language';

/** Degrees, north and east positive. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Place extends Coordinates {
  /** `district:dhaka`, `city:<GeoNames id>` or `gps:<id of the nearest bundled place>`. */
  id: string;
  name: LocalizedText;
  /** Distinguishes places with the same name: a district's division, or a city's region and country. */
  region: LocalizedText;
  /** ISO 3166-1 alpha-2. */
  country: string;
  /** The district id, in Bangladesh only. */
  district: string | null;
  /** IANA time zone. */
  tz: string;
  source: 'gps' | 'district' | 'search';
}
