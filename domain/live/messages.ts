import { z } from 'zod/v3';

import { alertSchema } from '../alerts/schema';
import { SECOND_MS } from '../common/durations';
import { idSchema, timestampSchema } from '../common/schema';
import { subscriptionSecretSchema } from '../subscriptions/input';
import { SYNC_KINDS, syncManifestSchema } from '../sync/schema';

export const LIVE_PATH = '/live';
export const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;

/** First publication of news or an event, or an event's cancellation. A series is announced once. */
export const announcementMessageSchema = z.object({
  type: z.literal('announcement'),
  communityId: idSchema,
  communityName: z.string(),
  kind: z.enum(['news', 'events']),
  reason: z.enum(['published', 'cancelled']),
  itemId: idSchema,
  /** Absent for news, and from an older server. */
  seriesId: idSchema.nullish(),
  title: z.string(),
});

export type AnnouncementMessage = z.infer<typeof announcementMessageSchema>;

/** Server to device. Every connection receives all of its communities' messages and applies its own preferences. */
export const liveMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('heartbeat'), serverTime: timestampSchema }),
  // `alert` and `withdrawal` imply that the alerts list changed; no `changed` message accompanies them.
  z.object({ type: z.literal('alert'), communityId: idSchema, communityName: z.string(), alert: alertSchema }),
  z.object({ type: z.literal('withdrawal'), communityId: idSchema, alertId: idSchema }),
  z.object({ type: z.literal('changed'), communityId: idSchema, kinds: z.array(z.enum(SYNC_KINDS)) }),
  announcementMessageSchema,
  // Keyed by community ID, omitting deleted ones, so a device whose revisions match makes no request.
  z.object({ type: z.literal('identified'), revisions: z.record(idSchema, syncManifestSchema.shape.revisions) }),
  z.object({ type: z.literal('test'), id: idSchema }),
]);

export type LiveMessage = z.infer<typeof liveMessageSchema>;

/** Device to server, optional and at most once per connection. It lets a test notification find this device. */
export const identifyMessageSchema = z.object({ type: z.literal('identify'), secret: subscriptionSecretSchema });
export type IdentifyMessage = z.infer<typeof identifyMessageSchema>;
