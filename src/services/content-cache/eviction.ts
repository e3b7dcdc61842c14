import { listStoredKeys, storage, writeStoredValue } from '@/lib/storage';

import { pictureStorage } from '../picture-cache/picture-storage';
import { type CacheKind, type CacheRecord, getRecordKey, parseRecordKey, readCacheRecord } from './records';

/** In eviction order. Alerts, guidance, contacts and places are never evicted. */
const EVICTABLE_KINDS: readonly CacheKind[] = ['outline', 'events', 'news'];
/** Trimming keeps the items that Home shows. */
const MIN_NEWS_COUNT = 3;

interface Eviction {
  communityId: string;
  kind: CacheKind;
  original: CacheRecord<CacheKind> | undefined;
  /** Undefined removes the record. */
  replacement?: CacheRecord<CacheKind>;
}

type EvictionListener = (communityId: string, kind: CacheKind) => void;

const evictionListeners: EvictionListener[] = [];

/** Calls `listener` for each record that was trimmed or removed to make room for another value. */
export function subscribeToEvictions(listener: EvictionListener): void {
  evictionListeners.push(listener);
}

/** Successively smaller versions of `record`, each with the newer half of the one before. */
function listTrimmedNews(record: CacheRecord<'news'>): CacheRecord<'news'>[] {
  if (record.data.length <= MIN_NEWS_COUNT) return [];
  const itemCount = Math.max(MIN_NEWS_COUNT, Math.floor(record.data.length / 2));
  const trimmedRecord = { ...record, data: record.data.slice(0, itemCount), revision: null };
  return [trimmedRecord, ...listTrimmedNews(trimmedRecord)];
}

function listCommunityIds(kind: CacheKind): string[] {
  return listStoredKeys(getRecordKey('', kind)).flatMap((key) => parseRecordKey(key)?.communityId ?? []);
}

/** Every way to free space, least harmful first. */
function planEvictions(): Eviction[] {
  const trims = listCommunityIds('news').flatMap((communityId) => {
    const original = readCacheRecord(communityId, 'news');
    const replacements = original ? listTrimmedNews(original) : [];
    return replacements.map((replacement): Eviction => ({ communityId, kind: 'news', original, replacement }));
  });
  const removals = EVICTABLE_KINDS.flatMap((kind) =>
    listCommunityIds(kind).map((communityId) => ({ communityId, kind, original: readCacheRecord(communityId, kind) }))
  );
  return [...trims, ...removals];
}

function applyEviction({ communityId, kind, replacement }: Eviction): void {
  if (replacement) writeStoredValue(getRecordKey(communityId, kind), replacement);
  else storage.remove(getRecordKey(communityId, kind));
}

function reportEviction({ communityId, kind }: Eviction): void {
  evictionListeners.forEach((listener) => listener(communityId, kind));
}

function revertEviction(eviction: Eviction): void {
  const { communityId, kind, original } = eviction;
  if (!original || !writeStoredValue(getRecordKey(communityId, kind), original)) reportEviction(eviction);
}

/** Like `writeStoredValue`, but evicts pictures and then `EVICTABLE_KINDS` until `value` fits. */
export function writeEssentialValue(key: string, value: unknown): boolean {
  if (writeStoredValue(key, value)) return true;
  if (pictureStorage.releaseSpace() && writeStoredValue(key, value)) return true;

  const evictions = planEvictions();
  for (const [index, eviction] of evictions.entries()) {
    applyEviction(eviction);
    if (writeStoredValue(key, value)) {
      evictions.slice(0, index + 1).forEach(reportEviction);
      return true;
    }
  }
  // `value` cannot fit, so the evicted records are restored.
  evictions.forEach(revertEviction);
  return false;
}

/** Returns true only if all of `record` was stored. */
export function writeCacheRecord<Kind extends CacheKind>(
  communityId: string,
  kind: Kind,
  record: CacheRecord<Kind>
): boolean {
  const key = getRecordKey(communityId, kind);
  if (!EVICTABLE_KINDS.includes(kind)) return writeEssentialValue(key, record);
  if (writeStoredValue(key, record)) return true;
  if (kind === 'news') {
    listTrimmedNews(record as CacheRecord<'news'>).some((trimmedRecord) => writeStoredValue(key, trimmedRecord));
  }
  return false;
}
