import { ALERT_TONES } from '@domain/alerts/appearance';
import type { Alert } from '@domain/alerts/schema';
import { getAlertState, getDisplaySeverity, isAlertActive } from '@domain/alerts/state';
import { formatDate, formatDateTime, formatTime } from '@domain/common/date-format';
import { html, type TrustedHtml } from '@domain/common/html';
import { labels } from '@domain/common/labels';

import { findLatestReplacement } from './alert-thread';
import { renderPill, renderText } from './fragments';
import { ALERT_ICON_NAMES, renderIcon } from './icons';
import type { RenderScope } from './public-route';

/** An update withdraws the earlier alert, but "Withdrawn" would suggest that its danger is over. */
function getStateLabel(scope: RenderScope, alert: Alert): string {
  return findLatestReplacement(scope, alert) ? 'Replaced' : labels.alertState[getAlertState(alert, scope.nowMs)];
}

/** `Urgent: Bridge closed` while the alert is active, then `Ended: …`, `Withdrawn: …` or `Replaced: …`. */
export function buildAlertHeadline(scope: RenderScope, alert: Alert): string {
  const label = isAlertActive(alert, scope.nowMs)
    ? labels.severity[getDisplaySeverity(alert)]
    : getStateLabel(scope, alert);
  return alert.title.startsWith(`${label}:`) ? alert.title : `${label}: ${alert.title}`;
}

export function renderAlertCard(
  scope: RenderScope,
  alert: Alert,
  heading = html`<h3>${alert.title}</h3>`
): TrustedHtml {
  const { timeZone } = scope.community;
  const isActive = isAlertActive(alert, scope.nowMs);
  const severity = getDisplaySeverity(alert);
  const tone = isActive ? ALERT_TONES[severity] : 'neutral';
  const timing = isActive
    ? `Issued ${formatDateTime(alert.sentAt, timeZone)}. Until ${formatDateTime(alert.expiresAt, timeZone)}.`
    : `Issued ${formatDate(alert.sentAt, timeZone)} at ${formatTime(alert.sentAt, timeZone)}.`;

  return html`<article class="alert stack ${tone}">
    <p class="inline">
      ${!isActive && renderPill(tone, getStateLabel(scope, alert))}
      ${renderPill(tone, [renderIcon(ALERT_ICON_NAMES[severity]), labels.severity[severity]])}
      ${alert.type === 'update' && renderPill(tone, 'Update')}
    </p>
    ${heading}
    <p class="large">${renderText(alert.message)}</p>
    <small>${timing}</small>
  </article>`;
}
