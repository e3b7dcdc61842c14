import type { z } from 'zod';

import { removeStoredValues } from '@/lib/storage';
import { deleteRefreshToken, readRefreshToken, runWithTokenLock } from '@/services/token-storage';
import { type Session, sessionSchema } from '@domain/accounts/schema';

import { hasErrorCode } from '../common/api-error';
import { type RequestConfig, sendRequest } from '../common/client';
import { sessionStore, SIGNED_IN_FLAG_KEY, storeSession } from '../stored-session';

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

function sendWithAccessToken<Result>(schema: z.ZodType<Result>, config: RequestConfig): Promise<Result> {
  const { accessToken } = sessionStore.getState();
  const headers = accessToken ? { ...config.headers, Authorization: `Bearer ${accessToken.value}` } : config.headers;
  return sendRequest(schema, { ...config, headers });
}

/** `sendRequest` with the access token. A refused token causes one refresh and one retry. */
export async function sendManagerRequest<Result>(schema: z.ZodType<Result>, config: RequestConfig): Promise<Result> {
  const { accessToken } = sessionStore.getState();
  if (accessToken && Date.now() >= accessToken.expiresAtMs) {
    // Refreshing first avoids sending a large upload twice.
    await refreshSession();
    return sendWithAccessToken(schema, config);
  }

  try {
    return await sendWithAccessToken(schema, config);
  } catch (error) {
    const currentToken = sessionStore.getState().accessToken;
    if (!hasErrorCode(error, 'unauthenticated') || !currentToken) throw error;
    if (currentToken === accessToken) await refreshSession();
    return sendWithAccessToken(schema, config);
  }
}
