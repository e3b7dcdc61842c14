import { formatDateTime } from '../common/date-format';
import { labels } from '../common/labels';
import { buildPublicItemUrl } from '../communities/join-code';
import type { Community } from '../communities/schema';
import type { Alert } from './schema';
import { getAlertState, getDisplaySeverity, isAlertActive } from './state';

interface ShareContext {
  community: Pick<Community, 'name' | 'slug' | 'timeZone'>;
  serverUrl: string;
  nowMs: number;
  /** An update or all-clear withdrew the alert. */
  isReplaced?: boolean;
}

function getHeadingLabel(alert: Alert, { nowMs, isReplaced }: ShareContext): string {
  if (isReplaced) return 'Replaced by a newer alert';
  const state = getAlertState(alert, nowMs);
  if (state !== 'sent') return labels.alertState[state];
  const severityLabel = labels.severity[getDisplaySeverity(alert)];
  return alert.type === 'update' ? `${severityLabel} update` : severityLabel;
}

/**
 * The alert as plain text for SMS or a noticeboard. Times are absolute because it may be read days later. The added
 * text is ASCII because one character outside GSM-7 more than doubles the number of SMS segments.
 */
export function buildAlertShareText(alert: Alert, context: ShareContext): string {
  const { community, serverUrl, nowMs } = context;
  const issuedText = `Issued ${formatDateTime(alert.sentAt, community.timeZone)}.`;
  const expiryText = `Until ${formatDateTime(alert.expiresAt, community.timeZone)}.`;
  return [
    `${getHeadingLabel(alert, context).toUpperCase()} - ${community.name}`,
    alert.title,
    alert.message,
    isAlertActive(alert, nowMs) && alert.type !== 'all_clear' ? `${issuedText} ${expiryText}` : issuedText,
    buildPublicItemUrl(serverUrl, community.slug, 'alerts', alert.id),
  ].join('\n');
}
