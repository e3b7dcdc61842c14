import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod/v3';

import { i18n } from '@/lib/i18n';
import { readStoredValue, writeStoredValue } from '@/lib/storage';
import type { DeviceNotifications, NotificationChannel, PermissionState, Unsubscribe } from '@/services/push-service';
import { ALERT_SEVERITIES } from '@domain/alerts/schema';

import { parseNotificationTarget } from './notification-target';

// Local notifications only. Asking for a push token would contact Apple, Google or Expo.

const HAS_ASKED_KEY = 'notification-permission-asked';
const CHANNEL_IDS = [...ALERT_SEVERITIES, 'news'] as const;

const CHANNEL_SETTINGS: Record<NotificationChannel, Omit<Notifications.NotificationChannelInput, 'name'>> = {
  urgent: { importance: Notifications.AndroidImportance.MAX, vibrationPattern: [0, 800, 300, 800, 300, 800] },
  warning: { importance: Notifications.AndroidImportance.HIGH, enableVibrate: true },
  info: { importance: Notifications.AndroidImportance.DEFAULT },
  news: { importance: Notifications.AndroidImportance.LOW },
};

/** Idempotent: Android keeps whatever the user has changed on an existing channel. */
async function ensureChannel(channelId: NotificationChannel): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t(`bell.channels.${channelId}`),
    ...CHANNEL_SETTINGS[channelId],
  });
}

async function getAndroidPermissionState(): Promise<PermissionState> {
  await Promise.all(CHANNEL_IDS.map(ensureChannel));
  // Not `granted`, which stays true when the app's notifications are switched off.
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== Notifications.PermissionStatus.GRANTED) {
    // Android 13 reports the same before the first prompt as after one refusal.
    return canAskAgain && !readStoredValue(HAS_ASKED_KEY, z.boolean()) ? 'off' : 'blocked';
  }
  const channels = await Promise.all(ALERT_SEVERITIES.map((id) => Notifications.getNotificationChannelAsync(id)));
  return channels.some((channel) => channel?.importance === Notifications.AndroidImportance.NONE) ? 'blocked' : 'on';
}

async function getIosPermissionState(): Promise<PermissionState> {
  // The top-level status is `undetermined` for provisional permission, which does deliver.
  const { ios } = await Notifications.getPermissionsAsync();
  if (!ios || ios.status === Notifications.IosAuthorizationStatus.NOT_DETERMINED) return 'off';
  return ios.status === Notifications.IosAuthorizationStatus.DENIED ? 'blocked' : 'on';
}

const getPermissionState = Platform.OS === 'android' ? getAndroidPermissionState : getIosPermissionState;

/** A phone's permission changes only in Settings, and the app reads it again on resume. */
export function subscribeToPermissionChanges(_listener: () => void): Unsubscribe {
  return () => undefined;
}

export function createDeviceNotifications(): DeviceNotifications {
  // Without a handler, a notification raised in the foreground is not displayed.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermissionState,

    async requestPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      writeStoredValue(HAS_ASKED_KEY, true);
      return getPermissionState();
    },

    async showNotification({ id, channel, title, body, target }) {
      // iOS can reject the request. Android's `blocked` may cover only another channel, so it always tries.
      if (Platform.OS === 'ios' && (await getIosPermissionState()) !== 'on') return;
      await ensureChannel(channel);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data: { ...target },
          sound: channel !== 'news',
          interruptionLevel: channel === 'urgent' ? 'timeSensitive' : 'active',
        },
        trigger: { channelId: channel },
      });
    },

    dismissNotification: (id) => Notifications.dismissNotificationAsync(id),
    dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),

    onNotificationOpen(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const target = parseNotificationTarget(response?.notification.request.content.data);
        if (!target) return;
        Notifications.clearLastNotificationResponse();
        listener(target);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
