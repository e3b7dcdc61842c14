// Importing this file registers the hooks that give each test a real server and the release PushService.

import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { WebSocket as NodeWebSocket } from 'ws';

import { httpClient } from '@/api/common/client';
import { storage } from '@/lib/storage';
import { getPushService, setAppServices } from '@/services/app-services';
import { recordServerTime } from '@/services/server-clock';
import { reloadPersistedStores } from '@/stores/common/persisted-store';
import { followCommunity } from '@/stores/follows/actions';
import { erasePushData } from '@/stores/notifications/erase';
import { startAlertDelivery } from '@/stores/notifications/start-delivery';
import { createLivePushService } from '@push/live-push-service';
import { uploadSubscription } from '@push/subscription';
import { setUpAppState } from '@test/fakes/app-state';
import { setUpCommunityFixture, START_TIME } from '@test/server/community-fixture';

import { nodeHttpAdapter } from './http-adapter';

export const WAIT_OPTIONS = { timeout: 10_000, interval: 10 };

export const sockets: NodeWebSocket[] = [];
export const requests: string[] = [];
let stopAlertDelivery;

// Declared before the fixture's hook, so that the server is still up for the unregistration.
afterEach(async () => {
  setNetworkAvailable(true);
  await erasePushData();
  stopAlertDelivery();
  storage.clearAll();
  reloadPersistedStores();
  jest.clearAllMocks();
});

export const setAppState = setUpAppState();
export const fixture = setUpCommunityFixture();

beforeEach(() => {
  recordServerTime(START_TIME);
  requests.length = 0;
  setNetworkAvailable(true);
});

class TrackedWebSocket extends NodeWebSocket {
  constructor(url) {
    super(url);
    // Unlike a phone's socket, ws throws an error that has no listener.
    this.on('error', () => undefined);
    sockets.push(this);
  }
}

class UnconnectedWebSocket {
  close() {}
}

export function setNetworkAvailable(isAvailable) {
  httpClient.defaults.adapter = (config) => {
    requests.push(`${config.method} ${config.url}`);
    return isAvailable ? nodeHttpAdapter(config) : Promise.reject(new Error('Network Error'));
  };
}

/** Does what the entry point does, without rendering. */
export function launchHeadless({ hasSocket = true } = {}) {
  globalThis.WebSocket = hasSocket ? TrackedWebSocket : UnconnectedWebSocket;
  setAppServices({ serverUrl: fixture.server.url, pushService: createLivePushService() });
  stopAlertDelivery = startAlertDelivery();
}

/** Ends the current service and starts a new one on the storage that it left. */
export async function relaunchHeadless(runWhileClosed = async () => undefined) {
  const storedEntries = storage.getAllKeys().map((key) => [key, storage.getString(key)]);
  stopAlertDelivery();
  setNetworkAvailable(false);
  await getPushService().unregister();
  storedEntries.forEach(([key, value]) => storage.set(key, value));

  await runWhileClosed();
  setNetworkAvailable(true);
  requests.length = 0;
  launchHeadless();
}

export function waitForConnection() {
  return waitFor(async () => expect((await getPushService().getDeliveryStatus()).isConnected).toBe(true), WAIT_OPTIONS);
}

export async function launchHeadlessFollower({ hasSocket = true } = {}) {
  launchHeadless({ hasSocket });
  await followCommunity(fixture.community);
  if (hasSocket) await waitForConnection();
  await uploadSubscription();
}

export function listShownTitles() {
  return jest.mocked(Notifications.scheduleNotificationAsync).mock.calls.map(([request]) => request.content.title);
}
