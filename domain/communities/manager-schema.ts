import { z } from 'zod/v3';

import { alertAllowanceSchema } from '../alerts/manager-schema';
import { alertSchema } from '../alerts/schema';
import { integerSchema, timestampSchema } from '../common/schema';
import { ROLES } from '../members/schema';
import { communitySchema } from './schema';

/** A new community, with the link that makes its first admin. */
export const createdCommunitySchema = communitySchema.extend({ invitationUrl: z.string() });
export type CreatedCommunity = z.infer<typeof createdCommunitySchema>;

export const communityOverviewSchema = z.object({
  community: communitySchema,
  /** `operator` only for an operator who is not also a member. */
  role: z.enum(ROLES),
  serverTime: timestampSchema,
  followerCount: integerSchema,
  alertsOnCount: integerSchema,
  alertAllowance: alertAllowanceSchema,
  activeAlerts: z.array(alertSchema),
  /** For the set-up checklist. Drafts are not counted. */
  counts: z.object({
    news: integerSchema,
    events: integerSchema,
    places: integerSchema,
    contacts: integerSchema,
    guidance: integerSchema,
    alerts: integerSchema,
    /** Guidance topics that a manager has added or saved since the community was created. */
    editedGuidance: integerSchema,
    members: integerSchema,
    admins: integerSchema,
    invitations: integerSchema,
  }),
  hasOutline: z.boolean(),
});

export type CommunityOverview = z.infer<typeof communityOverviewSchema>;
