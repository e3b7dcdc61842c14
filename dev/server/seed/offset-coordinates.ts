import type { Community } from '@domain/communities/schema';
import { type Coordinates, getCommunityCentre, roundCoordinates, unprojectPoint } from '@domain/places/geometry';

/** The position that lies `east` and `north` metres from the community's centre. */
export function getOffsetCoordinates(
  community: Pick<Community, 'centreLat' | 'centreLng'>,
  [east, north]: [number, number]
): Coordinates {
  return roundCoordinates(unprojectPoint(getCommunityCentre(community), { x: east, y: -north }));
}
