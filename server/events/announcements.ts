import type { EventInput } from '@domain/events/input';
import type { CommunityEvent } from '@domain/events/schema';

import type { SaveRequest } from '../content/definition';
import type { ServerContext } from '../context';
import { publishAnnouncement } from '../live/publish';
import { listLaterOccurrences } from './series';

type EventSaveRequest = SaveRequest<CommunityEvent, EventInput>;

function isUpcoming(context: ServerContext, event: CommunityEvent): boolean {
  return Date.parse(event.endsAt) > context.now();
}

function coversLaterOccurrences({ operation, options }: EventSaveRequest, event: CommunityEvent): boolean {
  return event.seriesId !== null && (operation === 'create' || options?.scope === 'later');
}

/** The `announcedAt` that `event` has once `request` is saved. */
export function resolveAnnouncedAt(request: EventSaveRequest, event: CommunityEvent): string | null {
  const publication = request.context.database.selectRow<{ announcedAt: string | null }>(
    `SELECT announced_at AS announcedAt FROM event_announcements
     WHERE community_id = @communityId AND subject_id = coalesce(@seriesId, @id)`,
    event
  );
  if (publication) return publication.announcedAt;
  const isAnnounceable = coversLaterOccurrences(request, event) || isUpcoming(request.context, event);
  return event.status === 'published' && isAnnounceable ? event.updatedAt : null;
}

/** Returns true only the first time that it is called for an event or its series. */
function markFirstPublication(context: ServerContext, event: CommunityEvent): boolean {
  const insertedCount = context.database.execute(
    `INSERT OR IGNORE INTO event_announcements (community_id, subject_id, announced_at)
     VALUES (@communityId, coalesce(@seriesId, @id), @announcedAt)`,
    event
  );
  return insertedCount > 0;
}

export function announceEvent(request: EventSaveRequest, event: CommunityEvent): void {
  const { context, community, existing } = request;
  const isFirstPublication = event.status === 'published' && markFirstPublication(context, event);
  const isCancellation = event.status === 'cancelled' && existing?.status === 'published';
  if (!isFirstPublication && !isCancellation) return;

  // A device that syncs also picks the earliest upcoming occurrence, and deduplicates by its ID.
  const laterOccurrences = coversLaterOccurrences(request, event) ? listLaterOccurrences(context, event) : [];
  const announcedEvent = [event, ...laterOccurrences].find(
    (occurrence) => occurrence.status === event.status && isUpcoming(context, occurrence)
  );
  if (!announcedEvent) return;

  const { id: itemId, seriesId, title } = announcedEvent;
  const reason = isCancellation ? 'cancelled' : 'published';
  publishAnnouncement(context, community, { kind: 'events', reason, itemId, seriesId, title });
}
