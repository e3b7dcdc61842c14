import { z } from 'zod/v3';

import { readStoredValue, removeStoredValues, writeStoredValue } from '@/lib/storage';
import { type Schema, timestampSchema } from '@domain/common/schema';
import { mapOutlineSchema } from '@domain/outline/schema';
import { CONTENT_KINDS, itemSchemas } from '@domain/sync/content-kinds';
import type { DataByKind } from '@domain/sync/schema';

export const CACHE_KINDS = [...CONTENT_KINDS, 'outline'] as const;
export type CacheKind = (typeof CACHE_KINDS)[number];

export const RECORD_KEY_PREFIX = 'cache/';

export interface CacheRecord<Kind extends CacheKind> {
  data: DataByKind[Kind];
  /** Null when `data` is not a whole server response, which makes the next sync fetch it. */
  revision: string | null;
  /** The server's time when it last confirmed `data`. */
  syncedAt: string;
}

const metaSchema = z.object({ revision: z.string().nullable(), syncedAt: timestampSchema });
const listRecordSchema = metaSchema.extend({ data: z.array(z.unknown()) });
const outlineRecordSchema = metaSchema.extend({ data: mapOutlineSchema.nullable() });

export function getRecordKey(communityId: string, kind: CacheKind): string {
  return `${RECORD_KEY_PREFIX}${kind}/${communityId}`;
}

export function parseRecordKey(key: string): { communityId: string; kind: CacheKind } | undefined {
  const kind = CACHE_KINDS.find((candidate) => key.startsWith(getRecordKey('', candidate)));
  return kind && { kind, communityId: key.slice(getRecordKey('', kind).length) };
}

// Separate from the record, so that confirming unchanged content rewrites a few bytes.
function getMetaKey(communityId: string, kind: CacheKind): string {
  return `cache-meta/${kind}/${communityId}`;
}

function readValidItems(key: string, itemSchema: Schema): z.infer<typeof listRecordSchema> | undefined {
  const record = readStoredValue(key, listRecordSchema);
  if (!record) return undefined;
  const data = record.data.flatMap((item) => itemSchema.safeParse(item).data ?? []);
  if (data.length === record.data.length) return { ...record, data };
  // An empty list would claim that the community has published nothing.
  return data.length > 0 ? { ...record, data, revision: null } : undefined;
}

/** Omits damaged items. Returns undefined when nothing usable is stored. */
export function readCacheRecord<Kind extends CacheKind>(communityId: string, kind: Kind): CacheRecord<Kind> | undefined;
export function readCacheRecord(communityId: string, kind: CacheKind): object | undefined {
  const key = getRecordKey(communityId, kind);
  const record =
    kind === 'outline' ? readStoredValue(key, outlineRecordSchema) : readValidItems(key, itemSchemas[kind]);
  const meta = readStoredValue(getMetaKey(communityId, kind), metaSchema);
  const isConfirmedLater = record && meta?.revision === record.revision && meta.syncedAt > record.syncedAt;
  return isConfirmedLater ? { ...record, syncedAt: meta.syncedAt } : record;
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
