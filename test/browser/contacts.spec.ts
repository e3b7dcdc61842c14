import { createTestCommunity } from '@test/server/fixtures';
import { publishItem } from '@test/server/publish-item';

import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openAsFollower, relaunchOffline } from './support/resident';

const LONGEST_NAME = 'Llanfairpwllgwyngyll community pharmacy '.repeat(4).trim();

test('a resident browses contacts, then searches them and their nation’s numbers offline', async ({ page, server }) => {
  const village = await createTestCommunity(server, { nation: 'northern_ireland' });
  await publishItem(village, 'contacts');
  await publishItem(village, 'contacts', { name: LONGEST_NAME, category: 'HEALTH', web: 'example.org' });
  await openAsFollower(page, [village.community], '/contacts');
  const surgeryButton = page.getByRole('button', { name: 'Call Surgery on 01632 960123' });

  await expect(surgeryButton).toBeVisible();
  await expect(page.getByRole('heading', { name: /^health$/i })).toHaveCount(1);
  await expectAccessibleScreen(page);

  await page.getByRole('radio', { name: 'National numbers' }).click();
  await expect(page.getByRole('button', { name: 'Call Emergency services on 999' })).toBeInViewport();
  await expect(surgeryButton).toBeHidden();

  await relaunchOffline(page, village.community);
  await page.getByRole('searchbox').pressSequentially('power cut');
  await expect(page.getByRole('searchbox')).toHaveValue('power cut');
  await expect(page.getByText('1 match')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call NIE Networks on 03457 643 643' })).toBeVisible();

  await page.getByRole('searchbox').fill('blacksmith');
  await page.getByRole('button', { name: 'Back to the list' }).click();
  await expect(surgeryButton).toBeVisible();
});

test('with no community followed, Contacts leads to Welcome', async ({ page }) => {
  await page.goto('/contacts');
  await expect(page.getByRole('button', { name: 'Scan QR' })).toBeVisible();
});
