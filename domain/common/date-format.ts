import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

import { DAY_MS } from './durations';

/** An ISO timestamp or epoch milliseconds. */
export type Instant = string | number;

// Constructing a formatter costs far more than using one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

const MAX_CACHED_INSTANT_COUNT = 2000;
const wallClockCache = new Map<string, number>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

function calculateWallClockMs(instant: Instant, timeZone: string): number {
  const date = new Date(instant);
  const parts = getFormatter(timeZone).formatToParts(date);
  const readPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  date.setUTCFullYear(readPart('year'), readPart('month') - 1, readPart('day'));
  // Some engines write midnight as hour 24.
  return date.setUTCHours(readPart('hour') % 24, readPart('minute'));
}

/**
 * What a clock in `timeZone` reads at `instant`, encoded as if it were UTC. It is cached, because lists convert the
 * same instants on every render and clock tick.
 */
export function toWallClockMs(instant: Instant, timeZone: string): number {
  const key = JSON.stringify([instant, timeZone]);
  const wallClockMs = wallClockCache.get(key) ?? calculateWallClockMs(instant, timeZone);
  if (wallClockCache.size >= MAX_CACHED_INSTANT_COUNT) wallClockCache.clear();
  wallClockCache.set(key, wallClockMs);
  return wallClockMs;
}

/**
 * Formats with a date-fns `pattern`. The date-fns-tz function of this name passes through the device's time zone,
 * so it is an hour out for any time that the device's own clock change skips.
 */
export function formatInTimeZone(instant: Instant, timeZone: string, pattern: string): string {
  return format(new UTCDateMini(toWallClockMs(instant, timeZone)), pattern);
}

/** `7:30pm`, or `7pm` on the hour. */
export function formatTime(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'h:mmaaa').replace(':00', '');
}

/** `Friday 8 January`. */
export function formatDay(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'EEEE d MMMM');
}

/** `8 January 2027`. */
export function formatDate(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'd MMMM yyyy');
}

/** `Fri 8 Jan, 7:30pm`. */
export function formatDateTime(instant: Instant, timeZone: string): string {
  return `${formatInTimeZone(instant, timeZone, 'EEE d MMM')}, ${formatTime(instant, timeZone)}`;
}

/** The calendar date in `timeZone`, as `2027-01-08`. */
export function formatDateKey(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}

/** Calendar days in `timeZone` from `start` to `end`: 0 on the same date, 1 on the next. */
export function countCalendarDays(start: Instant, end: Instant, timeZone: string): number {
  return Math.floor(toWallClockMs(end, timeZone) / DAY_MS) - Math.floor(toWallClockMs(start, timeZone) / DAY_MS);
}
