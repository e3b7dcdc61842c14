import { PLACE_LIMITS } from '@domain/places/input';
import type { Place } from '@domain/places/schema';

import { type ContentTable, ITEM_COLUMNS } from '../content/table';

export const placesTable: ContentTable<Place> = {
  kind: 'places',
  columns: `${ITEM_COLUMNS}, name, category, lat, lng, access_notes AS accessNotes, opening_hours AS openingHours,
    status, status_note AS statusNote, status_set_at AS statusSetAt`,
  upsertSql: `
    INSERT INTO places (id, community_id, version, updated_at, name, category, lat, lng, access_notes, opening_hours,
      status, status_note, status_set_at)
    VALUES (@id, @communityId, @version, @updatedAt, @name, @category, @lat, @lng, @accessNotes, @openingHours,
      @status, @statusNote, @statusSetAt)
    ON CONFLICT (id) DO UPDATE SET version = @version, updated_at = @updatedAt, name = @name, category = @category,
      lat = @lat, lng = @lng, access_notes = @accessNotes, opening_hours = @openingHours, status = @status,
      status_note = @statusNote, status_set_at = @statusSetAt`,
  searchExpression: "concat_ws(' ', name, category, access_notes)",
  defaultOrder: { condition: 'TRUE', sortKey: 'name', direction: 'ASC' },
  limit: { maxCount: PLACE_LIMITS.count, condition: 'TRUE', noun: 'place' },
};
