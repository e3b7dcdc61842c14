import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { z } from 'zod';

import { toWallClockMs } from '../common/date-format';
import { DAY_MS } from '../common/durations';

export const RECURRENCE_FREQUENCIES = ['weekly', 'fortnightly', 'monthly'] as const;
export type RecurrenceFrequency = (typeof RECURRENCE_FREQUENCIES)[number];

export const recurrenceSchema = z.object({
  /** `monthly` repeats on the same nth weekday as the first date, such as the first Tuesday. */
  frequency: z.enum(RECURRENCE_FREQUENCIES, 'Choose how often it repeats'),
  /** The last local date on which an occurrence may start, as `2027-06-30`. */
  until: z.iso.date('Choose the date it repeats until'),
  /** Monthly only: repeat on the last such weekday. A fifth weekday always does. */
  useLastWeekday: z.boolean().default(false),
});

export type Recurrence = z.output<typeof recurrenceSchema>;

export interface TimeRange {
  startsAt: string;
  endsAt: string;
}

const DAYS_PER_WEEK = 7;
const WEEK_MS = DAYS_PER_WEEK * DAY_MS;
const FIFTH_WEEKDAY = 5;

// "Wall-clock milliseconds" encode a local date and time as if it were UTC, so arithmetic ignores clock changes.
function fromWallClockMs(wallClockMs: number, timeZone: string): number {
  return fromZonedTime(new Date(wallClockMs).toISOString().slice(0, -1), timeZone).getTime();
}

function toDateKey(wallClockMs: number): string {
  return new Date(wallClockMs).toISOString().slice(0, 10);
}

function buildTimeRange(wallStartMs: number, wallEndMs: number, timeZone: string): TimeRange {
  const startMs = fromWallClockMs(wallStartMs, timeZone);
  const localEndMs = fromWallClockMs(wallEndMs, timeZone);
  // A range inside a skipped or repeated hour can collapse; it then keeps its length instead of its end time.
  const endMs = localEndMs > startMs ? localEndMs : startMs + Math.max(wallEndMs - wallStartMs, 1);
  return { startsAt: new Date(startMs).toISOString(), endsAt: new Date(endMs).toISOString() };
}

function getWallWeekdayOrdinal(wallClockMs: number): number {
  return Math.ceil(new Date(wallClockMs).getUTCDate() / DAYS_PER_WEEK);
}

function isLastWallWeekday(wallClockMs: number): boolean {
  return getWallWeekdayOrdinal(wallClockMs + WEEK_MS) === 1;
}

/** Where the local date falls in its month: `ordinal` is 1 for the first Tuesday, up to 5. */
export function getWeekdayPosition(startsAt: string, timeZone: string): { ordinal: number; isLast: boolean } {
  const wallClockMs = toWallClockMs(startsAt, timeZone);
  return { ordinal: getWallWeekdayOrdinal(wallClockMs), isLast: isLastWallWeekday(wallClockMs) };
}

/** The latest valid `until`: one year after the local date of `startsAt`. */
export function getMaxRecurrenceDate(startsAt: string, timeZone: string): string {
  const date = new Date(toWallClockMs(startsAt, timeZone));
  return toDateKey(date.setUTCFullYear(date.getUTCFullYear() + 1));
}

/** Every occurrence, starting with `first`. Each keeps the local start and end time across clock changes. */
export function expandRecurrence(first: TimeRange, recurrence: Recurrence, timeZone: string): TimeRange[] {
  const wallStartMs = toWallClockMs(first.startsAt, timeZone);
  const wallDurationMs = toWallClockMs(first.endsAt, timeZone) - wallStartMs;
  const ordinal = getWallWeekdayOrdinal(wallStartMs);
  const useLastWeekday = recurrence.useLastWeekday || ordinal === FIFTH_WEEKDAY;

  function isOccurrence(weekIndex: number, candidateMs: number): boolean {
    if (recurrence.frequency === 'weekly') return true;
    if (recurrence.frequency === 'fortnightly') return weekIndex % 2 === 0;
    return useLastWeekday && isLastWallWeekday(wallStartMs)
      ? isLastWallWeekday(candidateMs)
      : getWallWeekdayOrdinal(candidateMs) === ordinal;
  }

  const occurrences = [{ startsAt: first.startsAt, endsAt: first.endsAt }];
  for (let weekIndex = 1; toDateKey(wallStartMs + weekIndex * WEEK_MS) <= recurrence.until; weekIndex++) {
    const candidateMs = wallStartMs + weekIndex * WEEK_MS;
    if (isOccurrence(weekIndex, candidateMs)) {
      occurrences.push(buildTimeRange(candidateMs, candidateMs + wallDurationMs, timeZone));
    }
  }
  return occurrences;
}

/** Applies the edit from `before` to `after` to another occurrence: the same shift in days, the same local times. */
export function rescheduleOccurrence(
  occurrence: TimeRange,
  before: TimeRange,
  after: TimeRange,
  timeZone: string
): TimeRange {
  const getDayIndex = (timestamp: string): number => Math.floor(toWallClockMs(timestamp, timeZone) / DAY_MS);
  const offsetMs = (getDayIndex(occurrence.startsAt) - getDayIndex(before.startsAt)) * DAY_MS;
  return buildTimeRange(
    toWallClockMs(after.startsAt, timeZone) + offsetMs,
    toWallClockMs(after.endsAt, timeZone) + offsetMs,
    timeZone
  );
}

/** Widens `range` to local midnights, as an all-day event is stored. */
export function expandToWholeDays(range: TimeRange, timeZone: string): TimeRange {
  return buildTimeRange(
    Math.floor(toWallClockMs(range.startsAt, timeZone) / DAY_MS) * DAY_MS,
    Math.ceil(toWallClockMs(range.endsAt, timeZone) / DAY_MS) * DAY_MS,
    timeZone
  );
}
