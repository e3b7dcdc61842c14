import type { Alert } from './schema';

/** `alert` with the alerts that it replaced and those that replaced it, oldest first. Gaps in `alerts` end the thread. */
export function selectAlertThread(alert: Alert, alerts: Alert[]): Alert[] {
  const thread = [alert];
  const findUnvisitedAlert = (isMatch: (candidate: Alert) => boolean): Alert | undefined =>
    alerts.find((candidate) => isMatch(candidate) && !thread.includes(candidate));

  for (;;) {
    const previous = findUnvisitedAlert(({ id }) => id === thread[0]?.replacesId);
    if (previous) thread.unshift(previous);
    const next = findUnvisitedAlert(({ replacesId }) => replacesId === thread.at(-1)?.id);
    if (next) thread.push(next);
    if (!previous && !next) return thread;
  }
}

/** A replaced alert is `withdrawn`, but its danger may continue, so it is labelled differently. */
export function isAlertReplaced(alert: Pick<Alert, 'id'>, alerts: Pick<Alert, 'replacesId'>[]): boolean {
  return alerts.some(({ replacesId }) => replacesId === alert.id);
}
