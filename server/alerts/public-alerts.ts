import type { ManagerAlert } from '@domain/alerts/manager-schema';
import { type Alert, alertSchema } from '@domain/alerts/schema';
import type { Page } from '@domain/common/schema';

import { listItems } from '../content/table';
import type { ServerContext } from '../context';
import type { CacheableData } from '../http/cached-route';
import { alertsTable } from './table';

const RECENT_ALERT_COUNT = 50;

const PUBLIC_ALERT_CONDITION = `(state = 'sent' AND expires_at >= @now) OR rowid IN (
  SELECT rowid FROM alerts WHERE community_id = @communityId AND sent_at IS NOT NULL
  ORDER BY sent_at DESC, rowid DESC LIMIT ${RECENT_ALERT_COUNT})`;

/** Drops the fields that only managers may read. Throws on a draft. */
export function toPublicAlert(alert: ManagerAlert): Alert {
  return alertSchema.parse(alert);
}

/** The newest 50 alerts and every active one, newest first. The list is valid until the next expiry. */
export function loadPublicAlerts(context: ServerContext, communityId: string): CacheableData<Page<Alert>> {
  const items = listItems(context, alertsTable, communityId, { condition: PUBLIC_ALERT_CONDITION }).map(toPublicAlert);
  const expiryTimes = items.filter(({ state }) => state === 'sent').map(({ expiresAt }) => Date.parse(expiresAt));
  return { data: { items }, validUntilMs: Math.min(...expiryTimes) };
}
