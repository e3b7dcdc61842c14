import { type MapOutline, mapOutlineSchema, outlineResponseSchema } from '@domain/outline/schema';

import type { ServerContext } from '../context';
import { defineCachedRoute } from '../http/cached-route';

function findOutline({ database }: ServerContext, communityId: string): MapOutline | null {
  const row = database.selectRow<{ body: string }>('SELECT body FROM map_outlines WHERE community_id = @communityId', {
    communityId,
  });
  return row ? mapOutlineSchema.parse(JSON.parse(row.body)) : null;
}

export const outlineRoute = defineCachedRoute({
  path: '/outline',
  summary: 'Get the roads, paths and water drawn on the offline map',
  kind: 'outline',
  response: outlineResponseSchema,
  loadData: (context, community) => ({ data: { outline: findOutline(context, community.id) } }),
});
