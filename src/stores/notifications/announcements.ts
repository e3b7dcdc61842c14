import type { CommunityEvent } from '@domain/events/schema';
import type { AnnouncementMessage } from '@domain/live/messages';
import type { NewsItem } from '@domain/news/schema';

// The live channel replays nothing, so a sync infers the announcements that were missed.

export type Announcement = Pick<AnnouncementMessage, 'communityId' | 'kind' | 'reason' | 'itemId' | 'title'>;

/** News that is absent from `previousItems` and was first published after `sinceMs`. */
export function inferNewsAnnouncements(previousItems: NewsItem[], items: NewsItem[], sinceMs: number): Announcement[] {
  const previousIds = new Set(previousItems.map((item) => item.id));
  return items
    .filter(({ id, publishedAt }) => !previousIds.has(id) && publishedAt !== null && Date.parse(publishedAt) > sinceMs)
    .map(({ communityId, id, title }) => ({ communityId, kind: 'news', reason: 'published', itemId: id, title }));
}

function inferEventReason(event: CommunityEvent, previous?: CommunityEvent): Announcement['reason'] | undefined {
  if (event.status === 'cancelled') return previous?.status === 'published' ? 'cancelled' : undefined;
  // A later version may be an edit that moved an old event back into the list.
  return !previous && event.version === 1 ? 'published' : undefined;
}

/** Upcoming events that were added or cancelled after `sinceMs`. A series is announced by its earliest event. */
export function inferEventAnnouncements(
  previousEvents: CommunityEvent[],
  events: CommunityEvent[],
  { sinceMs, nowMs }: { sinceMs: number; nowMs: number }
): Announcement[] {
  const previousById = new Map(previousEvents.map((event) => [event.id, event]));
  const announcementsBySeries = new Map<string, Announcement>();

  for (const event of events) {
    const reason = inferEventReason(event, previousById.get(event.id));
    if (!reason || Date.parse(event.updatedAt) <= sinceMs || Date.parse(event.endsAt) <= nowMs) continue;

    const { communityId, id, seriesId, title } = event;
    const seriesKey = `${reason}/${seriesId ?? id}`;
    if (!announcementsBySeries.has(seriesKey)) {
      announcementsBySeries.set(seriesKey, { communityId, kind: 'events', reason, itemId: id, title });
    }
  }
  return [...announcementsBySeries.values()];
}
