import { httpClient } from '@/api/common/client';
import { storage } from '@/lib/storage';
import { setAppServices } from '@/services/app-services';
import { buildAlert, COMMUNITY_ID } from '@test/builders/content';
import { setUpAppState } from '@test/fakes/app-state';

import { createPollingPushService } from '../polling-push-service';

jest.mock('expo-notifications', () =>
  jest.requireActual('@test/fakes/expo-notifications').createExpoNotificationsMock()
);

const OTHER_COMMUNITY_ID = '22222222-2222-4222-8222-222222222222';
const alert = buildAlert();
const setAppState = setUpAppState();

let pushService;
let onAlert;
let requestedUrls;

beforeEach(async () => {
  jest.useFakeTimers();
  requestedUrls = [];
  httpClient.defaults.adapter = async (config) => {
    requestedUrls.push(config.url);
    return { config, status: 200, headers: {}, data: { items: [alert] } };
  };
  pushService = createPollingPushService();
  setAppServices({ serverUrl: 'http://127.0.0.1', pushService });
  onAlert = jest.fn();
  pushService.onAlert(onAlert);
  await pushService.register([COMMUNITY_ID]);
});

afterEach(async () => {
  await pushService.unregister();
  jest.useRealTimers();
});

test('it reports alerts at launch', () => {
  expect(onAlert.mock.calls).toEqual([[alert]]);
});

test('it polls on resume', async () => {
  setAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(requestedUrls).toHaveLength(2);
});

test('it polls every 15 s', async () => {
  await jest.advanceTimersByTimeAsync(30_000);

  expect(requestedUrls).toHaveLength(3);
});

test('it polls the tags that setTags stored in MMKV', async () => {
  await pushService.setTags([OTHER_COMMUNITY_ID]);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(storage.getString('dev/push-tags')).toContain(OTHER_COMMUNITY_ID);
  expect(requestedUrls.slice(1)).toEqual([`/communities/${OTHER_COMMUNITY_ID}/alerts`]);
});

test('it stops polling after unregister', async () => {
  await pushService.unregister();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(requestedUrls).toHaveLength(1);
});
