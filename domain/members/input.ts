import { z } from 'zod/v3';

import { emailSchema } from '../accounts/input';
import { MEMBER_ROLES } from './schema';

export const MEMBER_LIMITS = { count: 200, invitationDays: 7 } as const;

const roleSchema = z.enum(MEMBER_ROLES, { message: 'Choose editor or admin' });

export const invitationInputSchema = z.object({ invitedEmail: emailSchema, role: roleSchema.default('editor') });
export type InvitationInput = z.output<typeof invitationInputSchema>;

export const memberRoleInputSchema = z.object({ role: roleSchema });
