import { normalizeDegrees } from './degrees';
import type { Coordinates } from '../place/place';
import { DEGREE } from '../sun/angle';

export const KAABA: Coordinates = { lat: 21.4225, lon: 39.8262 };

const EARTH_RADIUS_KM = 6371.0088;
const APPROXIMATE_RADIUS_KM = 50;
const AT_KAABA_RADIUS_KM = 1;

export interface Qibla {
  /** Degrees clockwise from true north. */
  bearing: number;
  distanceKm: number;
  /** So near that a small position error changes the bearing noticeably. */
  isApproximate: boolean;
  /** So near that the bearing is meaningless. */
  isAtKaaba: boolean;
}

/** The initial great-circle bearing, in degrees clockwise from true north. */
export function getBearing(origin: Coordinates, destination: Coordinates): number {
  const originLat = origin.lat * DEGREE;
  const destinationLat = destination.lat * DEGREE;
  const lonDifference = (destination.lon - origin.lon) * DEGREE;
  const east = Math.sin(lonDifference);
  const north = Math.cos(originLat) * Math.tan(destinationLat) - Math.sin(originLat) * Math.cos(lonDifference);
  return normalizeDegrees(Math.atan2(east, north) / DEGREE);
}

function getDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const latHaversine = Math.sin(((destination.lat - origin.lat) * DEGREE) / 2) ** 2;
  const lonHaversine = Math.sin(((destination.lon - origin.lon) * DEGREE) / 2) ** 2;
  const haversine = latHaversine + Math.cos(origin.lat * DEGREE) * Math.cos(destination.lat * DEGREE) * lonHaversine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function getQibla(coordinates: Coordinates): Qibla {
  const distanceKm = getDistanceKm(coordinates, KAABA);
  return {
    bearing: getBearing(coordinates, KAABA),
    distanceKm,
    isApproximate: distanceKm <= APPROXIMATE_RADIUS_KM,
    isAtKaaba: distanceKm <= AT_KAABA_RADIUS_KM,
  };
}
