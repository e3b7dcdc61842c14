import { z } from 'zod/v3';

import { CONTENT_KINDS } from '@domain/sync/content-kinds';

import type { Route } from '../http/route';
import { ITEM_CONTENT_BUILDERS } from './item-pages';
import { renderSubpage } from './layout';
import { renderListPage } from './list-page';
import { renderOverviewPage } from './overview-page';
import { definePublicRoute } from './public-route';

// An invalid `offset` falls back to the first page.
const listQuerySchema = z.object({ offset: z.coerce.number().int().safe().min(0).default(0).catch(0) });

export const publicPageRoutes: Route[] = [
  definePublicRoute({
    path: '',
    summary: 'Show a community to people without the app',
    mediaType: 'text/html',
    renderBody: renderOverviewPage,
  }),
  ...CONTENT_KINDS.map((kind) =>
    definePublicRoute({
      path: `/${kind}`,
      summary: `Show a page of ${kind}`,
      mediaType: 'text/html',
      query: listQuerySchema,
      renderBody: (scope, { query }) => renderListPage(scope, kind, query.offset),
    })
  ),
  ...Object.entries(ITEM_CONTENT_BUILDERS).map(([kind, buildContent]) =>
    definePublicRoute({
      path: `/${kind}/:itemId`,
      summary: `Show one published item of ${kind}`,
      mediaType: 'text/html',
      renderBody: (scope, { itemId }) => renderSubpage(scope, buildContent(scope, itemId)),
    })
  ),
];
