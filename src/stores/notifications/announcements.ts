import type { CommunityEvent } from '@domain/events/schema';
import type { AnnouncementMessage } from '@domain/live/messages';
import type { NewsItem } from '@domain/news/schema';

// The live channel replays nothing, so a sync infers the announcements that were missed.

export type Announcement = Omit<AnnouncementMessage, 'type' | 'communityName'>;

function isAfter(timestamp: string | null, sinceMs: number): boolean {
  return timestamp !== null && Date.parse(timestamp) > sinceMs;
}

/** News that is absent from `previousItems` and was first published after `sinceMs`. */
export function inferNewsAnnouncements(previousItems: NewsItem[], items: NewsItem[], sinceMs: number): Announcement[] {
  const previousIds = new Set(previousItems.map((item) => item.id));
  return items
    .filter(({ id, publishedAt }) => !previousIds.has(id) && isAfter(publishedAt, sinceMs))
    .map(({ communityId, id, title }) => ({ communityId, kind: 'news', reason: 'published', itemId: id, title }));
}

function getAnnouncedAt(event: CommunityEvent): string | null {
  if (event.announcedAt !== undefined) return event.announcedAt;
  // An older server omits `announcedAt`, so the time is known only for an event that was never edited.
  return event.version === 1 ? event.updatedAt : null;
}

function inferEventReason(
  event: CommunityEvent,
  previous: CommunityEvent | undefined,
  sinceMs: number
): Announcement['reason'] | undefined {
  if (previous?.status === 'published') {
    return event.status === 'cancelled' && isAfter(event.updatedAt, sinceMs) ? 'cancelled' : undefined;
  }
  return event.status === 'published' && isAfter(getAnnouncedAt(event), sinceMs) ? 'published' : undefined;
}

/** Upcoming events that were first published or cancelled after `sinceMs`. A series is announced by its earliest event. */
export function inferEventAnnouncements(
  previousEvents: CommunityEvent[],
  events: CommunityEvent[],
  { sinceMs, nowMs }: { sinceMs: number; nowMs: number }
): Announcement[] {
  const previousById = new Map(previousEvents.map((event) => [event.id, event]));
  const announcementsBySeries = new Map<string, Announcement>();

  for (const event of events) {
    const reason = inferEventReason(event, previousById.get(event.id), sinceMs);
    if (!reason || Date.parse(event.endsAt) <= nowMs) continue;

    const { communityId, id, seriesId, title } = event;
    const seriesKey = `${reason}/${seriesId ?? id}`;
    if (!announcementsBySeries.has(seriesKey)) {
      announcementsBySeries.set(seriesKey, { communityId, kind: 'events', reason, itemId: id, seriesId, title });
    }
  }
  return [...announcementsBySeries.values()];
}
