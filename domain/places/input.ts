import { z } from 'zod/v3';

import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  flagSchema,
  itemInputSchema,
  latitudeSchema,
  longitudeSchema,
} from '../common/input';
import type { Community } from '../communities/schema';
import { calculateDistanceMetres, type Coordinates, getCommunityCentre } from './geometry';
import { PLACE_CATEGORIES, PLACE_STATUSES } from './schema';

export const PLACE_LIMITS = {
  name: 160,
  accessNotes: 1000,
  openingHours: 500,
  statusNote: 120,
  distanceKm: 50,
  count: 10_000,
} as const;

export const placeInputSchema = itemInputSchema.extend({
  name: createRequiredTextSchema(PLACE_LIMITS.name, 'Enter a name'),
  category: z.enum(PLACE_CATEGORIES, { message: 'Choose a category' }),
  lat: latitudeSchema,
  lng: longitudeSchema,
  accessNotes: createOptionalTextSchema(PLACE_LIMITS.accessNotes),
  openingHours: createOptionalTextSchema(PLACE_LIMITS.openingHours),
  /** True once the editor has accepted the warning from `getDistanceWarning`. */
  confirmDistance: z.boolean({ message: 'Choose yes or no' }).default(false),
});

export type PlaceInput = z.output<typeof placeInputSchema>;
export type PlaceFormValues = z.input<typeof placeInputSchema>;

export const placeStatusInputSchema = z.object({
  /** Null clears the status and its note. */
  status: z.enum(PLACE_STATUSES, { message: 'Choose a status' }).nullable(),
  statusNote: createOptionalTextSchema(PLACE_LIMITS.statusNote),
});

export type PlaceStatusInput = z.output<typeof placeStatusInputSchema>;

export const placeDeleteQuerySchema = z.object({ confirm: flagSchema });

/** The warning that an editor must confirm, or null when `position` is within `PLACE_LIMITS.distanceKm`. */
export function getDistanceWarning(
  community: Pick<Community, 'name' | 'centreLat' | 'centreLng'>,
  position: Coordinates
): string | null {
  const distanceKm = calculateDistanceMetres(getCommunityCentre(community), position) / 1000;
  if (distanceKm <= PLACE_LIMITS.distanceKm) return null;
  return (
    `This place is ${Math.round(distanceKm).toLocaleString('en-GB')} km from the centre of ${community.name}. ` +
    'Check that the latitude and longitude are not swapped, and that no minus sign is missing.'
  );
}
