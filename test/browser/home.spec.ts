import type { Page } from '@playwright/test';

import { MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import { countFollowers } from '@server/subscriptions/store';
import { buildTimestamp } from '@test/builders/content';
import { createTestCommunity } from '@test/server/fixtures';
import { publishItem } from '@test/server/publish-item';

import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openAsFollower, relaunchOffline } from './support/resident';

const LONGEST_NAME = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch '.padEnd(80, 'W');
const LONGEST_TITLE = 'W'.repeat(60);

function listStorageKeys(page: Page) {
  return page.evaluate(() => Object.keys(localStorage));
}

test('Acceptance check 5: an alert leaves Home once it expires, even offline', async ({ page, village }) => {
  const alert = await publishItem(village, 'alerts', { expiresAt: buildTimestamp(MINUTE_MS + 5 * SECOND_MS) });
  await page.clock.install();
  await openAsFollower(page, [village.community]);
  await relaunchOffline(page, village.community);
  const alertCard = page.getByRole('button', { name: alert.title });
  await expect(alertCard).toBeVisible();

  await page.clock.fastForward(2 * MINUTE_MS);

  await expect(alertCard).toBeHidden();
  await expect(page.getByText(/^No alerts as of /)).toBeVisible();
  await page.getByRole('button', { name: 'Earlier alerts' }).click();
  await expect(alertCard).toContainText('Ended');
});

test('Acceptance check 11: unfollowing removes the content and the push tag', async ({ page, server, village }) => {
  const otherVillage = await createTestCommunity(server, { name: 'Newton' });
  const newsItem = await publishItem(village, 'news');
  const getFollowerCounts = () =>
    [village, otherVillage].map(({ community }) => countFollowers(server.context.database, community.id).followerCount);
  await openAsFollower(page, [village.community, otherVillage.community]);
  await expect(page.getByText(newsItem.title)).toBeVisible();
  await expect.poll(getFollowerCounts).toEqual([1, 1]);

  await page.getByRole('button', { name: 'Switch community' }).click();
  await page.getByRole('button', { name: 'Unfollow Test Village' }).click();
  await page.getByRole('button', { name: 'Unfollow', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Switch community' })).toContainText('Newton');
  await expect(page.getByText(newsItem.title)).toBeHidden();
  await expect.poll(getFollowerCounts).toEqual([0, 1]);
  expect((await listStorageKeys(page)).filter((key) => key.includes(village.community.id))).toEqual([]);
});

test('erasing everything leaves nothing on the device or the server', async ({ page, server, village }) => {
  const countSubscriptions = () => server.context.database.selectNumber('SELECT count(*) FROM subscriptions', {});
  await openAsFollower(page, [village.community], '/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.locator('html')).toHaveClass(/dark/);
  await expect.poll(countSubscriptions).toBe(1);

  await page.getByRole('button', { name: 'Erase everything on this phone' }).click();
  await page.getByRole('button', { name: 'Erase everything', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Scan QR' })).toBeVisible();
  await expect(page.locator('html')).not.toHaveClass(/dark/);
  expect(await listStorageKeys(page)).toEqual([]);
  expect(countSubscriptions()).toBe(0);
});

test('Home, alerts and Settings are accessible with the longest titles', async ({ page, server, village }) => {
  const longNameVillage = await createTestCommunity(server, { name: LONGEST_NAME, area: 'W'.repeat(120) });
  const original = await publishItem(longNameVillage, 'alerts', { title: LONGEST_TITLE });
  await publishItem(longNameVillage, 'alerts', { title: LONGEST_TITLE, type: 'update', replacesId: original.id });
  await publishItem(longNameVillage, 'alerts', { severity: 'info' });
  await publishItem(village, 'alerts', { title: LONGEST_TITLE, severity: 'warning' });
  await openAsFollower(page, [longNameVillage.community, village.community]);
  await expect(page.getByText('Warning · Test Village')).toBeVisible();
  await expectAccessibleScreen(page);

  for (const name of ['Earlier alerts', 'Replaced']) {
    await page.getByRole('button', { name }).click();
    await expectAccessibleScreen(page);
  }
  await page.goBack();
  await page.goBack();
  await page.getByRole('button', { name: 'Switch community' }).click();
  await expectAccessibleScreen(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Settings' }).click();
  await expectAccessibleScreen(page);
  await page.getByRole('button', { name: `Unfollow ${LONGEST_NAME}` }).click();
  await expectAccessibleScreen(page);
});
