import { waitFor } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import { WebSocket as NodeWebSocket } from 'ws';

import { httpClient } from '@/api/common/client';
import { storage } from '@/lib/storage';
import { getPushService, setAppServices } from '@/services/app-services';
import { recordServerTime } from '@/services/server-clock';
import { reloadPersistedStores } from '@/stores/common/persisted-store';
import { getContentEntry } from '@/stores/content/store';
import { syncAllCommunities } from '@/stores/content/sync';
import { followCommunity, unfollowCommunity } from '@/stores/follows/actions';
import { sendTestNotification, setCommunityAlerts, setInstantAlerts } from '@/stores/notifications/actions';
import { erasePushData } from '@/stores/notifications/erase';
import { startAlertDelivery } from '@/stores/notifications/start-delivery';
import { DAY_MS } from '@domain/common/durations';
import { setUpAppState } from '@test/fakes/app-state';
import { nodeHttpAdapter } from '@test/phone/http-adapter';
import { setUpCommunityFixture, START_TIME } from '@test/server/community-fixture';

import { createLivePushService } from '../live-push-service';
import { uploadSubscription } from '../subscription';

jest.mock('expo-notifications', () =>
  jest.requireActual('@test/fakes/expo-notifications').createExpoNotificationsMock()
);
jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').randomFillSync }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(async () => 2),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const WAIT_OPTIONS = { timeout: 10_000, interval: 10 };
const [[taskName, runBackgroundTask]] = jest.mocked(defineTask).mock.calls;

const sockets = [];
let requests;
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

const setAppState = setUpAppState();
const fixture = setUpCommunityFixture();

