import { type FailureKind, getFailureKind, hasErrorCode } from '@/api/common/api-error';
import { syncPictures } from '@/services/picture-cache';
import { COMMUNITY_NOT_FOUND } from '@domain/common/api-error';

import { getFollow, getFollows, subscribeToUnfollows, updateFollow } from '../follows/store';
import { downloadChanges } from './download-changes';
import { removeCommunityContent } from './store';
import { IDLE_SYNC_STATUS, updateSyncStatus } from './sync-status';

interface SyncRun {
  controller: AbortController;
  /** Set when a sync is requested mid-run, because the run's manifest may predate the change. */
  shouldRepeat: boolean;
}

const activeSyncs = new Map<string, { run: SyncRun; completion: Promise<void> }>();

async function attemptSync(communityId: string, signal: AbortSignal): Promise<FailureKind | null> {
  try {
    await downloadChanges(communityId, signal);
    return null;
  } catch (error) {
    if (signal.aborted || !hasErrorCode(error, COMMUNITY_NOT_FOUND)) return getFailureKind(error);
    if (!getFollow(communityId)?.isDeleted) updateFollow(communityId, { isDeleted: true });
    return null;
  }
}

async function runSync(communityId: string, run: SyncRun): Promise<void> {
  const { signal } = run.controller;
  updateSyncStatus(communityId, { isSyncing: true });
  do {
    run.shouldRepeat = false;
    const failure = await attemptSync(communityId, signal);
    if (signal.aborted) return;
    updateSyncStatus(communityId, { failure, isSyncing: run.shouldRepeat });
  } while (run.shouldRepeat);
  activeSyncs.delete(communityId);
}

/** Brings a followed community up to date. Never rejects: the outcome goes to the sync status store. */
export function syncCommunity(communityId: string): Promise<void> {
  if (!getFollow(communityId)) return Promise.resolve();

  const activeSync = activeSyncs.get(communityId);
  if (activeSync) {
    activeSync.run.shouldRepeat = true;
    return activeSync.completion;
  }

  const run = { controller: new AbortController(), shouldRepeat: false };
  const completion = runSync(communityId, run);
  activeSyncs.set(communityId, { run, completion });
  return completion;
}

export async function syncAllCommunities(): Promise<void> {
  await Promise.all(getFollows().map((follow) => syncCommunity(follow.communityId)));
}

/** Discards whatever the running sync has yet to save. */
export function cancelSync(communityId: string): void {
  activeSyncs.get(communityId)?.run.controller.abort();
  activeSyncs.delete(communityId);
  updateSyncStatus(communityId, IDLE_SYNC_STATUS);
}

// Every open tab cleans up, because each may have a sync of its own in flight.
subscribeToUnfollows((communityId) => {
  cancelSync(communityId);
  removeCommunityContent(communityId);
  void syncPictures(communityId, []);
});
