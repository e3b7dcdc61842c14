import { Platform } from 'react-native';
import { useStore } from 'zustand';

import {
  clearLocalSession,
  hasStoredSession,
  revokeSession,
  sessionStore,
  SIGNED_IN_FLAG_KEY,
} from '@/api/stored-session';
import { i18n } from '@/lib/i18n';
import { subscribeToExternalChanges } from '@/lib/storage/external-changes';
import { readRefreshToken } from '@/services/token-storage';
import type { Profile } from '@domain/accounts/schema';

import { showToast } from '../toast';
import { queryClient } from './query-client';

export function useProfile(): Profile | null {
  return useStore(sessionStore, (state) => state.profile);
}

export function useIsOperator(): boolean {
  return useProfile()?.account.isOperator ?? false;
}

/** True when the session was ended elsewhere while this app was using it. */
export function useIsSessionExpired(): boolean {
  return useStore(sessionStore, (state) => state.profile !== null && state.accessToken === null);
}

export async function signOut(): Promise<void> {
  try {
    await revokeSession(await readRefreshToken());
  } catch {
    // A phone deletes its token below, but only the server can delete a browser's cookie.
    if (Platform.OS === 'web') showToast(i18n.t('manage.account.signOutUnconfirmed'), 'urgent');
  }
  await clearLocalSession();
}

sessionStore.subscribe((state, previousState) => {
  if (!previousState.profile) return;
  if (state.profile?.account.id !== previousState.profile.account.id) queryClient.clear();
  else if (state.accessToken && !previousState.accessToken) void queryClient.invalidateQueries();
});

subscribeToExternalChanges(SIGNED_IN_FLAG_KEY, () => {
  if (!hasStoredSession()) sessionStore.setState({ accessToken: null });
});
