import { getPushService } from '@/services/app-services';
import { reportError } from '@/services/crash-reporting';
import type { LocalNotification } from '@/services/push-service';
import { readServerClock } from '@/services/server-clock';
import type { Alert } from '@domain/alerts/schema';
import { isAlertActive } from '@domain/alerts/state';

import { getContentEntry } from '../content/store';
import { getFollow } from '../follows/store';
import type { Announcement } from './announcements';
import { getHistoryKey, readHistory, removeHistory, saveHistoryEntry } from './history';
import { buildAlertNotification, buildAnnouncementNotification } from './notification-content';

// Deduplicates notifications. Syncs and the live channel both save alerts to the content store, which this module reads.

let queueTail = Promise.resolve();

/** Runs tasks one at a time, so that no two read the same history and both notify. */
function enqueueTask(task: () => Promise<void>): void {
  queueTail = queueTail.then(task).catch(reportError);
}

/** Resolves when everything queued so far has been shown or dismissed. */
export function flushNotifications(): Promise<void> {
  return queueTail;
}

/** A muted notification is recorded too, so turning a switch on does not replay it. */
async function notifyOnce(historyKey: string, notification: LocalNotification, isEnabled: boolean): Promise<void> {
  const { id } = notification;
  if (readHistory(historyKey).some((entry) => entry.id === id)) return;
  if (isEnabled) await getPushService().showNotification(notification);
  saveHistoryEntry(historyKey, { id, isShown: isEnabled });
}

async function dismissEndedAlerts(communityId: string, endedAlerts: Alert[]): Promise<void> {
  const historyKey = getHistoryKey(communityId, 'alerts');
  for (const { id, isShown } of readHistory(historyKey)) {
    if (!isShown || !endedAlerts.some((alert) => alert.id === id)) continue;
    await getPushService().dismissNotification(id);
    saveHistoryEntry(historyKey, { id, isShown: false });
  }
}

/** Notifies for the saved alerts of `communityId` that are new, and clears those that have ended. */
export function updateAlertNotifications(communityId: string): void {
  enqueueTask(async () => {
    const follow = getFollow(communityId);
    if (!follow) return;
    const alerts = getContentEntry(communityId, 'alerts')?.data ?? [];
    const { nowMs } = readServerClock();

    const notifiableAlerts = alerts
      .filter((alert) => isAlertActive(alert, nowMs) && Date.parse(alert.sentAt) >= Date.parse(follow.followedAt))
      .sort((first, second) => Date.parse(first.sentAt) - Date.parse(second.sentAt));
    for (const alert of notifiableAlerts) {
      const notification = buildAlertNotification(alert, follow.community.name);
      await notifyOnce(getHistoryKey(communityId, 'alerts'), notification, follow.alertsOn);
    }

    const endedAlerts = alerts.filter((alert) => !isAlertActive(alert, nowMs));
    await dismissEndedAlerts(communityId, endedAlerts);
  });
}

export function notifyAnnouncement(announcement: Announcement): void {
  enqueueTask(async () => {
    const follow = getFollow(announcement.communityId);
    if (!follow) return;
    const notification = buildAnnouncementNotification(announcement, follow.community.name);
    await notifyOnce(getHistoryKey(follow.communityId, 'announcements'), notification, follow.newsOn);
  });
}

/** Dismisses the notifications of `communityId` and deletes their history. */
export function clearCommunityNotifications(communityId: string): void {
  enqueueTask(async () => {
    for (const historyKey of [getHistoryKey(communityId, 'alerts'), getHistoryKey(communityId, 'announcements')]) {
      const shownEntries = readHistory(historyKey).filter((entry) => entry.isShown);
      removeHistory(historyKey);
      await Promise.all(shownEntries.map(({ id }) => getPushService().dismissNotification(id)));
    }
  });
}
