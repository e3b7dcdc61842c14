import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { idSchema } from '@domain/common/schema';
import type { CommunityCreateInput, CommunityUpdateInput } from '@domain/communities/input';
import type { CreatedCommunity } from '@domain/communities/manager-schema';
import type { Community } from '@domain/communities/schema';
import { SYNC_KINDS } from '@domain/sync/schema';

import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { realignAllDayEvents } from '../events/all-day-events';
import { insertStarterTopics, localizeStarterTopics } from '../guidance/starter-topics';
import { createFieldError, createIdConflictError, createVersionConflictError } from '../http/api-error';
import { getTimestamp } from '../lib/time';
import { publishMessage } from '../live/publish';
import { assertOwnImage, deleteImageIfUnused } from '../media/store';
import { inviteMember } from '../members/invitations';
import { recordChange } from '../sync/revisions';
import { indexCommunity } from './search-index';
import { findCommunity, getCommunity, upsertCommunity } from './store';

function reserveSlug(database: Database, slug: string): void {
  // Routes accept an ID or a slug in the same position.
  if (idSchema.safeParse(slug).success) throw createFieldError('slug', 'Choose a code that people can read');
  if (database.execute('INSERT OR IGNORE INTO used_slugs (slug) VALUES (@slug)', { slug }) === 0) {
    throw createFieldError('slug', 'This code has already been used. Choose another', 'slug_taken');
  }
}

function insertCommunity(context: ServerContext, input: Omit<CommunityCreateInput, 'adminEmail'>): Community {
  const community = {
    ...input,
    id: input.id ?? randomUUID(),
    logoUrl: null,
    version: 1,
    createdAt: getTimestamp(context),
  };
  reserveSlug(context.database, community.slug);
  upsertCommunity(context.database, community);
  indexCommunity(context.database, community);
  insertStarterTopics(context, community);
  recordChange(context, community.id, ...SYNC_KINDS);
  return community;
}

/** A retry with the same `id` and `slug` returns the first community with a new link, as links are stored hashed. */
export function createCommunity(
  context: ServerContext,
  { adminEmail, ...input }: CommunityCreateInput
): CreatedCommunity {
  return context.database.runTransaction(() => {
    const existing = input.id ? findCommunity(context.database, input.id) : undefined;
    if (existing && existing.slug !== input.slug) throw createIdConflictError();

    const community = existing ?? insertCommunity(context, input);
    const { invitationUrl } = inviteMember(context, community.id, { invitedEmail: adminEmail, role: 'admin' });
    return { ...community, invitationUrl };
  });
}

export function updateCommunity(context: ServerContext, communityId: string, input: CommunityUpdateInput): Community {
  const { database } = context;
  return database.runTransaction(() => {
    const existing = getCommunity(database, communityId);
    if (input.version !== undefined && input.version !== existing.version) {
      // A retry after a lost response finds its own content already stored.
      if (isDeepStrictEqual({ ...existing, ...input, version: existing.version }, { ...existing })) return existing;
      throw createVersionConflictError();
    }
    assertOwnImage(database, communityId, input.logoUrl, 'logoUrl');

    const community = { ...existing, ...input, version: existing.version + 1 };
    upsertCommunity(database, community);
    indexCommunity(database, community);
    deleteImageIfUnused(database, existing.logoUrl);
    recordChange(context, communityId, 'community');
    if (community.timeZone !== existing.timeZone) realignAllDayEvents(context, community, existing.timeZone);
    if (community.nation !== existing.nation) {
      localizeStarterTopics(context, community);
      recordChange(context, communityId, 'guidance');
    }
    return community;
  });
}

/** Foreign keys delete its content, images, members and tags. The slug stays reserved. */
export function deleteCommunity(context: ServerContext, communityId: string): void {
  context.database.execute('DELETE FROM communities WHERE id = @communityId', { communityId });
  publishMessage(context, { type: 'changed', communityId, kinds: ['community'] });
}
