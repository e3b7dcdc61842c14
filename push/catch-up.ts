import { CACHE_KINDS } from '@/services/content-cache';
import { getContentEntry } from '@/stores/content/store';
import { syncCommunity } from '@/stores/content/sync';
import { getSyncStatus, useSyncStatusStore } from '@/stores/content/sync-status';
import { getFollow, getFollows } from '@/stores/follows/store';
import { SECOND_MS } from '@domain/common/durations';
import type { SyncManifest } from '@domain/sync/schema';

const MAX_SYNC_JITTER_MS = 2 * SECOND_MS;

type Revisions = SyncManifest['revisions'];

const scheduledCommunityIds = new Set<string>();

/** Resolves when no sync is running. Calling `syncCommunity` during one would make it repeat. */
function waitForSync(communityId: string): Promise<void> {
  if (!getSyncStatus(communityId).isSyncing) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = useSyncStatusStore.subscribe(() => {
      if (getSyncStatus(communityId).isSyncing) return;
      unsubscribe();
      resolve();
    });
  });
}

/** `revisions` is undefined for a community that the server no longer has. */
function isUpToDate(communityId: string, revisions: Revisions | undefined): boolean {
  const follow = getFollow(communityId);
  if (!revisions) return follow?.isDeleted === true;
  return (
    follow?.communityRevision === revisions.community &&
    CACHE_KINDS.every((kind) => getContentEntry(communityId, kind)?.revision === revisions[kind])
  );
}

/**
 * Syncs the communities that changed before the socket connected. The server read `revisionsByCommunity` after
 * subscribing the socket, so every later change arrives as a message.
 */
export async function syncStaleCommunities(revisionsByCommunity: Record<string, Revisions>): Promise<void> {
  await Promise.all(
    getFollows().map(async ({ communityId }) => {
      await waitForSync(communityId);
      const hasFailed = getSyncStatus(communityId).failure !== null;
      if (hasFailed || !isUpToDate(communityId, revisionsByCommunity[communityId])) await syncCommunity(communityId);
    })
  );
}

export function listFailedCommunityIds(): string[] {
  return getFollows()
    .map(({ communityId }) => communityId)
    .filter((communityId) => getSyncStatus(communityId).failure !== null);
}

/** Syncs after a random delay, so that devices do not all send their requests at once after an edit. */
export function scheduleSync(communityId: string): void {
  if (scheduledCommunityIds.has(communityId)) return;
  scheduledCommunityIds.add(communityId);
  setTimeout(() => {
    scheduledCommunityIds.delete(communityId);
    void syncCommunity(communityId);
  }, Math.random() * MAX_SYNC_JITTER_MS);
}

/**
 * The fallback while the socket cannot connect. If only WebSockets are blocked, the sync delivers alerts. Otherwise its
 * failure displays the offline banner, and `startAutoSync` retries it.
 */
export function pollCommunities(): void {
  for (const { communityId } of getFollows()) {
    const { failure, isSyncing } = getSyncStatus(communityId);
    if (!failure && !isSyncing) void syncCommunity(communityId);
  }
}
