import { createPageSchema, type Page } from '@domain/common/schema';
import type { CommunityCreateInput, CommunityUpdateInput } from '@domain/communities/input';
import {
  type CommunityOverview,
  communityOverviewSchema,
  type CreatedCommunity,
  createdCommunitySchema,
} from '@domain/communities/manager-schema';
import { type Community, communitySchema } from '@domain/communities/schema';

import { noContentSchema } from '../stored-session';
import { sendManagerRequest } from './client';
import type { QueryParams } from './content';

export function fetchOverview(communityId: string): Promise<CommunityOverview> {
  return sendManagerRequest(communityOverviewSchema, {
    url: `/communities/${encodeURIComponent(communityId)}/overview`,
  });
}

export function fetchCommunityPage(params: QueryParams): Promise<Page<Community>> {
  return sendManagerRequest(createPageSchema(communitySchema), { url: '/communities', params });
}

export function createCommunity(data: CommunityCreateInput): Promise<CreatedCommunity> {
  return sendManagerRequest(createdCommunitySchema, { method: 'POST', url: '/communities', data });
}

export function updateCommunity(communityId: string, data: CommunityUpdateInput): Promise<Community> {
  return sendManagerRequest(communitySchema, { method: 'PUT', url: `/communities/${communityId}`, data });
}

export function deleteCommunity(communityId: string): Promise<void> {
  return sendManagerRequest(noContentSchema, { method: 'DELETE', url: `/communities/${communityId}` });
}
