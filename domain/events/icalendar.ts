import { ICalCalendar, type ICalEventData, ICalEventStatus } from 'ical-generator';

import { formatDateKey } from '../common/date-format';
import { labels } from '../common/labels';
import { buildPublicItemUrl } from '../communities/join-code';
import type { Community } from '../communities/schema';
import type { Place } from '../places/schema';
import { describeLocation } from './schedule';
import type { CommunityEvent } from './schema';

export interface CalendarSource {
  events: CommunityEvent[];
  /** Must include the places that `events` link to. */
  places: Place[];
  community: Community;
  serverUrl: string;
}

function toCalendarEvent(
  event: CommunityEvent,
  place: Place | undefined,
  { community, serverUrl }: CalendarSource
): ICalEventData {
  // The library writes an all-day date in UTC, which is also how a bare date parses.
  const toDate = (timestamp: string): Date =>
    new Date(event.allDay ? formatDateKey(timestamp, community.timeZone) : timestamp);
  // ORGANIZER needs an email address and makes calendars treat the event as an invitation.
  const paragraphs = [event.description, event.organiser && `Organiser: ${event.organiser}`];
  const isCancelled = event.status === 'cancelled';

  return {
    id: event.id,
    sequence: event.version,
    stamp: new Date(event.updatedAt),
    start: toDate(event.startsAt),
    end: toDate(event.endsAt),
    allDay: event.allDay,
    // Not every calendar displays STATUS.
    summary: isCancelled ? `${labels.eventState.cancelled}: ${event.title}` : event.title,
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    description: paragraphs.filter(Boolean).join('\n\n') || null,
    location: describeLocation(event, place),
    categories: [{ name: labels.eventCategory[event.category] }],
    url: buildPublicItemUrl(serverUrl, community.slug, 'events', event.id),
  };
}

/** Serves both the feed and a single download, so an event has the same UID in each. */
export function buildCalendar(source: CalendarSource): ICalCalendar {
  const placesById = new Map(source.places.map((place) => [place.id, place]));
  return new ICalCalendar({
    prodId: { company: 'Bellcote', product: 'Events', language: 'EN' },
    events: source.events.map((event) => toCalendarEvent(event, placesById.get(event.placeId ?? ''), source)),
  });
}
