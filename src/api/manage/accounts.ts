import type { ChangePasswordInput, LoginInput, SetPasswordInput } from '@domain/accounts/input';
import {
  type Profile,
  profileSchema,
  type ResetLink,
  resetLinkSchema,
  type ResetPreview,
  resetPreviewSchema,
} from '@domain/accounts/schema';
import { createPageSchema, type Page } from '@domain/common/schema';

import { sendRequest } from '../common/client';
import { noContentSchema, sessionStore, storeSession } from '../stored-session';
import { requestSession, sendManagerRequest } from './client';
import type { QueryParams } from './content';

export async function signIn(input: LoginInput): Promise<void> {
  await storeSession(await requestSession('/auth/login', input));
}

/** Fetches the current memberships and stores them in the session. */
export async function reloadProfile(): Promise<Profile> {
  const profile = await sendManagerRequest(profileSchema, { url: '/auth/me' });
  const isSameAccount = sessionStore.getState().profile?.account.id === profile.account.id;
  if (isSameAccount) sessionStore.setState({ profile });
  return profile;
}

export function changePassword(data: ChangePasswordInput): Promise<void> {
  return sendManagerRequest(noContentSchema, { method: 'POST', url: '/auth/change-password', data });
}

export function fetchResetPreview(token: string): Promise<ResetPreview> {
  return sendRequest(resetPreviewSchema, { method: 'POST', url: '/auth/reset-password/preview', data: { token } });
}

export async function resetPassword(input: SetPasswordInput): Promise<void> {
  await storeSession(await requestSession('/auth/reset-password', input));
}

export function fetchAccountPage(params: QueryParams): Promise<Page<Profile>> {
  return sendManagerRequest(createPageSchema(profileSchema), { url: '/accounts', params });
}

export function createResetLink(accountId: string): Promise<ResetLink> {
  return sendManagerRequest(resetLinkSchema, { method: 'POST', url: `/accounts/${accountId}/reset-link` });
}

export function deleteAccount(accountId: string): Promise<void> {
  return sendManagerRequest(noContentSchema, { method: 'DELETE', url: `/accounts/${accountId}` });
}
