import { linkTokenInputSchema, setPasswordInputSchema } from '@domain/accounts/input';
import { profileSchema, sessionSchema } from '@domain/accounts/schema';
import { createPageSchema } from '@domain/common/schema';
import { invitationInputSchema, memberRoleInputSchema } from '@domain/members/input';
import { invitationPreviewSchema, invitedMemberSchema, memberSchema } from '@domain/members/schema';

import { attachSessionCookie } from '../accounts/session-cookie';
import { getProfile } from '../accounts/store';
import { getClientKey } from '../http/rate-limit';
import { defineCommunityRoute, defineRoute, getPathParameter, type Route } from '../http/route';
import { acceptInvitation, inviteMember, previewInvitation, registerInvitee } from './invitations';
import { listMembers, removeMember, setMemberRole } from './store';

export const memberRoutes: Route[] = [
  defineCommunityRoute({
    method: 'get',
    path: '/members',
    summary: 'List active and invited members',
    access: ['admin', 'operator'],
    response: createPageSchema(memberSchema),
    handleRequest: ({ context, community }) => ({ items: listMembers(context.database, community.id) }),
  }),
  defineCommunityRoute({
    method: 'post',
    path: '/members',
    summary: 'Invite an editor or admin',
    access: ['admin', 'operator'],
    body: invitationInputSchema,
    response: invitedMemberSchema,
    status: 201,
    handleRequest: ({ context, community, caller, body }) =>
      inviteMember(context, community.id, body, caller.account.id),
  }),
  defineCommunityRoute({
    method: 'put',
    path: '/members/:memberId',
    summary: 'Change a member’s role',
    access: ['admin', 'operator'],
    body: memberRoleInputSchema,
    response: memberSchema,
    handleRequest: ({ context, community, request, body }) =>
      setMemberRole(context, community.id, getPathParameter(request, 'memberId'), body.role),
  }),
  defineCommunityRoute({
    method: 'delete',
    path: '/members/:memberId',
    summary: 'Remove a member or revoke an invitation',
    access: ['admin', 'operator'],
    handleRequest: ({ context, community, request }) =>
      removeMember(context, community.id, getPathParameter(request, 'memberId')),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/preview',
    summary: 'Read an invitation without using it',
    access: 'public',
    body: linkTokenInputSchema,
    response: invitationPreviewSchema,
    handleRequest: ({ context, body }) => previewInvitation(context, body.token),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/register',
    summary: 'Accept an invitation with a new account and sign in',
    access: 'public',
    body: setPasswordInputSchema,
    response: sessionSchema,
    status: 201,
    handleRequest: async ({ context, request, response, body }) =>
      attachSessionCookie(context.settings, response, await registerInvitee(context, body, getClientKey(request))),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/accept',
    summary: 'Accept an invitation with the signed-in account',
    access: 'authenticated',
    body: linkTokenInputSchema,
    response: profileSchema,
    handleRequest: ({ context, caller, body }) => {
      acceptInvitation(context, body.token, caller.account);
      return getProfile(context.database, caller.account.id);
    },
  }),
];
