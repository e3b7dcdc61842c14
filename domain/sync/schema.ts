import { z } from 'zod/v3';

import { timestampSchema } from '../common/schema';
import type { Community } from '../communities/schema';
import type { MapOutline } from '../outline/schema';
import { CONTENT_KINDS, type ContentKind, type ItemByKind } from './content-kinds';

/** Everything that a device keeps for a community. */
export const SYNC_KINDS = [...CONTENT_KINDS, 'community', 'outline'] as const;
export type SyncKind = (typeof SYNC_KINDS)[number];

export type DataByKind = { [Kind in ContentKind]: ItemByKind[Kind][] } & {
  community: Community;
  outline: MapOutline | null;
};

export const syncManifestSchema = z.object({
  serverTime: timestampSchema,
  /** Opaque tokens, compared only for equality. A counter could repeat after a restore from backup. */
  revisions: z.object({
    alerts: z.string(),
    guidance: z.string(),
    contacts: z.string(),
    places: z.string(),
    events: z.string(),
    news: z.string(),
    community: z.string(),
    outline: z.string(),
  }),
});

export type SyncManifest = z.infer<typeof syncManifestSchema>;
