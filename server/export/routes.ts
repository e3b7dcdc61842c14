import { pipeline } from 'node:stream/promises';

import { buildExportFileName, EXPORT_MIME_TYPE } from '@domain/import/export-file';

import { defineCommunityRoute } from '../http/route';
import { getErrorProperty } from '../lib/errors';
import { createArchive } from './archive';

export const exportRoute = defineCommunityRoute({
  method: 'get',
  path: '/export',
  summary: 'Download all of the community’s content, pictures included',
  access: ['admin'],
  responseContentType: EXPORT_MIME_TYPE,
  handleRequest: async ({ context, community, response }) => {
    const archive = await createArchive(context, community);
    response.attachment(buildExportFileName(community, context.now()));
    await pipeline(archive, response).catch((error: unknown) => {
      const isCancelled = getErrorProperty(error, 'code') === 'ERR_STREAM_PREMATURE_CLOSE';
      if (!isCancelled) throw error;
    });
  },
});
