import { ALERT_LIMITS } from '@domain/alerts/input';
import type { Alert } from '@domain/alerts/schema';
import { MINUTE_MS } from '@domain/common/durations';

import { toPublicAlert } from '../alerts/public-alerts';
import { alertsTable } from '../alerts/table';
import { listItems } from '../content/table';
import { getTimestamp } from '../lib/time';
import { buildAlertHeadline } from '../public-pages/alert-card';
import { buildPublicUrl, type RenderedBody, type RenderScope } from '../public-pages/public-route';
import { CAP_MEDIA_TYPE } from './cap-message';
import { buildXmlDocument } from './xml';

export const ATOM_MEDIA_TYPE = 'application/atom+xml';

/** By the time that a message leaves the index, every alert that it superseded has expired. */
const RETENTION_MS = ALERT_LIMITS.maxDurationMinutes * MINUTE_MS;

const LATEST_IN_THREAD_CONDITION = `sent_at IS NOT NULL AND updated_at >= @cutoff AND id NOT IN (
  SELECT replaces_id FROM alerts WHERE community_id = @communityId AND replaces_id IS NOT NULL AND sent_at IS NOT NULL)`;

function getLastChangeTime(alert: Alert): string {
  return alert.state === 'expired' ? alert.expiresAt : alert.updatedAt;
}

function getNextChangeMs(alert: Alert): number {
  return alert.state === 'sent' ? Date.parse(alert.expiresAt) : Date.parse(alert.updatedAt) + RETENTION_MS;
}

function buildEntry(scope: RenderScope, alert: Alert): object {
  const messageUrl = buildPublicUrl(scope, 'alerts', alert.id, alert.state === 'withdrawn' ? 'cancel.xml' : 'cap.xml');
  return {
    id: messageUrl,
    title: buildAlertHeadline(scope, alert),
    updated: getLastChangeTime(alert),
    summary: alert.message,
    link: [
      { '@rel': 'alternate', '@type': CAP_MEDIA_TYPE, '@href': messageUrl },
      { '@rel': 'alternate', '@type': 'text/html', '@href': buildPublicUrl(scope, 'alerts', alert.id) },
    ],
  };
}

/** An Atom feed with the latest CAP message of each recent thread. */
export function renderAlertIndex(scope: RenderScope): RenderedBody {
  const { context, community } = scope;
  const alerts = listItems(context, alertsTable, community.id, {
    condition: LATEST_IN_THREAD_CONDITION,
    sortKey: 'updated_at',
    parameters: { cutoff: getTimestamp(context, -RETENTION_MS) },
  }).map(toPublicAlert);
  const feedUrl = buildPublicUrl(scope, 'alerts.atom');

  const feed = {
    '@xmlns': 'http://www.w3.org/2005/Atom',
    id: feedUrl,
    title: `${community.name} alerts`,
    updated: getTimestamp(context),
    author: { name: community.name },
    link: [
      { '@rel': 'self', '@type': ATOM_MEDIA_TYPE, '@href': feedUrl },
      { '@rel': 'alternate', '@type': 'text/html', '@href': buildPublicUrl(scope) },
    ],
    entry: alerts.map((alert) => buildEntry(scope, alert)),
  };
  return { body: buildXmlDocument({ feed }), validUntilMs: Math.min(...alerts.map(getNextChangeMs)) };
}
