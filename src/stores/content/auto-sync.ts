import { AppState } from 'react-native';

import { subscribeToResume } from '@/lib/app-state';
import { subscribeToConnectivity } from '@/services/connectivity';
import { estimateFromDeviceClock } from '@/services/server-clock';
import { SECOND_MS } from '@domain/common/durations';

import { refreshClock } from '../clock';
import { useConnectivityStore } from '../connectivity';
import { getFollows } from '../follows/store';
import { runWithBackgroundJitter } from './background-jitter';
import { syncAllCommunities, syncCommunity } from './sync';
import { getSyncStatus } from './sync-status';

const TICK_INTERVAL_MS = 30 * SECOND_MS;

function handleTick(): void {
  if (AppState.currentState !== 'active') return;
  refreshClock();
  for (const { communityId } of getFollows()) {
    const { failure, isSyncing } = getSyncStatus(communityId);
    if (failure && !isSyncing) void syncCommunity(communityId);
  }
}

function handleResume(): void {
  estimateFromDeviceClock();
  refreshClock();
  void syncAllCommunities();
}

function applyConnectivity(isOnline: boolean): void {
  if (isOnline === useConnectivityStore.getState().isOnline) return;
  useConnectivityStore.setState({ isOnline });
  // Also syncs on going offline, because the offline banner requires a failed sync.
  void syncAllCommunities();
}

/** After a network outage every device reconnects at once, so background apps delay their socket and sync. */
function watchConnectivity(): () => void {
  let isOnline = true;
  return subscribeToConnectivity((isNowOnline) => {
    isOnline = isNowOnline;
    if (isOnline) runWithBackgroundJitter('connectivity', () => applyConnectivity(isOnline));
    else applyConnectivity(false);
  });
}

/** Syncs at launch, on resume and on network changes, and retries failures. Returns the function that stops it. */
export function startAutoSync(): () => void {
  void syncAllCommunities();
  const timer = setInterval(handleTick, TICK_INTERVAL_MS);
  const unsubscribeFromConnectivity = watchConnectivity();
  const unsubscribeFromResume = subscribeToResume(handleResume);

  return () => {
    clearInterval(timer);
    unsubscribeFromConnectivity();
    unsubscribeFromResume();
  };
}
