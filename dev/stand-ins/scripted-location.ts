import type { LocationService } from '@/lib/ports/location-service';

import type { Scenario } from '../scenario';

const DEFAULT_ACCURACY_METERS = 20;

export function createScriptedLocation(gps: NonNullable<Scenario['gps']>): LocationService {
  return {
    requestPermission: async () => gps !== 'denied',
    async getFix() {
      if (typeof gps === 'string') return new Promise<never>(() => {});
      const [lat, lon, accuracyMeters = DEFAULT_ACCURACY_METERS] = gps;
      return { lat, lon, accuracyMeters };
    },
  };
}
