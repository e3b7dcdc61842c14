import { i18n } from '@/lib/i18n';
import type { LocalNotification } from '@/services/push-service';
import type { Alert } from '@domain/alerts/schema';
import { getDisplaySeverity } from '@domain/alerts/state';

import type { Announcement } from './announcements';

export function buildAlertNotification(alert: Alert, communityName: string): LocalNotification {
  const severity = getDisplaySeverity(alert);
  return {
    id: alert.id,
    channel: severity === 'all_clear' ? 'info' : severity,
    title: `${i18n.t(`labels.severity.${severity}`)}: ${alert.title}`,
    body: `${communityName}: ${alert.message}`,
    target: { communityId: alert.communityId, kind: 'alerts', itemId: alert.id },
  };
}

export function buildAnnouncementNotification(announcement: Announcement, communityName: string): LocalNotification {
  const { communityId, kind, reason, itemId, seriesId, title } = announcement;
  // A series is published once, but each of its occurrences can be cancelled separately.
  const subjectId = reason === 'published' ? (seriesId ?? itemId) : itemId;
  return {
    id: `${reason}/${subjectId}`,
    channel: 'news',
    title: i18n.t(`bell.notification.${reason === 'cancelled' ? reason : kind}`, { name: communityName }),
    body: title,
    target: { communityId, kind, itemId },
  };
}
