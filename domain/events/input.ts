import { z } from 'zod/v3';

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

export const timeRangeSchema = z.object({
  startsAt: createTimestampSchema('Choose when it starts'),
  endsAt: createTimestampSchema('Choose when it ends'),
});

const eventFieldsSchema = itemInputSchema.extend({
  title: createRequiredTextSchema(EVENT_LIMITS.title, 'Enter a title'),
  description: createTextSchema(EVENT_LIMITS.description).default(''),
  category: z.enum(EVENT_CATEGORIES, { message: 'Choose a category' }),
  ...timeRangeSchema.shape,
  /** The server widens an all-day event to local midnights. */
  allDay: z.boolean({ message: 'Choose yes or no' }).default(false),
  placeId: createOptionalTextSchema(100).pipe(idInputSchema.nullable()),
  locationText: createOptionalTextSchema(EVENT_LIMITS.locationText),
  organiser: createOptionalTextSchema(EVENT_LIMITS.organiser),
  status: z.enum(EVENT_STATUSES, { message: 'Choose draft, published or cancelled' }).default('published'),
  /** POST only. */
  recurrence: recurrenceSchema.nullable().default(null),
});

const seriesStartSchema = eventFieldsSchema.pick({ startsAt: true, recurrence: true });

function checkTimeOrder(input: unknown, context: z.RefinementCtx): void {
  const range = timeRangeSchema.safeParse(input).data;
  if (!range || Date.parse(range.endsAt) > Date.parse(range.startsAt)) return;
  context.addIssue({ code: 'custom', path: ['endsAt'], message: 'The end must be after the start' });
}

function checkRecurrenceSpan(input: unknown, context: z.RefinementCtx): void {
  const series = seriesStartSchema.safeParse(input).data;
  if (!series?.recurrence) return;
  const spanMs = Date.parse(series.recurrence.until) - Date.parse(series.startsAt);
  if (spanMs > MIN_RECURRENCE_SPAN_MS && spanMs < MAX_RECURRENCE_SPAN_MS) return;
  const message = 'Choose a date after the start and up to a year ahead';
  context.addIssue({ code: 'custom', path: ['recurrence', 'until'], message });
}

// `refine` would skip these checks while an unrelated field is invalid.
export const eventInputSchema = z.preprocess((input, context) => {
  checkTimeOrder(input, context);
  checkRecurrenceSpan(input, context);
  return input;
}, eventFieldsSchema);

export type EventInput = z.output<typeof eventInputSchema>;
export type EventFormValues = z.input<typeof eventFieldsSchema>;

/** `later` covers this occurrence and every later one in its series. */
export const SERIES_SCOPES = ['one', 'later'] as const;
export type SeriesScope = (typeof SERIES_SCOPES)[number];

export const seriesScopeQuerySchema = z.object({
  scope: z.enum(SERIES_SCOPES, { message: 'Choose one or later' }).default('one'),
});

export const eventListQuerySchema = listQuerySchema.extend({
  period: z.enum(['upcoming', 'past'], { message: 'Choose upcoming or past' }).default('upcoming'),
});

export type EventListQuery = z.output<typeof eventListQuerySchema>;
