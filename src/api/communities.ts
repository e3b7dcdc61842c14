import { type Community, communitySchema } from '@domain/communities/schema';

import { sendRequest } from './common/client';

export function fetchCommunity(slugOrId: string, signal?: AbortSignal): Promise<Community> {
  return sendRequest(communitySchema, { url: `/communities/${encodeURIComponent(slugOrId)}`, signal });
}
