import { type Place, PLACE_CATEGORIES } from '@domain/places/schema';

export const PLACE_FILTERS = ['all', ...PLACE_CATEGORIES] as const;
export type PlaceFilter = (typeof PLACE_FILTERS)[number];

export function matchesFilter({ category }: Place, filter: PlaceFilter): boolean {
  return filter === 'all' || category === filter;
}
