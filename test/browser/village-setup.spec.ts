import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createResetLink } from '@server/accounts/password-resets';
import { TEST_PASSWORD } from '@test/server/fixtures';

import { test } from './support/camera';
import { expect } from './support/fixtures';
import { fillFields, getButton, submitForm, uploadPhoto } from './support/manage-content';

/** Opens `url` with no session and no saved data, as the next person's device would. */
async function openAsNewUser(page: Page, url: string) {
  await page.goto('/health');
  await page.evaluate(() => localStorage.clear());
  await page.context().clearCookies();
  await page.goto(url);
}

async function redeemLink(page: Page, url: string) {
  await openAsNewUser(page, url);
  await page.getByLabel('New password').fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
}

async function readInvitationUrl(page: Page) {
  const invitationUrl = await page.getByText(/\/manage\/invitation#/).textContent();
  await getButton(page, 'Close').click();
  return invitationUrl;
}

function openSection(page: Page, name: string) {
  return page.getByRole('navigation').getByRole('button', { name, exact: true }).click();
}

async function openNewItem(page: Page, sectionName: string, createLabel: string) {
  await openSection(page, sectionName);
  await getButton(page, createLabel).click();
}

test('a village is set up from an empty database, and a resident scans its code and sees everything', async ({
  page,
  server,
  setCameraImage,
}) => {
  test.slow();
  const phoneViewport = page.viewportSize();
  await page.setViewportSize({ width: 1280, height: 900 });

  const adminInvitationUrl = await test.step('the operator creates the community', async () => {
    const { resetUrl } = createResetLink(server.context, 'operator@example.org', { grantsOperator: true });
    await redeemLink(page, resetUrl);
    await getButton(page, /^Create community/).click();
    await fillFields(page, {
      'Community name': 'Kirkbrae',
      Area: 'Moray, AB37',
      'Centre of the map': '57.25, -3.38',
      'Their email address': 'secretary@example.org',
    });
    await getButton(page, 'Create community').click();
    return readInvitationUrl(page);
  });

  const editorInvitationUrl = await test.step('the admin accepts and invites an editor', async () => {
    await redeemLink(page, adminInvitationUrl);
    await getButton(page, 'Manage Kirkbrae').click();
    await openSection(page, 'Members');
    await fillFields(page, { 'Their email address': 'editor@example.org' });
    await getButton(page, 'Create invitation link').click();
    return readInvitationUrl(page);
  });

  const qrImage = await test.step('the admin shares the QR code', async () => {
    await openSection(page, 'Community settings');
    const download = page.waitForEvent('download');
    await getButton(page, 'Share as an image').click();
    return readFile(await (await download).path());
  });

  await test.step('the admin sends an alert', async () => {
    await openNewItem(page, 'Alerts', 'Create alert');
    await page.getByRole('radio', { name: 'Flooding' }).click();
    await getButton(page, 'Review and send').click();
    await getButton(page, 'Send now').click();
    await expect(getButton(page, 'Send an update')).toBeVisible();
  });

  await test.step('the editor publishes each kind of content', async () => {
    await redeemLink(page, editorInvitationUrl);
    await getButton(page, 'Manage Kirkbrae').click();

    await openNewItem(page, 'Places', 'Create place');
    await fillFields(page, {
      Name: 'Memorial hall',
      Coordinates: '57.251, -3.381',
      'Access notes': 'Ramp at the side',
    });
    await page.getByRole('radio', { name: 'Warm space' }).click();
    await submitForm(page, 'Save');

    await openNewItem(page, 'Events', 'Create event');
    await fillFields(page, { Title: 'Soup lunch' });
    await getButton(page, 'Choose a place').click();
    await page.getByRole('dialog').getByText('Memorial hall').click();
    await submitForm(page, 'Publish');

    await openNewItem(page, 'News', 'Create news item');
    await fillFields(page, { Title: 'Welcome, everyone', Story: 'This is our new noticeboard.' });
    await uploadPhoto(page, 'The village green');
    await submitForm(page, 'Publish');

    await openNewItem(page, 'Contacts', 'Create contact');
    await fillFields(page, { Name: 'Brae surgery', 'Phone number': '01632 960123' });
    await page.getByRole('radio', { name: 'Health' }).click();
    await submitForm(page, 'Save');

    await openNewItem(page, 'Guidance', 'Create topic');
    await getButton(page, 'Add a step to During').click();
    await fillFields(page, { Title: 'Snow gates', 'During, step 1': 'Wait in the hall.' });
    await submitForm(page, 'Save');
  });

  await test.step('a resident scans the shared image and follows', async () => {
    await page.setViewportSize(phoneViewport);
    await setCameraImage(qrImage);
    await openAsNewUser(page, '/');
    await getButton(page, 'Scan QR').click();
    await getButton(page, 'Follow').click();
    await expect(page.getByRole('button', { name: 'Switch community' })).toContainText('Kirkbrae');
  });

  await test.step('the resident sees everything', async () => {
    await expect(getButton(page, /Flood danger/)).toBeVisible();

    await getButton(page, /Welcome, everyone/).click();
    await expect(page.getByRole('img', { name: 'The village green' })).toBeVisible();
    await expect(page.getByRole('paragraph')).toHaveText('This is our new noticeboard.');
    await getButton(page, 'Back').click();

    await getButton(page, /^Contacts/).click();
    await expect(getButton(page, /Call.*Brae surgery/)).toBeVisible();
    await getButton(page, 'Back').click();

    await getButton(page, /Soup lunch/).click();
    await getButton(page, /Show on the map/).click();
    await expect(page.getByRole('region', { name: 'Details of Memorial hall' })).toContainText('Ramp at the side');

    await page.getByRole('tab', { name: 'Prepare' }).click();
    await getButton(page, /Snow gates/).click();
    await expect(page.getByRole('checkbox', { name: 'Wait in the hall.' })).toBeVisible();
  });
});
