import { queryClient } from '@/stores/manage/query-client';
import type { ManagerAlert } from '@domain/alerts/manager-schema';
import { alertSchema } from '@domain/alerts/schema';
import { MINUTE_MS } from '@domain/common/durations';
import type { CommunityOverview } from '@domain/communities/manager-schema';

/** Caches `alert` and adds it to the overview, in case the connection drops before they are refetched. */
export function recordSentAlert(alert: ManagerAlert): void {
  queryClient.setQueryData(['item', alert.communityId, 'alerts', alert.id], alert);
  queryClient.setQueryData<CommunityOverview>(['overview', alert.communityId], (overview) => {
    if (!overview) return undefined;
    const otherAlerts = overview.activeAlerts.filter(({ id }) => id !== alert.id && id !== alert.replacesId);
    return { ...overview, activeAlerts: [alertSchema.parse(alert), ...otherAlerts] };
  });
}

/** The overview's copy of an alert, which has no delivery counts. It can be read and shared with no connection. */
export function findActiveAlert({ activeAlerts }: CommunityOverview, alertId: string): ManagerAlert | undefined {
  const alert = activeAlerts.find(({ id }) => id === alertId);
  if (!alert) return undefined;
  const durationMinutes = Math.round((Date.parse(alert.expiresAt) - Date.parse(alert.sentAt)) / MINUTE_MS);
  return { ...alert, durationMinutes, pushCounts: null, pushResult: null };
}
