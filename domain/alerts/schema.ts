import { z } from 'zod/v3';

import { contentItemSchema, idSchema, timestampSchema } from '../common/schema';

/** In priority order. */
export const ALERT_SEVERITIES = ['urgent', 'warning', 'info'] as const;
export type AlertSeverity = (typeof ALERT_SEVERITIES)[number];

export const ALERT_STATES = ['draft', 'sent', 'expired', 'withdrawn'] as const;

export const ALERT_TYPES = ['alert', 'update', 'all_clear'] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

/** An alert as residents receive it: never a draft. */
export const alertSchema = contentItemSchema.extend({
  severity: z.enum(ALERT_SEVERITIES),
  title: z.string(),
  message: z.string(),
  sentAt: timestampSchema,
  expiresAt: timestampSchema,
  state: z.enum(ALERT_STATES).exclude(['draft']),
  type: z.enum(ALERT_TYPES),
  /** The alert that this update or all-clear withdrew. */
  replacesId: idSchema.nullable(),
});

export type Alert = z.infer<typeof alertSchema>;
