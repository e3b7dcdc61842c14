import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { storage } from '@/lib/storage';
import { clearReservedStorage, getReservedStorage } from '@/lib/storage/reserved-storage';
import { setAppServices } from '@/services/app-services';
import { reloadPersistedStores } from '@/stores/common/persisted-store';
import { saveContent } from '@/stores/content/store';
import { addFollow, removeFollow } from '@/stores/follows/store';
import { DAY_MS, HOUR_MS } from '@domain/common/durations';
import {
  buildAlert,
  buildCommunity,
  buildEvent,
  buildNewsItem,
  buildTimestamp,
  COMMUNITY_ID,
} from '@test/builders/content';
import { FakePushService } from '@test/fakes/fake-push-service';
import { limitStorage, removeStorageLimit } from '@test/phone/storage-quota';

import { setCommunityAlerts, setNewsNotifications } from '../actions';
import { computeBellState } from '../bell-state';
import { erasePushData } from '../erase';
import { flushNotifications, notifyAnnouncement } from '../notifier';
import { startAlertDelivery } from '../start-delivery';

let pushService;
let stopAlertDelivery;

function installApp() {
  stopAlertDelivery?.();
  storage.clearAll();
  clearReservedStorage();
  reloadPersistedStores();
  pushService = new FakePushService();
  pushService.permission = 'on';
  setAppServices({ serverUrl: 'http://127.0.0.1', pushService });
  stopAlertDelivery = startAlertDelivery();
  addFollow({
    communityId: COMMUNITY_ID,
    followedAt: buildTimestamp(-2 * DAY_MS),
    alertsOn: true,
    newsOn: false,
    community: buildCommunity(),
    communityRevision: 'first',
    isDeleted: false,
  });
}

async function relaunchApp() {
  stopAlertDelivery();
  reloadPersistedStores();
  stopAlertDelivery = startAlertDelivery();
  await flushNotifications();
}

async function saveItems(kind, items) {
  saveContent(COMMUNITY_ID, kind, { data: items, revision: randomUUID(), syncedAt: buildTimestamp() });
  await flushNotifications();
}

function listTitles() {
  return pushService.notifications.map((notification) => notification.title);
}

beforeEach(installApp);
afterEach(removeStorageLimit);

test.each([
  ['blocked', [true], 'blocked'],
  ['blocked', [false], 'blocked'],
  ['off', [true], 'off'],
  ['unsupported', [true], 'off'],
  ['on', [false, false], 'off'],
  ['on', [false, true], 'on'],
])('with permission %s and switches %j, the bell is %s', (permission, switches, expected) => {
  const follows = switches.map((alertsOn) => ({ alertsOn }));

  expect(computeBellState(permission, follows)).toBe(expected);
});

describe('alerts', () => {
  test('a notification names the severity and the community', async () => {
    await saveItems('alerts', [buildAlert()]);

    expect(pushService.notifications).toMatchObject([
      { title: 'Urgent: River over the bridge', body: 'Test Village: Do not cross the lower bridge.' },
    ]);
  });

  test.each([
    ['from before the Follow', { sentAt: buildTimestamp(-3 * DAY_MS) }],
    ['past its expiry', { sentAt: buildTimestamp(-DAY_MS), expiresAt: buildTimestamp(-HOUR_MS) }],
    ['already withdrawn', { state: 'withdrawn' }],
  ])('an alert %s does not notify', async (_name, overrides) => {
    const showNotification = jest.spyOn(pushService, 'showNotification');

    await saveItems('alerts', [buildAlert(overrides)]);

    expect(showNotification).not.toHaveBeenCalled();
  });

  test('an alert that arrived with the switch off is not replayed when it is turned on', async () => {
    setCommunityAlerts(COMMUNITY_ID, false);
    await saveItems('alerts', [buildAlert()]);

    setCommunityAlerts(COMMUNITY_ID, true);
    await relaunchApp();

    expect(listTitles()).toEqual([]);
  });

  test('an alert saved just before the process was terminated notifies at the next launch', async () => {
    await flushNotifications();
    stopAlertDelivery();
    await saveItems('alerts', [buildAlert()]);

    await relaunchApp();

    expect(listTitles()).toHaveLength(1);
  });

  test('unfollowing clears the community’s notifications', async () => {
    await saveItems('alerts', [buildAlert()]);

    removeFollow(COMMUNITY_ID);
    await flushNotifications();

    expect(listTitles()).toEqual([]);
  });

  test('any mix of sends, withdrawals, syncs and relaunches notifies once and displays only active alerts', async () => {
    const stepsArbitrary = fc.array(fc.constantFrom('send', 'withdraw', 'sync', 'relaunch'), { maxLength: 20 });

    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        installApp();
        const showNotification = jest.spyOn(pushService, 'showNotification');
        const activeAlerts = [];
        const withdrawnAlerts = [];

        for (const step of steps) {
          if (step === 'send') activeAlerts.push(buildAlert());
          if (step === 'withdraw' && activeAlerts.length > 0) {
            withdrawnAlerts.push({ ...activeAlerts.shift(), state: 'withdrawn' });
          }
          if (step === 'relaunch') await relaunchApp();
          else await saveItems('alerts', [...withdrawnAlerts, ...activeAlerts]);
        }

        const shownIds = showNotification.mock.calls.map(([{ id }]) => id);
        expect(shownIds).toEqual([...withdrawnAlerts, ...activeAlerts].map(({ id }) => id));
        expect(pushService.notifications.map(({ id }) => id)).toEqual(activeAlerts.map(({ id }) => id));
      }),
      { numRuns: 50 }
    );
  });
});

