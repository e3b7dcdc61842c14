import { COMMUNITY_NOT_FOUND } from '@domain/common/api-error';
import type { Community } from '@domain/communities/schema';

import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';

export const COMMUNITY_COLUMNS = `communities.id, slug, name, area, centre_lat AS centreLat, centre_lng AS centreLng,
  logo_url AS logoUrl, time_zone AS timeZone, nation, version, created_at AS createdAt`;

/** Resolves `@idOrSlug` to a community ID. The two cannot collide, because a slug in the form of an ID is refused. */
export const COMMUNITY_ID_EXPRESSION = 'coalesce((SELECT id FROM communities WHERE slug = @idOrSlug), @idOrSlug)';

export function createCommunityNotFoundError(): ApiError {
  return new ApiError(COMMUNITY_NOT_FOUND, 'This community is no longer available');
}

export function findCommunity(database: Database, idOrSlug: string): Community | undefined {
  return database.selectRow(`SELECT ${COMMUNITY_COLUMNS} FROM communities WHERE id = ${COMMUNITY_ID_EXPRESSION}`, {
    idOrSlug: idOrSlug.toLowerCase(),
  });
}

export function getCommunity(database: Database, idOrSlug: string): Community {
  const community = findCommunity(database, idOrSlug);
  if (!community) throw createCommunityNotFoundError();
  return community;
}

export function upsertCommunity(database: Database, community: Community): void {
  database.execute(
    `INSERT INTO communities
       (id, slug, name, area, centre_lat, centre_lng, logo_url, time_zone, nation, version, created_at)
     VALUES (@id, @slug, @name, @area, @centreLat, @centreLng, @logoUrl, @timeZone, @nation, @version, @createdAt)
     ON CONFLICT (id) DO UPDATE SET name = @name, area = @area, centre_lat = @centreLat, centre_lng = @centreLng,
       logo_url = @logoUrl, time_zone = @timeZone, nation = @nation, version = @version`,
    community
  );
}
