import { AppState } from 'react-native';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';

import { i18n } from '@/lib/i18n';
import { palettes } from '@domain/common/palette';

import type { ForegroundService } from './foreground-service-types';

/** Names both the channel and the ongoing notification. */
const SERVICE_ID = 'instant-alerts';

/** From Android 12, only an app exempt from battery optimisation may start one from the background. */
async function canStartService(): Promise<boolean> {
  return AppState.currentState === 'active' || !(await notifee.isBatteryOptimizationEnabled());
}

async function startService(): Promise<void> {
  const channelId = await notifee.createChannel({
    id: SERVICE_ID,
    name: i18n.t('bell.instant.label'),
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false,
  });
  await notifee.displayNotification({
    id: SERVICE_ID,
    title: i18n.t('bell.instant.serviceTitle'),
    body: i18n.t('bell.instant.serviceBody'),
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
      ongoing: true,
      // The expo-notifications config plugin generates this drawable.
      smallIcon: 'notification_icon',
      color: palettes.light.primary,
      pressAction: { id: 'default' },
    },
  });
}

/** The service does no work itself. It keeps the process, and so the app's one socket, alive. */
export function createForegroundService(onRunningChange: () => void): ForegroundService | undefined {
  let finishTask: (() => void) | undefined;
  let isStarted = false;
  let lastChange = Promise.resolve();

  // React Native runs timers in the background only while a headless task, such as this one, is pending.
  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        finishTask = resolve;
        onRunningChange();
      })
  );
  // The library requires a handler. A press on the notification opens the app without one.
  notifee.onBackgroundEvent(async () => undefined);

  async function applyChange(isEnabled: boolean): Promise<void> {
    if (isEnabled && (await canStartService())) {
      await startService();
      isStarted = true;
    }
    // Stopping a service that never started would briefly start it.
    if (!isEnabled && isStarted) {
      await notifee.stopForegroundService();
      isStarted = false;
      finishTask?.();
      finishTask = undefined;
      onRunningChange();
    }
  }

  return {
    isRunning: () => finishTask !== undefined,
    setEnabled(isEnabled) {
      // Serialised, so that a quick stop cannot overtake the start before it.
      lastChange = lastChange.catch(() => undefined).then(() => applyChange(isEnabled));
      return lastChange;
    },
    isBatteryOptimized: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };
}
