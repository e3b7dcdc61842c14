import {
  calculateCompassDirection,
  calculateDistanceMetres,
  type CompassDirection,
  type Coordinates,
} from './geometry';
import type { Place } from './schema';

/** A place with its straight-line distance and direction from some origin. */
export interface NearbyPlace {
  place: Place;
  distanceMetres: number;
  direction: CompassDirection;
}

export function toNearbyPlace(place: Place, origin: Coordinates): NearbyPlace {
  return {
    place,
    distanceMetres: calculateDistanceMetres(origin, place),
    direction: calculateCompassDirection(origin, place),
  };
}

/** Nearest first. */
export function sortPlacesByDistance(places: readonly Place[], origin: Coordinates): NearbyPlace[] {
  return places
    .map((place) => toNearbyPlace(place, origin))
    .sort((first, second) => first.distanceMetres - second.distanceMetres);
}

export function isPlaceUnavailable({ status }: Pick<Place, 'status'>): boolean {
  return status === 'closed' || status === 'out_of_service';
}

/** At most `limit` defibrillators, nearest first, excluding any that are closed or out of service. */
export function findNearestDefibrillators(places: readonly Place[], origin: Coordinates, limit = 3): NearbyPlace[] {
  const defibrillators = places.filter((place) => place.category === 'defibrillator' && !isPlaceUnavailable(place));
  return sortPlacesByDistance(defibrillators, origin).slice(0, limit);
}
