import { z } from 'zod';

import { alertAllowanceSchema } from '../alerts/manager-schema';
import { alertSchema } from '../alerts/schema';
import { timestampSchema } from '../common/schema';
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
  followerCount: z.int(),
  alertsOnCount: z.int(),
  alertAllowance: alertAllowanceSchema,
  activeAlerts: z.array(alertSchema),
  /** For the set-up checklist. Drafts are not counted. */
  counts: z.object({
    news: z.int(),
    events: z.int(),
    places: z.int(),
    contacts: z.int(),
    guidance: z.int(),
    alerts: z.int(),
    /** Guidance topics that a manager has added or saved since the community was created. */
    editedGuidance: z.int(),
    members: z.int(),
    admins: z.int(),
    invitations: z.int(),
  }),
  hasOutline: z.boolean(),
});

export type CommunityOverview = z.infer<typeof communityOverviewSchema>;
