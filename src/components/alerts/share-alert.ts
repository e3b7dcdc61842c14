import { getAppServices } from '@/services/app-services';
import { shareText } from '@/stores/device-actions';
import type { Alert } from '@domain/alerts/schema';
import { buildAlertShareText } from '@domain/alerts/share-text';
import type { Community } from '@domain/communities/schema';

export function shareAlert(alert: Alert, context: { community: Community; nowMs: number; isReplaced: boolean }): void {
  shareText(buildAlertShareText(alert, { ...context, serverUrl: getAppServices().serverUrl }));
}
