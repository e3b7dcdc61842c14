import { z } from 'zod/v3';

import { idSchema, integerSchema, timestampSchema } from '../common/schema';
import { communitySchema } from '../communities/schema';
import { MEMBER_ROLES } from '../members/schema';

export const accountSchema = z.object({ id: idSchema, email: z.string(), isOperator: z.boolean() });
export type Account = z.infer<typeof accountSchema>;

const membershipSchema = z.object({ community: communitySchema, role: z.enum(MEMBER_ROLES) });

export const profileSchema = z.object({ account: accountSchema, memberships: z.array(membershipSchema) });
export type Profile = z.infer<typeof profileSchema>;

export const sessionSchema = profileSchema.extend({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Lifetime of `accessToken`. */
  expiresInSeconds: integerSchema,
});

export type Session = z.infer<typeof sessionSchema>;

export const resetLinkSchema = z.object({ resetUrl: z.string(), expiresAt: timestampSchema });
export type ResetLink = z.infer<typeof resetLinkSchema>;

export const resetPreviewSchema = z.object({ email: z.string(), expiresAt: timestampSchema });
export type ResetPreview = z.infer<typeof resetPreviewSchema>;
