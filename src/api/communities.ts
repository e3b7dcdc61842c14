import { createPageSchema, type Page } from '@domain/common/schema';
import { type Community, communitySchema } from '@domain/communities/schema';
import { truncatePostcode } from '@domain/communities/search';

import { sendRequest } from './common/client';

export function fetchCommunity(slugOrId: string, signal?: AbortSignal): Promise<Community> {
  return sendRequest(communitySchema, { url: `/communities/${encodeURIComponent(slugOrId)}`, signal });
}

/** A full postcode in `query` never leaves the device. An empty `query` lists every community. */
export function searchCommunities(
  query: string,
  { cursor, signal }: { cursor?: string; signal?: AbortSignal } = {}
): Promise<Page<Community>> {
  return sendRequest(createPageSchema(communitySchema), {
    url: '/communities',
    params: { q: truncatePostcode(query), cursor },
    signal,
  });
}
