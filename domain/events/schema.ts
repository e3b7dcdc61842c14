import { z } from 'zod/v3';

import { contentItemSchema, idSchema, timestampSchema } from '../common/schema';

export const EVENT_CATEGORIES = ['event', 'activity', 'meeting'] as const;
export type EventCategory = (typeof EVENT_CATEGORIES)[number];

export const EVENT_STATUSES = ['draft', 'published', 'cancelled'] as const;

export const eventSchema = contentItemSchema.extend({
  title: z.string(),
  description: z.string(),
  category: z.enum(EVENT_CATEGORIES),
  startsAt: timestampSchema,
  /** Exclusive. An all-day event ends at the local midnight after its last day. */
  endsAt: timestampSchema,
  allDay: z.boolean(),
  placeId: idSchema.nullable(),
  locationText: z.string().nullable(),
  organiser: z.string().nullable(),
  status: z.enum(EVENT_STATUSES),
  /** Shared by the occurrences of a repeating event. */
  seriesId: idSchema.nullable(),
  /**
   * When the first publication of this event or its series was announced, or null if it was not. Absent from what an
   * older server sends or an older app stored.
   */
  announcedAt: timestampSchema.nullish(),
});

export type CommunityEvent = z.infer<typeof eventSchema>;
