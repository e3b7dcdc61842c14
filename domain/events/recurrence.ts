import { z } from 'zod/v3';

import { toWallClockMs } from '../common/date-format';
import { DAY_MS } from '../common/durations';
import { decodeFromUtc } from './local-date-time';
import { buildTimeRange, type TimeRange } from './time-range';

export const RECURRENCE_FREQUENCIES = ['weekly', 'fortnightly', 'monthly'] as const;
export type RecurrenceFrequency = (typeof RECURRENCE_FREQUENCIES)[number];

const UNTIL_MESSAGE = 'Choose the date it repeats until';

export const recurrenceSchema = z.object({
  /** `monthly` repeats on the same nth weekday as the first date, such as the first Tuesday. */
  frequency: z.enum(RECURRENCE_FREQUENCIES, { message: 'Choose how often it repeats' }),
  /** The last local date on which an occurrence may start, as `2027-06-30`. */
  until: z.string({ message: UNTIL_MESSAGE }).date(UNTIL_MESSAGE),
  /** Monthly only: repeat on the last such weekday. A fifth weekday always does. */
  useLastWeekday: z.boolean().default(false),
});

export type Recurrence = z.output<typeof recurrenceSchema>;

const DAYS_PER_WEEK = 7;
const WEEK_MS = DAYS_PER_WEEK * DAY_MS;
const FIFTH_WEEKDAY = 5;
const MONTHS_PER_YEAR = 12;

function getWeekdayOrdinal(wallClockMs: number): number {
  return Math.ceil(new Date(wallClockMs).getUTCDate() / DAYS_PER_WEEK);
}

function isLastWeekdayOfMonth(wallClockMs: number): boolean {
  return getWeekdayOrdinal(wallClockMs + WEEK_MS) === 1;
}

/** Where the local date falls in its month: `ordinal` is 1 for the first Tuesday, up to 5. */
export function getWeekdayPosition(startsAt: string, timeZone: string): { ordinal: number; isLast: boolean } {
  const wallClockMs = toWallClockMs(startsAt, timeZone);
  return { ordinal: getWeekdayOrdinal(wallClockMs), isLast: isLastWeekdayOfMonth(wallClockMs) };
}

/** The latest valid `until`: one year after the local date of `startsAt`. */
export function getMaxRecurrenceDate(startsAt: string, timeZone: string): string {
  const date = new Date(toWallClockMs(startsAt, timeZone));
  return decodeFromUtc(date.setUTCFullYear(date.getUTCFullYear() + 1)).date;
}

/** Every occurrence, starting with `first`. Each keeps the local start and end time across clock changes. */
export function expandRecurrence(first: TimeRange, recurrence: Recurrence, timeZone: string): TimeRange[] {
  const wallStartMs = toWallClockMs(first.startsAt, timeZone);
  const wallDurationMs = toWallClockMs(first.endsAt, timeZone) - wallStartMs;
  const ordinal = getWeekdayOrdinal(wallStartMs);
  const useLastWeekday = recurrence.useLastWeekday || ordinal === FIFTH_WEEKDAY;

  function isOccurrence(weekIndex: number, candidateMs: number): boolean {
    if (recurrence.frequency === 'weekly') return true;
    if (recurrence.frequency === 'fortnightly') return weekIndex % 2 === 0;
    return useLastWeekday && isLastWeekdayOfMonth(wallStartMs)
      ? isLastWeekdayOfMonth(candidateMs)
      : getWeekdayOrdinal(candidateMs) === ordinal;
  }

  const occurrences = [{ startsAt: first.startsAt, endsAt: first.endsAt }];
  for (let weekIndex = 1; decodeFromUtc(wallStartMs + weekIndex * WEEK_MS).date <= recurrence.until; weekIndex++) {
    const candidateMs = wallStartMs + weekIndex * WEEK_MS;
    if (isOccurrence(weekIndex, candidateMs)) {
      occurrences.push(buildTimeRange(candidateMs, candidateMs + wallDurationMs, timeZone));
    }
  }
  return occurrences;
}

/** An edit of one occurrence's times, which the later ones are to follow. */
interface SeriesMove {
  before: TimeRange;
  after: TimeRange;
  /** Undefined if the series has no stored rule. */
  recurrence: Recurrence | undefined;
}

/**
 * Returns a function that gives a later occurrence the local times of `after`, and the same shift in days. A monthly
 * series follows the weekday instead, because the first Wednesday is not always the day after the first Tuesday.
 */
export function createRescheduler(
  { before, after, recurrence }: SeriesMove,
  timeZone: string
): (occurrence: TimeRange) => TimeRange {
  const getDayIndex = ({ startsAt }: TimeRange): number => Math.floor(toWallClockMs(startsAt, timeZone) / DAY_MS);
  function getMonthIndex({ startsAt }: TimeRange): number {
    const date = new Date(toWallClockMs(startsAt, timeZone));
    return date.getUTCFullYear() * MONTHS_PER_YEAR + date.getUTCMonth();
  }

  const isMonthlyMove = recurrence?.frequency === 'monthly' && getDayIndex(after) !== getDayIndex(before);
  // The weekday falls up to a week later in the same month of the next year.
  const until = decodeFromUtc(Date.parse(getMaxRecurrenceDate(after.startsAt, timeZone)) + WEEK_MS).date;
  const laterMonthlyRanges = isMonthlyMove ? expandRecurrence(after, { ...recurrence, until }, timeZone).slice(1) : [];

  return (occurrence) => {
    const monthlyRange = laterMonthlyRanges[getMonthIndex(occurrence) - getMonthIndex(before) - 1];
    if (monthlyRange) return monthlyRange;

    const offsetMs = (getDayIndex(occurrence) - getDayIndex(before)) * DAY_MS;
    return buildTimeRange(
      toWallClockMs(after.startsAt, timeZone) + offsetMs,
      toWallClockMs(after.endsAt, timeZone) + offsetMs,
      timeZone
    );
  };
}
