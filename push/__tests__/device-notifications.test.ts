import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { storage } from '@/lib/storage';
import { buildAlertNotification } from '@/stores/notifications/notification-content';
import { buildAlert } from '@test/builders/content';

import { createDeviceNotifications } from '../device-notifications';

jest.mock('expo-notifications', () =>
  jest.requireActual('@test/fakes/expo-notifications').createExpoNotificationsMock()
);

const { AndroidImportance, IosAuthorizationStatus } = Notifications;
const native = jest.mocked(Notifications);
const device = createDeviceNotifications();

beforeEach(() => {
  storage.clearAll();
  jest.clearAllMocks();
  native.getPermissionsAsync.mockResolvedValue({
    status: 'granted',
    ios: { status: IosAuthorizationStatus.AUTHORIZED },
  });
});

if (Platform.OS === 'ios') {
  test.each([
    ['NOT_DETERMINED', 'undetermined', 'off'],
    ['PROVISIONAL', 'undetermined', 'on'],
    ['AUTHORIZED', 'granted', 'on'],
    ['DENIED', 'denied', 'blocked'],
  ])('iOS authorisation %s, reported as %s, is %s', async (authorization, status, expected) => {
    native.getPermissionsAsync.mockResolvedValue({ status, ios: { status: IosAuthorizationStatus[authorization] } });

    expect(await device.getPermissionState()).toBe(expected);
  });
}

if (Platform.OS === 'android') {
  test.each([
    ['a fresh Android 13 install', { status: 'denied', canAskAgain: true }, 'off'],
    ['a permanent refusal', { status: 'denied', canAskAgain: false }, 'blocked'],
    ['granted permission', { status: 'granted', canAskAgain: true }, 'on'],
  ])('%s (%j) is %s', async (_name, response, expected) => {
    native.getPermissionsAsync.mockResolvedValue(response);

    expect(await device.getPermissionState()).toBe(expected);
  });

  test('one refusal on Android 13 is still blocked after a relaunch', async () => {
    native.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

    await device.requestPermission();

    expect(await createDeviceNotifications().getPermissionState()).toBe('blocked');
  });

  test.each([
    ['urgent', 'blocked'],
    ['warning', 'blocked'],
    ['news', 'on'],
  ])('with the %s channel turned off, the state is %s', async (disabledChannelId, expected) => {
    native.getNotificationChannelAsync.mockImplementation(async (id) => ({
      importance: id === disabledChannelId ? AndroidImportance.NONE : AndroidImportance.HIGH,
    }));

    expect(await device.getPermissionState()).toBe(expected);
  });

  test('there is a channel for each severity and one for news', async () => {
    await device.getPermissionState();

    expect(Object.fromEntries(native.setNotificationChannelAsync.mock.calls)).toMatchObject({
      urgent: { name: 'Urgent alerts', importance: AndroidImportance.MAX },
      warning: { name: 'Warnings', importance: AndroidImportance.HIGH },
      info: { name: 'Information alerts', importance: AndroidImportance.DEFAULT },
      news: { name: 'News and events', importance: AndroidImportance.LOW },
    });
  });
}

test.each([
  [{ severity: 'urgent' }, 'urgent', 'timeSensitive'],
  [{ severity: 'warning' }, 'warning', 'active'],
  [{ severity: 'urgent', type: 'all_clear' }, 'info', 'active'],
])('an alert with %j uses the %s channel and the %s level', async (overrides, channelId, interruptionLevel) => {
  await device.showNotification(buildAlertNotification(buildAlert(overrides), 'Test Village'));

  expect(native.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { interruptionLevel }, trigger: { channelId } }],
  ]);
});

test('the tap that launched the app is reported and then cleared', () => {
  const { target } = buildAlertNotification(buildAlert(), 'Test Village');
  native.getLastNotificationResponse.mockReturnValueOnce({ notification: { request: { content: { data: target } } } });
  const listener = jest.fn();

  device.onNotificationOpen(listener);

  expect(listener.mock.calls).toEqual([[target]]);
  expect(native.clearLastNotificationResponse).toHaveBeenCalled();
});
