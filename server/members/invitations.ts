import { randomUUID } from 'node:crypto';

import type { SetPasswordInput } from '@domain/accounts/input';
import type { Account, Session } from '@domain/accounts/schema';
import { DAY_MS } from '@domain/common/durations';
import { type InvitationInput, MEMBER_LIMITS } from '@domain/members/input';
import type { InvitationPreview, InvitedMember, Member } from '@domain/members/schema';

import { hashPassword } from '../accounts/password-hash';
import { createSession } from '../accounts/sessions';
import { findCredentials, insertAccount } from '../accounts/store';
import { getCommunity } from '../communities/store';
import type { ServerContext } from '../context';
import { ApiError, createFieldError, createLinkExpiredError } from '../http/api-error';
import { getTimestamp } from '../lib/time';
import { generateToken, hashToken } from '../lib/tokens';
import { listMembers, MEMBER_COLUMNS } from './store';

type PendingMember = Member & { invitationExpiresAt: string };

/** Issues a single-use link. Inviting the same address again revokes its earlier link. */
export function inviteMember(
  context: ServerContext,
  communityId: string,
  input: InvitationInput,
  issuerAccountId: string | null = null
): InvitedMember {
  const { database } = context;
  return database.runTransaction(() => {
    const members = listMembers(database, communityId);
    const existing = members.find(({ invitedEmail }) => invitedEmail === input.invitedEmail);
    if (existing?.status === 'active') {
      throw createFieldError('invitedEmail', 'This person is already a member', 'already_member');
    }
    if (!existing && members.length >= MEMBER_LIMITS.count) {
      throw new ApiError('item_limit_reached', `A community can have up to ${MEMBER_LIMITS.count} managers.`);
    }

    const token = generateToken();
    const member: Member = {
      id: existing?.id ?? randomUUID(),
      communityId,
      authSubject: null,
      role: input.role,
      invitedEmail: input.invitedEmail,
      status: 'invited',
      invitationExpiresAt: getTimestamp(context, MEMBER_LIMITS.invitationDays * DAY_MS),
    };
    database.execute(
      `INSERT OR REPLACE INTO members
         (id, community_id, role, invited_email, status, invitation_token_hash, invitation_expires_at, issuer_account_id)
       VALUES (@id, @communityId, @role, @invitedEmail, @status, @tokenHash, @invitationExpiresAt, @issuerAccountId)`,
      { ...member, tokenHash: hashToken(token), issuerAccountId }
    );
    return { ...member, invitationUrl: `${context.settings.publicUrl}/manage/invitation#${token}` };
  });
}

function getPendingMember(context: ServerContext, token: string): PendingMember {
  const member = context.database.selectRow<PendingMember>(
    `SELECT ${MEMBER_COLUMNS} FROM members
     WHERE invitation_token_hash = @tokenHash AND status = 'invited' AND invitation_expires_at > @now`,
    { tokenHash: hashToken(token), now: getTimestamp(context) }
  );
  if (!member) throw createLinkExpiredError();
  return member;
}

export function previewInvitation(context: ServerContext, token: string): InvitationPreview {
  const member = getPendingMember(context, token);
  return {
    community: getCommunity(context.database, member.communityId),
    email: member.invitedEmail,
    role: member.role,
    hasAccount: findCredentials(context.database, member.invitedEmail) !== undefined,
    expiresAt: member.invitationExpiresAt,
  };
}

export function acceptInvitation(context: ServerContext, token: string, account: Pick<Account, 'id' | 'email'>): void {
  context.database.runTransaction(() => {
    const member = getPendingMember(context, token);
    if (member.invitedEmail !== account.email) {
      throw new ApiError('wrong_account', `This invitation is for ${member.invitedEmail}. Sign in with that address.`);
    }
    context.database.execute(
      `UPDATE members SET status = 'active', account_id = @accountId, invitation_token_hash = NULL,
         invitation_expires_at = NULL
       WHERE id = @memberId`,
      { memberId: member.id, accountId: account.id }
    );
  });
}

/** Any admin can invite any address, so an invitation must never set the password of an existing account. */
function getUnregisteredEmail(context: ServerContext, token: string): string {
  const { email, hasAccount } = previewInvitation(context, token);
  if (hasAccount) throw new ApiError('account_exists', 'You already have an account. Sign in to accept.');
  return email;
}

export async function registerInvitee(
  context: ServerContext,
  { token, password }: SetPasswordInput,
  clientKey: string
): Promise<Session> {
  // Checked before hashing so that an invalid token is cheap, and again afterwards so that it is used only once.
  getUnregisteredEmail(context, token);
  const passwordHash = await hashPassword(password, clientKey);

  return context.database.runTransaction(() => {
    const email = getUnregisteredEmail(context, token);
    const accountId = insertAccount(context.database, email, passwordHash);
    acceptInvitation(context, token, { id: accountId, email });
    return createSession(context, accountId);
  });
}
