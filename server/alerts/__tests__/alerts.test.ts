import { randomUUID } from 'node:crypto';

import { alertSchema } from '@domain/alerts/schema';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/common/durations';
import { offsetStartTime, setUpCommunityFixture } from '@test/server/community-fixture';

const fixture = setUpCommunityFixture();

async function sendAlerts(count: number, overrides = {}) {
  const alerts = [];
  for (let index = 0; index < count; index++) alerts.push(await fixture.createItem('alerts', overrides));
  return alerts;
}

function withdrawAlert(alert) {
  return fixture.admin.client.post(`${fixture.path}/alerts/${alert.id}/withdraw`);
}

describe('sending', () => {
  test('Acceptance check 8: an editor’s direct API call returns 403, before the body is read', async () => {
    const response = await fixture.editor.client.post(`${fixture.path}/alerts`).type('json').send('{').expect(403);

    expect(response.body.error.message).toBe("You don't have permission");
  });

  test('broadcasts the alert once, without the managers’ fields', async () => {
    const live = await fixture.openLiveConnection();

    const alert = alertSchema.parse(await fixture.createItem('alerts'));

    expect(await live.drainMessages()).toEqual([
      { type: 'alert', communityId: fixture.community.id, communityName: 'Test Village', alert },
    ]);
    expect(await fixture.listPublicItems('alerts')).toEqual([alert]);
  });

  test('a repeated ID returns the first alert and sends nothing', async () => {
    const first = await fixture.createItem('alerts', { id: randomUUID() });
    const live = await fixture.openLiveConnection();

    await fixture.postItem('alerts', { id: first.id, title: 'Different' }).expect(200, first);

    expect(await live.drainMessages()).toEqual([]);
  });

  test('lasts 24 hours by default', async () => {
    expect((await fixture.createItem('alerts')).expiresAt).toBe(offsetStartTime(DAY_MS));
  });

  test.each([
    [-MINUTE_MS, 400],
    [MINUTE_MS / 2, 400],
    [MINUTE_MS - 15_000, 201],
    [7 * DAY_MS, 201],
    [7 * DAY_MS + MINUTE_MS / 2, 400],
  ])('an expiry %i ms ahead answers %i', async (offsetMs, status) => {
    await fixture.postItem('alerts', { expiresAt: offsetStartTime(offsetMs) }).expect(status);
  });

  test('an expiry 7 days ahead by a fast client clock is clamped to 7 days', async () => {
    const alert = await fixture.createItem('alerts', { expiresAt: offsetStartTime(7 * DAY_MS + 15_000) });

    expect(alert.expiresAt).toBe(offsetStartTime(7 * DAY_MS));
  });

  test.each(['withdrawn', 'expired'])('a new alert cannot be %s', async (state) => {
    await fixture.postItem('alerts', { state }).expect(400, /draft or sent/);
  });

  test('reports the counts known at the moment of sending', async () => {
    await fixture.openLiveConnection();

    const alert = await fixture.createItem('alerts');

    expect(alert.pushCounts).toEqual({ followerCount: 0, alertsOnCount: 0, connectionCount: 1 });
    expect(alert.pushResult).toContain('1 app connected when it was sent');
  });

  test.each([{ title: 'Changed' }, { durationMinutes: 5, expiresAt: null }, { state: 'draft' }, { state: 'expired' }])(
    'a sent alert cannot be changed to %j',
    async (changes) => {
      await fixture.putItem('alerts', await fixture.createItem('alerts'), changes).expect(409, /alert_already_sent/);
    }
  );

  test('a sent alert cannot be deleted', async () => {
    await fixture.deleteItem('alerts', await fixture.createItem('alerts')).expect(409, /alert_already_sent/);
  });
});

describe('the limit', () => {
  test('Acceptance check 10: the 11th alert in 24 hours is refused with the limit message', async () => {
    await sendAlerts(10);

    const response = await fixture.postItem('alerts').expect(429).expect('Retry-After', '86400');

    expect(response.body.error.message).toBe(
      'This community has reached its limit of 10 alerts in 24 hours. The next can be sent at 10am on Saturday 9 January.'
    );
  });

  test('holds under concurrent sends', async () => {
    const responses = await Promise.all(Array.from({ length: 15 }, () => fixture.postItem('alerts')));

    expect(responses.filter(({ status }) => status === 201)).toHaveLength(10);
  });

  test('is a rolling window', async () => {
    await sendAlerts(1);
    fixture.server.advanceClock(HOUR_MS);
    await sendAlerts(9);

    fixture.server.advanceClock(23 * HOUR_MS);
    await fixture.postItem('alerts').expect(201);

    const { alertAllowance } = await fixture.getOverview();
    expect(alertAllowance).toEqual({ remainingCount: 0, nextAllowedAt: offsetStartTime(25 * HOUR_MS) });
  });

  test('counts withdrawn and expired alerts, but not drafts, refusals or replays', async () => {
    const [withdrawn, expired] = await sendAlerts(2, { durationMinutes: 1 });
    await withdrawAlert(withdrawn).expect(200);
    fixture.server.advanceClock(HOUR_MS);
    await fixture.createItem('alerts', { state: 'draft' });
    await fixture.postItem('alerts', { title: '' }).expect(400);
    await fixture.postItem('alerts', { id: expired.id }).expect(200);

    expect((await fixture.getOverview()).alertAllowance.remainingCount).toBe(8);
  });

  test('does not block a replay of the 10th alert', async () => {
    const alerts = await sendAlerts(10);

    await fixture.postItem('alerts', { id: alerts[9].id }).expect(200);
  });
});

