import { type MapOutline, mapOutlineSchema } from '@domain/outline/schema';

import type { ServerContext } from '../context';
import { recordChange } from '../sync/revisions';

export function findOutline({ database }: ServerContext, communityId: string): MapOutline | null {
  const row = database.selectRow<{ body: string }>('SELECT body FROM map_outlines WHERE community_id = @communityId', {
    communityId,
  });
  return row ? mapOutlineSchema.parse(JSON.parse(row.body)) : null;
}

export function saveOutline(context: ServerContext, communityId: string, outline: MapOutline): void {
  context.database.runTransaction(() => {
    context.database.execute('INSERT OR REPLACE INTO map_outlines (community_id, body) VALUES (@communityId, @body)', {
      communityId,
      body: JSON.stringify(outline),
    });
    recordChange(context, communityId, 'outline');
  });
}

export function deleteOutline(context: ServerContext, communityId: string): void {
  context.database.runTransaction(() => {
    const rowCount = context.database.execute('DELETE FROM map_outlines WHERE community_id = @communityId', {
      communityId,
    });
    if (rowCount > 0) recordChange(context, communityId, 'outline');
  });
}
