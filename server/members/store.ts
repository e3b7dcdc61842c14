import type { Member, MemberRole } from '@domain/members/schema';

import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { ApiError, createNotFoundError } from '../http/api-error';
import { getTimestamp } from '../lib/time';

export const MEMBER_COLUMNS = `id, community_id AS communityId, account_id AS authSubject, role,
  invited_email AS invitedEmail, status, invitation_expires_at AS invitationExpiresAt`;

/** Active and invited members. */
export function listMembers(database: Database, communityId: string): Member[] {
  return database.selectRows(
    `SELECT ${MEMBER_COLUMNS} FROM members WHERE community_id = @communityId AND status != 'removed'
     ORDER BY status, invited_email`,
    { communityId }
  );
}

export function findMemberRole(database: Database, communityId: string, accountId: string): MemberRole | undefined {
  return database.selectRow<{ role: MemberRole }>(
    "SELECT role FROM members WHERE community_id = @communityId AND account_id = @accountId AND status = 'active'",
    { communityId, accountId }
  )?.role;
}

export function isLastAdmin(database: Database, communityId: string, accountId: string | null): boolean {
  const admins = listMembers(database, communityId).filter(
    ({ role, status }) => role === 'admin' && status === 'active'
  );
  return admins.length === 1 && admins[0]?.authSubject === accountId;
}

function getMember(database: Database, communityId: string, memberId: string): Member {
  const member = listMembers(database, communityId).find(({ id }) => id === memberId);
  if (!member) throw createNotFoundError();
  return member;
}

function assertNotLastAdmin(database: Database, member: Member): void {
  if (isLastAdmin(database, member.communityId, member.authSubject)) {
    throw new ApiError('last_admin', 'A community needs at least one admin. Make someone else an admin first.');
  }
}

/** An issuer can redeem their own links, so the links of `accountId` expire when it loses the right to invite. */
export function expireIssuedInvitations(context: ServerContext, communityId: string, accountId: string | null): void {
  context.database.execute(
    `UPDATE members SET invitation_token_hash = NULL, invitation_expires_at = @now
     WHERE community_id = @communityId AND issuer_account_id = @accountId AND invitation_expires_at > @now`,
    { communityId, accountId, now: getTimestamp(context) }
  );
}

export function setMemberRole(context: ServerContext, communityId: string, memberId: string, role: MemberRole): Member {
  const { database } = context;
  return database.runTransaction(() => {
    const member = getMember(database, communityId, memberId);
    if (role !== 'admin') {
      assertNotLastAdmin(database, member);
      expireIssuedInvitations(context, communityId, member.authSubject);
    }
    database.execute('UPDATE members SET role = @role WHERE id = @memberId', { memberId, role });
    return { ...member, role };
  });
}

/** Removes a member or revokes an invitation. */
export function removeMember(context: ServerContext, communityId: string, memberId: string): void {
  const { database } = context;
  database.runTransaction(() => {
    const member = getMember(database, communityId, memberId);
    assertNotLastAdmin(database, member);
    expireIssuedInvitations(context, communityId, member.authSubject);
    database.execute(
      `UPDATE members SET status = 'removed', invitation_token_hash = NULL, invitation_expires_at = NULL
       WHERE id = @memberId`,
      { memberId }
    );
  });
}
