import type { Page, WebSocketRoute } from '@playwright/test';

import { createTestCommunity, type TestCommunity } from '@test/server/fixtures';
import { VALID_INPUTS } from '@test/server/inputs';
import type { TestServer } from '@test/server/test-server';

import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import {
  clickNotification,
  hideTab,
  listDisplayedTitles,
  recordNotifications,
  setNotificationPermission,
} from './support/notifications';
import { openAsFollower } from './support/resident';

const AMBER = 'rgb(233, 180, 76)';
const ALERT_NOTIFICATION_TITLE = 'Urgent: Bridge closed';
const LONGEST_NAME = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch and District Councils';

async function sendAlert(village: TestCommunity) {
  const response = await village.admin.client.post(`${village.path}/alerts`).send(VALID_INPUTS.alerts).expect(201);
  return response.body;
}

async function waitForConnections(server: TestServer, village: TestCommunity, expectedCount: number) {
  await expect.poll(() => server.context.liveHub.countConnections(village.community.id)).toBe(expectedCount);
}

async function openWithAlertsOn(page: Page, server: TestServer, village: TestCommunity) {
  await setNotificationPermission(page, server.url, 'granted');
  await openAsFollower(page, [village.community]);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await waitForConnections(server, village, 1);
}

test('Acceptance check 3: with permission denied, the bell is amber and leads to settings', async ({
  page,
  server,
  village,
}) => {
  await setNotificationPermission(page, server.url, 'denied');
  await openAsFollower(page, [village.community]);

  const bell = page.getByRole('button', { name: 'Alerts blocked' });
  await expect(bell).toHaveCSS('background-color', AMBER);
  await bell.click();
  await page.getByRole('button', { name: 'Open phone settings' }).click();
  await expect(page.getByText('Set Notifications to Allow.')).toBeVisible();
  await expectAccessibleScreen(page);

  await setNotificationPermission(page, server.url, 'granted');
  await expect(page.getByRole('heading', { name: 'Alerts are on' })).toBeVisible();
});

test('"Not now" is remembered, and the grey bell still offers alerts', async ({ page, server }) => {
  const { community } = await createTestCommunity(server, { name: LONGEST_NAME });
  await setNotificationPermission(page, server.url, 'prompt');
  await openAsFollower(page, [community]);
  await expect(page.getByText('Hear about emergencies')).toBeVisible();
  await expectAccessibleScreen(page);

  await page.getByRole('button', { name: 'Not now' }).click();
  await page.reload();
  await page.getByRole('button', { name: 'Alerts off' }).click();

  await expect(page.getByRole('dialog').getByRole('button', { name: 'Enable alerts' })).toBeVisible();
  await expect(page.getByText('Hear about emergencies')).toHaveCount(0);
  await expectAccessibleScreen(page);
});

