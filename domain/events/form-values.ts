import { z } from 'zod/v3';

import { formatDateKey } from '../common/date-format';
import { DAY_MS } from '../common/durations';
import type { Schema } from '../common/schema';
import { type EventFormValues, type EventInput, eventInputSchema, timeRangeSchema } from './input';
import { decodeFromUtc, encodeAsUtc, type LocalDateTime, toLocalDateTime, toTimestamp } from './local-date-time';
import { expandRecurrence, getMaxRecurrenceDate, type Recurrence, type RecurrenceFrequency } from './recurrence';
import { getLastInstant } from './schedule';
import type { CommunityEvent } from './schema';

const DEFAULT_START_TIME = '10:00';
const DEFAULT_END_TIME = '12:00';
const DEFAULT_REPEAT_SPAN_MS = 26 * 7 * DAY_MS;

export type RepeatRule = 'never' | RecurrenceFrequency | 'monthly_last';

export interface LocalTimeRange {
  startsAt: LocalDateTime;
  /** For an all-day event, `date` is its last day. */
  endsAt: LocalDateTime;
}

/** An event as its form holds it. The paths match `eventInputSchema`, so each error maps to its field. */
export interface LocalEventValues extends Omit<EventFormValues, 'startsAt' | 'endsAt' | 'recurrence'>, LocalTimeRange {
  recurrence: { rule: RepeatRule; until: string };
}

function buildDefaultRange(firstDate: string, lastDate: string): LocalTimeRange {
  return {
    startsAt: { date: firstDate, time: DEFAULT_START_TIME },
    endsAt: { date: lastDate, time: DEFAULT_END_TIME },
  };
}

function toLocalRange(event: CommunityEvent, timeZone: string): LocalTimeRange {
  return event.allDay
    ? buildDefaultRange(formatDateKey(event.startsAt, timeZone), formatDateKey(getLastInstant(event), timeZone))
    : { startsAt: toLocalDateTime(event.startsAt, timeZone), endsAt: toLocalDateTime(event.endsAt, timeZone) };
}

/** A new event, for which `event` is undefined, starts tomorrow morning. */
export function toLocalEventValues(
  event: CommunityEvent | undefined,
  timeZone: string,
  nowMs: number
): LocalEventValues {
  const tomorrow = formatDateKey(nowMs + DAY_MS, timeZone);
  return {
    title: event?.title ?? '',
    description: event?.description ?? '',
    category: event?.category ?? 'event',
    ...(event ? toLocalRange(event, timeZone) : buildDefaultRange(tomorrow, tomorrow)),
    allDay: event?.allDay ?? false,
    placeId: event?.placeId ?? null,
    locationText: event?.locationText ?? '',
    organiser: event?.organiser ?? '',
    status: event?.status ?? 'draft',
    recurrence: { rule: 'never', until: '' },
  };
}

function toRecurrence({ rule, until }: LocalEventValues['recurrence']): Recurrence | null {
  if (rule === 'never') return null;
  const useLastWeekday = rule === 'monthly_last';
  return { frequency: useLastWeekday ? 'monthly' : rule, until, useLastWeekday };
}

/** Converts the form's values from `timeZone` to UTC, then applies `eventInputSchema`. */
export function createLocalEventSchema(timeZone: string): Schema<EventInput, LocalEventValues> {
  return z
    .custom<LocalEventValues>()
    .transform((values, context): EventFormValues => {
      // The server widens an all-day event to local midnights.
      const range = values.allDay ? buildDefaultRange(values.startsAt.date, values.endsAt.date) : values;

      function convertField(name: keyof LocalTimeRange): string {
        const timestamp = toTimestamp(range[name], timeZone);
        const isValid = timeRangeSchema.shape[name].safeParse(timestamp).success;
        if (isValid && toLocalDateTime(timestamp, timeZone).time !== range[name].time) {
          const message = 'The clocks go forward then. Choose an earlier or later time';
          context.addIssue({ code: 'custom', path: [name], message });
        }
        return timestamp;
      }

      const recurrence = toRecurrence(values.recurrence);
      return { ...values, startsAt: convertField('startsAt'), endsAt: convertField('endsAt'), recurrence };
    })
    .pipe(eventInputSchema);
}

/** The end that gives an event starting at `startsAt` the length of `range`. Null if `startsAt` is incomplete. */
export function calculateShiftedEnd(range: LocalTimeRange, startsAt: LocalDateTime): LocalDateTime | null {
  const durationMs = encodeAsUtc(range.endsAt).getTime() - encodeAsUtc(range.startsAt).getTime();
  const endMs = encodeAsUtc(startsAt).getTime() + durationMs;
  return Number.isNaN(endMs) ? null : decodeFromUtc(endMs);
}

/** Noon UTC on the local `date`, for calendar arithmetic. Null unless `date` is a valid start date. */
export function toCalendarTimestamp(date: string): string | null {
  return timeRangeSchema.shape.startsAt.safeParse(`${date}T12:00:00Z`).data ?? null;
}

export function getDefaultRepeatUntil(calendarTimestamp: string): string {
  return decodeFromUtc(Date.parse(calendarTimestamp) + DEFAULT_REPEAT_SPAN_MS).date;
}

/** A calendar timestamp for each date of the series. Empty if it does not repeat or `until` is out of range. */
export function listRepeatDates(calendarTimestamp: string, repeat: LocalEventValues['recurrence']): string[] {
  const recurrence = toRecurrence(repeat);
  const untilTimestamp = toCalendarTimestamp(repeat.until);
  if (!recurrence || !untilTimestamp || untilTimestamp < calendarTimestamp) return [];
  if (repeat.until > getMaxRecurrenceDate(calendarTimestamp, 'UTC')) return [];

  const firstRange = { startsAt: calendarTimestamp, endsAt: calendarTimestamp };
  return expandRecurrence(firstRange, recurrence, 'UTC').map(({ startsAt }) => startsAt);
}
