import { ALERT_LIMITS } from '@domain/alerts/input';
import type { ManagerAlert } from '@domain/alerts/manager-schema';

import { type ContentTable, ITEM_COLUMNS } from '../content/table';

export const alertsTable: ContentTable<ManagerAlert> = {
  kind: 'alerts',
  columns: `${ITEM_COLUMNS}, severity, title, message, sent_at AS sentAt, expires_at AS expiresAt,
    CASE WHEN state = 'sent' AND expires_at < @now THEN 'expired' ELSE state END AS state,
    type, replaces_id AS replacesId, duration_minutes AS durationMinutes, push_counts AS pushCounts,
    push_result AS pushResult`,
  upsertSql: `
    INSERT INTO alerts (id, community_id, version, updated_at, severity, title, message, state, type, replaces_id,
      duration_minutes, sent_at, expires_at, push_counts, push_result)
    VALUES (@id, @communityId, @version, @updatedAt, @severity, @title, @message, @state, @type, @replacesId,
      @durationMinutes, @sentAt, @expiresAt, @pushCounts, @pushResult)
    ON CONFLICT (id) DO UPDATE SET version = @version, updated_at = @updatedAt, severity = @severity, title = @title,
      message = @message, state = @state, type = @type, replaces_id = @replacesId, duration_minutes = @durationMinutes,
      sent_at = @sentAt, expires_at = @expiresAt, push_counts = @pushCounts, push_result = @pushResult`,
  searchExpression: "concat_ws(' ', title, message)",
  // Drafts first: 'draft' sorts after every timestamp.
  defaultOrder: { condition: 'TRUE', sortKey: "coalesce(sent_at, 'draft')", direction: 'DESC' },
  limit: { maxCount: ALERT_LIMITS.draftCount, condition: 'sent_at IS NULL', noun: 'draft alert' },
  encodeFields: (alert) => ({ pushCounts: JSON.stringify(alert.pushCounts) }),
  decodeFields: (row) => ({ pushCounts: JSON.parse(String(row.pushCounts)) }),
};
