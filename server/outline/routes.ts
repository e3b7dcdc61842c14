import { previewQuerySchema } from '@domain/common/input';
import { OUTLINE_MAX_FILE_BYTES, outlineInputSchema } from '@domain/outline/input';
import { outlineResponseSchema } from '@domain/outline/schema';
import { getCommunityCentre } from '@domain/places/geometry';

import { authorizeRequest } from '../accounts/access';
import { buildOutlineInWorker } from '../files/file-tasks';
import { defineCachedRoute } from '../http/cached-route';
import { defineCommunityRoute, type Route } from '../http/route';
import { getUploadedFile } from '../http/upload';
import { deleteOutline, findOutline, saveOutline } from './store';

const WRITER_ROLES = ['admin'] as const;

export const outlineRoute = defineCachedRoute({
  path: '/outline',
  summary: 'Get the roads, paths and water drawn on the offline map',
  kind: 'outline',
  response: outlineResponseSchema,
  loadData: (context, community) => ({ data: { outline: findOutline(context, community.id) } }),
});

export const outlineWriteRoutes: Route[] = [
  defineCommunityRoute({
    method: 'put',
    path: '/outline',
    summary: 'Replace the offline map’s outline with a GeoJSON file, or preview the result',
    access: WRITER_ROLES,
    query: previewQuerySchema,
    body: outlineInputSchema,
    maxUploadBytes: OUTLINE_MAX_FILE_BYTES,
    response: outlineResponseSchema,
    handleRequest: async ({ context, community, request, query, body }) => {
      const source = getUploadedFile(request).buffer;
      const outline = await buildOutlineInWorker({
        source,
        origin: getCommunityCentre(community),
        credit: body.credit,
      });
      // The caller's membership, or the whole community, may have been deleted during the conversion.
      authorizeRequest(context, request, WRITER_ROLES, community.id);
      if (!query.preview) saveOutline(context, community.id, outline);
      return { outline };
    },
  }),
  defineCommunityRoute({
    method: 'delete',
    path: '/outline',
    summary: 'Remove the offline map’s outline',
    access: WRITER_ROLES,
    handleRequest: ({ context, community }) => deleteOutline(context, community.id),
  }),
];
