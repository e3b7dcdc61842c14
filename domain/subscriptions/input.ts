import { z } from 'zod/v3';

import { idSchema, integerSchema } from '../common/schema';

/** Carries the device's random secret on every `/subscriptions` request. */
export const SUBSCRIPTION_SECRET_HEADER = 'X-Subscription-Secret';

/** Communities per subscription and per live connection. */
export const MAX_FOLLOWED_COMMUNITIES = 50;

/** A random UUID qualifies. */
export const subscriptionSecretSchema = z.string().regex(/^[\w-]{32,128}$/);

export const subscriptionPreferenceSchema = z.object({
  alertsOn: z.boolean().default(true),
  newsOn: z.boolean().default(false),
});

export const subscriptionInputSchema = z.object({
  /** Every followed community ID. Unknown IDs are ignored. */
  tags: z.array(idSchema).max(MAX_FOLLOWED_COMMUNITIES, `Follow ${MAX_FOLLOWED_COMMUNITIES} communities or fewer`),
  /** Keyed by community ID. A tag with no entry has alerts on and news off. */
  preferences: z.record(idSchema, subscriptionPreferenceSchema).default({}),
});

export type SubscriptionInput = z.output<typeof subscriptionInputSchema>;

/** `connectionCount` is 0 when the device has no identified live connection. */
export const testNotificationResultSchema = z.object({ connectionCount: integerSchema });
export type TestNotificationResult = z.infer<typeof testNotificationResultSchema>;
