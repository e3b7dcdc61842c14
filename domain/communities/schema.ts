import { z } from 'zod/v3';

import { idSchema, integerSchema, timestampSchema } from '../common/schema';

export const NATIONS = ['england', 'scotland', 'wales', 'northern_ireland'] as const;
export type Nation = (typeof NATIONS)[number];

export const DEFAULT_NATION: Nation = 'england';
export const DEFAULT_TIME_ZONE = 'Europe/London';

export const SLUG_MAX_LENGTH = 60;
export const SLUG_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;

export const communitySchema = z.object({
  id: idSchema,
  slug: z.string(),
  name: z.string(),
  area: z.string(),
  centreLat: z.number().finite(),
  centreLng: z.number().finite(),
  /** A server-relative path under `/media`. */
  logoUrl: z.string().nullable(),
  timeZone: z.string(),
  nation: z.enum(NATIONS),
  version: integerSchema,
  createdAt: timestampSchema,
});

export type Community = z.infer<typeof communitySchema>;
