import { buildAlert, buildTimestamp } from '@test/builders/content';

import { HOUR_MS } from '../../common/durations';
import { getDisplaySeverity, getNextExpiryMs, selectActiveAlerts } from '../state';

test('active alerts are ordered by severity and then newest first', () => {
  const alerts = [
    buildAlert({ title: 'info', severity: 'info' }),
    buildAlert({ title: 'older urgent', sentAt: buildTimestamp(-2 * HOUR_MS) }),
    buildAlert({ title: 'warning', severity: 'warning' }),
    buildAlert({ title: 'newer urgent', sentAt: buildTimestamp(-HOUR_MS) }),
  ];

  const titles = selectActiveAlerts(alerts, Date.now()).map((alert) => alert.title);

  expect(titles).toEqual(['newer urgent', 'older urgent', 'warning', 'info']);
});

test('the next expiry is the first millisecond at which an alert is inactive', () => {
  const alerts = [buildAlert(), buildAlert({ expiresAt: buildTimestamp(HOUR_MS) })];

  const expiryMs = getNextExpiryMs(alerts, Date.now());

  expect(selectActiveAlerts(alerts, expiryMs - 1)).toHaveLength(2);
  expect(selectActiveAlerts(alerts, expiryMs)).toEqual([alerts[0]]);
});

test('withdrawn and expired alerts have no next expiry', () => {
  const alerts = [buildAlert({ state: 'withdrawn' }), buildAlert({ expiresAt: buildTimestamp(-HOUR_MS) })];

  expect(getNextExpiryMs(alerts, Date.now())).toBeNull();
});

test('an all-clear is not displayed with its stored severity', () => {
  expect(getDisplaySeverity({ type: 'all_clear', severity: 'urgent' })).toBe('all_clear');
});
