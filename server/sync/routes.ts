import { type SyncManifest, syncManifestSchema } from '@domain/sync/schema';

import { COMMUNITY_PATH, getPathParameter, type Route } from '../http/route';
import { getTimestamp } from '../lib/time';
import { getRevisions } from './revisions';

export const syncRoute: Route = {
  method: 'get',
  path: `${COMMUNITY_PATH}/sync`,
  summary: 'Get the server time and the revision of each kind of content',
  access: 'public',
  response: syncManifestSchema,
  createHandler: (context) => (request, response) => {
    const manifest: SyncManifest = {
      serverTime: getTimestamp(context),
      revisions: getRevisions(context.database, getPathParameter(request, 'communityId')),
    };
    response.set('Cache-Control', 'no-store').json(manifest);
  },
};
