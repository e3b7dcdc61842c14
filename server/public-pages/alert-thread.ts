import type { Alert } from '@domain/alerts/schema';

import { alertsDefinition } from '../alerts/definition';
import { toPublicAlert } from '../alerts/public-alerts';
import { alertsTable } from '../alerts/table';
import { getPublishedItem } from '../content/service';
import { listItems } from '../content/table';
import type { RenderScope } from './public-route';

export function getPublishedAlert(scope: RenderScope, alertId: string): Alert {
  return toPublicAlert(getPublishedItem(alertsDefinition, scope, alertId));
}

/** The alerts that `alert` replaced, directly or through earlier updates, oldest first. */
export function listEarlierAlerts(scope: RenderScope, alert: Alert): Alert[] {
  if (!alert.replacesId) return [];
  const previousAlert = getPublishedAlert(scope, alert.replacesId);
  return [...listEarlierAlerts(scope, previousAlert), previousAlert];
}

/** The last update or all-clear in the thread, or undefined if nothing has replaced `alert`. */
export function findLatestReplacement(scope: RenderScope, alert: Alert): Alert | undefined {
  const [replacement] = listItems(scope.context, alertsTable, scope.community.id, {
    condition: 'replaces_id = @alertId AND sent_at IS NOT NULL',
    parameters: { alertId: alert.id },
  }).map(toPublicAlert);
  return replacement && (findLatestReplacement(scope, replacement) ?? replacement);
}
