import { z } from 'zod/v3';
import { createStore } from 'zustand';

import { readStoredValue, removeStoredValues } from '@/lib/storage';
import { writeEssentialValue } from '@/services/content-cache';
import { deleteRefreshToken, readRefreshToken, writeRefreshToken } from '@/services/token-storage';
import type { Profile, Session } from '@domain/accounts/schema';
import { SECOND_MS } from '@domain/common/durations';

import { sendRequest } from './common/client';

/**
 * A flag, never a token. Without it no session is restored, because credentials can outlive one: a browser's cookie
 * cannot be deleted offline, and the iOS keychain survives an uninstall.
 */
export const SIGNED_IN_FLAG_KEY = 'manager-signed-in';

interface SessionState {
  /** Outlives `accessToken` when the server ends the session, so that open forms stay mounted. */
  profile: Profile | null;
  accessToken: { value: string; expiresAtMs: number } | null;
  /** Incremented at each sign-out, to invalidate a refresh that is still in flight. */
  generation: number;
}

export const sessionStore = createStore<SessionState>(() => ({ profile: null, accessToken: null, generation: 0 }));

/** The body of a 204. Any other text came from a captive portal or a proxy. */
export const noContentSchema = z.literal('').transform((): void => undefined);

export function hasStoredSession(): boolean {
  return readStoredValue(SIGNED_IN_FLAG_KEY, z.boolean()) ?? false;
}

export async function storeSession(session: Session): Promise<void> {
  await writeRefreshToken(session.refreshToken);
  writeEssentialValue(SIGNED_IN_FLAG_KEY, true);
  sessionStore.setState({
    profile: { account: session.account, memberships: session.memberships },
    accessToken: { value: session.accessToken, expiresAtMs: Date.now() + session.expiresInSeconds * SECOND_MS },
  });
}

export function revokeSession(refreshToken: string | null): Promise<void> {
  return sendRequest(noContentSchema, { method: 'POST', url: '/auth/logout', data: { refreshToken } });
}

export async function clearLocalSession(): Promise<void> {
  removeStoredValues(SIGNED_IN_FLAG_KEY);
  sessionStore.setState(({ generation }) => ({ profile: null, accessToken: null, generation: generation + 1 }));
  await deleteRefreshToken();
}

/** Signs out on this device without waiting for the network. The server is told if it can be reached. */
export async function eraseStoredSession(): Promise<void> {
  const refreshToken = await readRefreshToken();
  await clearLocalSession();
  revokeSession(refreshToken).catch(() => undefined);
}
