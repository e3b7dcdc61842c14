import { buildAlert } from '@test/builders/content';

import { isAlertReplaced, selectAlertThread } from '../thread';

const original = buildAlert({ state: 'withdrawn' });
const update = buildAlert({ type: 'update', state: 'withdrawn', replacesId: original.id });
const allClear = buildAlert({ type: 'all_clear', replacesId: update.id });
const unrelated = buildAlert({ state: 'withdrawn' });
const alerts = [allClear, unrelated, update, original];

test.each([original, update, allClear])('the whole thread is found from its $type', (alert) => {
  expect(selectAlertThread(alert, alerts)).toEqual([original, update, allClear]);
});

test('a thread starts at the oldest alert that is still saved', () => {
  expect(selectAlertThread(allClear, [allClear, update])).toEqual([update, allClear]);
});

test('a withdrawn alert counts as replaced only if another alert replaced it', () => {
  expect(alerts.filter((alert) => isAlertReplaced(alert, alerts))).toEqual([update, original]);
});
