import { z } from 'zod';

import { DAY_MS } from '../common/durations';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  createTimestampSchema,
  idInputSchema,
  itemInputSchema,
  listQuerySchema,
} from '../common/input';
import { recurrenceSchema } from './recurrence';
import { EVENT_CATEGORIES, EVENT_STATUSES } from './schema';

export const EVENT_LIMITS = {
  title: 120,
  description: 2000,
  locationText: 200,
  organiser: 120,
  upcomingCount: 2000,
} as const;

// `until` is a local date and `startsAt` is UTC, so both bounds allow for a day's difference.
const MIN_RECURRENCE_SPAN_MS = -DAY_MS;
const MAX_RECURRENCE_SPAN_MS = 367 * DAY_MS;

const timeRangeSchema = z.object({
  startsAt: createTimestampSchema('Choose when it starts'),
  endsAt: createTimestampSchema('Choose when it ends'),
});

export const eventInputSchema = itemInputSchema
  .extend({
    title: createRequiredTextSchema(EVENT_LIMITS.title, 'Enter a title'),
    description: createTextSchema(EVENT_LIMITS.description).default(''),
    category: z.enum(EVENT_CATEGORIES, 'Choose a category'),
    ...timeRangeSchema.shape,
    /** The server widens an all-day event to local midnights. */
    allDay: z.boolean('Choose yes or no').default(false),
    placeId: createOptionalTextSchema(100).pipe(idInputSchema.nullable()),
    locationText: createOptionalTextSchema(EVENT_LIMITS.locationText),
    organiser: createOptionalTextSchema(EVENT_LIMITS.organiser),
    status: z.enum(EVENT_STATUSES, 'Choose draft, published or cancelled').default('published'),
    /** POST only. */
    recurrence: recurrenceSchema.nullable().default(null),
  })
  .refine((event) => Date.parse(event.endsAt) > Date.parse(event.startsAt), {
    path: ['endsAt'],
    error: 'The end must be after the start',
    // Report this even while unrelated fields are invalid.
    when: ({ value }) => timeRangeSchema.safeParse(value).success,
  })
  .refine(
    ({ recurrence, startsAt }) => {
      if (!recurrence) return true;
      const spanMs = Date.parse(recurrence.until) - Date.parse(startsAt);
      return spanMs > MIN_RECURRENCE_SPAN_MS && spanMs < MAX_RECURRENCE_SPAN_MS;
    },
    { path: ['recurrence', 'until'], error: 'Choose a date after the start and up to a year ahead' }
  );

export type EventInput = z.output<typeof eventInputSchema>;
export type EventFormValues = z.input<typeof eventInputSchema>;

/** `later` covers this occurrence and every later one in its series. */
export const SERIES_SCOPES = ['one', 'later'] as const;
export type SeriesScope = (typeof SERIES_SCOPES)[number];

export const seriesScopeQuerySchema = z.object({
  scope: z.enum(SERIES_SCOPES, 'Choose one or later').default('one'),
});

export const eventListQuerySchema = listQuerySchema.extend({
  period: z.enum(['upcoming', 'past'], 'Choose upcoming or past').default('upcoming'),
});

export type EventListQuery = z.output<typeof eventListQuerySchema>;
