import { z } from 'zod/v3';

import { idSchema, timestampSchema } from '../common/schema';
import { communitySchema } from '../communities/schema';

export const MEMBER_ROLES = ['editor', 'admin'] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

/** `operator` belongs to an account rather than to one community. */
export const ROLES = [...MEMBER_ROLES, 'operator'] as const;
export type Role = (typeof ROLES)[number];

export const memberSchema = z.object({
  id: idSchema,
  communityId: idSchema,
  /** The account ID. Null until the invitation is accepted. */
  authSubject: idSchema.nullable(),
  role: z.enum(MEMBER_ROLES),
  invitedEmail: z.string(),
  status: z.enum(['invited', 'active', 'removed']),
  /** Set while `status` is `invited`. It may be in the past. */
  invitationExpiresAt: timestampSchema.nullable(),
});

export type Member = z.infer<typeof memberSchema>;

/** The link is stored hashed, so this response is the only time that it can be read. */
export const invitedMemberSchema = memberSchema.extend({ invitationUrl: z.string() });
export type InvitedMember = z.infer<typeof invitedMemberSchema>;

export const invitationPreviewSchema = z.object({
  community: communitySchema,
  email: z.string(),
  role: z.enum(MEMBER_ROLES),
  /** True: sign in, then accept. False: register with a new password. */
  hasAccount: z.boolean(),
  expiresAt: timestampSchema,
});

export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;
