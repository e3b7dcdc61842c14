import type { SetPasswordInput } from '@domain/accounts/input';
import { profileSchema } from '@domain/accounts/schema';
import { createPageSchema } from '@domain/common/schema';
import type { InvitationInput } from '@domain/members/input';
import {
  type InvitationPreview,
  invitationPreviewSchema,
  type InvitedMember,
  invitedMemberSchema,
  type Member,
  type MemberRole,
  memberSchema,
} from '@domain/members/schema';

import { sendRequest } from '../common/client';
import { noContentSchema, sessionStore, storeSession } from '../stored-session';
import { requestSession, sendManagerRequest } from './client';

export async function fetchMembers(communityId: string): Promise<Member[]> {
  const page = await sendManagerRequest(createPageSchema(memberSchema), { url: `/communities/${communityId}/members` });
  return page.items;
}

export function inviteMember(communityId: string, data: InvitationInput): Promise<InvitedMember> {
  return sendManagerRequest(invitedMemberSchema, { method: 'POST', url: `/communities/${communityId}/members`, data });
}

export function setMemberRole({ communityId, id }: Member, role: MemberRole): Promise<Member> {
  return sendManagerRequest(memberSchema, {
    method: 'PUT',
    url: `/communities/${communityId}/members/${id}`,
    data: { role },
  });
}

export function removeMember({ communityId, id }: Member): Promise<void> {
  return sendManagerRequest(noContentSchema, { method: 'DELETE', url: `/communities/${communityId}/members/${id}` });
}

export function fetchInvitationPreview(token: string): Promise<InvitationPreview> {
  return sendRequest(invitationPreviewSchema, { method: 'POST', url: '/invitations/preview', data: { token } });
}

export async function registerInvitee(input: SetPasswordInput): Promise<void> {
  await storeSession(await requestSession('/invitations/register', input));
}

export async function acceptInvitation(token: string): Promise<void> {
  const profile = await sendManagerRequest(profileSchema, {
    method: 'POST',
    url: '/invitations/accept',
    data: { token },
  });
  sessionStore.setState({ profile });
}
