import type { Alert } from '@domain/alerts/schema';
import { getAlertState, getDisplaySeverity } from '@domain/alerts/state';
import { formatDate, formatDateTime, formatTime } from '@domain/common/date-format';
import { html, type TrustedHtml } from '@domain/common/html';
import { labels } from '@domain/common/labels';

import { renderPill, renderText } from './fragments';
import { ALERT_APPEARANCES, renderIcon } from './icons';
import type { RenderScope } from './public-route';

/** `Urgent: Bridge closed` while the alert is active, then `Ended: …` or `Withdrawn: …`. */
export function buildAlertHeadline(alert: Alert, nowMs: number): string {
  const state = getAlertState(alert, nowMs);
  const label = state === 'sent' ? labels.severity[getDisplaySeverity(alert)] : labels.alertState[state];
  return alert.title.startsWith(`${label}:`) ? alert.title : `${label}: ${alert.title}`;
}

export function renderAlertCard(
  { community: { timeZone }, nowMs }: RenderScope,
  alert: Alert,
  heading = html`<h3>${alert.title}</h3>`
): TrustedHtml {
  const state = getAlertState(alert, nowMs);
  const isActive = state === 'sent';
  const severity = getDisplaySeverity(alert);
  const tone = isActive ? ALERT_APPEARANCES[severity].tone : 'neutral';
  const timing = isActive
    ? `Issued ${formatDateTime(alert.sentAt, timeZone)}. Until ${formatDateTime(alert.expiresAt, timeZone)}.`
    : `Issued ${formatDate(alert.sentAt, timeZone)} at ${formatTime(alert.sentAt, timeZone)}.`;

  return html`<article class="alert stack ${tone}">
    <p class="inline">
      ${!isActive && renderPill(tone, labels.alertState[state])}
      ${renderPill(tone, [renderIcon(ALERT_APPEARANCES[severity].icon), labels.severity[severity]])}
      ${alert.type === 'update' && renderPill(tone, 'Update')}
    </p>
    ${heading}
    <p class="large">${renderText(alert.message)}</p>
    <small>${timing}</small>
  </article>`;
}
