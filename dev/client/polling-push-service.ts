import { AppState } from 'react-native';
import { z } from 'zod/v3';

import { fetchContentPage } from '@/api/content';
import { readStoredValue, removeStoredValues, writeStoredValue } from '@/lib/storage';
import type { PushService } from '@/services/push-service';
import type { Alert } from '@domain/alerts/schema';
import { SECOND_MS } from '@domain/common/durations';
import { createDeviceNotifications, subscribeToPermissionChanges } from '@push/device-notifications';
import { createEmitter } from '@push/emitter';

const TAGS_KEY = 'dev/push-tags';
const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Keeps its tags in MMKV, and polls for alerts on launch, on resume and at intervals while the app is open. */
export function createPollingPushService(): PushService {
  const alerts = createEmitter<Alert>();
  const statusChanges = createEmitter();
  let isConnected = true;
  let stopPolling: (() => void) | undefined;

  async function pollAlerts(): Promise<void> {
    const tags = readStoredValue(TAGS_KEY, z.array(z.string())) ?? [];
    const results = await Promise.allSettled(tags.map((communityId) => fetchContentPage(communityId, 'alerts')));
    for (const result of results) {
      if (result.status === 'fulfilled')
        result.value.items.filter(({ state }) => state !== 'expired').forEach(alerts.emit);
    }
    isConnected = results.some((result) => result.status === 'fulfilled');
    statusChanges.emit();
  }

  function startPolling(): () => void {
    // A phone suspends this timer in the background. A browser's hidden tab keeps polling.
    const timer = setInterval(pollAlerts, POLL_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void pollAlerts();
    });
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
    };
  }

  subscribeToPermissionChanges(statusChanges.emit);

  return {
    ...createDeviceNotifications(),
    async register(tags) {
      writeStoredValue(TAGS_KEY, tags);
      stopPolling ??= startPolling();
      await pollAlerts();
    },
    async setTags(communityIds) {
      writeStoredValue(TAGS_KEY, communityIds);
    },
    async unregister() {
      stopPolling?.();
      stopPolling = undefined;
      removeStoredValues(TAGS_KEY);
    },
    onAlert: alerts.subscribe,
    onStatusChange: statusChanges.subscribe,
    getDeliveryStatus: async () => ({ mode: 'foreground', isConnected }),
    async requestTestMessage() {
      await pollAlerts();
      if (!isConnected) throw new Error('Polling the server for alerts failed.');
    },
  };
}
