import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

/** An ISO timestamp or epoch milliseconds. */
export type Instant = string | number;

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
  return differenceInCalendarDays(parseISO(formatDateKey(end, timeZone)), parseISO(formatDateKey(start, timeZone)));
}
