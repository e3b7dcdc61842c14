import { eraseStoredSession } from '@/api/stored-session';
import { storage } from '@/lib/storage';
import { syncPictures } from '@/services/picture-cache';
import { eraseTemporaryFiles } from '@/services/temporary-files';

import { reloadPersistedStores } from './common/persisted-store';
import { unfollowCommunity } from './follows/actions';
import { getFollows } from './follows/store';
import { eraseHouseholdPlan } from './household-plan';
import { erasePushData } from './notifications/erase';

/** Returns the app to a fresh install. If one step fails, the others still run and the promise then rejects. */
export async function eraseDeviceData(): Promise<void> {
  // Unfollowing updates the subscription, so it must precede the subscription's deletion.
  const communityIds = getFollows().map((follow) => follow.communityId);
  communityIds.forEach(unfollowCommunity);

  const results = await Promise.allSettled([
    erasePushData(),
    eraseStoredSession(),
    eraseTemporaryFiles(),
    Promise.resolve().then(eraseHouseholdPlan),
    ...communityIds.map((communityId) => syncPictures(communityId, [])),
  ]);
  storage.clearAll();
  reloadPersistedStores();

  const rejection = results.find((result) => result.status === 'rejected');
  if (rejection) throw rejection.reason;
}
