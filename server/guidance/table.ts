import { GUIDANCE_LIMITS } from '@domain/guidance/input';
import type { GuidanceTopic } from '@domain/guidance/schema';

import { type ContentTable, ITEM_COLUMNS } from '../content/table';

export const guidanceTable: ContentTable<GuidanceTopic> = {
  kind: 'guidance',
  columns: `${ITEM_COLUMNS}, kind, icon, title, steps, sort_order AS sortOrder`,
  upsertSql: `
    INSERT INTO guidance (id, community_id, version, updated_at, kind, icon, title, steps, sort_order)
    VALUES (@id, @communityId, @version, @updatedAt, @kind, @icon, @title, @steps, @sortOrder)
    ON CONFLICT (id) DO UPDATE SET version = @version, updated_at = @updatedAt, kind = @kind, icon = @icon,
      title = @title, steps = @steps, sort_order = @sortOrder, is_starter = 0`,
  searchExpression: "concat_ws(' ', title, steps)",
  defaultOrder: { condition: 'TRUE', sortKey: 'sort_order', direction: 'ASC' },
  limit: { maxCount: GUIDANCE_LIMITS.count, condition: 'TRUE', noun: 'guidance topic' },
  encodeFields: (topic) => ({ steps: JSON.stringify(topic.steps) }),
  decodeFields: (row) => ({ steps: JSON.parse(String(row.steps)) }),
};
