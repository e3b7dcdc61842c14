import { EVENT_LIMITS } from '@domain/events/input';
import type { CommunityEvent } from '@domain/events/schema';

import { type ContentTable, ITEM_COLUMNS } from '../content/table';

export const eventsTable: ContentTable<CommunityEvent> = {
  kind: 'events',
  columns: `${ITEM_COLUMNS}, title, description, category, starts_at AS startsAt, ends_at AS endsAt, all_day AS allDay,
    place_id AS placeId, location_text AS locationText, organiser, status, series_id AS seriesId,
    (SELECT announced_at FROM event_announcements
     WHERE community_id = events.community_id AND subject_id = coalesce(events.series_id, events.id)) AS announcedAt`,
  upsertSql: `
    INSERT INTO events (id, community_id, version, updated_at, title, description, category, starts_at, ends_at,
      all_day, place_id, location_text, organiser, status, series_id)
    VALUES (@id, @communityId, @version, @updatedAt, @title, @description, @category, @startsAt, @endsAt,
      @allDay, @placeId, @locationText, @organiser, @status, @seriesId)
    ON CONFLICT (id) DO UPDATE SET version = @version, updated_at = @updatedAt, title = @title,
      description = @description, category = @category, starts_at = @startsAt, ends_at = @endsAt, all_day = @allDay,
      place_id = @placeId, location_text = @locationText, organiser = @organiser, status = @status,
      series_id = @seriesId`,
  searchExpression: "concat_ws(' ', title, location_text, organiser)",
  defaultOrder: { condition: 'TRUE', sortKey: 'starts_at', direction: 'ASC' },
  limit: { maxCount: EVENT_LIMITS.upcomingCount, condition: 'ends_at > @now', noun: 'upcoming event' },
  encodeFields: (event) => ({ allDay: Number(event.allDay) }),
  decodeFields: (row) => ({ allDay: row.allDay === 1 }),
};
