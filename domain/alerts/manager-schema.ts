import { z } from 'zod';

import { timestampSchema } from '../common/schema';
import { ALERT_STATES, alertSchema } from './schema';

/** Counted at the moment of sending. None of these proves that a person saw the alert. */
export const pushCountsSchema = z.object({
  followerCount: z.int(),
  alertsOnCount: z.int(),
  /** Open live connections. Other devices fetch the alert when they next connect. */
  connectionCount: z.int(),
});

export type PushCounts = z.infer<typeof pushCountsSchema>;

/** An alert as managers receive it. The nullable fields are null on a draft. */
export const managerAlertSchema = alertSchema.extend({
  state: z.enum(ALERT_STATES),
  sentAt: timestampSchema.nullable(),
  expiresAt: timestampSchema.nullable(),
  durationMinutes: z.int(),
  pushCounts: pushCountsSchema.nullable(),
  /** `pushCounts` as a sentence. */
  pushResult: z.string().nullable(),
});

export type ManagerAlert = z.infer<typeof managerAlertSchema>;

export const alertAllowanceSchema = z.object({
  remainingCount: z.int(),
  /** Null while `remainingCount` is above zero. */
  nextAllowedAt: timestampSchema.nullable(),
});

export type AlertAllowance = z.infer<typeof alertAllowanceSchema>;
