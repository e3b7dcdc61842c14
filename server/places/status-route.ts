import { MEMBER_ROLES } from '@domain/members/schema';
import { type PlaceStatusInput, placeStatusInputSchema } from '@domain/places/input';
import { type Place, placeSchema } from '@domain/places/schema';

import { getItem, patchItem } from '../content/table';
import type { ServerContext } from '../context';
import { defineCommunityRoute, getPathParameter } from '../http/route';
import { getTimestamp } from '../lib/time';
import { recordChange } from '../sync/revisions';
import { placesTable } from './table';

export function setPlaceStatus(
  context: ServerContext,
  communityId: string,
  placeId: string,
  { status, statusNote }: PlaceStatusInput
): Place {
  return context.database.runTransaction(() => {
    const place = patchItem(context, placesTable, getItem(context, placesTable, communityId, placeId), {
      status,
      statusNote: status ? statusNote : null,
      statusSetAt: status ? getTimestamp(context) : null,
    });
    recordChange(context, communityId, 'places');
    return place;
  });
}

export const placeStatusRoute = defineCommunityRoute({
  method: 'put',
  path: '/places/:itemId/status',
  summary: 'Set or clear a place’s status',
  access: MEMBER_ROLES,
  body: placeStatusInputSchema,
  response: placeSchema,
  handleRequest: ({ context, community, request, body }) =>
    setPlaceStatus(context, community.id, getPathParameter(request, 'itemId'), body),
});
