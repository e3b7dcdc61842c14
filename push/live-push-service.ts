import { AppState } from 'react-native';

import { REQUEST_TIMEOUT_MS } from '@/api/common/client';
import { subscribeToResume } from '@/lib/app-state';
import { getAppServices } from '@/services/app-services';
import type { PushPreferences, PushService } from '@/services/push-service';
import { useConnectivityStore } from '@/stores/connectivity';
import { getContentEntry } from '@/stores/content/store';
import { syncCommunity } from '@/stores/content/sync';
import { notifyAnnouncement } from '@/stores/notifications/notifier';
import type { Alert } from '@domain/alerts/schema';
import { LIVE_PATH, type LiveMessage } from '@domain/live/messages';
import { MAX_FOLLOWED_COMMUNITIES } from '@domain/subscriptions/input';

import { getBackgroundMode, setBackgroundTaskEnabled } from './background-task';
import { listFailedCommunityIds, pollCommunities, scheduleSync, syncStaleCommunities } from './catch-up';
import { createDeviceNotifications, subscribeToPermissionChanges } from './device-notifications';
import { createEmitter, type Emitter } from './emitter';
import { createForegroundService } from './foreground-service';
import { LiveSocket } from './live-socket';
import { getSubscriptionSecret, postTestRequest, saveSubscription, uploadSubscription } from './subscription';

interface MessageEmitters {
  alerts: Emitter<Alert>;
  testMessages: Emitter<void>;
}

function buildLiveUrl(tags: string[]): string {
  return `${getAppServices().serverUrl.replace(/^http/, 'ws')}${LIVE_PATH}?communities=${tags.join(',')}`;
}

function handleWithdrawal(communityId: string, alertId: string, alerts: Emitter<Alert>): void {
  const alert = getContentEntry(communityId, 'alerts')?.data.find(({ id }) => id === alertId);
  if (!alert) void syncCommunity(communityId);
  else if (alert.state !== 'withdrawn') alerts.emit({ ...alert, state: 'withdrawn', version: alert.version + 1 });
}

function handleMessage(message: LiveMessage, { alerts, testMessages }: MessageEmitters): void {
  switch (message.type) {
    case 'identified':
      void syncStaleCommunities(message.revisions);
      void uploadSubscription();
      return;
    case 'alert':
      return alerts.emit(message.alert);
    case 'withdrawal':
      return handleWithdrawal(message.communityId, message.alertId, alerts);
    case 'changed':
      return scheduleSync(message.communityId);
    case 'announcement':
      return notifyAnnouncement(message);
    case 'test':
      return testMessages.emit();
    case 'heartbeat':
      // startAutoSync retries only in the foreground.
      if (AppState.currentState !== 'active') listFailedCommunityIds().forEach(scheduleSync);
  }
}

async function requestTestMessage(testMessages: Emitter<void>): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      unsubscribe = testMessages.subscribe(resolve);
      timer = setTimeout(() => reject(new Error(`No test message in ${REQUEST_TIMEOUT_MS} ms.`)), REQUEST_TIMEOUT_MS);
      postTestRequest().then(({ connectionCount }) => {
        if (connectionCount === 0) reject(new Error('The server has no live connection from this device.'));
      }, reject);
    });
  } finally {
    clearTimeout(timer);
    unsubscribe?.();
  }
}

/** The release PushService. It talks only to our server, and lives as long as the process. */
export function createLivePushService(): PushService {
  const emitters: MessageEmitters = { alerts: createEmitter(), testMessages: createEmitter() };
  const statusChanges = createEmitter();
  const foregroundService = createForegroundService(statusChanges.emit);
  const socket = new LiveSocket({
    getSecret: getSubscriptionSecret,
    onMessage: (message) => handleMessage(message, emitters),
    onConnectionChange: statusChanges.emit,
    onConnectFailure: pollCommunities,
  });

  subscribeToPermissionChanges(statusChanges.emit);
  subscribeToResume(() => socket.ensureConnected());
  useConnectivityStore.subscribe(({ isOnline }) => {
    if (!isOnline) return;
    socket.ensureConnected();
    void uploadSubscription();
  });

  async function setTags(communityIds: string[], preferences: PushPreferences = {}): Promise<void> {
    // The server refuses a longer list, which would stop delivery for every community.
    const tags = communityIds.slice(0, MAX_FOLLOWED_COMMUNITIES);
    saveSubscription({ tags, preferences });
    socket.setUrl(tags.length > 0 ? buildLiveUrl(tags) : undefined);
    await setBackgroundTaskEnabled(tags.length > 0);
  }

  return {
    ...createDeviceNotifications(),
    register: setTags,
    setTags,
    async unregister() {
      await Promise.all([setTags([]), uploadSubscription()]);
    },
    onAlert: emitters.alerts.subscribe,
    onStatusChange: statusChanges.subscribe,
    async getDeliveryStatus() {
      const mode = foregroundService?.isRunning() ? 'instant' : await getBackgroundMode();
      return { mode, isConnected: socket.isConnected };
    },
    requestTestMessage: () => requestTestMessage(emitters.testMessages),
    instantAlerts: foregroundService,
  };
}
