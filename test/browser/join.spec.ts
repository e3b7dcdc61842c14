import QRCode from 'qrcode';

import { COMMUNITY_PAGE_SIZE } from '@domain/communities/search';
import { createTestCommunity } from '@test/server/fixtures';

import { expectAccessibleScreen } from './support/accessibility';
import { test } from './support/camera';
import { expect } from './support/fixtures';

function renderQrCode(text: string) {
  return QRCode.toBuffer(text, { margin: 8, scale: 8 });
}

test('Acceptance check 1: a fresh install shows Welcome and no tabs', async ({ page }) => {
  await page.goto('/');

  for (const name of ['Scan QR', 'Search by name or postcode area', 'Community manager sign-in']) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  await expect(page.getByText(/cannot summon help.*call 999/)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expectAccessibleScreen(page);
});

test('Acceptance check 2: scanning cr-join:testvillage and following shows an empty Home', async ({
  page,
  village,
  setCameraImage,
}) => {
  await setCameraImage(await renderQrCode('cr-join:testvillage'));
  await page.goto('/');

  await page.getByRole('button', { name: 'Scan QR' }).click();
  await expect(page.getByRole('heading', { name: village.community.name })).toBeVisible();
  await page.getByRole('button', { name: 'Follow', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Switch community' })).toContainText(village.community.name);
  for (const message of ['No alerts', 'No news yet', 'No upcoming events yet']) {
    await expect(page.getByText(message, { exact: true })).toBeVisible();
  }
  await expect(page).toHaveURL('/');
});

test('an unrelated QR code is refused and the camera stays on', async ({ page, setCameraImage }) => {
  await setCameraImage(await renderQrCode('WIFI:S:Village Hall;;'));
  await page.goto('/scan');

  await expect(page.getByText('Not a community code')).toBeVisible();
  await expect(page.locator('video')).toBeVisible();
  await expectAccessibleScreen(page);
});

test('a search by full postcode sends only its first half', async ({ page, server }) => {
  const name = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch and district hamlets';
  await createTestCommunity(server, { name, area: 'Anglesey, LL61' });
  await createTestCommunity(server);
  await page.goto('/search');
  await expect(page.getByText('2 communities')).toBeVisible();

  const request = page.waitForRequest(/\/communities\?/);
  await page.getByRole('searchbox').fill('ll61 5uj');

  expect(new URL((await request).url()).searchParams.get('q')).toBe('ll61');
  await expect(page.getByText('1 community')).toBeVisible();
  await expectAccessibleScreen(page);
  await page.getByRole('button', { name }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expectAccessibleScreen(page);
});

test('a failed page of search results is retried without losing the first page', async ({ page, context, server }) => {
  for (let index = 0; index <= COMMUNITY_PAGE_SIZE; index += 1) await createTestCommunity(server);
  await page.goto('/search');
  await expect(page.getByText('The first 25 communities')).toBeVisible();

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Show more' }).click();
  await expect(page.getByText('Searching needs a connection.')).toBeVisible();
  await context.setOffline(false);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('26 communities')).toBeVisible();
});
