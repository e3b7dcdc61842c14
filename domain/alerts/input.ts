import { z } from 'zod/v3';

import {
  createIntegerSchema,
  createRequiredTextSchema,
  createTimestampSchema,
  idInputSchema,
  itemInputSchema,
} from '../common/input';
import { ALERT_SEVERITIES, ALERT_STATES, ALERT_TYPES } from './schema';

export const ALERT_LIMITS = {
  title: 60,
  message: 500,
  sendsPerDay: 10,
  draftCount: 100,
  minDurationMinutes: 1,
  maxDurationMinutes: 7 * 24 * 60,
} as const;

export const DEFAULT_ALERT_DURATION_MINUTES = 24 * 60;

export const ALERT_DURATION_MESSAGE = 'An alert can last from 1 minute to 7 days';

export const alertDurationSchema = createIntegerSchema(ALERT_DURATION_MESSAGE)
  .min(ALERT_LIMITS.minDurationMinutes, ALERT_DURATION_MESSAGE)
  .max(ALERT_LIMITS.maxDurationMinutes, ALERT_DURATION_MESSAGE)
  .default(DEFAULT_ALERT_DURATION_MINUTES);

export const alertInputSchema = itemInputSchema
  .extend({
    /** The server stores an all-clear as `info`, whatever is sent. */
    severity: z.enum(ALERT_SEVERITIES, { message: 'Choose how serious it is' }),
    title: createRequiredTextSchema(ALERT_LIMITS.title, 'Enter a title'),
    message: createRequiredTextSchema(ALERT_LIMITS.message, 'Enter a message'),
    /** Counted from the moment of sending on the server's clock, so a wrong device clock has no effect. */
    durationMinutes: alertDurationSchema,
    /** Overrides `durationMinutes`. */
    expiresAt: createTimestampSchema('Choose when the alert ends').nullish(),
    /** `withdrawn` and `expired` are valid only in a PUT of an alert that has been sent. */
    state: z.enum(ALERT_STATES, { message: 'Choose draft or sent' }).default('sent'),
    type: z.enum(ALERT_TYPES, { message: 'Choose alert, update or all-clear' }).default('alert'),
    /** The active alert that an update or all-clear withdraws. */
    replacesId: idInputSchema.nullable().default(null),
  })
  .refine((alert) => alert.type === 'alert' || alert.replacesId !== null, {
    path: ['replacesId'],
    message: 'Choose the alert that this follows',
  })
  .refine((alert) => alert.type !== 'alert' || alert.replacesId === null, {
    path: ['type'],
    message: 'Only an update or an all-clear can replace an alert',
  });

export type AlertInput = z.output<typeof alertInputSchema>;
export type AlertFormValues = z.input<typeof alertInputSchema>;
