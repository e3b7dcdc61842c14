import { z } from 'zod/v3';

import { emailSchema } from '../accounts/input';
import { createRequiredTextSchema, itemInputSchema, latitudeSchema, longitudeSchema } from '../common/input';
import { imageUrlSchema } from '../media/input';
import { DEFAULT_NATION, DEFAULT_TIME_ZONE, NATIONS, SLUG_MAX_LENGTH, SLUG_PATTERN } from './schema';

export const COMMUNITY_LIMITS = { name: 80, area: 120, slug: SLUG_MAX_LENGTH, timeZone: 60 } as const;

const TIME_ZONE_MESSAGE = 'Choose a time zone, such as Europe/London';

// Intl also accepts abbreviations, and reads BST as the time in Bangladesh.
const TIME_ZONE_PATTERN = /^(UTC|[A-Z][A-Za-z]+(\/[A-Z][\w+-]*)+)$/;

function isValidTimeZone(timeZone: string): boolean {
  if (!TIME_ZONE_PATTERN.test(timeZone)) return false;
  try {
    new Intl.DateTimeFormat('en-GB', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const communityDetailsSchema = z.object({
  name: createRequiredTextSchema(COMMUNITY_LIMITS.name, 'Enter the community’s name'),
  area: createRequiredTextSchema(COMMUNITY_LIMITS.area, 'Enter the area, such as Aberdeenshire, AB36'),
  centreLat: latitudeSchema,
  centreLng: longitudeSchema,
  timeZone: createRequiredTextSchema(COMMUNITY_LIMITS.timeZone, TIME_ZONE_MESSAGE)
    .refine(isValidTimeZone, TIME_ZONE_MESSAGE)
    .default(DEFAULT_TIME_ZONE),
  nation: z.enum(NATIONS, { message: 'Choose a nation' }).default(DEFAULT_NATION),
});

export const communityCreateSchema = communityDetailsSchema.extend({
  id: itemInputSchema.shape.id,
  slug: createRequiredTextSchema(COMMUNITY_LIMITS.slug, 'Enter a join code').pipe(
    z.string().regex(SLUG_PATTERN, 'Use lower-case letters, digits and single hyphens, such as upper-newton')
  ),
  adminEmail: emailSchema,
});

export type CommunityCreateInput = z.output<typeof communityCreateSchema>;
export type CommunityCreateFormValues = z.input<typeof communityCreateSchema>;

/** Has no `slug`: printed posters depend on it never changing. */
export const communityUpdateSchema = communityDetailsSchema.extend({
  version: itemInputSchema.shape.version,
  logoUrl: imageUrlSchema,
});

export type CommunityUpdateInput = z.output<typeof communityUpdateSchema>;
export type CommunityUpdateFormValues = z.input<typeof communityUpdateSchema>;
