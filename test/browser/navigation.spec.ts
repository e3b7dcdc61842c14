import { createTestCommunity } from '@test/server/fixtures';
import { publishItem } from '@test/server/publish-item';

import { expectAccessibleScreen, findBrokenWords, setTextScale } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openAsFollower } from './support/resident';

test('keyboard focus moves to a new screen’s heading, and Back returns it', async ({ page, village }) => {
  await openAsFollower(page, [village.community], '/prepare');
  const topicCard = page.getByRole('button', { name: 'Flooding' });

  await topicCard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Guidance' })).toBeFocused();

  await page.goBack();
  await expect(topicCard).toBeFocused();
});

test('closing a sheet returns focus to the control that opened it', async ({ page, village }) => {
  await openAsFollower(page, [village.community]);
  const switcherButton = page.getByRole('button', { name: 'Switch community' });
  await switcherButton.press('Enter');
  await expect(page.getByRole('button', { name: 'Close' })).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(switcherButton).toBeFocused();
});

test('the browser’s Back button closes an open sheet', async ({ page, village }) => {
  await openAsFollower(page, [village.community], '/news');
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: 'Switch community' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'No news yet' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the browser’s Back button returns to Home after a stacked screen opens a tab', async ({ page, village }) => {
  await publishItem(village, 'alerts');
  await openAsFollower(page, [village.community]);
  await page.getByRole('button', { name: 'Bridge closed' }).click();
  await page.getByRole('button', { name: 'Prepare' }).click();
  await expect(page).toHaveURL('/prepare');

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Latest news' })).toBeVisible();
});

test('the Home tab counts active alerts while another tab is open', async ({ page, village }) => {
  await openAsFollower(page, [village.community], '/news');

  await publishItem(village, 'alerts');

  await expect(page.getByRole('tab', { name: 'Home 1 active alert' })).toBeVisible();
  await expectAccessibleScreen(page);
});

test('another community’s alert leads to that community’s guidance', async ({ page, server, village }) => {
  const newton = await createTestCommunity(server, { name: 'Newton' });
  await publishItem(newton, 'alerts');
  await openAsFollower(page, [village.community, newton.community]);

  await page.getByRole('button', { name: 'Urgent · Newton' }).click();
  await page.getByRole('button', { name: 'Prepare' }).click();

  await expect(page).toHaveURL('/prepare');
  await expect(page.getByRole('main').getByText('Newton', { exact: true })).toBeVisible();
});

test('no word breaks on Home or in the switcher at 320 wide with 200% text', async ({ page, village }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openAsFollower(page, [village.community]);
  await setTextScale(page, 200);

  await page.getByRole('button', { name: 'Switch community' }).click();

  await expect(page.getByText('Community manager sign-in')).toBeVisible();
  expect(await findBrokenWords(page)).toEqual([]);
});
