import { getFailureKind } from '@/api/common/api-error';
import { fetchCommunity } from '@/api/communities';
import { fetchContentPage, fetchOutline, fetchSyncManifest } from '@/api/content';
import type { CacheKind } from '@/services/content-cache';
import { syncPictures } from '@/services/picture-cache';
import { readServerClock, recordServerTime } from '@/services/server-clock';
import type { DataByKind, SyncKind, SyncManifest } from '@domain/sync/schema';

import { refreshClock } from '../clock';
import { getFollow, getFollows, retryFollowSave, updateFollow } from '../follows/store';
import { confirmContent, getContentEntry, saveContent } from './store';
import { updateSyncStatus } from './sync-status';

/** Stages run in sequence, so on a slow connection a long news list cannot delay alerts or guidance. */
const SYNC_STAGES: SyncKind[][] = [
  ['alerts', 'guidance'],
  ['community', 'contacts', 'places'],
  ['events', 'news', 'outline'],
];

interface SyncContext {
  communityId: string;
  manifest: SyncManifest;
  signal: AbortSignal;
}

async function fetchData(kind: CacheKind, { communityId, signal }: SyncContext): Promise<DataByKind[CacheKind]> {
  if (kind === 'outline') return fetchOutline(communityId, signal);
  const page = await fetchContentPage(communityId, kind, { signal });
  return page.items as DataByKind[typeof kind];
}

async function syncKind(kind: CacheKind, context: SyncContext): Promise<void> {
  const { communityId, manifest, signal } = context;
  const revision = manifest.revisions[kind];
  if (confirmContent(communityId, kind, revision, manifest.serverTime)) return;

  const previousSyncedAt = getContentEntry(communityId, kind)?.syncedAt;
  const data = await fetchData(kind, context);

  // Another tab may have saved a newer list while this request was in flight.
  const entry = getContentEntry(communityId, kind);
  const isSuperseded = entry && entry.syncedAt !== previousSyncedAt && entry.syncedAt > manifest.serverTime;
  if (signal.aborted || isSuperseded) return;
  saveContent(communityId, kind, { data, revision, syncedAt: manifest.serverTime });
}

async function syncCommunityDetails({ communityId, manifest, signal }: SyncContext): Promise<void> {
  const follow = getFollow(communityId);
  const communityRevision = manifest.revisions.community;
  if (follow?.communityRevision === communityRevision && !follow.isDeleted) return;

  const community = await fetchCommunity(communityId, signal);
  if (!signal.aborted) updateFollow(communityId, { community, communityRevision, isDeleted: false });
}

/** Sets the clock, and corrects the `followedAt` of new follows, which the device clock may have stamped. */
function applyServerTime(serverTime: string): void {
  const serverTimeMs = Date.parse(serverTime);
  const clockErrorMs = readServerClock().nowMs - serverTimeMs;
  recordServerTime(serverTime);
  refreshClock();

  for (const follow of getFollows().filter(({ communityRevision }) => communityRevision === null)) {
    const followedAtMs = Math.min(Date.parse(follow.followedAt) - clockErrorMs, serverTimeMs);
    updateFollow(follow.communityId, { followedAt: new Date(followedAtMs).toISOString() });
  }
}

function listPicturePaths(communityId: string): string[] {
  const newsItems = getContentEntry(communityId, 'news')?.data ?? [];
  const paths = [getFollow(communityId)?.community.logoUrl, ...newsItems.map((item) => item.imageUrl)];
  return paths.filter((path) => typeof path === 'string');
}

/** Fetches and saves each kind whose revision changed. If any fails, the others are kept and the promise rejects. */
export async function downloadChanges(communityId: string, signal: AbortSignal): Promise<void> {
  const manifest = await fetchSyncManifest(communityId, signal);
  if (signal.aborted) return;
  applyServerTime(manifest.serverTime);
  retryFollowSave(communityId);

  const context = { communityId, manifest, signal };
  let rejection: PromiseRejectedResult | undefined;
  for (const kinds of SYNC_STAGES) {
    // Reports the failure now, since each later stage could take a whole timeout.
    if (rejection) updateSyncStatus(communityId, { failure: getFailureKind(rejection.reason) });
    const results = await Promise.allSettled(
      kinds.map((kind) => (kind === 'community' ? syncCommunityDetails(context) : syncKind(kind, context)))
    );
    if (signal.aborted) return;
    rejection ??= results.find((result) => result.status === 'rejected');
  }

  // Without the news list, every saved picture would count as unused.
  if (getContentEntry(communityId, 'news')) void syncPictures(communityId, listPicturePaths(communityId));
  if (rejection) throw rejection.reason;
}
