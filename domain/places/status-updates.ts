import type { Place } from './schema';

/** The places that have a reported status, most recently reported first. */
export function selectPlacesWithStatus(places: readonly Place[]): Place[] {
  return places
    .filter((place): place is Place & { statusSetAt: string } => place.status !== null && place.statusSetAt !== null)
    .sort((first, second) => Date.parse(second.statusSetAt) - Date.parse(first.statusSetAt));
}
