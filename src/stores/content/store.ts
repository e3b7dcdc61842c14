import { create } from 'zustand';

import {
  CACHE_KINDS,
  type CacheKind,
  type CacheRecord,
  parseRecordKey,
  readCacheRecord,
  RECORD_KEY_PREFIX,
  removeCacheRecords,
  subscribeToEvictions,
  writeCacheMeta,
  writeCacheRecord,
} from '@/services/content-cache';

import { registerStoreReload } from '../common/persisted-store';
import { getFollow, getFollows } from '../follows/store';

export interface ContentEntry<Kind extends CacheKind> extends CacheRecord<Kind> {
  /** False when storage was full, so `data` exists only in memory. */
  isStored: boolean;
}

export type CommunityContent = { [Kind in CacheKind]?: ContentEntry<Kind> };

type ContentState = Record<string, CommunityContent | undefined>;

function loadContentEntry(communityId: string, kind: CacheKind): ContentEntry<CacheKind> | undefined {
  const record = readCacheRecord(communityId, kind);
  return record && { ...record, isStored: true };
}

function loadCommunityContent(communityId: string): CommunityContent {
  return Object.fromEntries(CACHE_KINDS.map((kind) => [kind, loadContentEntry(communityId, kind)]));
}

function loadContentState(): ContentState {
  return Object.fromEntries(getFollows().map(({ communityId }) => [communityId, loadCommunityContent(communityId)]));
}

/** Content by community ID, loaded synchronously so that the first render already shows it. */
export const useContentStore = create<ContentState>(loadContentState);

export function getContentEntry<Kind extends CacheKind>(
  communityId: string,
  kind: Kind
): ContentEntry<Kind> | undefined {
  return useContentStore.getState()[communityId]?.[kind];
}

function setContentEntry<Kind extends CacheKind>(communityId: string, kind: Kind, entry: ContentEntry<Kind>): void {
  useContentStore.setState((state) => ({ [communityId]: { ...state[communityId], [kind]: entry } }));
}

function markAsNotStored(communityId: string, kind: CacheKind): void {
  const entry = getContentEntry(communityId, kind);
  if (entry) setContentEntry(communityId, kind, { ...entry, isStored: false });
}

/** Reloads one record only: other entries may be newer in memory than in storage. */
function reloadRecord(key: string): void {
  const location = parseRecordKey(key);
  if (!location || !getFollow(location.communityId)) return;
  const entry = loadContentEntry(location.communityId, location.kind);
  if (entry) setContentEntry(location.communityId, location.kind, entry);
  else markAsNotStored(location.communityId, location.kind);
}

subscribeToEvictions(markAsNotStored);
registerStoreReload(RECORD_KEY_PREFIX, (changedKey) => {
  if (changedKey) reloadRecord(changedKey);
  else useContentStore.setState(loadContentState(), true);
});

export function saveContent<Kind extends CacheKind>(communityId: string, kind: Kind, record: CacheRecord<Kind>): void {
  setContentEntry(communityId, kind, { ...record, isStored: writeCacheRecord(communityId, kind, record) });
}

/** Moves `syncedAt` if the entry is at `revision`. Returns false if the entry must be fetched. */
export function confirmContent(communityId: string, kind: CacheKind, revision: string, syncedAt: string): boolean {
  const entry = getContentEntry(communityId, kind);
  if (entry?.revision !== revision) return false;

  if (entry.isStored) {
    writeCacheMeta(communityId, kind, { revision, syncedAt });
    setContentEntry(communityId, kind, { ...entry, syncedAt });
  } else {
    saveContent(communityId, kind, { data: entry.data, revision, syncedAt });
  }
  return true;
}

export function removeCommunityContent(communityId: string): void {
  removeCacheRecords(communityId);
  useContentStore.setState({ [communityId]: undefined });
}
