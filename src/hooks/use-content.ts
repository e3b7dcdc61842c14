import type { CacheKind } from '@/services/content-cache';
import { type ContentEntry, useContentStore } from '@/stores/content/store';
import { syncCommunity } from '@/stores/content/sync';
import { IDLE_SYNC_STATUS, type SyncStatus, useSyncStatusStore } from '@/stores/content/sync-status';
import { useCurrentFollow, useFollow } from '@/stores/follows/store';
import { DEFAULT_TIME_ZONE } from '@domain/communities/schema';
import type { DataByKind } from '@domain/sync/schema';

function useCurrentCommunityId(): string {
  return useCurrentFollow()?.communityId ?? '';
}

/** `requestedId`, or the current community's ID when it is omitted. */
function useCommunityId(requestedId?: string): string {
  const currentId = useCurrentCommunityId();
  return requestedId ?? currentId;
}

export function useTimeZone(requestedId?: string): string {
  const communityId = useCommunityId(requestedId);
  const follow = useFollow(communityId);
  return follow?.community.timeZone ?? DEFAULT_TIME_ZONE;
}

/** The current community's `kind`, or undefined until it has been fetched once. */
export function useContent<Kind extends CacheKind>(kind: Kind): DataByKind[Kind] | undefined {
  const communityId = useCurrentCommunityId();
  return useContentStore((state) => state[communityId]?.[kind]?.data);
}

/** Like `useContent`, with the sync time and whether the data is stored. Changes on every sync. */
export function useContentEntry<Kind extends CacheKind>(kind: Kind): ContentEntry<Kind> | undefined {
  const communityId = useCurrentCommunityId();
  return useContentStore((state) => state[communityId]?.[kind]);
}

export function useOldestSyncTime(kinds: readonly CacheKind[], requestedId?: string): string | undefined {
  const communityId = useCommunityId(requestedId);
  return useContentStore((state) => kinds.flatMap((kind) => state[communityId]?.[kind]?.syncedAt ?? []).sort()[0]);
}

/** Returns the function that syncs the current community. Unlike `useSync`, it does not re-render on each sync. */
export function useRefresh(): () => Promise<void> {
  const communityId = useCurrentCommunityId();
  return () => syncCommunity(communityId);
}

export function useSync(requestedId?: string): SyncStatus & { refreshContent: () => Promise<void> } {
  const communityId = useCommunityId(requestedId);
  const status = useSyncStatusStore((state) => state[communityId] ?? IDLE_SYNC_STATUS);
  return { ...status, refreshContent: () => syncCommunity(communityId) };
}
