import { i18n } from '@/lib/i18n';
import { getPushService } from '@/services/app-services';
import { reportError } from '@/services/crash-reporting';

import { getFollows, updateFollow } from '../follows/store';
import { showToast } from '../toast';
import { useNotificationSettingsStore, useNotificationsStore } from './store';

export function openNotificationSheet(): void {
  useNotificationsStore.setState({ isSheetOpen: true });
}

export function closeNotificationSheet(): void {
  useNotificationsStore.setState({ isSheetOpen: false });
}

export function dismissAlertsOffer(): void {
  useNotificationSettingsStore.setState({ isOfferAnswered: true });
}

export function setCommunityAlerts(communityId: string, alertsOn: boolean): void {
  updateFollow(communityId, { alertsOn });
}

export function setNewsNotifications(newsOn: boolean): void {
  getFollows().forEach(({ communityId }) => updateFollow(communityId, { newsOn }));
}

export function setInstantAlerts(isInstantAlertsOn: boolean): void {
  useNotificationSettingsStore.setState({ isInstantAlertsOn, isOfferAnswered: true });
}

/** Asks for permission if it is needed, and turns on alerts for `communityId`. */
export async function enableAlerts(communityId: string): Promise<void> {
  const pushService = getPushService();
  try {
    const permission = await pushService.requestPermission();
    useNotificationsStore.setState({ permission });
    setCommunityAlerts(communityId, true);
    const offersInstantAlertsNext = permission === 'on' && pushService.instantAlerts !== undefined;
    if (!offersInstantAlertsNext) dismissAlertsOffer();
  } catch (error) {
    reportError(error);
    showToast(i18n.t('bell.enableFailed'), 'urgent');
  }
}

/** Rejects if the server's test message does not arrive. */
export async function sendTestNotification(): Promise<void> {
  const pushService = getPushService();
  await pushService.requestTestMessage();
  await pushService.showNotification({
    id: `test/${Date.now()}`,
    channel: 'urgent',
    title: i18n.t('bell.notification.testTitle'),
    body: i18n.t('bell.notification.testBody'),
  });
}
