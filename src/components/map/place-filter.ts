import type { Place, PlaceCategory } from '@domain/places/schema';

export type PlaceFilter = PlaceCategory | 'all';

export function matchesFilter({ category }: Place, filter: PlaceFilter): boolean {
  return filter === 'all' || category === filter;
}
