import type { SetPasswordInput } from '@domain/accounts/input';
import type { ResetLink, ResetPreview, Session } from '@domain/accounts/schema';
import { DAY_MS } from '@domain/common/durations';

import type { ServerContext } from '../context';
import { createLinkExpiredError } from '../http/api-error';
import { getTimestamp } from '../lib/time';
import { generateToken, hashToken } from '../lib/tokens';
import { replacePassword } from './credentials';
import { hashPassword } from './password-hash';
import { createSession } from './sessions';
import { findCredentials, grantOperatorRole, insertAccount } from './store';

const RESET_LINK_LIFETIME_MS = DAY_MS;

/**
 * Issues a single-use link that sets the password for `email`, replacing any earlier link. With `grantsOperator`,
 * redeeming it also creates the account if needed and makes it an operator.
 */
export function createResetLink(
  context: Pick<ServerContext, 'database' | 'settings' | 'now'>,
  email: string,
  { grantsOperator }: { grantsOperator: boolean }
): ResetLink {
  const token = generateToken();
  const expiresAt = getTimestamp(context, RESET_LINK_LIFETIME_MS);
  context.database.execute(
    `INSERT OR REPLACE INTO password_resets (email, token_hash, grants_operator, expires_at)
     VALUES (@email, @tokenHash, @grantsOperator, @expiresAt)`,
    { email, tokenHash: hashToken(token), grantsOperator: Number(grantsOperator), expiresAt }
  );
  return { resetUrl: `${context.settings.publicUrl}/manage/reset-password#${token}`, expiresAt };
}

export function getPasswordReset(context: ServerContext, token: string): ResetPreview & { grantsOperator: number } {
  const reset = context.database.selectRow<ResetPreview & { grantsOperator: number }>(
    `SELECT email, expires_at AS expiresAt, grants_operator AS grantsOperator FROM password_resets
     WHERE token_hash = @tokenHash AND expires_at > @now`,
    { tokenHash: hashToken(token), now: getTimestamp(context) }
  );
  if (!reset) throw createLinkExpiredError();
  return reset;
}

export async function resetPassword(
  context: ServerContext,
  { token, password }: SetPasswordInput,
  clientKey: string
): Promise<Session> {
  const { database } = context;
  // Checked before hashing so that an invalid token is cheap, and again afterwards so that it is used only once.
  getPasswordReset(context, token);
  const passwordHash = await hashPassword(password, clientKey);

  return database.runTransaction(() => {
    const { email, grantsOperator } = getPasswordReset(context, token);
    database.execute('DELETE FROM password_resets WHERE email = @email', { email });
    const accountId = findCredentials(database, email)?.accountId ?? insertAccount(database, email, passwordHash);
    replacePassword(database, accountId, passwordHash, null);
    if (grantsOperator) grantOperatorRole(database, accountId);
    return createSession(context, accountId);
  });
}
