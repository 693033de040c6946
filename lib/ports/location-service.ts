import type { Coordinates } from '@/lib/domain/place/place';

interface LocationFix extends Coordinates {
  /** Null when the device does not report it. */
  accuracyMeters: number | null;
}

export interface LocationService {
  /** Prompts if the system allows it. Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Has no timeout of its own. Rejects when location is switched off. */
  getFix(): Promise<LocationFix>;
}
