import { createHmac, randomUUID } from 'node:crypto';

import jwt from 'jsonwebtoken';
import { z } from 'zod/v3';

import type { Account, Session } from '@domain/accounts/schema';
import { DAY_MS, SECOND_MS } from '@domain/common/durations';

import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { getTimestamp } from '../lib/time';
import { generateToken, hashToken } from '../lib/tokens';
import { getAccount, getProfile } from './store';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
export const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;

const claimsSchema = z.object({ sid: z.string() });

interface SessionRow {
  id: string;
  accountId: string;
}

export interface Caller {
  account: Account;
  sessionId: string;
}

function getEpochSeconds(context: ServerContext): number {
  return Math.floor(context.now() / SECOND_MS);
}

function buildSession(context: ServerContext, { id, accountId }: SessionRow, refreshToken: string): Session {
  const accessToken = jwt.sign({ sid: id, iat: getEpochSeconds(context) }, context.tokenSecret, {
    algorithm: 'HS256',
    subject: accountId,
    expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
  });
  return {
    accessToken,
    refreshToken,
    expiresInSeconds: ACCESS_TOKEN_LIFETIME_SECONDS,
    ...getProfile(context.database, accountId),
  };
}

export function createSession(context: ServerContext, accountId: string): Session {
  const row = { id: randomUUID(), accountId };
  const refreshToken = generateToken();
  context.database.execute(
    'INSERT INTO sessions (id, account_id, token_hash, expires_at) VALUES (@id, @accountId, @tokenHash, @expiresAt)',
    { ...row, tokenHash: hashToken(refreshToken), expiresAt: getTimestamp(context, REFRESH_TOKEN_LIFETIME_MS) }
  );
  return buildSession(context, row, refreshToken);
}

/**
 * Rotates `refreshToken`, which stays valid until its successor is used. The successor is derived from it, so a retry
 * after a lost response, or a second browser tab, receives the same one.
 */
export function refreshSession(context: ServerContext, refreshToken: string): Session {
  const { database } = context;
  const tokenHash = hashToken(refreshToken);
  return database.runTransaction(() => {
    const row = database.selectRow<SessionRow>(
      `SELECT id, account_id AS accountId FROM sessions
       WHERE (token_hash = @tokenHash OR previous_token_hash = @tokenHash) AND expires_at > @now`,
      { tokenHash, now: getTimestamp(context) }
    );
    if (!row) throw new ApiError('session_expired', 'You have been signed out. Sign in again.');

    const nextToken = createHmac('sha256', context.tokenSecret).update(`refresh:${refreshToken}`).digest('base64url');
    database.execute(
      `UPDATE sessions SET token_hash = @nextTokenHash, previous_token_hash = @tokenHash, expires_at = @expiresAt
       WHERE id = @id`,
      {
        id: row.id,
        tokenHash,
        nextTokenHash: hashToken(nextToken),
        expiresAt: getTimestamp(context, REFRESH_TOKEN_LIFETIME_MS),
      }
    );
    return buildSession(context, row, nextToken);
  });
}

export function deleteSession(context: ServerContext, refreshToken: string): void {
  context.database.execute('DELETE FROM sessions WHERE token_hash = @tokenHash OR previous_token_hash = @tokenHash', {
    tokenHash: hashToken(refreshToken),
  });
}

function readSessionId(context: ServerContext, accessToken: string): string | undefined {
  try {
    const claims = jwt.verify(accessToken, context.tokenSecret, {
      algorithms: ['HS256'],
      clockTimestamp: getEpochSeconds(context),
    });
    return claimsSchema.parse(claims).sid;
  } catch {
    return undefined;
  }
}

/** Also checks that the session still exists, so that signing out takes effect before the token expires. */
export function findCaller(context: ServerContext, accessToken: string): Caller | undefined {
  const sessionId = readSessionId(context, accessToken);
  if (!sessionId) return undefined;
  const row = context.database.selectRow<SessionRow>(
    'SELECT id, account_id AS accountId FROM sessions WHERE id = @sessionId',
    { sessionId }
  );
  return row && { account: getAccount(context.database, row.accountId), sessionId };
}
