import { formatDateKey, formatDay, formatInTimeZone, formatTime } from '../common/date-format';
import { DAY_MS, HOUR_MS } from '../common/durations';
import type { Place } from '../places/schema';
import type { CommunityEvent } from './schema';

export const LISTED_AFTER_END_MS = DAY_MS;

const NEXT_EVENT_COUNT = 3;
/** An event of at most this duration counts as one day, even if it crosses midnight. */
const OVERNIGHT_MAX_DURATION_MS = 12 * HOUR_MS;

type EventTimes = Pick<CommunityEvent, 'startsAt' | 'endsAt' | 'allDay'>;

export type EventState = 'upcoming' | 'in_progress' | 'ended' | 'cancelled';

export interface EventDay {
  /** As `formatDateKey` writes it. */
  dateKey: string;
  events: CommunityEvent[];
}

export function getEventState(event: CommunityEvent, nowMs: number): EventState {
  if (event.status === 'cancelled') return 'cancelled';
  if (nowMs >= Date.parse(event.endsAt)) return 'ended';
  return nowMs >= Date.parse(event.startsAt) ? 'in_progress' : 'upcoming';
}

/** Events until 24 hours after they end, soonest first. A cached list is filtered by `nowMs`, so it needs no sync. */
export function selectListedEvents(events: CommunityEvent[], nowMs: number): CommunityEvent[] {
  return events
    .filter((event) => nowMs <= Date.parse(event.endsAt) + LISTED_AFTER_END_MS)
    .sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
}

/** The soonest events that have not ended. Cancelled events are included, so that residents see the cancellation. */
export function selectNextEvents(events: CommunityEvent[], nowMs: number, count = NEXT_EVENT_COUNT): CommunityEvent[] {
  return selectListedEvents(events, nowMs)
    .filter((event) => nowMs < Date.parse(event.endsAt))
    .slice(0, count);
}

/** `endsAt` is exclusive, so an event that ends at midnight does not include the next day. */
export function getLastInstant(event: EventTimes): number {
  return Date.parse(event.endsAt) - 1;
}

function spansSeveralDays(event: EventTimes, timeZone: string): boolean {
  if (Date.parse(event.endsAt) - Date.parse(event.startsAt) <= OVERNIGHT_MAX_DURATION_MS) return false;
  return formatDateKey(event.startsAt, timeZone) !== formatDateKey(getLastInstant(event), timeZone);
}

function getListingInstant(event: CommunityEvent, nowMs: number, timeZone: string): number {
  const startMs = Date.parse(event.startsAt);
  if (nowMs < Date.parse(event.endsAt)) return Math.max(startMs, nowMs);
  return spansSeveralDays(event, timeZone) ? getLastInstant(event) : startMs;
}

// Time zone conversion is slow, and the list is regrouped on every clock tick and filter change.
const dateKeyCache = new WeakMap<CommunityEvent, { instant: number; timeZone: string; dateKey: string }>();

function getListingDateKey(event: CommunityEvent, nowMs: number, timeZone: string): string {
  const instant = getListingInstant(event, nowMs, timeZone);
  const cached = dateKeyCache.get(event);
  if (cached?.instant === instant && cached.timeZone === timeZone) return cached.dateKey;

  const dateKey = formatDateKey(instant, timeZone);
  dateKeyCache.set(event, { instant, timeZone, dateKey });
  return dateKey;
}

/** Listed events by day in `timeZone`. Each appears once, and one that is in progress appears under today. */
export function groupEventsByDay(events: CommunityEvent[], nowMs: number, timeZone: string): EventDay[] {
  const days = new Map<string, EventDay>();
  for (const event of selectListedEvents(events, nowMs)) {
    const dateKey = getListingDateKey(event, nowMs, timeZone);
    const day = days.get(dateKey) ?? { dateKey, events: [] };
    day.events.push(event);
    days.set(dateKey, day);
  }
  return [...days.values()].sort((first, second) => Date.parse(first.dateKey) - Date.parse(second.dateKey));
}

function formatEventTime(timestamp: string, timeZone: string): string {
  return formatTime(timestamp, timeZone)
    .replace(/^12am$/, 'midnight')
    .replace(/^12pm$/, '12 noon');
}

interface ScheduleText {
  /** `Friday 8 January 2027`, or `Friday 8 January to Sunday 10 January 2027`. */
  dates: string;
  /** `7pm to 9:30pm`, `All day`, or `Starts 7pm, ends 4pm`. */
  times: string;
  /** One short line: `Fri 8 Jan, 7pm to 9:30pm`, or `Fri 8 Jan to Sun 10 Jan`. */
  summary: string;
  isSeveralDays: boolean;
}

export function describeSchedule(event: EventTimes, timeZone: string): ScheduleText {
  const { startsAt, endsAt, allDay } = event;
  const start = formatEventTime(startsAt, timeZone);
  const end = formatEventTime(endsAt, timeZone);
  const firstDay = formatInTimeZone(startsAt, timeZone, 'EEE d MMM');

  if (!spansSeveralDays(event, timeZone)) {
    return {
      dates: formatInTimeZone(startsAt, timeZone, 'EEEE d MMMM yyyy'),
      times: allDay ? 'All day' : `${start} to ${end}`,
      summary: allDay ? `${firstDay}, all day` : `${firstDay}, ${start} to ${end}`,
      isSeveralDays: false,
    };
  }

  const lastInstant = getLastInstant(event);
  const lastDay = formatInTimeZone(lastInstant, timeZone, 'EEE d MMM');
  return {
    dates: `${formatDay(startsAt, timeZone)} to ${formatInTimeZone(lastInstant, timeZone, 'EEEE d MMMM yyyy')}`,
    times: allDay ? 'All day' : `Starts ${start}, ends ${end}`,
    summary: allDay ? `${firstDay} to ${lastDay}` : `${firstDay}, ${start} to ${lastDay}, ${end}`,
    isSeveralDays: true,
  };
}

/** The linked place's name and the location text, such as `Village Hall, back room`. Null if there is neither. */
export function describeLocation(
  { locationText }: Pick<CommunityEvent, 'locationText'>,
  place: Pick<Place, 'name'> | undefined
): string | null {
  if (!place) return locationText;
  if (!locationText) return place.name;
  return locationText.toLowerCase().includes(place.name.toLowerCase())
    ? locationText
    : `${place.name}, ${locationText}`;
}
