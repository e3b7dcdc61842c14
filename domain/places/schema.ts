import { z } from 'zod/v3';

import { contentItemSchema, timestampSchema } from '../common/schema';

export const PLACE_CATEGORIES = ['defibrillator', 'meeting_point', 'warm_space', 'shelter', 'other'] as const;
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export const PLACE_STATUSES = ['open', 'full', 'closed', 'out_of_service'] as const;
export type PlaceStatus = (typeof PLACE_STATUSES)[number];

export const placeSchema = contentItemSchema.extend({
  name: z.string(),
  category: z.enum(PLACE_CATEGORIES),
  lat: z.number().finite(),
  lng: z.number().finite(),
  accessNotes: z.string().nullable(),
  openingHours: z.string().nullable(),
  /** Null until a manager reports one. Always displayed with the age of `statusSetAt`. */
  status: z.enum(PLACE_STATUSES).nullable(),
  statusNote: z.string().nullable(),
  statusSetAt: timestampSchema.nullable(),
});

export type Place = z.infer<typeof placeSchema>;
