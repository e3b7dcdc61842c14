import type { Community } from '@domain/communities/schema';
import { type Coordinates, getCommunityCentre, unprojectPoint } from '@domain/places/geometry';

const DECIMAL_PLACES = 6;

/** The position that lies `east` and `north` metres from the community's centre. */
export function getOffsetCoordinates(
  community: Pick<Community, 'centreLat' | 'centreLng'>,
  [east, north]: [number, number]
): Coordinates {
  const { lat, lng } = unprojectPoint(getCommunityCentre(community), { x: east, y: -north });
  return { lat: Number(lat.toFixed(DECIMAL_PLACES)), lng: Number(lng.toFixed(DECIMAL_PLACES)) };
}