beforeEach(() => {
  recordServerTime(START_TIME);
  requests = [];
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

function setNetworkAvailable(isAvailable) {
  httpClient.defaults.adapter = (config) => {
    requests.push(`${config.method} ${config.url}`);
    return isAvailable ? nodeHttpAdapter(config) : Promise.reject(new Error('Network Error'));
  };
}

/** Does what the entry point does, without rendering. */
function launchHeadless({ hasSocket = true } = {}) {
  globalThis.WebSocket = hasSocket ? TrackedWebSocket : UnconnectedWebSocket;
  setAppServices({ serverUrl: fixture.server.url, pushService: createLivePushService() });
  stopAlertDelivery = startAlertDelivery();
}

/** Ends the current service and starts a new one on the storage that it left. */
async function relaunchHeadless(whileClosed = async () => undefined) {
  const storedEntries = storage.getAllKeys().map((key) => [key, storage.getString(key)]);
  stopAlertDelivery();
  setNetworkAvailable(false);
  await getPushService().unregister();
  storedEntries.forEach(([key, value]) => storage.set(key, value));

  await whileClosed();
  setNetworkAvailable(true);
  requests = [];
  launchHeadless();
}

function waitForConnection() {
  return waitFor(async () => expect((await getPushService().getDeliveryStatus()).isConnected).toBe(true), WAIT_OPTIONS);
}

async function launchAsFollower({ hasSocket = true } = {}) {
  launchHeadless({ hasSocket });
  await followCommunity(fixture.community);
  if (hasSocket) await waitForConnection();
  await uploadSubscription();
}

function listShownTitles() {
  return jest.mocked(Notifications.scheduleNotificationAsync).mock.calls.map(([request]) => request.content.title);
}

function waitForOverview(expected) {
  return waitFor(async () => expect(await fixture.getOverview()).toMatchObject(expected), WAIT_OPTIONS);
}

describe('the subscription', () => {
  test('is registered on Follow, even with no socket', async () => {
    launchHeadless({ hasSocket: false });

    await followCommunity(fixture.community);

    await waitForOverview({ followerCount: 1, alertsOnCount: 1 });
  });

  test('gets a switch that was changed offline after a relaunch', async () => {
    await launchAsFollower();
    setNetworkAvailable(false);
    setCommunityAlerts(fixture.community.id, false);

    await relaunchHeadless();

    await waitForOverview({ followerCount: 1, alertsOnCount: 0 });
  });

  test('is deleted after a relaunch when the last unfollow was offline', async () => {
    await launchAsFollower();
    setNetworkAvailable(false);
    unfollowCommunity(fixture.community.id);

    await relaunchHeadless();

    await waitForOverview({ followerCount: 0 });
  });

  test('is not confirmed by a captive portal’s page', async () => {
    await launchAsFollower();
    httpClient.defaults.adapter = async (config) => ({ config, status: 200, headers: {}, data: '<h1>Sign in</h1>' });
    setCommunityAlerts(fixture.community.id, false);
    await uploadSubscription();

    await relaunchHeadless();

    await waitForOverview({ followerCount: 1, alertsOnCount: 0 });
  });

  test.each([
    [29, 0],
    [31, 1],
  ])('after %i unchanged days is uploaded %i times', async (dayCount, expectedCount) => {
    await launchAsFollower();
    fixture.server.advanceClock(dayCount * DAY_MS);
    await syncAllCommunities();
    requests = [];

    await uploadSubscription();

    expect(requests).toHaveLength(expectedCount);
  });

  test('is deleted, with its secret, by erasePushData', async () => {
    await launchAsFollower();

    await erasePushData();

    expect(await fixture.getOverview()).toMatchObject({ followerCount: 0 });
    expect(storage.contains('subscription')).toBe(false);
  });
});

describe('the live channel', () => {
  test('notifies for an alert and clears it on withdrawal, with no HTTP', async () => {
    await launchAsFollower();
    setNetworkAvailable(false);

    const alert = await fixture.createItem('alerts');
    await waitFor(() => expect(listShownTitles()).toEqual(['Urgent: Bridge closed']), WAIT_OPTIONS);
    await fixture.admin.client.post(`${fixture.path}/alerts/${alert.id}/withdraw`).expect(200);

    await waitFor(() => expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(alert.id), WAIT_OPTIONS);
  });

  test('catches up on an alert sent before it connected', async () => {
    await launchAsFollower();

    await relaunchHeadless(() => fixture.createItem('alerts'));

    await waitFor(() => expect(listShownTitles()).toEqual(['Urgent: Bridge closed']), WAIT_OPTIONS);
  });

  test('adds no request to a launch with nothing changed', async () => {
    await launchAsFollower();

    await relaunchHeadless();
    await Promise.all([syncAllCommunities(), waitForConnection()]);
    await uploadSubscription();

    expect(requests).toEqual([`get ${fixture.path}/sync`]);
  });

  test('carries a test notification', async () => {
    await launchAsFollower();

    await sendTestNotification();

    expect(listShownTitles()).toEqual(['Test from Bellcote']);
  });

  test('fails a test when only HTTP works', async () => {
    await launchAsFollower({ hasSocket: false });

    await expect(sendTestNotification()).rejects.toThrow('no live connection');
    expect(listShownTitles()).toEqual([]);
  });
});

describe('the background task', () => {
  test('is registered at 15 minutes on Follow', async () => {
    await launchAsFollower();

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  });

  test('notifies for a missed alert before it completes, and not on its next run', async () => {
    await launchAsFollower({ hasSocket: false });
    setAppState('background');
    await fixture.createItem('alerts');

    await runBackgroundTask();
    expect(listShownTitles()).toEqual(['Urgent: Bridge closed']);

    await runBackgroundTask();
    expect(listShownTitles()).toHaveLength(1);
  });

  test('refreshes the offline copy', async () => {
    await launchAsFollower({ hasSocket: false });
    await fixture.createItem('contacts');

    expect(await runBackgroundTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);

    expect(getContentEntry(fixture.community.id, 'contacts')).toMatchObject({
      isStored: true,
      data: [{ name: 'Surgery' }],
    });
  });

  test('reports failure when offline', async () => {
    await launchAsFollower({ hasSocket: false });
    setNetworkAvailable(false);

    expect(await runBackgroundTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
  });

  test('is not claimed as a route when the system restricts it', async () => {
    await launchAsFollower();
    jest.mocked(BackgroundTask.getStatusAsync).mockResolvedValueOnce(BackgroundTask.BackgroundTaskStatus.Restricted);

    expect(await getPushService().getDeliveryStatus()).toMatchObject({ mode: 'foreground' });
  });
});

describe('the foreground service', () => {
  /** Turns Instant alerts on and starts the service's task, as Android does. */
  async function startForegroundService() {
    await launchAsFollower();
    setInstantAlerts(true);
    await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalled(), WAIT_OPTIONS);
    const [runTask] = jest.mocked(notifee.registerForegroundService).mock.lastCall;
    return { taskCompletion: runTask() };
  }

  if (Platform.OS === 'ios') {
    test('is not offered on iOS', async () => {
      await launchAsFollower();

      expect(getPushService().instantAlerts).toBeUndefined();
      expect(await getPushService().getDeliveryStatus()).toMatchObject({ mode: 'periodic' });
    });
    return;
  }

  test('makes delivery instant once it is running', async () => {
    await startForegroundService();

    expect(jest.mocked(notifee.displayNotification).mock.lastCall).toMatchObject([
      { title: 'Instant alerts are on', android: { asForegroundService: true } },
    ]);
    expect(await getPushService().getDeliveryStatus()).toEqual({ mode: 'instant', isConnected: true });
  });

  test('delivers in the background across a dropped connection', async () => {
    await startForegroundService();
    setAppState('background');

    sockets.at(-1).terminate();
    await fixture.createItem('alerts');

    await waitFor(() => expect(listShownTitles()).toEqual(['Urgent: Bridge closed']), WAIT_OPTIONS);
  });

  test('stops when no community has alerts on', async () => {
    const { taskCompletion } = await startForegroundService();

    setCommunityAlerts(fixture.community.id, false);
    await taskCompletion;

    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
    expect(await getPushService().getDeliveryStatus()).toMatchObject({ mode: 'periodic' });
  });

  test.each([
    [true, 0],
    [false, 1],
  ])('in the background with battery optimisation %s is started %i times', async (isOptimized, expectedCount) => {
    await launchAsFollower();
    setAppState('background');
    jest.mocked(notifee.isBatteryOptimizationEnabled).mockResolvedValue(isOptimized);

    await getPushService().instantAlerts.setEnabled(true);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(expectedCount);
  });
});
