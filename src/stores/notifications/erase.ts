import { clearReservedStorage } from '@/lib/storage/reserved-storage';
import { getPushService } from '@/services/app-services';
import { reportError } from '@/services/crash-reporting';

import { getFollows } from '../follows/store';
import { closeNotificationSheet } from './actions';
import { clearCommunityNotifications, flushNotifications } from './notifier';
import { DEFAULT_NOTIFICATION_SETTINGS, useNotificationSettingsStore } from './store';

/** Await it before clearing storage, which holds the secret that deletes the subscription. Never rejects. */
export async function erasePushData(): Promise<void> {
  const pushService = getPushService();
  closeNotificationSheet();
  useNotificationSettingsStore.setState(DEFAULT_NOTIFICATION_SETTINGS);
  getFollows().forEach(({ communityId }) => clearCommunityNotifications(communityId));
  await Promise.all([
    pushService.unregister().catch(reportError),
    pushService.dismissAllNotifications().catch(reportError),
    flushNotifications(),
  ]);
  clearReservedStorage();
}
