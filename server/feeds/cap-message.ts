import type { Alert } from '@domain/alerts/schema';
import { type DisplaySeverity, getDisplaySeverity } from '@domain/alerts/state';

import { listEarlierAlerts } from '../public-pages/alert-thread';
import { buildPublicUrl, type RenderScope } from '../public-pages/public-route';
import { buildXmlDocument } from './xml';

// The CAP schema fixes the order of elements, so the order of keys in this file matters.

export const CAP_MEDIA_TYPE = 'application/cap+xml';

const CLASSIFICATIONS: Record<DisplaySeverity, object> = {
  urgent: { event: 'Urgent community alert', urgency: 'Immediate', severity: 'Severe' },
  warning: { event: 'Community warning', urgency: 'Expected', severity: 'Moderate' },
  info: { event: 'Community information', urgency: 'Unknown', severity: 'Minor' },
  all_clear: { event: 'All clear', responseType: 'AllClear', urgency: 'Past', severity: 'Minor' },
};

/** CAP forbids fractions and `Z`, and writes UTC as `-00:00`. */
function formatCapTime(timestamp: string): string {
  return timestamp.replace(/\.\d+Z$/, '-00:00');
}

function buildSender({ context, community }: RenderScope): string {
  return `${community.slug}@${new URL(context.settings.publicUrl).hostname}`;
}

interface CapMessage {
  identifier: string;
  sentAt: string;
  msgType: 'Alert' | 'Update' | 'Cancel';
  referencedAlerts: Alert[];
  info?: object;
}

function buildCapDocument(scope: RenderScope, message: CapMessage): string {
  const sender = buildSender(scope);
  const references = message.referencedAlerts.map(({ id, sentAt }) => `${sender},${id},${formatCapTime(sentAt)}`);
  return buildXmlDocument({
    alert: {
      '@xmlns': 'urn:oasis:names:tc:emergency:cap:1.2',
      identifier: message.identifier,
      sender,
      sent: formatCapTime(message.sentAt),
      status: 'Actual',
      msgType: message.msgType,
      scope: 'Public',
      references: references.join(' ') || undefined,
      info: message.info,
    },
  });
}

/** The message as it was sent. A later update or withdrawal is a separate message that references it. */
export function buildCapAlert(scope: RenderScope, alert: Alert): string {
  const { name, area, centreLat, centreLng } = scope.community;
  return buildCapDocument(scope, {
    identifier: alert.id,
    sentAt: alert.sentAt,
    msgType: alert.replacesId ? 'Update' : 'Alert',
    referencedAlerts: listEarlierAlerts(scope, alert),
    info: {
      language: 'en-GB',
      category: 'Safety',
      ...CLASSIFICATIONS[getDisplaySeverity(alert)],
      certainty: 'Unknown',
      expires: formatCapTime(alert.expiresAt),
      senderName: name,
      headline: alert.title,
      description: alert.message,
      web: buildPublicUrl(scope, 'alerts', alert.id),
      // A community has a centre but no boundary. A radius of 0 denotes a point.
      area: { areaDesc: `${name}, ${area}`, circle: `${centreLat.toFixed(5)},${centreLng.toFixed(5)} 0` },
    },
  });
}

export function buildCapCancellation(scope: RenderScope, withdrawnAlert: Alert): string {
  return buildCapDocument(scope, {
    identifier: `${withdrawnAlert.id}-cancel`,
    // Withdrawal is the only change that a sent alert allows.
    sentAt: withdrawnAlert.updatedAt,
    msgType: 'Cancel',
    referencedAlerts: [...listEarlierAlerts(scope, withdrawnAlert), withdrawnAlert],
  });
}
