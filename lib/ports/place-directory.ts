import type { Coordinates, Place } from '@/lib/domain/place/place';

export interface PlaceDirectory {
  /** The 64 districts, grouped by division. `region` is the division. */
  listDistricts(): Promise<Place[]>;
  /** The cities outside Bangladesh where most Bangla speakers live, grouped by country. */
  listSuggestedCities(): Promise<Place[]>;
  /** Gives a GPS fix a name, a country and a district. The result keeps `coordinates` and `deviceTimeZone`. */
  describeFix(coordinates: Coordinates, deviceTimeZone: string): Promise<Place>;
}
