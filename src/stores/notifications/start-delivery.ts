import { subscribeToResume } from '@/lib/app-state';
import { reserveStorage } from '@/lib/storage/reserved-storage';
import { getPushService } from '@/services/app-services';
import { reportError } from '@/services/crash-reporting';
import type { PushPreferences } from '@/services/push-service';

import { receiveAlert } from '../content/receive-alert';
import { type FollowedCommunity, getFollow, getFollows, useFollowsStore } from '../follows/store';
import { canRaiseAlerts } from './bell-state';
import { clearCommunityNotifications } from './notifier';
import { refreshNotificationStatus, useNotificationSettingsStore } from './store';
import { watchContent } from './watch-content';

function buildPreferences(follows: FollowedCommunity[]): PushPreferences {
  return Object.fromEntries(follows.map(({ communityId, alertsOn, newsOn }) => [communityId, { alertsOn, newsOn }]));
}

function refreshStatus(): void {
  refreshNotificationStatus().catch(reportError);
}

function updateInstantAlerts(): void {
  const { isInstantAlertsOn } = useNotificationSettingsStore.getState();
  const isNeeded = isInstantAlertsOn && getFollows().some(canRaiseAlerts);
  getPushService().instantAlerts?.setEnabled(isNeeded).catch(reportError);
}

function handleFollowsChange(follows: FollowedCommunity[], previousFollows: FollowedCommunity[]): void {
  const preferences = buildPreferences(follows);
  if (JSON.stringify(preferences) === JSON.stringify(buildPreferences(previousFollows))) return;

  const tags = Object.keys(preferences);
  if (previousFollows.length === 0) getPushService().register(tags, preferences).catch(reportError);
  else getPushService().setTags(tags, preferences).catch(reportError);

  // For the notification history, in case storage fills up later.
  if (follows.length > 0) reserveStorage();
  for (const { communityId } of previousFollows) {
    if (!getFollow(communityId)) clearCommunityNotifications(communityId);
  }
  updateInstantAlerts();
  refreshStatus();
}

/**
 * Connects the PushService to the stores. It runs outside React, because a background launch renders nothing.
 * Returns the function that stops it.
 */
export function startAlertDelivery(): () => void {
  const pushService = getPushService();
  const unsubscribeFunctions = [
    pushService.onAlert(receiveAlert),
    pushService.onStatusChange(refreshStatus),
    watchContent(),
    useFollowsStore.subscribe((state, previousState) => handleFollowsChange(state.follows, previousState.follows)),
    useNotificationSettingsStore.subscribe(updateInstantAlerts),
    subscribeToResume(() => {
      updateInstantAlerts();
      refreshStatus();
    }),
  ];

  refreshStatus();
  // With nothing followed, this completes a last unfollow that was made offline.
  if (getFollows().length === 0) pushService.unregister().catch(reportError);
  else handleFollowsChange(getFollows(), []);

  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
