import { z } from 'zod/v3';

import { contentItemSchema, integerSchema } from '../common/schema';

export const contactSchema = contentItemSchema.extend({
  name: z.string(),
  category: z.string(),
  /** As the editor typed it. `normalizePhoneNumber` gives the dialled form. */
  phone: z.string().nullable(),
  web: z.string().nullable(),
  description: z.string().nullable(),
  sortOrder: integerSchema,
});

export type Contact = z.infer<typeof contactSchema>;
