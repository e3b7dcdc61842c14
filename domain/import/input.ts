import { z } from 'zod/v3';

import { createOptionalTextSchema, flagSchema } from '../common/input';
import { CONTACT_LIMITS } from '../contacts/input';
import { columnMappingSchema, CONFLICT_ACTIONS } from './schema';

const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'Send this as JSON' });
    return z.NEVER;
  }
});

/** The text fields of the multipart form. */
export const importOptionsSchema = z.object({
  /** For rows whose category is blank or, for places, unknown. */
  category: createOptionalTextSchema(CONTACT_LIMITS.category),
  /** Corrects the matched columns. Fields that it omits keep their match. */
  mapping: jsonTextSchema.pipe(columnMappingSchema).optional(),
  sheet: z.string().optional(),
  confirmDistance: flagSchema,
  onConflict: z.enum(CONFLICT_ACTIONS, { message: 'Choose keep, update or add' }).default('keep'),
});

export type ImportOptions = z.output<typeof importOptionsSchema>;
