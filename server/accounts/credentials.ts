import type { ChangePasswordInput, LoginInput } from '@domain/accounts/input';
import type { Session } from '@domain/accounts/schema';

import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { ApiError, createFieldError } from '../http/api-error';
import { hashPassword, verifyPassword } from './password-hash';
import { type Caller, createSession } from './sessions';
import { findCredentials } from './store';

/** Returns the account's ID if `password` is correct, and was not changed while it was being verified. */
async function findVerifiedAccountId(
  database: Database,
  { email, password }: LoginInput,
  clientKey: string
): Promise<string | undefined> {
  const passwordHash = findCredentials(database, email)?.passwordHash;
  const isCorrect = await verifyPassword(password, passwordHash, clientKey);
  const current = findCredentials(database, email);
  return isCorrect && current?.passwordHash === passwordHash ? current?.accountId : undefined;
}

export async function signIn(context: ServerContext, input: LoginInput, clientKey: string): Promise<Session> {
  const accountId = await findVerifiedAccountId(context.database, input, clientKey);
  if (!accountId) throw new ApiError('invalid_credentials', 'That email address or password is not right.');
  return createSession(context, accountId);
}

/** Also revokes any reset link, and every session except `retainedSessionId`. */
export function replacePassword(
  database: Database,
  accountId: string,
  passwordHash: string,
  retainedSessionId: string | null
): void {
  const parameters = { accountId, passwordHash, retainedSessionId };
  database.runTransaction(() => {
    database.execute('UPDATE accounts SET password_hash = @passwordHash WHERE id = @accountId', parameters);
    database.execute('DELETE FROM sessions WHERE account_id = @accountId AND id IS NOT @retainedSessionId', parameters);
    // An operator link is kept: the current account holder must not be able to cancel the operator's recovery.
    database.execute(
      `DELETE FROM password_resets
       WHERE email = (SELECT email FROM accounts WHERE id = @accountId) AND NOT grants_operator`,
      parameters
    );
  });
}

export async function changePassword(
  { database }: ServerContext,
  { account, sessionId }: Caller,
  { currentPassword, newPassword }: ChangePasswordInput,
  clientKey: string
): Promise<void> {
  const passwordHash = await hashPassword(newPassword, clientKey);
  const credentials = { email: account.email, password: currentPassword };
  if ((await findVerifiedAccountId(database, credentials, clientKey)) !== account.id) {
    throw createFieldError('currentPassword', 'That is not your current password');
  }
  replacePassword(database, account.id, passwordHash, sessionId);
}
