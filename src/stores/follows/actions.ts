import { requestPersistentStorage } from '@/services/app-cache';
import { readServerClock } from '@/services/server-clock';
import type { Community } from '@domain/communities/schema';

import { removeChecklists } from '../checklists';
import { syncCommunity } from '../content/sync';
import { addFollow, getFollow, getFollows, removeFollow, selectCommunity } from './store';

/** Follows and selects `community` at once. The promise resolves when its first sync has ended. */
export function followCommunity(community: Community): Promise<void> {
  if (!getFollow(community.id)) {
    addFollow({
      communityId: community.id,
      followedAt: new Date(readServerClock().nowMs).toISOString(),
      alertsOn: true,
      // One switch governs news for every community.
      newsOn: getFollows().some((follow) => follow.newsOn),
      community,
      communityRevision: null,
      isDeleted: false,
    });
    requestPersistentStorage();
  }
  selectCommunity(community.id);
  return syncCommunity(community.id);
}

/** Needs no connection. Removing the follow also cancels its sync and removes its content; see content/sync.ts. */
export function unfollowCommunity(communityId: string): void {
  removeFollow(communityId);
  removeChecklists(communityId);
}
