import type { CacheKind } from '@/services/content-cache';
import { type ContentEntry, useContentStore } from '@/stores/content/store';
import { syncCommunity } from '@/stores/content/sync';
import { IDLE_SYNC_STATUS, type SyncStatus, useSyncStatusStore } from '@/stores/content/sync-status';
import { useCurrentFollow } from '@/stores/follows/store';
import { DEFAULT_TIME_ZONE } from '@domain/communities/schema';
import type { DataByKind } from '@domain/sync/schema';

function useCurrentCommunityId(): string {
  return useCurrentFollow()?.communityId ?? '';
}

export function useTimeZone(): string {
  return useCurrentFollow()?.community.timeZone ?? DEFAULT_TIME_ZONE;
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

export function useOldestSyncTime(kinds: readonly CacheKind[]): string | undefined {
  const communityId = useCurrentCommunityId();
  return useContentStore((state) => kinds.flatMap((kind) => state[communityId]?.[kind]?.syncedAt ?? []).sort()[0]);
}

export function useSync(): SyncStatus & { refresh: () => Promise<void> } {
  const communityId = useCurrentCommunityId();
  const status = useSyncStatusStore((state) => state[communityId] ?? IDLE_SYNC_STATUS);
  return { ...status, refresh: () => syncCommunity(communityId) };
}