describe('drafts', () => {
  test('a PUT that omits the state does not send', async () => {
    const draft = await fixture.createItem('alerts', { state: 'draft' });

    const response = await fixture.putItem('alerts', draft, { title: 'Edited', state: undefined }).expect(200);

    expect(response.body).toMatchObject({ title: 'Edited', state: 'draft', sentAt: null });
  });

  test('a PUT of only the state sends a draft all-clear as it was saved', async () => {
    const original = await fixture.createItem('alerts');
    const { id } = await fixture.createItem('alerts', { state: 'draft', type: 'all_clear', replacesId: original.id });

    await fixture.putItem('alerts', { id }, { state: 'sent' }).expect(200);

    expect(await fixture.listPublicItems('alerts')).toMatchObject([{ type: 'all_clear' }, { state: 'withdrawn' }]);
  });

  test('the duration counts from the send', async () => {
    const draft = await fixture.createItem('alerts', { state: 'draft', durationMinutes: 60 });
    fixture.server.advanceClock(DAY_MS);

    const { body: sent } = await fixture.putItem('alerts', draft, { state: 'sent' }).expect(200);

    expect(sent.expiresAt).toBe(offsetStartTime(DAY_MS + HOUR_MS));
  });

  test('a retried send is broadcast once', async () => {
    const draft = await fixture.createItem('alerts', { state: 'draft', durationMinutes: 60 });
    const live = await fixture.openLiveConnection();

    const { body: sent } = await fixture.putItem('alerts', draft, { state: 'sent' }).expect(200);
    await fixture.putItem('alerts', draft, { state: 'sent' }).expect(200, sent);

    expect(await live.drainMessages()).toHaveLength(1);
  });
});

describe('withdrawal and follow-ups', () => {
  test('a repeated withdrawal is broadcast once', async () => {
    const alert = await fixture.createItem('alerts');
    const live = await fixture.openLiveConnection();

    await withdrawAlert(alert).expect(200);
    await withdrawAlert(alert).expect(200);

    expect(await live.drainMessages()).toMatchObject([{ type: 'withdrawal', alertId: alert.id }]);
  });

  test('a withdrawn alert stays in the public list', async () => {
    await withdrawAlert(await fixture.createItem('alerts')).expect(200);

    expect(await fixture.listPublicItems('alerts')).toMatchObject([{ state: 'withdrawn' }]);
  });

  test.each([
    ['the whole alert', (alert) => alert],
    ['only the state', ({ id }) => ({ id })],
  ])('a PUT of %s withdraws it once', async (_name, selectFields) => {
    const alert = await fixture.createItem('alerts');
    const live = await fixture.openLiveConnection();

    await fixture.putItem('alerts', selectFields(alert), { state: 'withdrawn' }).expect(200);
    await fixture.putItem('alerts', selectFields(alert), { state: 'withdrawn' }).expect(200);

    expect(await live.drainMessages()).toMatchObject([{ type: 'withdrawal', alertId: alert.id }]);
    expect(await fixture.listPublicItems('alerts')).toMatchObject([{ state: 'withdrawn' }]);
  });

  test('a late retry of the send does not reactivate a withdrawn alert', async () => {
    const alert = await fixture.createItem('alerts');
    const { body: withdrawn } = await withdrawAlert(alert).expect(200);

    await fixture.putItem('alerts', alert).expect(200, withdrawn);
  });

  test('an all-clear is informational and withdraws the earlier alert', async () => {
    const original = await fixture.createItem('alerts');

    await fixture.createItem('alerts', { type: 'all_clear', replacesId: original.id, severity: 'urgent' });

    expect(await fixture.listPublicItems('alerts')).toMatchObject([
      { type: 'all_clear', severity: 'info', state: 'sent', replacesId: original.id },
      { id: original.id, state: 'withdrawn' },
    ]);
  });

  test('an update refused by the limit leaves the earlier alert active', async () => {
    const [original] = await sendAlerts(10);

    await fixture.postItem('alerts', { type: 'update', replacesId: original.id }).expect(429);

    expect((await fixture.getOverview()).activeAlerts).toHaveLength(10);
  });

  test('a second update of the same alert is rolled back and not broadcast', async () => {
    const original = await fixture.createItem('alerts');
    await fixture.createItem('alerts', { type: 'update', replacesId: original.id });
    const live = await fixture.openLiveConnection();

    await fixture.postItem('alerts', { type: 'update', replacesId: original.id }).expect(409, /alert_not_active/);

    expect(await live.drainMessages()).toEqual([]);
    expect(await fixture.listPublicItems('alerts')).toHaveLength(2);
  });
});

describe('the public list', () => {
  test('marks an alert expired although nothing was written', async () => {
    await fixture.createItem('alerts', { durationMinutes: 1 });
    expect(await fixture.listPublicItems('alerts')).toMatchObject([{ state: 'sent' }]);

    fixture.server.advanceClock(MINUTE_MS + 1);

    expect(await fixture.listPublicItems('alerts')).toMatchObject([{ state: 'expired' }]);
  });

  test('holds the newest 50 and every active alert', async () => {
    const longRunning = await fixture.createItem('alerts', { durationMinutes: 7 * 24 * 60 });
    for (let day = 0; day < 6; day++) {
      fixture.server.advanceClock(DAY_MS);
      await sendAlerts(9, { durationMinutes: 1 });
    }

    const alerts = await fixture.listPublicItems('alerts');

    expect(alerts).toHaveLength(51);
    expect(alerts.at(-1).id).toBe(longRunning.id);
  });
});
