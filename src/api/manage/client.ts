import { removeStoredValues } from '@/lib/storage';
import { deleteRefreshToken, readRefreshToken, runWithTokenLock } from '@/services/token-storage';
import { type Session, sessionSchema } from '@domain/accounts/schema';
import { MINUTE_MS } from '@domain/common/durations';
import type { Schema } from '@domain/common/schema';

import { ConnectionError, hasErrorCode } from '../common/api-error';
import { type RequestConfig, sendRequest } from '../common/client';
import { sessionStore, SIGNED_IN_FLAG_KEY, storeSession } from '../stored-session';

/** A request is held for longer than this only if the app was suspended while its token was being refreshed. */
const MAX_DEFERRAL_MS = MINUTE_MS;

let activeRefresh: Promise<void> | undefined;

export function requestSession(url: string, data: object): Promise<Session> {
  // Keeps the refresh cookie out of a phone's cookie jar. Browsers ignore the flag for same-origin requests.
  return sendRequest(sessionSchema, { method: 'POST', url, data, withCredentials: false });
}

async function rotateTokens(): Promise<void> {
  const { generation } = sessionStore.getState();
  const isCurrent = (): boolean => sessionStore.getState().generation === generation;
  try {
    const session = await requestSession('/auth/refresh', { refreshToken: await readRefreshToken() });
    if (isCurrent()) await storeSession(session);
  } catch (error) {
    if (hasErrorCode(error, 'session_expired') && isCurrent()) {
      removeStoredValues(SIGNED_IN_FLAG_KEY);
      sessionStore.setState({ accessToken: null });
      await deleteRefreshToken();
    }
    throw error;
  }
}

/** Concurrent callers share one request. Only the server's own refusal ends the session. */
export function refreshSession(): Promise<void> {
  activeRefresh ??= runWithTokenLock(rotateTokens).finally(() => {
    activeRefresh = undefined;
  });
  return activeRefresh;
}

function sendWithAccessToken<Result>(schema: Schema<Result>, config: RequestConfig): Promise<Result> {
  const { accessToken } = sessionStore.getState();
  const headers = accessToken ? { ...config.headers, Authorization: `Bearer ${accessToken.value}` } : config.headers;
  return sendRequest(schema, { ...config, headers });
}

/** `sendRequest` with the access token. A refused token causes one refresh and one retry. */
export async function sendManagerRequest<Result>(schema: Schema<Result>, config: RequestConfig): Promise<Result> {
  const { accessToken, profile } = sessionStore.getState();
  const deadlineMs = Date.now() + (config.timeout ?? 0) + MAX_DEFERRAL_MS;

  // An alert must not go out hours late, or under an account that signed in from another tab.
  function sendAfterRefresh(): Promise<Result> {
    if (Date.now() > deadlineMs) throw new ConnectionError(config.url, 'The deadline passed during a token refresh.');
    if (sessionStore.getState().profile?.account.id !== profile?.account.id) {
      throw new Error(`The account changed before the request to ${config.url} was sent.`);
    }
    return sendWithAccessToken(schema, config);
  }

  if (accessToken && Date.now() >= accessToken.expiresAtMs) {
    // Refreshing first avoids sending a large upload twice.
    await refreshSession();
    return sendAfterRefresh();
  }

  try {
    return await sendWithAccessToken(schema, config);
  } catch (error) {
    const currentToken = sessionStore.getState().accessToken;
    if (!hasErrorCode(error, 'unauthenticated') || !currentToken) throw error;
    if (currentToken === accessToken) await refreshSession();
    return sendAfterRefresh();
  }
}
