import type { Community } from '@domain/communities/schema';
import { type Coordinates, EARTH_RADIUS_METRES, toRadians } from '@domain/places/geometry';

const METRES_PER_DEGREE = EARTH_RADIUS_METRES * toRadians(1);
const DECIMAL_PLACES = 5;

/** The position that lies `east` and `north` metres from the community's centre. */
export function getOffsetCoordinates(
  { centreLat, centreLng }: Pick<Community, 'centreLat' | 'centreLng'>,
  [east, north]: [number, number]
): Coordinates {
  const lat = centreLat + north / METRES_PER_DEGREE;
  const lng = centreLng + east / (METRES_PER_DEGREE * Math.cos(toRadians(centreLat)));
  return { lat: Number(lat.toFixed(DECIMAL_PLACES)), lng: Number(lng.toFixed(DECIMAL_PLACES)) };
}
