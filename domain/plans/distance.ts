import type { Coordinates } from "../schemas";

const EARTH_RADIUS_METERS = 6_371_008.8;
const NEARBY_RADIUS_METERS = 5000;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function isNearby(position: Coordinates, pin: Coordinates | null): boolean {
  return pin !== null && getDistanceMeters(position, pin) <= NEARBY_RADIUS_METERS;
}
