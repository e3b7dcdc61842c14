export interface Coordinates {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_METRES = 6_371_008.8;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
export function calculateDistanceMetres(origin: Coordinates, destination: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  const latitudeScale = Math.cos(toRadians(origin.lat)) * Math.cos(toRadians(destination.lat));
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(latitudeTerm + latitudeScale * longitudeTerm)));
}
