import { createPageSchema, type Page } from '@domain/common/schema';
import { type MapOutline, outlineResponseSchema } from '@domain/outline/schema';
import { type ContentKind, type ItemByKind, itemSchemas } from '@domain/sync/content-kinds';
import { type SyncManifest, syncManifestSchema } from '@domain/sync/schema';

import { sendRequest } from './common/client';

export function fetchSyncManifest(communityId: string, signal?: AbortSignal): Promise<SyncManifest> {
  return sendRequest(syncManifestSchema, { url: `/communities/${communityId}/sync`, signal });
}

export function fetchContentPage<Kind extends ContentKind>(
  communityId: string,
  kind: Kind,
  { cursor, signal }: { cursor?: string; signal?: AbortSignal } = {}
): Promise<Page<ItemByKind[Kind]>> {
  return sendRequest(createPageSchema<ItemByKind[Kind]>(itemSchemas[kind]), {
    url: `/communities/${communityId}/${kind}`,
    params: { cursor },
    signal,
  });
}

export function fetchContentItem<Kind extends ContentKind>(
  communityId: string,
  kind: Kind,
  itemId: string
): Promise<ItemByKind[Kind]> {
  return sendRequest<ItemByKind[Kind]>(itemSchemas[kind], {
    url: `/communities/${communityId}/${kind}/${encodeURIComponent(itemId)}`,
  });
}

export async function fetchOutline(communityId: string, signal?: AbortSignal): Promise<MapOutline | null> {
  const { outline } = await sendRequest(outlineResponseSchema, { url: `/communities/${communityId}/outline`, signal });
  return outline;
}
