import type { Alert } from '@domain/alerts/schema';

import { getFollow } from '../follows/store';
import { runWithBackgroundJitter } from './background-jitter';
import { getContentEntry, saveContent } from './store';
import { cancelSync, syncCommunity } from './sync';
import { getSyncStatus } from './sync-status';

/** Saves an alert or withdrawal that arrived outside a sync, so Home has it even if the connection then drops. */
export function receiveAlert(alert: Alert): void {
  const { communityId } = alert;
  if (!getFollow(communityId)) return;

  const entry = getContentEntry(communityId, 'alerts');
  const savedAlerts = entry?.data ?? [];
  if (savedAlerts.some((saved) => saved.id === alert.id && saved.version >= alert.version)) return;

  const alerts = [alert, ...savedAlerts.filter((saved) => saved.id !== alert.id)];
  // An update withdraws its original, whichever of the two arrives first.
  const replacedIds = new Set(alerts.map(({ replacesId }) => replacesId));
  const data = alerts
    .map((item): Alert => (replacedIds.has(item.id) ? { ...item, state: 'withdrawn' } : item))
    .sort((first, second) => Date.parse(second.sentAt) - Date.parse(first.sentAt));

  const { isSyncing, failure } = getSyncStatus(communityId);
  // A list that is already in flight may predate this alert and would overwrite it.
  cancelSync(communityId);
  saveContent(communityId, 'alerts', { data, revision: null, syncedAt: entry?.syncedAt ?? alert.sentAt });

  // An interrupted or failed sync may have missed an earlier alert, so it restarts without delay.
  if (isSyncing || failure) void syncCommunity(communityId);
  else runWithBackgroundJitter(`sync/${communityId}`, () => void syncCommunity(communityId));
}
