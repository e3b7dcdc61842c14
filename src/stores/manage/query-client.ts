import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { useConnectivityStore } from '../connectivity';
import { syncCommunity } from '../content/sync';

/** The manager area's server data. It stays in memory, so drafts never reach the resident cache. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure is reported at once with a Retry button, and a write is never queued for later.
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Refetches visible queries on resume and on reconnection. Returns the function that stops it. */
export function startAutoRefetch(): () => void {
  onlineManager.setOnline(useConnectivityStore.getState().isOnline);
  const unsubscribe = useConnectivityStore.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline));
  const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  return () => {
    unsubscribe();
    subscription.remove();
  };
}

/** Call after every write. Resolves when the visible queries are current; the resident sync is not awaited. */
export function refreshAfterWrite(communityId: string): Promise<void> {
  void syncCommunity(communityId);
  return queryClient.invalidateQueries();
}
