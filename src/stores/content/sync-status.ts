import { create } from 'zustand';

import type { FailureKind } from '@/api/common/api-error';

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the last sync failed. It stays set during a retry, so the banner does not flicker. */
  failure: FailureKind | null;
}

export const IDLE_SYNC_STATUS: SyncStatus = { isSyncing: false, failure: null };

export const useSyncStatusStore = create<Record<string, SyncStatus | undefined>>(() => ({}));

export function getSyncStatus(communityId: string): SyncStatus {
  return useSyncStatusStore.getState()[communityId] ?? IDLE_SYNC_STATUS;
}

export function updateSyncStatus(communityId: string, changes: Partial<SyncStatus>): void {
  useSyncStatusStore.setState({ [communityId]: { ...getSyncStatus(communityId), ...changes } });
}
