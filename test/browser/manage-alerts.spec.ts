import type { Page } from '@playwright/test';

import { ALERT_LIMITS } from '@domain/alerts/input';
import type { TestCommunity } from '@test/server/fixtures';

import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { signInAs } from './support/manager';
import { recordNotifications } from './support/notifications';
import { openAsFollower } from './support/resident';

const ALERT_INPUT = { severity: 'urgent', title: 'Leave Mill Lane now', message: 'The river is over the wall.' };

async function createAlert(village: TestCommunity, overrides = {}) {
  return (
    await village.admin.client
      .post(`${village.path}/alerts`)
      .send({ ...ALERT_INPUT, ...overrides })
      .expect(201)
  ).body;
}

async function listAlerts(village: TestCommunity) {
  return (await village.admin.client.get(`${village.path}/manage/alerts`).expect(200)).body.items;
}

function openAsAdmin(page: Page, village: TestCommunity, itemId: string) {
  return signInAs(page, village.admin, `/manage/${village.community.id}/alerts/${itemId}`);
}

async function reviewAndSend(page: Page) {
  await page.getByRole('button', { name: 'Review and send' }).click();
  await page.getByRole('button', { name: 'Send now' }).click();
}

/** The alert is stored, but the app cannot find that out until its polling route is removed. */
async function sendWithLostResponse(page: Page, village: TestCommunity) {
  await page.route('**/manage/alerts/*', (route) => route.abort());
  await page.route(`**${village.path}/alerts`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await reviewAndSend(page);
  await expect(page.getByRole('alert')).toContainText('Not confirmed, checking');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('Acceptance check 4: an urgent alert, sent in four taps, notifies a follower and tops Home', async ({
  page,
  context,
  village,
}) => {
  await createAlert(village, { severity: 'info', title: 'Bins are a day late' });
  const notificationTitles = await recordNotifications(context);
  await context.grantPermissions(['notifications']);
  await openAsFollower(page, [village.community]);
  await expect
    .poll(async () => (await village.admin.client.get(`${village.path}/overview`)).body.alertsOnCount)
    .toBe(1);
  const adminPage = await context.newPage();
  await signInAs(adminPage, village.admin);

  await adminPage.getByRole('button', { name: 'Send an alert' }).click();
  await adminPage.getByRole('radio', { name: 'Flooding' }).click();
  await adminPage.getByRole('button', { name: 'Review and send' }).click();
  await expect(adminPage.getByRole('dialog', { name: 'Send to 1 follower?' })).toContainText('1 has alerts on');
  await adminPage.getByRole('button', { name: 'Send now' }).click();

  await expect.poll(() => notificationTitles).toEqual(['Urgent: Flood danger in the area']);
  await expect(page.getByRole('button', { name: /Until/ })).toHaveText([/Flood danger/, /Bins are a day late/]);
});

test('Acceptance check 8: an editor has no Send, and the API refuses them', async ({ page, village }) => {
  await createAlert(village);
  await signInAs(page, village.editor, `/manage/${village.community.id}/alerts`);
  const writeButtons = page.getByRole('button', { name: /send|create|withdraw|copy/i });

  await expect(page.getByText('Only admins can send alerts')).toBeVisible();
  await expect(writeButtons).toHaveCount(0);
  await page.getByRole('button', { name: ALERT_INPUT.title }).click();
  await expect(page.getByRole('button', { name: 'Share as text' })).toBeVisible();
  await expect(writeButtons).toHaveCount(0);

  await page.goto(`/manage/${village.community.id}/alerts/new`);
  await expect(page.getByRole('heading', { name: "You don't have permission" })).toBeVisible();
  await village.editor.client.post(`${village.path}/alerts`).send(ALERT_INPUT).expect(403);
});

test('Acceptance check 10: the eleventh alert is refused with the limit message', async ({ page, village }) => {
  for (let index = 0; index < ALERT_LIMITS.sendsPerDay; index += 1) await createAlert(village);
  await openAsAdmin(page, village, 'new');
  await page.getByRole('radio', { name: 'Power cut' }).click();

  await reviewAndSend(page);

  await expect(page.getByRole('alert')).toContainText('limit of 10 alerts in 24 hours');
  expect(await listAlerts(village)).toHaveLength(10);
});

test('a send whose response is lost is confirmed by its ID', async ({ page, village }) => {
  await openAsAdmin(page, village, 'new');
  await page.getByRole('radio', { name: 'Power cut' }).click();
  await sendWithLostResponse(page, village);

  await page.unroute('**/manage/alerts/*');

  await expect(page.getByText('Alert sent', { exact: true })).toBeVisible();
  expect(await listAlerts(village)).toHaveLength(1);
});

test('a send that never arrived goes out only when the admin repeats it', async ({ page, village }) => {
  await openAsAdmin(page, village, 'new');
  await page.getByRole('radio', { name: 'Power cut' }).click();
  await page.route(`**${village.path}/alerts`, (route) => route.abort(), { times: 1 });

  await reviewAndSend(page);
  await expect(page.getByRole('alert')).toContainText('The alert has not been sent');
  await page.waitForResponse('**/manage/alerts/*');
  expect(await listAlerts(village)).toEqual([]);

  await reviewAndSend(page);
  await expect(page.getByText('Alert sent', { exact: true })).toBeVisible();
  expect(await listAlerts(village)).toHaveLength(1);
});

test('repeating an unconfirmed send with new text makes no second alert, and says so', async ({ page, village }) => {
  await openAsAdmin(page, village, 'new');
  await page.getByRole('radio', { name: 'Power cut' }).click();
  await sendWithLostResponse(page, village);

  await page.getByLabel('Title').fill('Power cut on Mill Lane');
  await reviewAndSend(page);

  await expect(page.getByRole('alert')).toContainText('went out without your later changes');
  expect(await listAlerts(village)).toMatchObject([{ title: 'Power cut in the area' }]);
});

test('text typed while a send is unconfirmed can be sent as its update', async ({ page, village }) => {
  await openAsAdmin(page, village, 'new');
  await page.getByRole('radio', { name: 'Power cut' }).click();
  await sendWithLostResponse(page, village);
  await page.getByLabel('Title').fill('Power cut on Mill Lane');

  await page.unroute('**/manage/alerts/*');
  await expect(page.getByRole('heading', { name: 'Send an update' })).toBeVisible();
  await reviewAndSend(page);

  await expect(page.getByText('Alert sent', { exact: true })).toBeVisible();
  expect(await listAlerts(village)).toMatchObject([
    { title: 'Power cut on Mill Lane', type: 'update', state: 'sent' },
    { title: 'Power cut in the area', state: 'withdrawn' },
  ]);
});

test('leaving an unconfirmed all-clear warns that it may have gone out', async ({ page, village }) => {
  await openAsAdmin(page, village, (await createAlert(village)).id);
  await page.getByRole('button', { name: 'Send the all-clear' }).click();
  await sendWithLostResponse(page, village);

  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('dialog', { name: 'This alert may have gone out' })).toBeVisible();
});

test('a draft keeps its text and duration until it is sent', async ({ page, village }) => {
  const title = 'W'.repeat(ALERT_LIMITS.title);
  await openAsAdmin(page, village, 'new');
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Message').fill('The road is shut. '.repeat(27));
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('radio', { name: 'Minutes' }).click();
  await expectAccessibleScreen(page);
  await page.getByRole('button', { name: 'Save as draft' }).click();
  const draftRow = page.getByRole('button', { name: /Draft/ });
  await expect(draftRow).toBeVisible();
  await expectAccessibleScreen(page);

  await draftRow.click();
  await page.getByRole('button', { name: 'Review and send' }).click();
  await expect(page.getByRole('dialog', { name: 'Send to 0 followers?' })).toContainText('10 of 10 sends left');
  await expectAccessibleScreen(page);
  await page.getByRole('button', { name: 'Send now' }).click();

  await expect(page.getByRole('button', { name: 'Send an update' })).toBeVisible();
  expect(await listAlerts(village)).toMatchObject([{ title, state: 'sent', durationMinutes: 1 }]);
});

test('an update and then the all-clear each replace the alert before', async ({ page, village }) => {
  const original = await createAlert(village);
  await openAsAdmin(page, village, original.id);
  await page.getByRole('button', { name: 'Send an update' }).click();
  await page.getByLabel('Title').fill('The river is falling');
  await reviewAndSend(page);

  await page.getByRole('button', { name: 'Send the all-clear' }).click();
  await reviewAndSend(page);

  await expect(page.getByRole('button', { name: 'The river is falling' })).toBeVisible();
  await page.goto(`/manage/${village.community.id}/alerts`);
  await expect(page.getByRole('button', { name: /Replaced/ })).toHaveCount(2);
  expect(await listAlerts(village)).toMatchObject([
    { type: 'all_clear', state: 'sent', severity: 'info', title: 'The earlier alert is over' },
    { type: 'update', state: 'withdrawn', replacesId: original.id },
    { type: 'alert', state: 'withdrawn' },
  ]);
});

test('an alert stays on display when the connection drops just after it is sent', async ({ page, village }) => {
  await signInAs(page, village.admin);
  await page.getByRole('button', { name: 'Send an alert' }).click();
  await page.getByRole('radio', { name: 'Power cut' }).click();
  await page.route(/\/overview|\/manage\/alerts/, (route) => route.abort());
  await reviewAndSend(page);
  await expect(page.getByRole('heading', { name: 'When it was sent' })).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Power cut in the area' })).toBeVisible();
});

test('an active alert opens from the dashboard offline', async ({ page, context, village }) => {
  await createAlert(village);
  await signInAs(page, village.admin);
  const alertCard = page.getByRole('button', { name: ALERT_INPUT.title });
  await alertCard.waitFor();
  await context.setOffline(true);

  await alertCard.click();

  await expect(page.getByRole('button', { name: 'Share as text' })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('You are offline');
});

test('a replaced alert links to its update', async ({ page, village }) => {
  const original = await createAlert(village);
  await createAlert(village, { type: 'update', replacesId: original.id, title: 'The river is falling' });
  await openAsAdmin(page, village, original.id);

  await page.getByRole('button', { name: 'The river is falling' }).click();

  await expect(page.getByRole('button', { name: 'Send the all-clear' })).toBeVisible();
});

test('a withdrawn alert can be copied to a new one', async ({ page, village }) => {
  await openAsAdmin(page, village, (await createAlert(village)).id);
  await expect(page.getByRole('heading', { name: 'When it was sent' })).toBeVisible();
  await expectAccessibleScreen(page);

  await page.getByRole('button', { name: 'Withdraw this alert' }).click();
  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();
  await expect(page.getByText('Withdrawn', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Copy to a new alert' }).click();
  await reviewAndSend(page);

  await expect(page.getByText('Alert sent', { exact: true })).toBeVisible();
  expect(await listAlerts(village)).toMatchObject([
    { ...ALERT_INPUT, state: 'sent', replacesId: null },
    { state: 'withdrawn' },
  ]);
});
