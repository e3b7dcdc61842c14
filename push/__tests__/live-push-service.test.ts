import '@test/phone/mock-push-modules';

import { waitFor } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';

import { getPushService } from '@/services/app-services';
import { getContentEntry } from '@/stores/content/store';
import { syncAllCommunities } from '@/stores/content/sync';
import { sendTestNotification, setCommunityAlerts, setInstantAlerts } from '@/stores/notifications/actions';
import {
  fixture,
  launchHeadlessFollower,
  listShownTitles,
  relaunchHeadless,
  requests,
  setAppState,
  setNetworkAvailable,
  sockets,
  WAIT_OPTIONS,
  waitForConnection,
} from '@test/phone/headless-app';

import { uploadSubscription } from '../subscription';

const [[taskName, runBackgroundTask]] = jest.mocked(defineTask).mock.calls;

describe('the live channel', () => {
  test('notifies for an alert and clears it on withdrawal, with no HTTP', async () => {
    await launchHeadlessFollower();
    setNetworkAvailable(false);

    const alert = await fixture.createItem('alerts');
    await waitFor(() => expect(listShownTitles()).toEqual(['Urgent: Bridge closed']), WAIT_OPTIONS);
    await fixture.admin.client.post(`${fixture.path}/alerts/${alert.id}/withdraw`).expect(200);

    await waitFor(() => expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(alert.id), WAIT_OPTIONS);
  });

  test('catches up on an alert sent before it connected', async () => {
    await launchHeadlessFollower();

    await relaunchHeadless(() => fixture.createItem('alerts'));

    await waitFor(() => expect(listShownTitles()).toEqual(['Urgent: Bridge closed']), WAIT_OPTIONS);
  });

  test('adds no request to a launch with nothing changed', async () => {
    await launchHeadlessFollower();

    await relaunchHeadless();
    await Promise.all([syncAllCommunities(), waitForConnection()]);
    await uploadSubscription();

    expect(requests).toEqual([`get ${fixture.path}/sync`]);
  });

  test('carries a test notification', async () => {
    await launchHeadlessFollower();

    await sendTestNotification();

    expect(listShownTitles()).toEqual(['Test from Bellcote']);
  });

  test('fails a test when only HTTP works', async () => {
    await launchHeadlessFollower({ hasSocket: false });

    await expect(sendTestNotification()).rejects.toThrow('no live connection');
    expect(listShownTitles()).toEqual([]);
  });
});

describe('the background task', () => {
  test('is registered at 15 minutes on Follow', async () => {
    await launchHeadlessFollower();

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  });

  test.each([1, 2])('has notified once for a missed alert when run %i completes', async (runCount) => {
    await launchHeadlessFollower({ hasSocket: false });
    setAppState('background');
    await fixture.createItem('alerts');

    for (let index = 0; index < runCount; index += 1) await runBackgroundTask();

    expect(listShownTitles()).toEqual(['Urgent: Bridge closed']);
  });

  test('refreshes the offline copy', async () => {
    await launchHeadlessFollower({ hasSocket: false });
    await fixture.createItem('contacts');

    expect(await runBackgroundTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);

    expect(getContentEntry(fixture.community.id, 'contacts')).toMatchObject({
      isStored: true,
      data: [{ name: 'Surgery' }],
    });
  });

  test('reports failure when offline', async () => {
    await launchHeadlessFollower({ hasSocket: false });
    setNetworkAvailable(false);

    expect(await runBackgroundTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
  });

  test('is not reported as the delivery mode when the system restricts it', async () => {
    await launchHeadlessFollower();
    jest.mocked(BackgroundTask.getStatusAsync).mockResolvedValueOnce(BackgroundTask.BackgroundTaskStatus.Restricted);

    expect(await getPushService().getDeliveryStatus()).toMatchObject({ mode: 'foreground' });
  });
});

describe('the foreground service', () => {
  /** Turns Instant alerts on and starts the service's task, as Android does. */
  async function startForegroundService() {
    await launchHeadlessFollower();
    setInstantAlerts(true);
    await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalled(), WAIT_OPTIONS);
    const [runTask] = jest.mocked(notifee.registerForegroundService).mock.lastCall;
    return { taskCompletion: runTask() };
  }

  if (Platform.OS === 'ios') {
    test('is not offered on iOS', async () => {
      await launchHeadlessFollower();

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
    await launchHeadlessFollower();
    setAppState('background');
    jest.mocked(notifee.isBatteryOptimizationEnabled).mockResolvedValue(isOptimized);

    await getPushService().instantAlerts.setEnabled(true);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(expectedCount);
  });
});
