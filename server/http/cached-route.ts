import type { Schema } from '@domain/common/schema';
import type { Community } from '@domain/communities/schema';
import type { SyncKind } from '@domain/sync/schema';

import { getCommunity } from '../communities/store';
import type { ServerContext } from '../context';
import { getRevision } from '../sync/revisions';
import { parseInput } from './input';
import { JSON_CONTENT_TYPE } from './response-cache';
import { COMMUNITY_PATH, getPathParameter, type Route } from './route';

export interface CacheableData<Data> {
  data: Data;
  /** The last epoch millisecond at which `data` is correct. Omit it if only a write can change the data. */
  validUntilMs?: number;
}

interface CachedRouteDefinition<Query, Data> {
  /** Relative to `/communities/:communityId`. */
  path: string;
  summary: string;
  /** The revision that invalidates the response. */
  kind: SyncKind;
  query?: Schema<Query>;
  response: Schema<Data>;
  loadData: (context: ServerContext, community: Community, query: Query | undefined) => CacheableData<NoInfer<Data>>;
}

/** A public JSON GET. A cache hit costs one indexed query for the revision. */
export function defineCachedRoute<Query, Data>(definition: CachedRouteDefinition<Query, Data>): Route {
  const { kind, loadData, ...contract } = definition;
  return {
    ...contract,
    method: 'get',
    path: COMMUNITY_PATH + contract.path,
    access: 'public',
    createHandler: (context) => (request, response) => {
      const idOrSlug = getPathParameter(request, 'communityId');
      const query = contract.query && parseInput(contract.query, request.query);
      context.responseCache.sendResponse(request, response, {
        key: query ? `${request.path}?${JSON.stringify(query)}` : request.path,
        revision: getRevision(context.database, idOrSlug, kind),
        renderBody: () => {
          const { data, validUntilMs } = loadData(context, getCommunity(context.database, idOrSlug), query);
          return { body: JSON.stringify(data), contentType: JSON_CONTENT_TYPE, validUntilMs };
        },
      });
    },
  };
}