test('a browser with no Notification API says so, and still shows alerts on Home', async ({
  page,
  server,
  village,
}) => {
  await page.addInitScript('delete window.Notification');
  await openAsFollower(page, [village.community]);
  await waitForConnections(server, village, 1);

  await sendAlert(village);

  await expect(page.getByText('Bridge closed')).toBeVisible();
  await page.getByRole('button', { name: 'Alerts off' }).click();
  await expect(page.getByText('This browser cannot show notifications')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Enable alerts' })).toHaveCount(0);
});

test('Acceptance check 4: an urgent alert notifies and tops Home, until it is withdrawn', async ({
  page,
  server,
  village,
}) => {
  await openWithAlertsOn(page, server, village);

  const alert = await sendAlert(village);

  await expect(page.getByText('Bridge closed')).toBeInViewport();
  await expect.poll(() => listDisplayedTitles(page)).toEqual([ALERT_NOTIFICATION_TITLE]);

  await village.admin.client.post(`${village.path}/alerts/${alert.id}/withdraw`).expect(200);

  await expect(page.getByText('Bridge closed')).toHaveCount(0);
  await expect.poll(() => listDisplayedTitles(page)).toEqual([]);
});

test('Acceptance check 4: a background tab notifies, and a click opens the alert', async ({
  page,
  context,
  server,
  village,
}) => {
  await openWithAlertsOn(page, server, village);
  await hideTab(page);

  const alert = await sendAlert(village);
  await expect.poll(() => listDisplayedTitles(page)).toEqual([ALERT_NOTIFICATION_TITLE]);
  await clickNotification(context);

  await expect(page).toHaveURL(`/alerts/${alert.id}`);
});

test('Acceptance check 4: an alert sent during a dropped connection arrives on reconnection', async ({
  page,
  context,
  server,
  village,
}) => {
  const notifiedTitles = await recordNotifications(context);
  let isNetworkUp = true;
  const sockets = [];
  await page.routeWebSocket(/\/live/, (socket) => {
    if (isNetworkUp) sockets.push(socket.connectToServer(), socket);
    else void socket.close();
  });
  await openWithAlertsOn(page, server, village);

  isNetworkUp = false;
  await Promise.all(sockets.map((socket) => socket.close()));
  await waitForConnections(server, village, 0);
  await sendAlert(village);
  isNetworkUp = true;

  await expect(page.getByText('Bridge closed')).toBeVisible();
  await expect.poll(() => notifiedTitles).toEqual([ALERT_NOTIFICATION_TITLE]);
});

test('an alert arrives on a network that blocks WebSockets', async ({ page, village }) => {
  await page.routeWebSocket(/\/live/, (socket) => socket.close());
  await openAsFollower(page, [village.community]);
  await expect(page.getByText('No upcoming events yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Refresh' })).toHaveAttribute('aria-busy', 'false');

  await sendAlert(village);

  await expect(page.getByText('Bridge closed')).toBeVisible({ timeout: 30_000 });
});

test('an open Home stops saying plain "No alerts" once the server is unreachable', async ({ page, village }) => {
  const sockets: WebSocketRoute[] = [];
  let isReachable = true;
  await page.routeWebSocket(/\/live/, (socket) => {
    if (!isReachable) return socket.close();
    socket.connectToServer();
    sockets.push(socket);
  });
  await openAsFollower(page, [village.community]);
  await expect(page.getByText('No upcoming events yet')).toBeVisible();

  isReachable = false;
  await page.context().route('**/communities/**', (route) => route.abort());
  await sockets[0].close();

  await expect(page.getByText(/^No alerts as of /)).toBeVisible();
});

test('Acceptance check 4: two tabs notify once', async ({ page, context, server, village }) => {
  const notifiedTitles = await recordNotifications(context);
  await openWithAlertsOn(page, server, village);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await waitForConnections(server, village, 2);

  await sendAlert(village);
  await expect(page.getByText('Bridge closed')).toBeVisible();
  await expect(secondPage.getByText('Bridge closed')).toBeVisible();
  await secondPage.reload();
  await expect(secondPage.getByText('Bridge closed')).toBeVisible();

  expect(notifiedTitles).toEqual([ALERT_NOTIFICATION_TITLE]);
});

test('"Send me a test" goes through the server and raises a notification', async ({ page, server, village }) => {
  await openWithAlertsOn(page, server, village);
  await page.getByRole('button', { name: 'Alerts on' }).click();
  const testResponse = page.waitForResponse('/subscriptions/test');

  await page.getByRole('button', { name: 'Send me a test' }).click();

  expect(await (await testResponse).json()).toEqual({ connectionCount: 1 });
  await expect(page.getByText('The test reached this device.')).toBeVisible();
  expect(await listDisplayedTitles(page)).toEqual(['Test from Bellcote']);
});

test('with the news switch on, published news notifies and refreshes Home', async ({ page, server, village }) => {
  await openWithAlertsOn(page, server, village);
  await page.getByRole('button', { name: 'Alerts on' }).click();
  await page.getByRole('switch', { name: 'News and events' }).click();
  await page.getByRole('button', { name: 'Close' }).click();

  await village.editor.client.post(`${village.path}/news`).send(VALID_INPUTS.news).expect(201);

  await expect(page.getByText(VALID_INPUTS.news.title)).toBeVisible();
  await expect.poll(() => listDisplayedTitles(page)).toEqual(['News from Test Village']);
});
