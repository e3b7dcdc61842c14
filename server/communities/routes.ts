import { listQuerySchema } from '@domain/common/input';
import { createPageSchema } from '@domain/common/schema';
import { communityCreateSchema, communityUpdateSchema } from '@domain/communities/input';
import { communityOverviewSchema, createdCommunitySchema } from '@domain/communities/manager-schema';
import { communitySchema } from '@domain/communities/schema';
import { ROLES } from '@domain/members/schema';

import { defineCachedRoute } from '../http/cached-route';
import { defineCommunityRoute, defineRoute, type Route } from '../http/route';
import { getCommunityOverview } from './overview';
import { searchCommunities } from './search';
import { createCommunity, deleteCommunity, updateCommunity } from './service';
import { findCommunity } from './store';

export const communityLookupRoute = defineCachedRoute({
  path: '',
  summary: 'Get a community by ID or slug',
  kind: 'community',
  response: communitySchema,
  loadData: (_context, community) => ({ data: community }),
});

export const communityRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/communities',
    summary: 'List communities, or search them by name and area',
    access: 'public',
    query: listQuerySchema,
    response: createPageSchema(communitySchema),
    handleRequest: ({ context, query }) => searchCommunities(context.database, query),
  }),
  defineRoute({
    method: 'post',
    path: '/communities',
    summary: 'Create a community with starter guidance, and invite its first admin',
    access: ['operator'],
    body: communityCreateSchema,
    response: createdCommunitySchema,
    status: 201,
    handleRequest: ({ context, response, body }) => {
      if (body.id && findCommunity(context.database, body.id)) response.status(200);
      return createCommunity(context, body);
    },
  }),
  defineCommunityRoute({
    method: 'put',
    path: '',
    summary: 'Update a community’s details',
    access: ['admin', 'operator'],
    body: communityUpdateSchema,
    response: communitySchema,
    getBodyDefaults: ({ community: { logoUrl, timeZone, nation } }) => ({ logoUrl, timeZone, nation }),
    handleRequest: ({ context, community, body }) => updateCommunity(context, community.id, body),
  }),
  defineCommunityRoute({
    method: 'delete',
    path: '',
    summary: 'Delete a community and all of its content',
    access: ['operator'],
    handleRequest: ({ context, community }) => deleteCommunity(context, community.id),
  }),
  defineCommunityRoute({
    method: 'get',
    path: '/overview',
    summary: 'Get the figures for a manager’s dashboard',
    access: ROLES,
    response: communityOverviewSchema,
    handleRequest: ({ context, community, caller }) => getCommunityOverview(context, community, caller.account.id),
  }),
];
