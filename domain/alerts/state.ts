import { type Alert, ALERT_SEVERITIES, type AlertSeverity } from './schema';

/** The state at `nowMs`. A cached `sent` alert expires by `expiresAt`, with no message from the server. */
export function getAlertState(alert: Pick<Alert, 'state' | 'expiresAt'>, nowMs: number): Alert['state'] {
  return alert.state === 'sent' && nowMs > Date.parse(alert.expiresAt) ? 'expired' : alert.state;
}

export function isAlertActive(alert: Pick<Alert, 'state' | 'expiresAt'>, nowMs: number): boolean {
  return getAlertState(alert, nowMs) === 'sent';
}

/** Sent, unexpired alerts: most severe first, then newest first. */
export function selectActiveAlerts(alerts: Alert[], nowMs: number): Alert[] {
  return alerts
    .filter((alert) => isAlertActive(alert, nowMs))
    .sort(
      (first, second) =>
        ALERT_SEVERITIES.indexOf(first.severity) - ALERT_SEVERITIES.indexOf(second.severity) ||
        Date.parse(second.sentAt) - Date.parse(first.sentAt)
    );
}

export type DisplaySeverity = AlertSeverity | 'all_clear';

/** An all-clear is never displayed with the severity of the danger that it ends. */
export function getDisplaySeverity(alert: Pick<Alert, 'type' | 'severity'>): DisplaySeverity {
  return alert.type === 'all_clear' ? 'all_clear' : alert.severity;
}

/** The first time after `nowMs` at which one of `alerts` is no longer active, or null if none is active. */
export function getNextExpiryMs(alerts: Alert[], nowMs: number): number | null {
  const expiryTimes = selectActiveAlerts(alerts, nowMs).map(({ expiresAt }) => Date.parse(expiresAt));
  return expiryTimes.length > 0 ? Math.min(...expiryTimes) + 1 : null;
}
