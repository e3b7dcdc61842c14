import { requestPersistentStorage } from '@/services/app-cache';
import { syncPictures } from '@/services/picture-cache';
import { readServerClock } from '@/services/server-clock';
import type { Community } from '@domain/communities/schema';

import { removeChecklists } from '../checklists';
import { removeCommunityContent } from '../content/store';
import { cancelSync, syncCommunity } from '../content/sync';
import { addFollow, getFollow, getFollows, removeFollow, selectCommunity, subscribeToUnfollows } from './store';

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

/** Needs no connection. A response that is still in flight is discarded. */
export function unfollowCommunity(communityId: string): void {
  removeFollow(communityId);
}

// Every open tab cleans up, because each may have a sync of its own in flight.
subscribeToUnfollows((communityId) => {
  cancelSync(communityId);
  removeCommunityContent(communityId);
  removeChecklists(communityId);
  void syncPictures(communityId, []);
});
