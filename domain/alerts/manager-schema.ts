import { z } from 'zod/v3';

import { integerSchema, timestampSchema } from '../common/schema';
import { ALERT_STATES, alertSchema } from './schema';

/** Counted at the moment of sending. None of these proves that a person saw the alert. */
export const pushCountsSchema = z.object({
  followerCount: integerSchema,
  alertsOnCount: integerSchema,
  /** Open live connections. Other devices fetch the alert when they next connect. */
  connectionCount: integerSchema,
});

export type PushCounts = z.infer<typeof pushCountsSchema>;

/** An alert as managers receive it. The nullable fields are null on a draft. */
export const managerAlertSchema = alertSchema.extend({
  state: z.enum(ALERT_STATES),
  sentAt: timestampSchema.nullable(),
  expiresAt: timestampSchema.nullable(),
  durationMinutes: integerSchema,
  pushCounts: pushCountsSchema.nullable(),
  /** `pushCounts` as a sentence. */
  pushResult: z.string().nullable(),
});

export type ManagerAlert = z.infer<typeof managerAlertSchema>;

export const alertAllowanceSchema = z.object({
  remainingCount: integerSchema,
  /** Null while `remainingCount` is above zero. */
  nextAllowedAt: timestampSchema.nullable(),
});

export type AlertAllowance = z.infer<typeof alertAllowanceSchema>;
