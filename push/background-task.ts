import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { DeliveryMode } from '@/services/push-service';
import { syncAllCommunities } from '@/stores/content/sync';
import { flushNotifications } from '@/stores/notifications/notifier';

import { listFailedCommunityIds } from './catch-up';
import { uploadSubscription } from './subscription';

const TASK_NAME = 'sync-communities';
/** The shortest that either system allows. The default is 12 hours or more. */
const MINIMUM_INTERVAL_MINUTES = 15;

async function runBackgroundSync(): Promise<BackgroundTask.BackgroundTaskResult> {
  await Promise.all([syncAllCommunities(), uploadSubscription()]);
  await flushNotifications();
  const hasFailure = listFailedCommunityIds().length > 0;
  return hasFailure ? BackgroundTask.BackgroundTaskResult.Failed : BackgroundTask.BackgroundTaskResult.Success;
}

// At module scope, because a background launch evaluates the bundle and renders nothing.
defineTask(TASK_NAME, runBackgroundSync);

export async function setBackgroundTaskEnabled(isEnabled: boolean): Promise<void> {
  if (isEnabled) await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  else await BackgroundTask.unregisterTaskAsync(TASK_NAME);
}

export async function getBackgroundMode(): Promise<DeliveryMode> {
  const status = await BackgroundTask.getStatusAsync();
  return status === BackgroundTask.BackgroundTaskStatus.Available ? 'periodic' : 'foreground';
}
