import * as Location from 'expo-location';

import type { LocationService } from '@/lib/ports/location-service';

export const locationService: LocationService = {
  async requestPermission() {
    const permission = await Location.requestForegroundPermissionsAsync();
    return permission.granted;
  },
  async getFix() {
    // Lower accuracy levels may skip the GPS receiver and need a network.
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy };
  },
};
