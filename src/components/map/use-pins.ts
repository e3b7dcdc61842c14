import { useMemo } from 'react';

import type { Community } from '@domain/communities/schema';
import { createPins, type Pin } from '@domain/map/clusters';
import { type Coordinates, getCommunityCentre, type Point } from '@domain/places/geometry';
import type { Place } from '@domain/places/schema';

export type MapCommunity = Pick<Community, 'name' | 'centreLat' | 'centreLng'>;

/** Projects `places` around the community's centre. */
export function usePins(
  { centreLat, centreLng }: MapCommunity,
  places: readonly Place[] | undefined
): { origin: Coordinates; pins: Pin[]; points: Point[] } {
  const origin = useMemo(() => getCommunityCentre({ centreLat, centreLng }), [centreLat, centreLng]);
  return useMemo(() => {
    const pins = createPins(places ?? [], origin);
    return { origin, pins, points: pins.map(({ point }) => point) };
  }, [places, origin]);
}
