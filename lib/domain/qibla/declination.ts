import { magvar } from 'magvar';

import type { Coordinates } from '../place/place';
import type { Instant } from '../time/instant';

/** The degrees to add to a magnetic heading to get a true heading, by the World Magnetic Model 2025. */
export function getMagneticDeclination({ lat, lon }: Coordinates, instant: Instant): number {
  return magvar(lat, lon, 0, new Date(instant));
}
