import { randomUUID } from 'node:crypto';

import type { Community } from '@domain/communities/schema';
import { getStarterGuidance } from '@domain/guidance/starter-guidance';

import type { ServerContext } from '../context';
import { getTimestamp } from '../lib/time';

function buildStarterRows(context: ServerContext, community: Community): object[] {
  return getStarterGuidance(community.nation).map((topic, sortOrder) => ({
    ...topic,
    steps: JSON.stringify(topic.steps),
    communityId: community.id,
    updatedAt: getTimestamp(context),
    sortOrder,
  }));
}

export function insertStarterTopics(context: ServerContext, community: Community): void {
  for (const row of buildStarterRows(context, community)) {
    context.database.execute(
      `INSERT INTO guidance (id, community_id, version, updated_at, kind, icon, title, steps, sort_order, is_starter)
       VALUES (@id, @communityId, 1, @updatedAt, @kind, @icon, @title, @steps, @sortOrder, 1)`,
      { ...row, id: randomUUID() }
    );
  }
}

/** After a change of nation, gives unedited starter topics that nation's phone numbers. Each has a unique icon. */
export function localizeStarterTopics(context: ServerContext, community: Community): void {
  for (const row of buildStarterRows(context, community)) {
    context.database.execute(
      `UPDATE guidance SET title = @title, steps = @steps, version = version + 1, updated_at = @updatedAt
       WHERE community_id = @communityId AND is_starter AND icon = @icon`,
      row
    );
  }
}
