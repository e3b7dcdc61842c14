import type { Schema } from '@domain/common/schema';
import type { Community } from '@domain/communities/schema';

import { getCommunity } from '../communities/store';
import type { ServerContext } from '../context';
import { createPageHeaders } from '../http/page-headers';
import type { RenderedResponse } from '../http/response-cache';
import { defineRoute, getPathParameter, type Route } from '../http/route';
import { getRevisions } from '../sync/revisions';

export const PUBLIC_PATH_PREFIX = '/c';

/** What a page or feed is rendered from. */
export interface RenderScope {
  context: ServerContext;
  community: Community;
  nowMs: number;
}

export type RenderedBody = Omit<RenderedResponse, 'contentType'>;

interface PublicRouteDefinition<Query> {
  /** Relative to `/c/:slug`. */
  path: string;
  summary: string;
  mediaType: string;
  query?: Schema<Query>;
  renderBody: (scope: RenderScope, parameters: { itemId: string; query: Query }) => RenderedBody;
}

/** A server-relative path beneath the community's public page. */
export function buildPublicPath({ community }: RenderScope, ...segments: string[]): string {
  return [PUBLIC_PATH_PREFIX, community.slug, ...segments].join('/');
}

export function buildPublicUrl(scope: RenderScope, ...segments: string[]): string {
  return scope.context.settings.publicUrl + buildPublicPath(scope, ...segments);
}

/** A page or feed, cached until any of the community's content changes or its `validUntilMs` passes. */
export function definePublicRoute<Query = undefined>(definition: PublicRouteDefinition<Query>): Route {
  const { path, mediaType, renderBody, ...contract } = definition;
  return defineRoute<'public', Query>({
    ...contract,
    method: 'get',
    path: `${PUBLIC_PATH_PREFIX}/:slug${path}`,
    access: 'public',
    responseContentType: mediaType,
    createMiddleware: (context) => [createPageHeaders(context.settings)],
    handleRequest({ context, request, response, query }) {
      const community = getCommunity(context.database, getPathParameter(request, 'slug'));
      const parameters = { itemId: getPathParameter(request, 'itemId'), query };
      const nowMs = context.now();
      // The clock is frozen for the render, so that the body and its `validUntilMs` agree on what has expired.
      const scope: RenderScope = { context: { ...context, now: () => nowMs }, community, nowMs };
      context.responseCache.sendResponse(request, response, {
        key: JSON.stringify([community.id, path, parameters]),
        revision: Object.values(getRevisions(context.database, community.id)).join(),
        renderBody: () => ({
          ...renderBody(scope, parameters),
          contentType: `${mediaType}; charset=utf-8`,
        }),
      });
    },
  });
}
