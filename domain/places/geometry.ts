export interface Coordinates {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_METRES = 6_371_008.8;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The default precision is about 10 cm. */
export function roundCoordinates({ lat, lng }: Coordinates, decimalPlaces = 6): Coordinates {
  return { lat: Number(lat.toFixed(decimalPlaces)), lng: Number(lng.toFixed(decimalPlaces)) };
}

/** Great-circle distance by the haversine formula. */
export function calculateDistanceMetres(origin: Coordinates, destination: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  const latitudeScale = Math.cos(toRadians(origin.lat)) * Math.cos(toRadians(destination.lat));
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(latitudeTerm + latitudeScale * longitudeTerm)));
}

export const COMPASS_DIRECTIONS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

/** The initial great-circle bearing, rounded to one of eight directions. */
export function calculateCompassDirection(origin: Coordinates, destination: Coordinates): CompassDirection {
  const [originLat, destinationLat] = [toRadians(origin.lat), toRadians(destination.lat)];
  const longitudeDelta = toRadians(destination.lng - origin.lng);
  const bearing = Math.atan2(
    Math.sin(longitudeDelta) * Math.cos(destinationLat),
    Math.cos(originLat) * Math.sin(destinationLat) -
      Math.sin(originLat) * Math.cos(destinationLat) * Math.cos(longitudeDelta)
  );
  return COMPASS_DIRECTIONS.at(Math.round(bearing / (Math.PI / 4))) ?? 'n';
}

export function getCommunityCentre(community: { centreLat: number; centreLng: number }): Coordinates {
  return { lat: community.centreLat, lng: community.centreLng };
}

/** On a plane whose `x` runs east and `y` runs south, as on a screen. */
export interface Point {
  x: number;
  y: number;
}

const METRES_PER_DEGREE = EARTH_RADIUS_METRES * toRadians(1);

function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** Equirectangular projection to metres from `origin`. Scale error is under 1.5% within 50 km at UK latitudes. */
export function projectCoordinates(origin: Coordinates, { lat, lng }: Coordinates): Point {
  return {
    x: wrapLongitude(lng - origin.lng) * METRES_PER_DEGREE * Math.cos(toRadians(origin.lat)),
    y: (origin.lat - lat) * METRES_PER_DEGREE,
  };
}

/** The inverse of `projectCoordinates`. The result is always a valid latitude and longitude. */
export function unprojectPoint(origin: Coordinates, { x, y }: Point): Coordinates {
  return {
    lat: Math.max(-90, Math.min(90, origin.lat - y / METRES_PER_DEGREE)),
    lng: wrapLongitude(origin.lng + x / (METRES_PER_DEGREE * Math.cos(toRadians(origin.lat)))),
  };
}