describe('with storage full', () => {
  let showNotification;

  /** Syncs `alerts` in fresh copies of the modules, which share only storage and the push service with this file. */
  async function syncInNewProcess(alerts) {
    let completion;
    const instances = [storage, getReservedStorage()];
    jest.isolateModules(() => {
      jest.doMock('react-native-mmkv', () => ({ createMMKV: ({ id }) => instances.find((mmkv) => mmkv.id === id) }));
      jest.requireActual('@/services/app-services').setAppServices({ pushService });
      const record = { data: alerts, revision: randomUUID(), syncedAt: buildTimestamp() };
      jest.requireActual('@/stores/content/store').saveContent(COMMUNITY_ID, 'alerts', record);
      const notifier = jest.requireActual('../notifier');
      notifier.updateAlertNotifications(COMMUNITY_ID);
      completion = notifier.flushNotifications();
    });
    await completion;
  }

  function listShownIds() {
    return showNotification.mock.calls.map(([{ id }]) => id);
  }

  beforeEach(() => {
    showNotification = jest.spyOn(pushService, 'showNotification');
    limitStorage(0);
  });

  test('only a new alert notifies after a relaunch', async () => {
    const alerts = [];
    for (let count = 0; count < 69; count++) {
      alerts.push(buildAlert());
      // Other data takes any space that the previous alert released.
      limitStorage(0);
      await saveItems('alerts', [...alerts]);
    }
    alerts.push(buildAlert());

    await syncInNewProcess(alerts);

    expect(listShownIds()).toEqual(alerts.map(({ id }) => id));
  });

  test('an alert does not notify again once there is room', async () => {
    const alerts = [buildAlert(), buildAlert()];
    await saveItems('alerts', [alerts[0]]);
    removeStorageLimit();
    await saveItems('alerts', alerts);

    await syncInNewProcess(alerts);

    expect(listShownIds()).toEqual(alerts.map(({ id }) => id));
  });

  test('with no reserve, an alert notifies once per run', async () => {
    const alert = buildAlert();
    clearReservedStorage();
    limitStorage(0);

    await saveItems('alerts', [alert]);
    await saveItems('alerts', [alert]);

    expect(listShownIds()).toEqual([alert.id]);
  });

  test('erasing leaves nothing in the reserve', async () => {
    await saveItems('alerts', [buildAlert()]);

    await erasePushData();

    expect(getReservedStorage().getAllKeys()).toEqual([]);
  });
});

describe('news and events', () => {
  beforeEach(async () => {
    setNewsNotifications(true);
    await saveItems('news', []);
    await saveItems('events', []);
  });

  test('nothing notifies with the switch off', async () => {
    setNewsNotifications(false);

    await saveItems('news', [buildNewsItem()]);
    await saveItems('events', [buildEvent()]);

    expect(listTitles()).toEqual([]);
  });

  test('news that arrives live and then by sync notifies once', async () => {
    const item = buildNewsItem();

    notifyAnnouncement({
      communityId: COMMUNITY_ID,
      kind: 'news',
      reason: 'published',
      itemId: item.id,
      title: item.title,
    });
    await saveItems('news', [item]);

    expect(listTitles()).toEqual(['News from Test Village']);
  });

  test('a sync announces only news from the last day', async () => {
    await saveItems('news', [
      buildNewsItem({ title: 'Recent' }),
      buildNewsItem({ title: 'Old', publishedAt: buildTimestamp(-25 * HOUR_MS) }),
    ]);

    expect(pushService.notifications).toMatchObject([{ body: 'Recent' }]);
  });

  test('a series notifies once when published and once when cancelled', async () => {
    const seriesId = randomUUID();
    const events = [buildEvent({ seriesId }), buildEvent({ seriesId })];
    const cancelledEvents = events.map((event) => ({ ...event, status: 'cancelled', version: 2 }));

    await saveItems('events', events);
    await saveItems('events', cancelledEvents);

    expect(listTitles()).toEqual(['New event in Test Village', 'Event cancelled in Test Village']);
  });

  test('an edited event from a server that omits announcedAt does not notify', async () => {
    await saveItems('events', [buildEvent({ version: 2 })]);

    expect(listTitles()).toEqual([]);
  });
});
