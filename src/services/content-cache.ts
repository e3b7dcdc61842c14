import { z } from 'zod';

import { listStoredKeys, readStoredValue, removeStoredValues, writeStoredValue } from '@/lib/storage';
import { timestampSchema } from '@domain/common/schema';
import { mapOutlineSchema } from '@domain/outline/schema';
import { CONTENT_KINDS, itemSchemas } from '@domain/sync/content-kinds';
import type { DataByKind } from '@domain/sync/schema';

import { pictureStorage } from './picture-cache/picture-storage';

export const CACHE_KINDS = [...CONTENT_KINDS, 'outline'] as const;
export type CacheKind = (typeof CACHE_KINDS)[number];

export interface CacheRecord<Kind extends CacheKind> {
  data: DataByKind[Kind];
  /** Null when `data` is not a whole server response, which makes the next sync fetch it. */
  revision: string | null;
  /** The server's time when it last confirmed `data`. */
  syncedAt: string;
}

const ESSENTIAL_KINDS: readonly CacheKind[] = ['alerts', 'guidance', 'contacts', 'places'];
/** Eviction keeps the items that Home shows. */
const MIN_NEWS_COUNT = 3;

const dataSchemas: { [Kind in CacheKind]: z.ZodType<DataByKind[Kind]> } = {
  alerts: z.array(itemSchemas.alerts),
  guidance: z.array(itemSchemas.guidance),
  contacts: z.array(itemSchemas.contacts),
  places: z.array(itemSchemas.places),
  events: z.array(itemSchemas.events),
  news: z.array(itemSchemas.news),
  outline: mapOutlineSchema.nullable(),
};

const metaSchema = z.object({ revision: z.string().nullable(), syncedAt: timestampSchema });
const recordSchema = metaSchema.extend({ data: z.unknown() });

function getRecordKey(communityId: string, kind: CacheKind): string {
  return `cache/${kind}/${communityId}`;
}

// Separate from the record, so that confirming unchanged content rewrites a few bytes.
function getMetaKey(communityId: string, kind: CacheKind): string {
  return `cache-meta/${kind}/${communityId}`;
}

function readRecord<Kind extends CacheKind>(key: string, kind: Kind): CacheRecord<Kind> | undefined {
  const record = readStoredValue(key, recordSchema);
  const result = dataSchemas[kind].safeParse(record?.data);
  return record && result.success ? { ...record, data: result.data } : undefined;
}

export function readCacheRecord<Kind extends CacheKind>(
  communityId: string,
  kind: Kind
): CacheRecord<Kind> | undefined {
  const record = readRecord(getRecordKey(communityId, kind), kind);
  const meta = readStoredValue(getMetaKey(communityId, kind), metaSchema);
  const isConfirmedLater = record && meta?.revision === record.revision && meta.syncedAt > record.syncedAt;
  return isConfirmedLater ? { ...record, syncedAt: meta.syncedAt } : record;
}

/** Drops the older half of `record` repeatedly until it fits. Returns false if nothing smaller was stored. */
function writeTrimmedNews(key: string, record: CacheRecord<'news'>): boolean {
  let items = record.data;
  while (items.length > MIN_NEWS_COUNT) {
    items = items.slice(0, Math.max(MIN_NEWS_COUNT, Math.floor(items.length / 2)));
    if (writeStoredValue(key, { ...record, data: items, revision: null })) return true;
  }
  return false;
}

function evictOldNews(): boolean {
  const results = listStoredKeys(getRecordKey('', 'news')).map((key) => {
    const record = readRecord(key, 'news');
    return record !== undefined && writeTrimmedNews(key, record);
  });
  return results.includes(true);
}

/** Like `writeStoredValue`, but evicts pictures and then old news to make room. */
export function writeEssentialValue(key: string, value: unknown): boolean {
  if (writeStoredValue(key, value)) return true;
  pictureStorage.releaseSpace();
  do {
    if (writeStoredValue(key, value)) return true;
  } while (evictOldNews());
  return false;
}

/** Returns true only if all of `record` was stored. */
export function writeCacheRecord<Kind extends CacheKind>(
  communityId: string,
  kind: Kind,
  record: CacheRecord<Kind>
): boolean {
  const key = getRecordKey(communityId, kind);
  if (ESSENTIAL_KINDS.includes(kind)) return writeEssentialValue(key, record);
  if (writeStoredValue(key, record)) return true;
  if (kind === 'news') writeTrimmedNews(key, record as CacheRecord<'news'>);
  return false;
}

export function writeCacheMeta(
  communityId: string,
  kind: CacheKind,
  meta: { revision: string; syncedAt: string }
): void {
  writeStoredValue(getMetaKey(communityId, kind), meta);
}

export function removeCacheRecords(communityId: string): void {
  for (const kind of CACHE_KINDS) {
    removeStoredValues(getRecordKey(communityId, kind));
    removeStoredValues(getMetaKey(communityId, kind));
  }
}
