import { z } from 'zod/v3';

import { contentItemSchema, integerSchema } from '../common/schema';

export const GUIDANCE_KINDS = ['power_cut', 'severe_weather', 'flooding', 'other'] as const;
export type GuidanceKind = (typeof GUIDANCE_KINDS)[number];

/** Finer than `kind`, so that topics of one kind can have distinct icons. */
export const GUIDANCE_ICONS = [
  'power',
  'flood',
  'storm',
  'cold',
  'heat',
  'water',
  'gas',
  'fire',
  'kit',
  'general',
] as const;
export type GuidanceIcon = (typeof GUIDANCE_ICONS)[number];

export const guidanceTopicSchema = contentItemSchema.extend({
  kind: z.enum(GUIDANCE_KINDS),
  icon: z.enum(GUIDANCE_ICONS),
  title: z.string(),
  /** Each step may start with a section prefix; see `parseGuidanceStep`. */
  steps: z.array(z.string()),
  sortOrder: integerSchema,
});

export type GuidanceTopic = z.infer<typeof guidanceTopicSchema>;
